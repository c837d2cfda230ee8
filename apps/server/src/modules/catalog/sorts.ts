import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { calendarDate, id, type CatalogSort } from '@sesafar/contract';
import type { Args } from '@sesafar/database';

import type { Shown } from './slots-asked';

/** The columns to sort by, each with what a cursor may hold for it. The date and the price are the shown slot's. */
const sortKeys = z.object({
  miss: z.int32(),
  start_date: calendarDate,
  price_idr: z.int(),
  rating: z.number(),
  review_count: z.int32(),
  offering_id: id,
});
export type SortKey = keyof z.output<typeof sortKeys>;

/** Where a page ended: the values of its sort's columns in the last row. */
export type SortPlace = { [Key in SortKey as `after_${Key}`]?: unknown };

export interface Sort {
  names: SortKey[];
  shown: Shown;
  keys: SQL;
  order: SQL;
  afterCursor: (place: Args<SortPlace>) => SQL;
  cursor: z.ZodType<SortPlace>;
  cursorOf: (keys: unknown[]) => object;
}

function sortBy(columns: SortKey[], direction: 'asc' | 'desc', shown: Shown = 'next'): Sort {
  // With the id last no two rows tie, so a cursor names one place.
  const names = [...columns, 'offering_id' as const];
  const keys = sql.raw(names.join(', '));
  return {
    names,
    shown,
    keys,
    order: sql.raw(names.map((name) => `${name} ${direction}`).join(', ')),
    afterCursor: (place) =>
      sql`(${keys}) ${sql.raw(direction === 'asc' ? '>' : '<')} ${names.map((name) => place[`after_${name}`])}`,
    cursor: z
      .object({
        ...Object.fromEntries(names.map((name) => [name, sortKeys.shape[name]])),
        direction: z.literal(direction),
      })
      .transform((place: Record<string, unknown>) =>
        Object.fromEntries(names.map((name) => [`after_${name}`, place[name]])),
      ),
    cursorOf: (place) => ({ direction, ...Object.fromEntries(names.map((name, at) => [name, place[at]])) }),
  };
}

/** The last two are for a search whose caller chose no sort. */
export type SortName = CatalogSort | 'best' | 'bestAndCheapest';

export const sorts: Record<SortName, Sort> = {
  soonest: sortBy(['start_date'], 'asc'),
  cheapest: sortBy(['price_idr'], 'asc', 'cheapest'),
  dearest: sortBy(['price_idr'], 'desc'),
  rating: sortBy(['rating', 'review_count'], 'desc'),
  best: sortBy(['miss', 'start_date'], 'asc'),
  bestAndCheapest: sortBy(['miss', 'price_idr'], 'asc', 'cheapest'),
};
