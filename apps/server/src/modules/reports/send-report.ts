import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { chatMessages, chatThreads, offerings, orders, reports, reviews, type Database } from '@sesafar/database';
import { DAY_MS, type ReportKind } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { findById, found, permit } from '../../http/records';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';

const REPORTS: RateLimit = { name: 'reports', times: 20, perMs: DAY_MS };

interface Subject {
  subjectId: string;
  seq: number;
  reporterId: string;
}

/** Each finds the offering behind something that the reporter can see. */
const offeringBehind: Record<ReportKind, (db: Database, subject: Subject) => Promise<{ offeringId: string }[]>> = {
  review: (db, { subjectId }) =>
    db
      .select({ offeringId: reviews.offeringId })
      .from(reviews)
      .where(and(eq(reviews.id, subjectId), not(reviews.hidden))),
  offering: (db, { subjectId }) =>
    db
      .select({ offeringId: offerings.id })
      .from(offerings)
      .where(and(eq(offerings.id, subjectId), isNotNull(offerings.publishedAt))),
  async message(db, { subjectId, seq, reporterId }) {
    const { userId, orderId, partnerId } = await findById(db, chatThreads, subjectId);
    permit(userId === reporterId);
    if (!orderId || !partnerId) return [];
    return db
      .select({ offeringId: orders.offeringId })
      .from(chatMessages)
      .innerJoin(orders, eq(orders.id, orderId))
      .where(and(eq(chatMessages.threadId, subjectId), eq(chatMessages.seq, seq), chatMessages.fromTeam));
  },
};

export function sendReport(
  { transact }: Services,
  reporter: Viewer,
  { kind, subjectId, seq = 0, reason, note }: Parsed<'sendReport'>,
): Promise<void> {
  permit(reporter.role !== 'admin');
  const subject = { subjectId, seq: kind === 'message' ? seq : 0, reporterId: reporter.id };
  return transact(async (tx) => {
    const { offeringId } = found(await offeringBehind[kind](tx, subject));
    await countUse(tx, REPORTS, reporter.id);
    await tx
      .insert(reports)
      .values({ ...subject, kind, offeringId, reason, note, createdAt: tx.now })
      .onConflictDoUpdate({
        target: [reports.subjectId, reports.seq, reports.reporterId],
        targetWhere: sql`state = 'open'`,
        set: { reason, note },
      });
    markStaleForAdmins(tx, 'reports');
  });
}
