import { addDays, daysBetween, type CalendarDate } from './calendar';
import { slotIsWindow, type SlotDates } from './sales';
import type { Category, City } from './vocabulary';

/** The longest that a Saudi visa can be entered on. */
const LONGEST_VISA_DAYS = 365;

interface Whereabouts {
  address?: string;
  arabicName?: string;
  lat?: number;
  lng?: number;
}

/** A hotel, from check-in to check-out. Its name is empty where a package gave none. */
export interface DatedStay extends SlotDates, Whereabouts {
  city: City | null;
  name: string;
}

/** What an order means for a trip. */
export interface OrderPlan {
  city: City | null;
  /** The first entry is the order's first day. */
  itinerary: { title: string; description?: string }[];
  stays: DatedStay[];
  visaIncluded: boolean;
  /** When a visa or an extra came, or should. */
  readyBy?: CalendarDate;
  /** The last day on which a delivered visa can be used. */
  visaUntil?: CalendarDate;
}

interface PromisedStay extends Whereabouts {
  city: City;
  hotelName?: string;
  nights?: number;
}

export interface PlanTerms {
  city: City | null;
  lat?: number | null;
  lng?: number | null;
  facts: Whereabouts &
    Partial<Pick<OrderPlan, 'itinerary' | 'visaIncluded'>> & {
      stays?: PromisedStay[];
      visaKind?: string;
      processingDays?: number;
      validityDays?: number;
    };
}

interface Bought extends SlotDates {
  category: Category;
  title: string;
  orderedOn: CalendarDate;
  completedOn?: CalendarDate;
}

/** One after another from the first day. Hotels whose nights were not stated share those that are left. */
function dateStays(promised: PromisedStay[], { startDate, endDate }: SlotDates): DatedStay[] {
  const allNights = daysBetween(startDate, endDate);
  const left = promised.reduce((rest, { nights = 0 }) => rest - nights, allNights);
  const share = Math.ceil(Math.max(0, left) / promised.filter(({ nights }) => !nights).length);
  let slept = 0;
  return promised.map(({ hotelName: name = '', nights = share, ...place }) => {
    const from = slept;
    slept = Math.min(allNights, slept + nights);
    return { ...place, name, startDate: addDays(startDate, from), endDate: addDays(startDate, slept) };
  });
}

function staysBought(order: Bought, { city, lat, lng, facts }: PlanTerms): DatedStay[] {
  if (order.category !== 'hotel') return dateStays(facts.stays ?? [], order);
  const { title: name, startDate, endDate } = order;
  const { address, arabicName } = facts;
  return [{ city, name, startDate, endDate, address, arabicName, lat: lat ?? undefined, lng: lng ?? undefined }];
}

/** A window can be a whole month, and a visa that takes five days does not wait for its end. */
function expectedOn({ startDate, endDate, orderedOn }: Bought, processingDays?: number): CalendarDate {
  const processed = processingDays && addDays(orderedOn > startDate ? orderedOn : startDate, processingDays);
  return processed && processed < endDate ? processed : endDate;
}

export function planOf(order: Bought, terms: PlanTerms): OrderPlan {
  const { itinerary = [], visaIncluded = false, processingDays, validityDays, visaKind } = terms.facts;
  const { category, completedOn } = order;
  // A transit visa's days are those of the stay, which count from landing.
  const usableDays = (visaKind !== 'transit' && validityDays) || LONGEST_VISA_DAYS;
  return {
    city: terms.city,
    itinerary: itinerary.slice(0, daysBetween(order.startDate, order.endDate) + 1),
    stays: staysBought(order, terms),
    visaIncluded,
    readyBy: slotIsWindow(category) ? (completedOn ?? expectedOn(order, processingDays)) : undefined,
    visaUntil: category === 'visa' && completedOn ? addDays(completedOn, usableDays) : undefined,
  };
}
