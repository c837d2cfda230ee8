import type { Order, Payment, Refund } from '@sesafar/contract';
import { dayInRiyadh, type CalendarDate } from '@sesafar/rules';
import { i18n } from '@/lib/i18n';

const namedChannels = ['card', 'bank_transfer', 'qris'] as const;

/** "Bank transfer" where the gateway said how, else "Online payment" or "Wallet". */
export function describeMethod({ method, channel }: Pick<Payment, 'method' | 'channel'>): string {
  const named = namedChannels.find((name) => name === channel);
  return i18n.t(named ? `channels.${named}` : `methods.${method}`, { ns: 'payment' });
}

/** The deposit or the total that ended the hold, for a viewer who is shown it. */
export function firstPayment({ payments, timeline }: Order): Payment | undefined {
  const paidAt = timeline.find(({ status }) => status === 'paid')?.at ?? '';
  return payments.find(({ applied, settledAt }) => applied && (settledAt ?? '') <= paidAt);
}

/** What went back because the order ended: one refund for each payment. */
export function endingRefunds({ refunds }: Order): Refund[] {
  return refunds.filter(({ reason }) => reason === 'order_ended');
}

/** Its deposit is paid, and some of the rest is not. */
export function owesBalance({ status, balanceIdr = 0 }: Pick<Order, 'status'> & { balanceIdr?: number }): boolean {
  return status !== 'awaiting_payment' && balanceIdr > 0;
}

/** By the day that the server goes by, wherever the device is. */
export function isOverdue(dueDate: CalendarDate | null, nowMs: number): boolean {
  return dueDate !== null && dueDate < dayInRiyadh(new Date(nowMs));
}
