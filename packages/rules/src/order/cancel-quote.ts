import { dayInRiyadh } from '../calendar';
import { feePercentOn } from '../sale-terms';
import { isActive, isCommitted } from '../transitions';
import { keptIdr } from './balance';
import { openRequestOf, stillGoing, type CancelRequestRecord, type OrderRecord } from './record';

export interface CancelQuote {
  feeIdr: number;
  refundIdr: number;
}

/** An order as the app has it, which does not list everyone's payments. */
type Shown = Pick<OrderRecord, 'status' | 'priceIdr' | 'quantity' | 'feesIdr' | 'creditsIdr'> & { paidIdr: number };

const paidOf = (order: OrderRecord | Shown): number => ('paidIdr' in order ? order.paidIdr : keptIdr(order));

/** The leavers' share of what has been paid, less earlier fees. No fee is larger. */
export function paidForIdr(order: OrderRecord | Shown, leaving: number): number {
  return Math.floor((Math.max(0, paidOf(order) - order.feesIdr) * leaving) / order.quantity);
}

/** What comes back when `leaving` units go at this fee. */
export function refundAtFee(order: OrderRecord | Shown, leaving: number, feeIdr: number): number {
  const { status, priceIdr, quantity, feesIdr, creditsIdr } = order;
  const stillOwedIdr = Math.max(0, priceIdr * (quantity - leaving) - creditsIdr);
  const beyondIdr = Math.max(0, paidOf(order) - stillOwedIdr - feesIdr - feeIdr);
  return isCommitted(status) ? beyondIdr : Math.max(beyondIdr, paidForIdr(order, leaving));
}

function feePercent({ status, cancelFees, freeCancelUntil, startDate }: OrderRecord, now: Date): number | undefined {
  if (!isActive(status)) return undefined;
  if (!isCommitted(status) || (freeCancelUntil && now < freeCancelUntil)) return 0;
  return cancelFees.length > 0 ? feePercentOn(cancelFees, startDate, dayInRiyadh(now)) : undefined;
}

/** How many of the order's units a request is for. */
export function leaversOf(order: OrderRecord, { travellerIds }: Pick<CancelRequestRecord, 'travellerIds'>): number {
  if (!travellerIds) return order.quantity;
  return stillGoing(order).filter(({ travellerId }) => travellerIds.includes(travellerId)).length;
}

function feeOf(order: OrderRecord, leaving: number, now: Date): number | undefined {
  const request = openRequestOf(order);
  if (request?.feeIdr != null && leaving <= leaversOf(order, request))
    return Math.floor((request.feeIdr * leaving) / leaversOf(order, request));
  const percent = feePercent(order, now);
  return percent && Math.floor((order.priceIdr * leaving * percent) / 100);
}

/** Nothing where there is no figure. An open request has fixed the fee of those whom it names. */
export function cancelQuote(order: OrderRecord, leaving: number, now: Date): CancelQuote | undefined {
  const askedIdr = feeOf(order, leaving, now);
  if (askedIdr === undefined) return undefined;
  const feeIdr = Math.min(askedIdr, paidForIdr(order, leaving));
  return { feeIdr, refundIdr: refundAtFee(order, leaving, feeIdr) };
}
