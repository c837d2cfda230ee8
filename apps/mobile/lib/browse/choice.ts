import { calendarDate, type Offering, type OfferingCard, type Slot } from '@sesafar/contract';
import {
  type CalendarDate,
  daysBetween,
  type Quote,
  quotePrice,
  type RoomSharing,
  roomSharings,
  roomsOf,
  seatsLeft,
} from '@sesafar/rules';

import type { Narrowing } from './catalog-link';
import { quoteDays, type Stay } from './stay';

/** What the pilgrim has picked of an offering. It lives in the link. */
export interface Wish extends Stay {
  slot?: string;
  room?: RoomSharing;
  /** The date on the card that led here. It chooses nothing, but its going must be told. */
  seen?: CalendarDate;
}

/** What a wish comes to. */
export interface Choice {
  slot?: Slot;
  /** Once the dates are chosen. It may have no seat left. */
  quote?: Quote;
  /** What the calendar shows, which may still lack its end. */
  stay: Stay;
  room?: RoomSharing;
  /** The quote's, or else the least that any date costs. */
  priceIdr: number;
  /** What was wished for cannot be had. */
  lost?: 'closed' | 'full';
}

export function isBookable(slot: Slot): boolean {
  return slot.onSale && seatsLeft(slot) > 0;
}

export function readWish(params: Record<string, unknown>): Wish {
  const [startDate, endDate, seen] = [params.startDate, params.endDate, params.seen].map(
    (date) => calendarDate.safeParse(date).data,
  );
  const slot = typeof params.slot === 'string' ? params.slot : undefined;
  return { slot, room: roomSharings.find((room) => room === params.room), startDate, endDate, seen };
}

/** A card's date is chosen for the pilgrim only if they filtered by date. */
export function wishOfCard({ daily, stay, nextSlot }: OfferingCard, { date, dateTo }: Narrowing): Wish {
  if (daily) return stay ?? (date && date === dateTo ? { startDate: date } : {});
  if (!nextSlot) return {};
  return { ...((stay ?? date ?? dateTo) && { slot: nextSlot.id }), seen: nextSlot.startDate };
}

type Dated = Omit<Choice, 'priceIdr' | 'room'>;

function chooseSlot(offering: Offering, { slot: wantedId, seen, room }: Wish): Dated {
  const onSale = offering.slots.filter((slot) => slot.onSale);
  const meant = onSale.filter(({ id, startDate }) => (wantedId ? id === wantedId : !seen || startDate === seen));
  if (meant.length === 0) return { stay: {}, lost: 'closed' };
  const slot = wantedId || onSale.length === 1 ? meant[0] : undefined;
  const quote = slot && quotePrice(offering, slot, { room });
  const lost = (wantedId ?? seen) && !meant.some(isBookable) ? 'full' : undefined;
  return { stay: {}, slot, quote: quote && 'why' in quote ? undefined : quote, lost };
}

function chooseDays(offering: Offering, { startDate, endDate }: Wish, today: CalendarDate): Dated {
  if (!startDate) return { stay: {} };
  const quote = startDate >= today ? quoteDays(offering, { startDate, endDate }) : undefined;
  if (!quote || quote.seatsLeft <= 0) return { stay: {}, lost: quote ? 'full' : 'closed' };
  if (offering.category === 'hotel' && !endDate) return { stay: { startDate } };
  return { stay: { startDate, endDate: quote.endDate }, slot: quote.slot, quote };
}

function leastExtraIdr(slot: Slot, today: CalendarDate): number {
  const { days = [], startDate, endDate, extraIdr } = slot;
  const hasPlainDay = days.length <= daysBetween(startDate < today ? today : startDate, endDate);
  const free = days.filter((day) => seatsLeft(day) > 0).map((day) => day.extraIdr);
  return extraIdr + (hasPlainDay || free.length === 0 ? 0 : Math.min(...free));
}

/** No date is chosen but the one wished for, or the only one there is. */
export function choose(offering: Offering, wish: Wish, today: CalendarDate): Choice {
  const upgrade = roomsOf(offering).find(({ room }) => room === wish.room);
  const room = upgrade?.room;
  const dated = (offering.daily ? chooseDays : chooseSlot)(offering, { ...wish, room }, today);
  const extras = offering.slots.filter(isBookable).map((slot) => leastExtraIdr(slot, today));
  const leastIdr = offering.priceIdr + (upgrade?.extraIdr ?? 0) + (extras.length > 0 ? Math.min(...extras) : 0);
  return { ...dated, room, priceIdr: dated.quote?.priceIdr ?? leastIdr };
}

/** The offering with the price, room, hotels and itinerary of what is chosen. It is for showing, and never for a quote. */
export function asChosen(offering: Offering, { slot, room, priceIdr }: Choice): Offering {
  const { facts, belowReferenceIdr } = offering;
  const isBelow = belowReferenceIdr !== null && offering.priceIdr + (slot?.extraIdr ?? 0) < belowReferenceIdr;
  return {
    ...offering,
    priceIdr,
    facts: { ...facts, ...slot?.revision, roomSharing: room ?? roomsOf(offering)[0]?.room },
    belowReferenceIdr: isBelow ? belowReferenceIdr : null,
  };
}
