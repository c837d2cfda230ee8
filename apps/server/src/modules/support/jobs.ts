import { inArray, lte } from 'drizzle-orm';
import { chatThreads } from '@sesafar/database';
import { chatPath, MINUTE_MS, partnerChatPath, SECOND_MS } from '@sesafar/rules';
import { deadline, type Job } from '../../jobs/job';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { notify, type Notice } from '../notifications/notify';
import { partnerOf } from '../orders/audience';
import { lockOrder } from '../orders/load-order';
import { reassignLanes } from './lanes';

const NOTIFIED_AT_ONCE = 200;

/** The chats whose wait for one side has run out. It is cleared, so each is taken once. */
async function takeDue(tx: Transaction, wait: 'notifyAt' | 'notifyPartnerAt') {
  const due = tx
    .select({ id: chatThreads.id })
    .from(chatThreads)
    .where(lte(chatThreads[wait], tx.now))
    .limit(NOTIFIED_AT_ONCE)
    .for('no key update', { skipLocked: true });
  const taken = await tx
    .update(chatThreads)
    .set({ [wait]: null })
    .where(inArray(chatThreads.id, due))
    .returning();
  if (taken.length === 0) return [];
  return tx.query.chatThreads.findMany({
    where: inArray(
      chatThreads.id,
      taken.map(({ id }) => id),
    ),
    with: { partner: { columns: { companyName: true } } },
  });
}

function notifyOfUnreadMessages({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    const notices = (await takeDue(tx, 'notifyAt')).map(({ userId, orderId, partner }): Notice => ({
      userIds: [userId],
      target: chatPath(orderId, partner ? 'partner' : 'team'),
      text: ({ support }) => (partner ? support.fromPartner(partner.companyName) : support.chatReply),
      urgent: true,
    }));
    for (const { id, orderId } of await takeDue(tx, 'notifyPartnerAt')) {
      if (!orderId) continue;
      const order = await lockOrder(tx, orderId);
      notices.push({
        userIds: partnerOf(order),
        target: partnerChatPath(id),
        text: ({ support }) => support.fromPilgrim(order.code),
        urgent: true,
      });
    }
    notify(tx, ...notices);
  });
}

export const supportJobs: Job[] = [
  deadline(notifyOfUnreadMessages, 15 * SECOND_MS),
  deadline(reassignLanes, 10 * MINUTE_MS),
];
