import type { Offering, Slot } from '@sesafar/contract';
import {
  addDays,
  type CalendarDate,
  daysBetween,
  daysTaken,
  MAX_STAY_DAYS,
  type Quote,
  quotePrice,
  type SlotDates,
} from '@sesafar/rules';

/** While it is being picked, it has no end yet. */
export type Stay = Partial<SlotDates>;

export type SoldByDay = Pick<Offering, 'category' | 'priceIdr' | 'daily' | 'facts' | 'roomUpgrades' | 'slots'>;

/** A tap on a calendar that picks a range: the first sets the start, and one on or after it the end. */
export function extendRange({ startDate, endDate }: Stay, date: CalendarDate): Stay {
  return startDate && !endDate && date >= startDate ? { startDate, endDate: date } : { startDate: date };
}

/** The season that sells these days, and their price. Without an end, it is one night or day. */
export function quoteDays(offering: SoldByDay, stay: Stay): (Quote & { slot: Slot }) | undefined {
  const quotes = offering.slots.flatMap((slot) => {
    if (!slot.onSale || !stay.startDate || stay.startDate < slot.startDate || stay.startDate > slot.endDate) return [];
    const quote = quotePrice(offering, slot, stay);
    return 'why' in quote ? [] : [{ ...quote, slot }];
  });
  return quotes.sort((a, b) => b.seatsLeft - a.seatsLeft)[0];
}

/** From the first day that can be had to the last on which a stay can end. */
export function daysOnSale({ category, slots }: SoldByDay, today: CalendarDate): SlotDates | undefined {
  const seasons = slots.filter(({ onSale, endDate }) => onSale && endDate >= today);
  const first = seasons.map(({ startDate }) => startDate).sort()[0];
  const last = seasons
    .map(({ endDate }) => endDate)
    .sort()
    .at(-1);
  if (!first || !last) return undefined;
  return { startDate: first < today ? today : first, endDate: category === 'hotel' ? addDays(last, 1) : last };
}

export type StayObstacle = { why: 'tooLong' } | { why: 'full' | 'seasonEnds'; date: CalendarDate };

/** What keeps a guest who can check in on the first day from staying until the last. */
export function stayObstacle(offering: SoldByDay, stay: SlotDates, quantity = 1): StayObstacle | undefined {
  if (daysBetween(stay.startDate, stay.endDate) > MAX_STAY_DAYS) return { why: 'tooLong' };
  if ((quoteDays(offering, stay)?.seatsLeft ?? 0) >= quantity) return undefined;
  const nights = daysTaken('hotel', stay).map((startDate) => quoteDays(offering, { startDate }));
  const full = nights.find((night) => night && night.seatsLeft < quantity);
  if (full) return { why: 'full', date: full.startDate };
  return { why: 'seasonEnds', date: addDays(nights[0]?.slot.endDate ?? stay.startDate, 1) };
}
