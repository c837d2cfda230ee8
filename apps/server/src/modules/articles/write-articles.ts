import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { articles, onlyRow } from '@sesafar/database';
import { readingMinutes } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct, type Deed } from '../audit/record-act';
import { attachPicture, discardFiles } from '../files/attach-file';

type Cover = Pick<typeof articles.$inferSelect, 'coverKey' | 'placeholder'>;

async function attachCover(tx: Transaction, admin: Viewer, key: string | null = null): Promise<Cover> {
  const placeholder = key && (await attachPicture(tx, { key, ownerId: admin.id, purpose: 'cover', field: 'coverKey' }));
  return { coverKey: key, placeholder };
}

type ArticleRow = typeof articles.$inferSelect;

const deedOn = ({ id, title }: ArticleRow): Deed => ({ subjectId: id, label: title });

/** What a save did to whether readers can see the article, if anything. */
function publicationOf(before: Date | null, after: Date | null, now: Date): Deed['publication'] {
  const [was, is] = [before, after].map((at) => (at ? (at > now ? 'scheduled' : 'published') : 'withdrawn'));
  return is === was ? undefined : is;
}

export async function createArticle(
  { db, transactOnce }: Services,
  admin: Viewer,
  { coverKey, ...details }: Parsed<'createArticle'>,
): Promise<Answer<'createArticle'>> {
  const { id } = await transactOnce(async (tx) => {
    const cover = await attachCover(tx, admin, coverKey);
    const row = { ...details, ...cover, readingMinutes: readingMinutes(details.body) };
    const article = onlyRow(await tx.insert(articles).values(row).returning());
    const publication = publicationOf(null, article.publishedAt, tx.now);
    await recordAct(tx, admin, 'createArticle', { ...deedOn(article), publication });
    return article;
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
    const article = onlyRow(await tx.update(articles).set(row).where(eq(articles.id, id)).returning());
    if (isDeepStrictEqual(article, before)) return article;
    const publication = publicationOf(before.publishedAt, article.publishedAt, tx.now);
    await recordAct(tx, admin, 'updateArticle', { ...deedOn(article), publication });
    return article;
  });
}

export function deleteArticle({ transact }: Services, admin: Viewer, { id }: Parsed<'deleteArticle'>): Promise<void> {
  return transact(async (tx) => {
    const [deleted] = await tx.delete(articles).where(eq(articles.id, id)).returning();
    if (deleted?.coverKey) await discardFiles(tx, [deleted.coverKey]);
    if (deleted) await recordAct(tx, admin, 'deleteArticle', deedOn(deleted));
  });
}
