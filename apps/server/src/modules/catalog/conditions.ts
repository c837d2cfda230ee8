import { eq, gt, gte, lte, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import { arg, listings, offerings, partners, slots } from '@sesafar/database';

export type Filter = keyof CatalogFilters;

const slotFilters = {
  date: gte(slots.endDate, arg('date')),
  dateTo: lte(slots.startDate, arg('dateTo')),
  seats: sql`${slots.quota} - ${slots.booked} >= ${arg('seats')}`,
};

const listingFilters: Record<Exclude<Filter, keyof typeof slotFilters>, SQL> = {
  q: sql`${listings.words} @@ ${arg('q')}::tsquery`,
  category: eq(listings.category, arg('category')),
  city: sql`${arg('city')} = any(${listings.cities})`,
  partnerId: eq(listings.partnerId, arg('partnerId')),
  price: lte(listings.priceIdr, arg('price')),
  minPrice: gte(listings.priceIdr, arg('minPrice')),
  rating: gte(listings.rating, arg('rating')),
  departureCity: eq(listings.departureCity, sql`lower(${arg('departureCity')})`),
  minDays: gte(listings.days, arg('minDays')),
  maxDays: lte(listings.days, arg('maxDays')),
  directFlight: eq(listings.directFlight, arg('directFlight')),
  stars: gte(listings.stars, arg('stars')),
  maxDistanceMetres: lte(listings.distanceMetres, arg('maxDistanceMetres')),
};

const filterNames = Object.keys({ ...listingFilters, ...slotFilters }) as Filter[];

export function filtersSetIn(filters: CatalogFilters): Filter[] {
  return filterNames.filter((name) => filters[name] !== undefined);
}

function conditionsFor(filters: Filter[], conditions: Partial<Record<Filter, SQL>>): SQL[] {
  return filters.flatMap((name) => conditions[name] ?? []);
}

function allOf(...conditions: SQL[]): SQL {
  return sql.join(conditions, sql` and `);
}

export const offeringIsListed = sql`${offerings.status} = 'published' and ${partners.verified}`;

export const salesAreOpen = allOf(not(slots.closed), gt(slots.salesCloseAt, arg('now')));

export function slotPasses(filters: Filter[]): SQL {
  return allOf(salesAreOpen, ...conditionsFor(filters, slotFilters));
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

/** The listings on sale that pass the filters: their `offering_id` and the given columns. */
export function matching(filters: Filter[], columns: SQLWrapper[]): SQL {
  const narrowsSlots = filters.some((name) => name in slotFilters);
  return sql`(
    select ${sql.join([listings.offeringId, ...columns], sql`, `)} from ${listings}
    where ${allOf(
      gt(listings.onSaleUntil, arg('now')),
      sql`${listings.partnerId} not in (select id from ${partners} where not verified)`,
      ...conditionsFor(filters, listingFilters),
      ...(narrowsSlots ? [hasSlot(listings.offeringId, slotPasses(filters))] : []),
    )}
  )`;
}
