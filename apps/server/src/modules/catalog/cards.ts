import { sql, type SQL } from 'drizzle-orm';
import { offeringCard, type OfferingCard } from '@sesafar/contract';
import { listingPasses } from './conditions';
import { referencePriceIdr } from './operator-settings';
import { commas, isSeason, shownSlot, slotsAsked, type Asked, type Shown } from './slots-asked';

const ofSlot = {
  nextSlot: true,
  slotCount: true,
  priceIdr: true,
  dayPriceIdr: true,
  depositIdr: true,
  belowReferenceIdr: true,
  stay: true,
} as const;
const storedCard = offeringCard.omit(ofSlot);

export function toStoredCard(card: Omit<OfferingCard, keyof typeof ofSlot>): string {
  return JSON.stringify(storedCard.parse(card)).slice(1, -1);
}

/** Arguments of `concat` that write these values, each already JSON. `json_build_object` takes three times as long. */
const asMembers = (values: Record<string, SQL>): SQL =>
  commas(
    ...Object.entries(values).flatMap(([name, value], at) => [sql.raw(`'${at > 0 ? ',' : ''}"${name}":'`), value]),
  );
/** For an id or a date, which needs no escaping. */
const quoted = (value: SQL): SQL => sql`'"', ${value}, '"'`;
const orNull = (value: SQL): SQL => sql`coalesce((${value})::text, 'null')`;

function slotMembers(asked: Asked): SQL {
  const { dayCount, takesDeposit, stay, mostLeft } = slotsAsked(asked);
  const price = sql`shown_price_idr`;
  const seats = asMembers({
    id: quoted(sql`id`),
    startDate: quoted(sql`start_date`),
    endDate: quoted(sql`end_date`),
    quota: sql`quota`,
    booked: sql`booked`,
  });
  const ofSeason = sql`case when ${isSeason} then ',"mostLeft":' || ${mostLeft} end`;
  return asMembers({
    nextSlot: orNull(sql`case when id is not null then concat('{', ${seats}, ${ofSeason}, '}') end`),
    slotCount: sql`slot_count`,
    priceIdr: price,
    dayPriceIdr: orNull(sql`case when ${dayCount} > 0 then round(${price}::numeric / ${dayCount}) end`),
    depositIdr: orNull(sql`case when ${takesDeposit(price)} then deposit_idr end`),
    belowReferenceIdr: orNull(
      sql`case when category = 'package' and ${price} < ${referencePriceIdr} then ${referencePriceIdr} end`,
    ),
    stay: orNull(stay),
  } satisfies Record<keyof typeof ofSlot, SQL>);
}

/** What `cardsOf` needs of a listing. */
export const termsOfListing = sql`category, deposit_idr, balance_due_days`;

/** Adds to each row of `chosen`, which has an `offering_id`, all else that `cardsOf` needs. */
export function withShownSlots(chosen: SQL, asked: Asked, shown: Shown = 'next'): SQL {
  const slots = slotsAsked(asked);
  const columns = sql`id as slot_id, (count(*) over ())::integer as slot_count, ${slots.price} as shown_price_idr`;
  return sql`(
    select chosen.*, ${termsOfListing}, slot_id, coalesce(slot_count, 0) as slot_count,
      coalesce(shown_price_idr, (select price_idr from offerings where id = chosen.offering_id)) as shown_price_idr
    from ${chosen} chosen left join lateral (
      select ${termsOfListing}, slot.* from listings, lateral ${shownSlot(slots, shown, columns)} slot
      where listings.offering_id = chosen.offering_id and ${listingPasses({ now: asked.now })} limit 1
    ) shown on true
  )`;
}

export interface Cards {
  /** An array in JSON. Parsing and writing it again would take Node a third of a catalog page's time. */
  cards: string;
}

export const parseCards = ({ cards }: Cards): OfferingCard[] => JSON.parse(cards) as OfferingCard[];

/**
 * Aggregates the cards of the rows called `listings` that pass `which`, by their `place`. Each also has an
 * `offering_id`, `termsOfListing`, a `slot_id`, a `slot_count` and a `shown_price_idr`.
 */
export function cardsOf(asked: Asked, which = sql`true`): SQL {
  const card = sql`(
    select concat('{', (select members from offering_cards where offering_id = listings.offering_id), ',', ${slotMembers(asked)}, '}')
    from (select) one left join slots on id = listings.slot_id
  )`;
  return sql`concat('[', string_agg(${card}, ',' order by place) filter (where ${which}), ']') as cards`;
}
