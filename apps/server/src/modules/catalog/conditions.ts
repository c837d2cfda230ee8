import { eq, gt, gte, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import { listings, partners, slots } from '@sesafar/database';
import { salesAreOpen } from './on-sale';

export type Filter = keyof CatalogFilters;

/** The time, and the value of each filter that is set, as a statement's arguments. */
export type Asked = Partial<Record<Filter, SQL>> & { now: SQL };

type Condition = (value: SQL) => SQL;

const slotFilters = {
  date: (date) => gte(slots.endDate, date),
  dateTo: (dateTo) => lte(slots.startDate, dateTo),
  seats: (seats) => sql`${slots.quota} - ${slots.booked} >= ${seats}`,
} satisfies Partial<Record<Filter, Condition>>;

const listingFilters: Partial<Record<Filter, Condition>> = {
  q: (q) => sql`${listings.words} @@ ${q}::tsquery`,
  category: (category) => eq(listings.category, category),
  city: (city) => sql`${city} = any(${listings.cities})`,
  partnerId: (partnerId) => eq(listings.partnerId, partnerId),
  price: (price) => lte(listings.priceIdr, price),
  minPrice: (minPrice) => gte(listings.priceIdr, minPrice),
  rating: (rating) => gte(listings.rating, rating),
  departureCity: (city) => eq(listings.departureCity, sql`lower(${city})`),
  minDays: (minDays) => gte(listings.days, minDays),
  maxDays: (maxDays) => lte(listings.days, maxDays),
  directFlight: (direct) => eq(listings.directFlight, direct),
  stars: (stars) => gte(listings.stars, stars),
  maxDistanceMetres: (metres) => lte(listings.distanceMetres, metres),
};

const filterNames = Object.keys({ ...listingFilters, ...slotFilters }) as Filter[];

export function filtersSetIn(filters: CatalogFilters): Filter[] {
  return filterNames.filter((name) => filters[name] !== undefined);
}

function conditionsFor(asked: Asked, conditions: Partial<Record<Filter, Condition>>): SQL[] {
  return filterNames.flatMap((name) => (asked[name] && conditions[name]?.(asked[name])) ?? []);
}

function allOf(...conditions: SQL[]): SQL {
  return sql.join(conditions, sql` and `);
}

export function slotPasses(asked: Asked): SQL {
  return allOf(salesAreOpen(asked.now), ...conditionsFor(asked, slotFilters));
}

export function hasSlot(offeringId: SQLWrapper, slotCondition: SQL): SQL {
  return sql`exists (select from ${slots} where ${slots.offeringId} = ${offeringId} and ${slotCondition})`;
}

/** The slot that a card shows, with the number of slots that pass. */
export function nextSlot(offeringId: SQLWrapper, slotCondition: SQL): SQL {
  return sql`(
    select id, start_date as "startDate", end_date as "endDate", quota, booked, count(*) over ()
    from ${slots} where ${slots.offeringId} = ${offeringId} and ${slotCondition}
    order by booked = quota, start_date, id limit 1
  )`;
}

/** The listings that have a slot on sale and pass the filters: their `offering_id` and the given columns. */
export function matching(asked: Asked, columns: SQLWrapper[]): SQL {
  const narrowsSlots = conditionsFor(asked, slotFilters).length > 0;
  return sql`(
    select ${sql.join([listings.offeringId, ...columns], sql`, `)} from ${listings}
    where ${allOf(
      gt(listings.onSaleUntil, asked.now),
      sql`${listings.partnerId} not in (select id from ${partners} where not verified)`,
      ...conditionsFor(asked, listingFilters),
      ...(narrowsSlots ? [hasSlot(listings.offeringId, slotPasses(asked))] : []),
    )}
  )`;
}
