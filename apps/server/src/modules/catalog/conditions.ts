import { eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import { listings, partners } from '@sesafar/database';
import { allOf, slotFilters, slotsAsked, type Asked, type Filter, type SlotFilter } from './slots-asked';

const listingFilters: Record<Exclude<Filter, SlotFilter>, (value: SQL) => SQL> = {
  category: (category) => eq(listings.category, category),
  // Without `coalesce`, a prepared plan expects one listing in 200 to pass, and sorts them all for a page.
  city: (city) => sql`coalesce(${city} = any(${listings.cities}), false)`,
  partnerId: (partnerId) => eq(listings.partnerId, partnerId),
  ids: (ids) => sql`${listings.offeringId} = any(${ids}::uuid[])`,
  rating: (rating) => gte(listings.rating, rating),
  departureCity: (city) => eq(listings.departureCity, sql`lower(${city})`),
  minDays: (minDays) => gte(listings.days, minDays),
  maxDays: (maxDays) => lte(listings.days, maxDays),
  directFlight: (direct) => eq(listings.directFlight, direct),
  accessible: (accessible) => eq(listings.accessible, accessible),
  stars: (stars) => gte(listings.stars, stars),
  maxDistanceMetres: (metres) => lte(listings.distanceMetres, metres),
};

const filterNames = [...Object.keys(listingFilters), ...slotFilters] as Filter[];

export function filtersSetIn(filters: CatalogFilters): Filter[] {
  return filterNames.filter((name) => filters[name] !== undefined);
}

export function askedBy(filters: Filter[], args: Required<Asked>): Asked {
  return { ...Object.fromEntries(filters.map((name) => [name, args[name]])), now: args.now };
}

/** Of a row of `listings`, whatever its slots. */
export function listingPasses(asked: Asked): SQL {
  return allOf(
    sql`${listings.partnerId} not in (select id from ${partners} where not verified)`,
    ...Object.entries(listingFilters).map(([name, condition]) => {
      const value = asked[name as Filter];
      return value && condition(value);
    }),
  );
}

/** Of a row of `listings`: it passes, and so does one of its slots. */
export function isListed(asked: Asked): SQL {
  const narrowsSlots = slotFilters.some((name) => asked[name]);
  return allOf(
    gt(listings.onSaleUntil, asked.now),
    listingPasses(asked),
    narrowsSlots ? sql`exists (select from ${slotsAsked(asked).passing})` : undefined,
  );
}
