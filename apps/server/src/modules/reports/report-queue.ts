import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { chatMessages, offerings, partners, reports, reviews, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
import { notify } from '../notifications/notify';

type Report = Answer<'getReport'>;

const [reporters, authors] = [alias(users, 'reporters'), alias(users, 'authors')];

function selectReports(db: Database) {
  return db
    .select({
      ...getTableColumns(reports),
      reporter: { id: reporters.id, name: reporters.name },
      author: { id: authors.id, name: authors.name },
      partner: { id: partners.id, name: partners.companyName },
      offering: { id: offerings.id, title: offerings.title },
      text: sql<string>`coalesce(${reviews.text}, ${chatMessages.text}, ${offerings.description})`,
      withdrawn: sql<boolean>`coalesce(${reviews.hidden}, ${chatMessages.removed}, ${offerings.takedownReason} is not null)`,
      openCount: sql<number>`(select count(*)::int from reports alike
        where alike.subject_id = reports.subject_id and alike.seq = reports.seq and alike.state = 'open')`,
    })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(offerings, eq(offerings.id, reports.offeringId))
    .innerJoin(partners, eq(partners.id, offerings.partnerId))
    .leftJoin(reviews, eq(reviews.id, reports.subjectId))
    .leftJoin(chatMessages, and(eq(chatMessages.threadId, reports.subjectId), eq(chatMessages.seq, reports.seq)))
    .innerJoin(authors, eq(authors.id, sql`coalesce(${reviews.userId}, ${chatMessages.senderId}, ${partners.userId})`));
}

export function listReports(
  { db }: Services,
  _admin: Viewer,
  { state, ...page }: Parsed<'listReports'>,
): Promise<Answer<'listReports'>> {
  const inState = { by: [reports.id], where: eq(reports.state, state), oldestFirst: state === 'open' };
  return selectPage(selectReports(db), inState, page);
}

export async function readReport(db: Database, id: string): Promise<Report> {
  return found(await selectReports(db).where(eq(reports.id, id)));
}

export function decideReport(
  { transact }: Services,
  admin: Viewer,
  { id, state }: Parsed<'decideReport'>,
): Promise<Report> {
  return transact(async (tx) => {
    await tx.select().from(reports).where(eq(reports.id, id)).for('no key update');
    const { kind, subjectId, seq, offering, author, withdrawn, state: before } = await readReport(tx, id);
    if (before === state) return readReport(tx, id);
    if (before !== 'open') throw new Refusal('already_decided');
    // Those who reported it are told that it is gone.
    if (state === 'upheld' && !withdrawn) throw invalidField('state', 'Hide, take down or remove it first');

    const ended = await tx
      .update(reports)
      .set({ state, decidedAt: tx.now })
      .where(and(eq(reports.subjectId, subjectId), eq(reports.seq, seq), sql`state = 'open'`))
      .returning();
    notify(tx, {
      userIds: ended.map(({ reporterId }) => reporterId),
      target: '/help',
      text: (words) => words.reports[state](kind, offering.title),
    });
    await recordAct(tx, admin, 'decideReport', { subjectId: id, aboutId: author.id, label: offering.title });
    return readReport(tx, id);
  });
}
