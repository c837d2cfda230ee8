import type { Offering, Slot } from '@sesafar/contract';
import { type CalendarDate, type Quote, quotePrice, roomsOf } from '@sesafar/rules';
import { quoteDays } from '@/lib/browse/stay';
import type { Picks } from './checkout-form';

export interface Sale {
  /** Whether the booker has said when. */
  dated: boolean;
  slot: Slot | undefined;
  quote: Quote | undefined;
}

/** What the picks come to. A room that is no longer sold falls back to the one that the offering's own price buys. */
export function saleOf(offering: Offering, { slotId, room, startDate, endDate }: Picks): Sale {
  if (offering.daily) {
    const dated = Boolean(offering.category === 'hotel' ? startDate && endDate : startDate);
    const quote = dated ? quoteDays(offering, { startDate, endDate }) : undefined;
    return { dated, slot: quote?.slot, quote };
  }
  const slot = offering.slots.find(({ id }) => id === slotId);
  const quote =
    slot && quotePrice(offering, slot, { room: roomsOf(offering).find((sold) => sold.room === room)?.room });
  return { dated: slotId !== '', slot, quote: quote && !('why' in quote) ? quote : undefined };
}

export type SlotTrouble = 'undated' | 'offSale' | 'full' | 'tooFew';

export function troubleWith(
  { daily, slots }: Offering,
  { dated, slot, quote }: Sale,
  quantity: number,
  today: CalendarDate,
): SlotTrouble | undefined {
  if (!dated && slots.some(({ onSale }) => onSale)) return 'undated';
  if (!slot?.onSale || !quote || (daily && quote.startDate < today)) return 'offSale';
  if (quote.seatsLeft <= 0) return 'full';
  return quote.seatsLeft < quantity ? 'tooFew' : undefined;
}

/** Each traveller takes one, so there is no quantity to choose. */
export function countsTravellers(unit: Offering['unit']): unit is 'person' | 'seat' {
  return unit === 'person' || unit === 'seat';
}

/** How many people one room, vehicle or group takes, where the partner has said. */
export function placesInEach({ unit, facts }: Offering): number | undefined {
  const places: Partial<Record<Offering['unit'], number>> = {
    room: facts.beds,
    vehicle: facts.capacity,
    group: facts.groupSize,
  };
  return places[unit];
}
