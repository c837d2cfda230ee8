import { addDays } from './calendar';
import { MAX_STAY_DAYS } from './limits';
import { seatsLeft, type SlotDates } from './sales';
import { countDaysTaken, dayOfSeason, daysTaken, lastDayTaken, type Season } from './seasons';
import type { Category, RoomSharing } from './vocabulary';

export interface RoomUpgrade {
  room: RoomSharing;
  extraIdr: number;
}

export const bedsIn: Record<RoomSharing, number> = { quad: 4, triple: 3, double: 2 };

interface RoomTerms {
  facts: { roomSharing?: RoomSharing | null };
  roomUpgrades: readonly RoomUpgrade[];
}

/** The room that a package's own price buys. */
export const baseRoomOf = ({ facts }: Pick<RoomTerms, 'facts'>): RoomSharing => facts.roomSharing ?? 'quad';

/** Every room type that can be had, the base one first. None where the offering says nothing of rooms. */
export function roomsOf(offering: RoomTerms): RoomUpgrade[] {
  const { facts, roomUpgrades } = offering;
  return facts.roomSharing || roomUpgrades.length > 0
    ? [{ room: baseRoomOf(offering), extraIdr: 0 }, ...roomUpgrades]
    : [];
}

interface Priced extends RoomTerms {
  category: Category;
  priceIdr: number;
  daily: boolean;
}

type PricedSlot = Season & { booked: number; extraIdr: number };

/** What a buyer picks beside the slot. */
export type Picked = Partial<SlotDates> & { room?: RoomSharing };

/** One unit of an offering, as picked. */
export interface Quote extends SlotDates {
  room: RoomSharing | null;
  priceIdr: number;
  seatsLeft: number;
}

/** Why what was picked is not something that the offering sells. */
export interface Misfit {
  field: keyof Picked;
  why: string;
}

function quoteStay({ category, priceIdr }: Priced, season: PricedSlot, picked: Picked): Omit<Quote, 'room'> | Misfit {
  const { startDate } = picked;
  if (!startDate) return { field: 'startDate', why: 'This is sold by the day. Say which days' };
  const dates = { startDate, endDate: picked.endDate ?? addDays(startDate, category === 'hotel' ? 1 : 0) };
  const count = countDaysTaken(category, dates);
  if (count < 1 || count > MAX_STAY_DAYS)
    return { field: 'endDate', why: `From 1 to ${MAX_STAY_DAYS} ${category === 'hotel' ? 'nights' : 'days'}` };
  const why = `The season runs from ${season.startDate} to ${season.endDate}`;
  if (startDate < season.startDate) return { field: 'startDate', why };
  if (lastDayTaken(category, dates.endDate) > season.endDate) return { field: 'endDate', why };

  const days = daysTaken(category, dates).map((date) => dayOfSeason(season, date));
  return {
    ...dates,
    priceIdr: days.reduce((sum, { extraIdr }) => sum + priceIdr + season.extraIdr + extraIdr, 0),
    seatsLeft: Math.min(...days.map(seatsLeft)),
  };
}

function quoteBlock({ priceIdr }: Priced, slot: PricedSlot, picked: Picked): Omit<Quote, 'room'> | Misfit {
  const field = (['startDate', 'endDate'] as const).find((name) => picked[name] && picked[name] !== slot[name]);
  if (field) return { field, why: "This is sold only on the slot's own dates" };
  const { startDate, endDate, extraIdr } = slot;
  return { startDate, endDate, priceIdr: priceIdr + extraIdr, seatsLeft: seatsLeft(slot) };
}

/** The one place where a price is worked out, for the app and the server alike. */
export function quotePrice(offering: Priced, slot: PricedSlot, picked: Picked = {}): Quote | Misfit {
  const rooms = roomsOf(offering);
  const chosen = picked.room ? rooms.find(({ room }) => room === picked.room) : rooms[0];
  const isUnstatedBase = offering.category === 'package' && picked.room === baseRoomOf(offering);
  if (picked.room && !chosen && !isUnstatedBase) return { field: 'room', why: 'This offering has no such room' };
  const quote = (offering.daily ? quoteStay : quoteBlock)(offering, slot, picked);
  if ('why' in quote) return quote;
  return { ...quote, room: picked.room ?? chosen?.room ?? null, priceIdr: quote.priceIdr + (chosen?.extraIdr ?? 0) };
}
