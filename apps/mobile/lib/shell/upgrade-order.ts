import type { Order } from '@sesafar/contract';

/** An order as 1.0.0 saved it was paid whole or not at all, and had at most one refund. */
export function upgradeOrder(saved: Order): Order {
  if (saved.history) return saved;
  const { status, totalIdr, timeline, refunds, refundInProgress, cancelRequest, userId, relation, travellerIds } =
    saved;
  const tookIdr = timeline.some((entry) => entry.status === 'paid') ? totalIdr : 0;
  const gaveBack = status === 'refunded' || refundInProgress;
  const refundedIdr = refunds.find(({ reason }) => reason === 'order_ended')?.amountIdr ?? (gaveBack ? tookIdr : 0);
  return {
    ...saved,
    laterDocs: [],
    docsDueDate: null,
    documentTasks: [],
    cancelFees: [],
    freeCancelUntil: null,
    room: null,
    daily: false,
    meeting: null,
    withdrawn: [],
    travels: relation === 'pilgrim' && travellerIds.includes(userId),
    partnerPhone: null,
    pilgrimPhone: null,
    depositIdr: null,
    paidIdr: tookIdr - refundedIdr,
    refundedIdr,
    feesIdr: status === 'cancelled' || status === 'refunded' ? tookIdr - refundedIdr : 0,
    creditsIdr: 0,
    balanceIdr: status === 'awaiting_payment' ? totalIdr : 0,
    balanceDueDate: null,
    history: [],
    cancelRequest: cancelRequest && { ...cancelRequest, hasLetter: false, travellerIds: null, feeIdr: null },
    can: { withdraw: false, refund: false, chase: false },
  };
}
