import { asc, eq } from 'drizzle-orm';
import { Refusal, type FaqEntry, type Parsed } from '@sesafar/contract';
import { faqEntries, onlyRow } from '@sesafar/database';
import { MAX_FAQ_ENTRIES } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import { recorderOf } from '../audit/recorded';

const recorded = recorderOf<typeof faqEntries.$inferSelect>(({ question }) => question.id);

/** All at once, so that the app can search them offline. */
export async function listFaq({ db }: Services): Promise<Answer<'listFaq'>> {
  return { items: await db.select().from(faqEntries).orderBy(asc(faqEntries.position)), nextCursor: null };
}

export async function addFaqEntry(
  { db, transactOnce }: Services,
  admin: Viewer,
  details: Parsed<'addFaqEntry'>,
): Promise<FaqEntry> {
  const { id } = await transactOnce(async (tx) => {
    if ((await tx.$count(faqEntries)) >= MAX_FAQ_ENTRIES)
      throw new Refusal('limit_reached', { limit: MAX_FAQ_ENTRIES });
    return onlyRow(await recorded(tx, admin, 'addFaqEntry', tx.insert(faqEntries).values(details).returning()));
  });
  return findById(db, faqEntries, id);
}

export function updateFaqEntry(
  { transact }: Services,
  admin: Viewer,
  { id, ...details }: Parsed<'updateFaqEntry'>,
): Promise<FaqEntry> {
  return transact(async (tx) =>
    found(
      await recorded(
        tx,
        admin,
        'updateFaqEntry',
        tx.update(faqEntries).set(details).where(eq(faqEntries.id, id)).returning(),
      ),
    ),
  );
}

export function raiseFaqEntry(
  { transact }: Services,
  admin: Viewer,
  { id }: Parsed<'raiseFaqEntry'>,
): Promise<FaqEntry> {
  return transact(async (tx) => {
    const all = await tx.select().from(faqEntries).orderBy(asc(faqEntries.id)).for('update');
    const entry = found(all.filter((each) => each.id === id));
    const [above] = all
      .filter(({ topic, position }) => topic === entry.topic && position < entry.position)
      .sort((a, b) => b.position - a.position);
    if (!above) return entry;
    await tx.update(faqEntries).set({ position: entry.position }).where(eq(faqEntries.id, above.id));
    const raise = tx.update(faqEntries).set({ position: above.position }).where(eq(faqEntries.id, id));
    return onlyRow(await recorded(tx, admin, 'raiseFaqEntry', raise.returning()));
  });
}

export function deleteFaqEntry(
  { transact }: Services,
  admin: Viewer,
  { id }: Parsed<'deleteFaqEntry'>,
): Promise<unknown> {
  return transact((tx) =>
    recorded(tx, admin, 'deleteFaqEntry', tx.delete(faqEntries).where(eq(faqEntries.id, id)).returning()),
  );
}
