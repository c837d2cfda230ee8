import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { articles, onlyRow } from '@sesafar/database';
import { readingMinutes } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { attachPicture, discardFiles } from '../files/attach-file';

type Cover = Pick<typeof articles.$inferSelect, 'coverKey' | 'placeholder'>;

async function attachCover(tx: Transaction, admin: Viewer, key: string | null = null): Promise<Cover> {
  const placeholder = key && (await attachPicture(tx, { key, ownerId: admin.id, purpose: 'cover', field: 'coverKey' }));
  return { coverKey: key, placeholder };
}

export async function createArticle(
  { db, transactOnce }: Services,
  admin: Viewer,
  { coverKey, ...details }: Parsed<'createArticle'>,
): Promise<Answer<'createArticle'>> {
  const { id } = await transactOnce(async (tx) => {
    const cover = await attachCover(tx, admin, coverKey);
    const row = { ...details, ...cover, readingMinutes: readingMinutes(details.body) };
    return onlyRow(await tx.insert(articles).values(row).returning());
  });
  return findById(db, articles, id);
}

export function updateArticle(
  { transact }: Services,
  admin: Viewer,
  { id, coverKey, ...changes }: Parsed<'updateArticle'>,
): Promise<Answer<'updateArticle'>> {
  return transact(async (tx) => {
    const before = found(await tx.select().from(articles).where(eq(articles.id, id)).for('no key update'));
    const coverChanges = coverKey !== undefined && coverKey !== before.coverKey;
    if (coverChanges && before.coverKey) await discardFiles(tx, [before.coverKey]);
    const cover = coverChanges && (await attachCover(tx, admin, coverKey));
    const row = { ...changes, ...cover, readingMinutes: readingMinutes(changes.body ?? before.body) };
    return onlyRow(await tx.update(articles).set(row).where(eq(articles.id, id)).returning());
  });
}

export function deleteArticle(
  { transact }: Services,
  _admin: Viewer,
  { id }: Parsed<'deleteArticle'>,
): Promise<unknown> {
  return transact(async (tx) => {
    const [deleted] = await tx.delete(articles).where(eq(articles.id, id)).returning();
    if (deleted?.coverKey) await discardFiles(tx, [deleted.coverKey]);
    return deleted;
  });
}
