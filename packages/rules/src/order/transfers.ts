import type { Transfer } from '../ledger';
import { commissionOf, keptOf } from './balance';
import type { Deciding } from './change';
import type { PaymentRecord } from './record';

type Movement = Pick<Transfer, 'kind' | 'causeId' | 'from' | 'to' | 'amountIdr'>;

/** Adds a transfer of the order's money, unless it is of nothing. */
export function addTransfer({ order, transfers }: Deciding, movement: Movement, payment?: PaymentRecord): void {
  const { from, to, amountIdr } = movement;
  if (amountIdr === 0) return;
  transfers.push({
    orderId: order.id,
    partnerId: order.partnerId,
    settledOutside: payment?.settledOutside,
    ...movement,
    ...(movement.kind === 'payment' && order.paidAt && { laterPart: true }),
    ...((from === 'wallet' || to === 'wallet') && { userId: payment?.payerId, label: order.title }),
    ...(from === 'gateway' && { gatewayRef: payment?.id }),
  });
}

/** What an order keeps when it ends is its partner's, less the commission. */
export function passOnKept(change: Deciding): void {
  const { order } = change;
  for (const payment of order.payments) {
    const amountIdr = keptOf(order, payment);
    addTransfer(change, { kind: 'share', causeId: payment.id, from: 'order', to: 'partner', amountIdr }, payment);
  }
  const amountIdr = commissionOf(order);
  addTransfer(change, { kind: 'commission', causeId: order.id, from: 'partner', to: 'commission', amountIdr });
}
