import type { CatalogFilters, CatalogSort, Offering, OfferingCard, Slot } from '@sesafar/contract';
import {
  addDays,
  countDaysTaken,
  dayInRiyadh,
  daysBetween,
  depositOffer,
  quotePrice,
  seatsLeft,
  slotClosesAt,
  type Quote,
} from '@sesafar/rules';

type Key = (string | number | boolean)[];

function compare(left: Key, right: Key) {
  const at = left.findIndex((part, index) => part !== right[index]);
  return left[at]! < right[at]! ? -1 : 1;
}

type Figure = number | string;
const atLeast = (value?: Figure | null, bound?: Figure) => bound === undefined || (value ?? NaN) >= bound;
const atMost = (value?: Figure | null, bound?: Figure) => bound === undefined || (value ?? NaN) <= bound;
const same = (value: unknown, wanted: unknown) => wanted === undefined || value === wanted;

function passes({ facts, ...offering }: Offering, filters: CatalogFilters) {
  const stays = facts.stays?.filter(({ city }) => city !== 'jeddah') ?? [];
  const hotels = stays.length > 0 ? stays : [{ stars: facts.stars, distanceMetres: offering.distanceMetres }];
  return (
    same(offering.title, filters.q) &&
    same(offering.category, filters.category) &&
    [offering, ...(facts.stays ?? [])].some((place) => same(place.city, filters.city)) &&
    same(offering.partnerId, filters.partnerId) &&
    (filters.ids?.includes(offering.id) ?? true) &&
    atLeast(offering.rating, filters.rating) &&
    same(facts.departureCity?.toLowerCase(), filters.departureCity?.toLowerCase()) &&
    atLeast(facts.days, filters.minDays) &&
    atMost(facts.days, filters.maxDays) &&
    same(facts.directFlight, filters.directFlight) &&
    same(facts.accessible, filters.accessible) &&
    hotels.every(
      (hotel) => atLeast(hotel.stars, filters.stars) && atMost(hotel.distanceMetres, filters.maxDistanceMetres),
    )
  );
}

/** What a slot offers within the filters, by the rules that a checkout goes by. Each day of a season is a slot. */
function offerOf(offering: Offering, slot: Slot, filters: CatalogFilters, now: Date) {
  const { date, dateTo = date, departFrom, departTo, checkIn, checkOut, seats } = filters;
  const today = dayInRiyadh(now);
  const days = Array.from({ length: daysBetween(slot.startDate, slot.endDate) + 1 }, (_, at) =>
    addDays(slot.startDate, at),
  );
  const spans = (
    offering.daily ? days.filter((day) => day >= today).map((day) => ({ startDate: day, endDate: day })) : [slot]
  )
    .filter(({ startDate, endDate }) => atLeast(endDate, date) && atMost(startDate, dateTo))
    .filter(
      ({ startDate }) => atLeast(startDate, departFrom) && atMost(startDate, departTo) && same(startDate, checkIn),
    );
  const quotes = spans
    .map(({ startDate }) => quotePrice(offering, slot, { startDate, endDate: checkOut }))
    .filter((quote): quote is Quote => !('why' in quote));
  const free = quotes.filter((quote) => quote.seatsLeft >= (seats ?? 1));
  const [first] = free.length > 0 || seats || checkIn ? free : quotes;
  if (!first || slotClosesAt(offering, slot) <= now) return [];

  const priceIdr =
    free.length > 0 ? Math.min(...free.map((quote) => quote.priceIdr)) : offering.priceIdr + slot.extraIdr;
  const depositIdr =
    depositOffer(offering, { startDate: quotes.at(-1)!.startDate, priceIdr }, today)?.depositIdr ?? null;
  if (
    !atMost(priceIdr, filters.price) ||
    !atLeast(priceIdr, filters.minPrice) ||
    !same(depositIdr !== null, filters.deposit)
  )
    return [];
  const dayCount = offering.daily || offering.category === 'hotel' ? countDaysTaken(offering.category, first) : 0;
  const shown = {
    slotId: slot.id,
    priceIdr,
    dayPriceIdr: dayCount ? Math.round(priceIdr / dayCount) : null,
    depositIdr,
    left: Math.max(...quotes.map((quote) => quote.seatsLeft)),
    stay: checkIn ? { startDate: first.startDate, endDate: first.endDate } : null,
  };
  return [{ shown, isFull: free.length === 0, startDate: first.startDate }];
}

export function shownBy({ id, slotCount, nextSlot, priceIdr, dayPriceIdr, depositIdr, stay }: OfferingCard) {
  return {
    id,
    slotCount,
    slotId: nextSlot?.id,
    priceIdr,
    dayPriceIdr,
    depositIdr,
    left: nextSlot && seatsLeft(nextSlot),
    stay,
  };
}

/** What `shownBy` should give for each card of a list, worked out plainly in memory. */
export function listInMemory(catalog: Offering[], filters: CatalogFilters, sort: CatalogSort, now: Date) {
  const rows = catalog
    .filter((offering) => passes(offering, filters))
    .flatMap((offering) => {
      const { id, rating, reviewCount } = offering;
      const offers = offering.slots.flatMap((slot) => offerOf(offering, slot, filters, now));
      const rank = ({ isFull, startDate, shown: { priceIdr, slotId } }: (typeof offers)[number]) =>
        sort === 'cheapest' ? [isFull, priceIdr, startDate, slotId] : [isFull, startDate, priceIdr, slotId];
      const [best] = offers.sort((left, right) => compare(rank(left), rank(right)));
      if (!best) return [];
      const { startDate, shown } = best;
      const keys = {
        soonest: [startDate],
        cheapest: [shown.priceIdr],
        dearest: [shown.priceIdr],
        rating: [rating, reviewCount],
      };
      return [{ key: [...keys[sort], id], card: { id, slotCount: offers.length, ...shown } }];
    })
    .sort((left, right) => compare(left.key, right.key));
  return (sort === 'dearest' || sort === 'rating' ? rows.reverse() : rows).map(({ card }) => card);
}
