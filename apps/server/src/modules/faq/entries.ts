import { asc, eq } from 'drizzle-orm';
import type { FaqEntry, Parsed } from '@sesafar/contract';
import { faqEntries } from '@sesafar/database';
import { MAX_FAQ_ENTRIES } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { contentEditor } from '../audit/content-editor';
import { recordAct } from '../audit/record-act';

const labelOf = ({ question }: Pick<FaqEntry, 'question'>): string => question.id;

export const faqEditor = contentEditor(faqEntries, { name: 'FaqEntry', limit: MAX_FAQ_ENTRIES, labelOf });

/** All at once, so that the app can search them offline. */
export async function listFaq({ db }: Services): Promise<Answer<'listFaq'>> {
  return { items: await db.select().from(faqEntries).orderBy(asc(faqEntries.position)), nextCursor: null };
}

export function raiseFaqEntry(
  { transactOnce }: Services,
  admin: Viewer,
  { id }: Parsed<'raiseFaqEntry'>,
): Promise<unknown> {
  return transactOnce(async (tx) => {
    const all = await tx.select().from(faqEntries).orderBy(asc(faqEntries.id)).for('update');
    const entry = found(all.filter((each) => each.id === id));
    const [above] = all
      .filter(({ topic, position }) => topic === entry.topic && position < entry.position)
      .sort((a, b) => b.position - a.position);
    if (!above) return;
    await tx.update(faqEntries).set({ position: entry.position }).where(eq(faqEntries.id, above.id));
    await recordAct(tx, admin, 'raiseFaqEntry', { subjectId: id, label: labelOf(entry) });
    await tx.update(faqEntries).set({ position: above.position }).where(eq(faqEntries.id, id));
  });
}
