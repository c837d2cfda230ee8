import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { OfferingCard } from '@sesafar/contract';
import { offerings, partners } from '@sesafar/database';
import { nextSlot } from './conditions';
import { belowReferenceIdr } from './operator-settings';

export interface Cards {
  cards: OfferingCard[];
}

const cardFields: Record<keyof OfferingCard, SQLWrapper> = {
  id: offerings.id,
  partnerId: offerings.partnerId,
  partnerName: partners.companyName,
  category: offerings.category,
  title: offerings.title,
  city: offerings.city,
  priceIdr: offerings.priceIdr,
  unit: offerings.unit,
  status: offerings.status,
  rating: offerings.rating,
  reviewCount: offerings.reviewCount,
  facts: sql`${offerings.facts} - 'itinerary'`,
  distanceMetres: offerings.distanceMetres,
  belowReferenceIdr,
  roomUpgrades: offerings.roomUpgrades,
  daily: offerings.daily,
  dayPriceIdr: sql`case when ${offerings.daily} then ${offerings.priceIdr} end`,
  depositIdr: offerings.depositIdr,
  stay: sql`null`,
  photo: sql`${offerings.photos}[1]`,
  placeholder: sql`${offerings.placeholders}[1]`,
  nextSlot: sql`slot`,
  slotCount: sql`coalesce(slot.count, 0)`,
};

const cardColumns = sql.join(
  Object.entries(cardFields).map(([name, value]) => sql`${value} as ${sql.identifier(name)}`),
  sql`, `,
);

/**
 * The cards of the rows of `picked`, which has an `offering_id` and the columns of `order`. They come as one JSON value,
 * which Node reads several times faster than as rows.
 */
export function cardsOf(picked: SQL, order: SQL, slotCondition: SQL): SQL {
  // The limits keep these look-ups by key for each picked row, however many the planner expects.
  return sql`(
    select coalesce(json_agg(found.card order by ${order}), '[]') from ${picked} picked, lateral (
      select card from (
        select ${cardColumns} from ${offerings}
        cross join lateral (select * from ${partners} where ${partners.id} = ${offerings.partnerId} limit 1) partners
        left join lateral ${nextSlot(offerings.id, slotCondition)} slot on true
        where ${offerings.id} = picked.offering_id limit 1
      ) card
    ) found
  ) as cards`;
}
