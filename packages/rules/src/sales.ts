import { addDays, startInRiyadh, type CalendarDate } from './calendar';
import { ANSWER_HOURS, HOUR_MS, MIN_ANSWER_HOURS, PACKAGE_SALES_CLOSE_DAYS } from './limits';
import type { Category, Unit } from './vocabulary';

export interface SlotDates {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** What quantity may count in each category. The first is the default. */
export const categoryUnits: Record<Category, readonly [Unit, ...Unit[]]> = {
  package: ['person'],
  visa: ['person'],
  hotel: ['room'],
  transport: ['seat', 'vehicle'],
  guide: ['group'],
  extra: ['item'],
};

/** The slot of a visa or an extra is a window to deliver in. Any other slot is the service itself. */
export function slotIsWindow(category: Category): boolean {
  return category === 'visa' || category === 'extra';
}

export function salesCloseAt(category: Category, slot: SlotDates): Date {
  if (category === 'package') return startInRiyadh(addDays(slot.startDate, -PACKAGE_SALES_CLOSE_DAYS));
  return startInRiyadh(addDays(slotIsWindow(category) ? slot.endDate : slot.startDate, 1));
}

/** A season sells until its last day is over. Each stay in it closes as a slot with those dates would. */
export function slotClosesAt({ category, daily }: { category: Category; daily?: boolean }, slot: SlotDates): Date {
  return salesCloseAt(category, daily ? { ...slot, startDate: slot.endDate } : slot);
}

export function answerDeadline(paidAt: Date, salesClose: Date): Date {
  const allowedMs = Math.min(ANSWER_HOURS * HOUR_MS, salesClose.getTime() - paidAt.getTime());
  return new Date(paidAt.getTime() + Math.max(allowedMs, MIN_ANSWER_HOURS * HOUR_MS));
}

/** A season has what its emptiest day has. */
export function seatsLeft(slot: { quota: number; booked: number; mostLeft?: number }): number {
  return slot.mostLeft ?? slot.quota - slot.booked;
}

export function orderTotalIdr(priceIdr: number, quantity: number): number {
  return priceIdr * quantity;
}
