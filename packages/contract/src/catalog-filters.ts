import { z } from 'zod';
import { categories, cities } from '@sesafar/rules';
import { calendarDate, count, flag, id, ifStated, line, numeric, rupiah } from './fields';
import { metresToMosque, stars, tripDays } from './offering-facts';
import { MAX_QUOTA } from './offering-forms';

export const catalogSorts = ['soonest', 'cheapest', 'dearest', 'rating'] as const;
export type CatalogSort = (typeof catalogSorts)[number];

export const MAX_SEARCH_LENGTH = 200;

const price = ifStated(rupiah(0, Number.MAX_SAFE_INTEGER));

/** An offering that has not stated a fact passes no filter on it. */
export const catalogFilters = z.object({
  q: ifStated(line(MAX_SEARCH_LENGTH)),
  category: ifStated(z.enum(categories)),
  /** A package also matches each city that it stays in. */
  city: ifStated(z.enum(cities)),
  partnerId: ifStated(id),
  /** One slot must overlap `date`…`dateTo` and have `seats` left. Without `dateTo`, `date` is that one day. */
  date: ifStated(calendarDate),
  dateTo: ifStated(calendarDate),
  seats: ifStated(count(1, MAX_QUOTA)),
  /** The most it may cost. */
  price,
  minPrice: price,
  /** The least rating. */
  rating: ifStated(numeric(z.number().min(0).max(5))),
  departureCity: ifStated(line(60)),
  minDays: ifStated(tripDays),
  maxDays: ifStated(tripDays),
  directFlight: ifStated(flag),
  /** The fewest stars of a hotel. */
  stars: ifStated(stars),
  maxDistanceMetres: ifStated(metresToMosque),
});
export type CatalogFilters = z.output<typeof catalogFilters>;
