import { z } from 'zod';
import { categories, cities, MAX_PAGE_SIZE } from '@sesafar/rules';
import { calendarDate, count, flag, id, ifStated, line, numeric, rupiah } from './fields';
import { metresToMosque, stars, tripDays } from './offering-facts';
import { MAX_QUOTA } from './offering-forms';

export const catalogSorts = ['soonest', 'cheapest', 'dearest', 'rating'] as const;
export type CatalogSort = (typeof catalogSorts)[number];

export const MAX_SEARCH_LENGTH = 200;

const price = ifStated(rupiah(0, Number.MAX_SAFE_INTEGER));

const ids = z
  .union([z.array(z.string()), z.string().transform((joined) => joined.split(',').map((one) => one.trim()))])
  .pipe(z.array(id).max(MAX_PAGE_SIZE));

/** An offering that has not stated a fact passes no filter on it. One slot must pass all the filters on slots. */
export const catalogFilters = z.object({
  q: ifStated(line(MAX_SEARCH_LENGTH)),
  category: ifStated(z.enum(categories)),
  /** A package also matches each city that it stays in. */
  city: ifStated(z.enum(cities)),
  partnerId: ifStated(id),
  /** In a query, with commas between them. */
  ids: ifStated(ids),
  /** One slot must overlap `date`…`dateTo` and have `seats` left. Without `dateTo`, `date` is that one day. */
  date: ifStated(calendarDate),
  dateTo: ifStated(calendarDate),
  seats: ifStated(count(1, MAX_QUOTA)),
  /** A slot starts within them. */
  departFrom: ifStated(calendarDate),
  departTo: ifStated(calendarDate),
  /** Exactly that stay can be booked. A ride's or guide's `checkOut` is its last day. Without one, it is one night or day. */
  checkIn: ifStated(calendarDate),
  checkOut: ifStated(calendarDate),
  /** A deposit can still be had for a slot. */
  deposit: ifStated(flag),
  /** The most that the slot or stay on the card may cost. */
  price,
  minPrice: price,
  /** The least rating. */
  rating: ifStated(numeric(z.number().min(0).max(5))),
  departureCity: ifStated(line(60)),
  minDays: ifStated(tripDays),
  maxDays: ifStated(tripDays),
  directFlight: ifStated(flag),
  /** Suited to wheelchairs and the elderly: a package that says so, or a hotel with wheelchair access. */
  accessible: ifStated(flag),
  /** These two hold for a hotel, or for each of a package's hotels in Makkah and Madinah. */
  stars: ifStated(stars),
  maxDistanceMetres: ifStated(metresToMosque),
});
export type CatalogFilters = z.output<typeof catalogFilters>;
