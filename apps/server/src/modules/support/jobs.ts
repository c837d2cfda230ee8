import { inArray, lte } from 'drizzle-orm';
import { chatThreads } from '@sesafar/database';
import { chatPath, SECOND_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import { notify, type Notice } from '../notifications/notify';

const NOTIFIED_AT_ONCE = 200;

function notifyOfUnreadReplies({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const due = tx
      .select({ id: chatThreads.id })
      .from(chatThreads)
      .where(lte(chatThreads.notifyAt, tx.now))
      .limit(NOTIFIED_AT_ONCE)
      .for('no key update', { skipLocked: true });
    const threads = await tx
      .update(chatThreads)
      .set({ notifyAt: null })
      .where(inArray(chatThreads.id, due))
      .returning();
    const notices = threads.map(({ userId, orderId }): Notice => ({
      userIds: [userId],
      target: chatPath(orderId),
      text: ({ support }) => support.chatReply,
      urgent: true,
    }));
    notify(tx, ...notices);
  });
}

export const supportJobs: Job[] = [deadline(notifyOfUnreadReplies, 15 * SECOND_MS)];
