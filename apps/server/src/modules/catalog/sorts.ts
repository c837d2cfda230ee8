import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { calendarDate, id, type CatalogSort, type OfferingCard } from '@sesafar/contract';
import type { Args } from '@sesafar/database';

/** The columns to sort by, each with what a cursor may hold for it. */
const sortKeys = z.object({
  start_date: calendarDate,
  price_idr: z.int(),
  rating: z.number(),
  review_count: z.int32(),
  offering_id: id,
});
type SortKey = keyof z.output<typeof sortKeys>;

/** Where a page ended: the values of its sort's columns in the last row. */
export type SortPlace = Partial<z.output<typeof sortKeys>>;

interface Sort {
  /** What it needs of a listing besides the id. */
  columns: SQL[];
  order: SQL;
  afterCursor: (place: Args<SortPlace>) => SQL;
  cursor: z.ZodType<object>;
  cursorOf: (card: OfferingCard) => object;
}

function sortBy(columns: SortKey[], direction: 'asc' | 'desc'): Sort {
  // With the id last no two rows tie, so a cursor names one place.
  const keys = [...columns, 'offering_id' as const];
  const cursor = z.object({
    ...Object.fromEntries(keys.map((key) => [key, sortKeys.shape[key]])),
    direction: z.literal(direction),
  });
  return {
    columns: columns.filter((key) => key !== 'start_date').map((key) => sql.raw(key)),
    order: sql.raw(keys.map((key) => `${key} ${direction}`).join(', ')),
    afterCursor: (place) =>
      sql`(${sql.raw(keys.join(', '))}) ${sql.raw(direction === 'asc' ? '>' : '<')} ${keys.map((key) => place[key])}`,
    cursor,
    cursorOf: (card) =>
      cursor.parse({
        direction,
        start_date: card.nextSlot?.startDate,
        price_idr: card.priceIdr,
        rating: card.rating,
        review_count: card.reviewCount,
        offering_id: card.id,
      }),
  };
}

export const sorts: Record<CatalogSort, Sort> = {
  soonest: sortBy(['start_date'], 'asc'),
  cheapest: sortBy(['price_idr'], 'asc'),
  dearest: sortBy(['price_idr'], 'desc'),
  rating: sortBy(['rating', 'review_count'], 'desc'),
};
