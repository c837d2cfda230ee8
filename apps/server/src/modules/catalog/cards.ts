import { sql, type SQL } from 'drizzle-orm';
import type { OfferingCard } from '@sesafar/contract';
import { listingPasses } from './conditions';
import { referencePriceIdr } from './operator-settings';
import { shownSlot, slotsAsked, type Asked, type Shown } from './slots-asked';

type ShownSlot = [
  id: string,
  startDate: string,
  endDate: string,
  quota: number,
  booked: number,
  mostLeft: number | null,
  slotCount: number,
  priceIdr: number,
  dayCount: number | null,
  depositIdr: number | null,
  belowReferenceIdr: number | null,
  stay: OfferingCard['stay'],
];

/** A stored card, its slot, and its values of the columns that the list is sorted by. */
export type CardParts = [stored: OfferingCard, slot: ShownSlot | null, ...place: unknown[]];

export interface Cards {
  cards: CardParts[];
}

export function toCard([stored, slot]: CardParts): OfferingCard {
  if (!slot) return stored;
  const [
    id,
    startDate,
    endDate,
    quota,
    booked,
    mostLeft,
    slotCount,
    priceIdr,
    dayCount,
    depositIdr,
    belowReferenceIdr,
    stay,
  ] = slot;
  const nextSlot = { id, startDate, endDate, quota, booked, mostLeft: mostLeft ?? undefined };
  const dayPriceIdr = dayCount ? Math.round(priceIdr / dayCount) : null;
  return Object.assign(stored, { nextSlot, slotCount, priceIdr, dayPriceIdr, depositIdr, belowReferenceIdr, stay });
}

/** What `cardsOf` needs of a listing. */
export const termsOfListing = sql`category, deposit_idr, balance_due_days`;

/** Adds to each row of `chosen`, which has an `offering_id`, all else that `cardsOf` needs. */
export function withShownSlots(chosen: SQL, asked: Asked, shown: Shown = 'next'): SQL {
  const slots = slotsAsked(asked);
  const columns = sql`id as slot_id, (count(*) over ())::integer as slot_count, ${slots.price} as shown_price_idr`;
  return sql`(
    select chosen.*, shown.* from ${chosen} chosen left join lateral (
      select ${termsOfListing}, slot.* from listings, lateral ${shownSlot(slots, shown, columns)} slot
      where listings.offering_id = chosen.offering_id and ${listingPasses({ now: asked.now })} limit 1
    ) shown on true
  )`;
}

/**
 * The cards of the rows of `picked`, which has an `offering_id`, the columns of `keys`, `termsOfListing`, a `slot_id`,
 * a `slot_count` and a `shown_price_idr`. They come as one JSON value, which Node reads several times faster than rows.
 */
export function cardsOf(picked: SQL, asked: Asked, { keys, order }: { keys: SQL; order: SQL }): SQL {
  const { dayCount, takesDeposit, stay, mostLeft } = slotsAsked(asked);
  const price = sql`shown_price_idr`;
  const ofSlot = sql`(
    select json_build_array(
      id, start_date, end_date, quota, booked, ${mostLeft}, slot_count, ${price}, ${dayCount},
      case when ${takesDeposit(price)} then deposit_idr end,
      case when category = 'package' and ${price} < ${referencePriceIdr} then ${referencePriceIdr} end, ${stay}
    ) from slots where id = listings.slot_id
  )`;
  const stored = sql`(select card from offering_cards where offering_id = listings.offering_id)`;
  return sql`(
    select coalesce(json_agg(json_build_array(${stored}, ${ofSlot}, ${keys}) order by ${order}), '[]') from ${picked} listings
  ) as cards`;
}
