import { MAX_TRIP_DAYS, type Order } from '@sesafar/contract';
import { type CalendarDate, daysBetween, hasVoucher, isActive, isBuyer, slotIsWindow } from '@sesafar/rules';

/** A visa or an e-SIM is delivered ahead of its trip, which may not have been booked here. */
const DELIVERY_USED_WITHIN_DAYS = 365;

/** The voucher is theirs to show: they bought the order, or travel on it. */
export function holdsVoucher(order: Order): boolean {
  return hasVoucher(order) && (isBuyer(order.relation) || order.travels);
}

/** A completed order's papers are needed for as long as the trip that it belongs to may last. */
export function needsPapersOffline(order: Order, today: CalendarDate): boolean {
  const lastingDays = slotIsWindow(order.category) ? DELIVERY_USED_WITHIN_DAYS : MAX_TRIP_DAYS;
  return holdsVoucher(order) && (isActive(order.status) || daysBetween(order.endDate, today) <= lastingDays);
}
