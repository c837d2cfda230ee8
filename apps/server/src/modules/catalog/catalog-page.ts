import { sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import type { Args } from '@sesafar/database';
import { cardsOf, type Cards } from './cards';
import { commas, type Asked, type Filter } from './slots-asked';
import { sorts, type Sort, type SortKey, type SortName, type SortPlace } from './sorts';

export interface CatalogRows extends Cards {
  /** The sort's keys for the last card of a full page, and for the one that would follow it. */
  ends: unknown[][];
  total: number;
}

/** What the text of a catalog query depends on, besides a search. */
export interface QueryShape {
  filters: Filter[];
  sort: SortName;
  hasCursor: boolean;
}

export type QueryValues = CatalogFilters & SortPlace & { now: string; limit: number };

/** The sort's keys that are not columns of `listings`. */
export type DerivedKeys = Partial<Record<SortKey, SQL>>;

export const sortColumns = ({ names }: Sort, derived: DerivedKeys): SQL =>
  commas(...names.map((name) => sql`${derived[name] ?? sql.raw(`listings.${name}`)} as ${sql.raw(name)}`));

/** The id of the slot that a listing's summary says to show. */
export const slotBySummary = ({ shown }: Sort): SQL => sql.raw(`${shown}_slot_id`);

/** That slot's date and price. */
export const keysBySummary = ({ shown }: Sort): Record<'start_date' | 'price_idr', SQL> => ({
  start_date: sql`next_date`,
  price_idr: sql.raw(`${shown}_price_idr`),
});

/** The rows of `source` that follow the cursor, and one more than a page holds. */
export function pageOf(source: SQL, { sort, hasCursor }: QueryShape, args: Args<QueryValues>): SQL {
  // PostgreSQL plans a prepared statement anew on every run if it can see the limit's value.
  return sql`(
    select * from ${source} source where ${hasCursor ? sorts[sort].afterCursor(args) : sql`true`}
    order by ${sorts[sort].order} limit (select ${args.limit}::integer + 1)
  )`;
}

/** Selects `CatalogRows`. Each row of `page` has the sort's keys and all that `cardsOf` needs. */
export function selectCatalogRows(
  { page, total, limit }: Record<'page' | 'total' | 'limit', SQL>,
  asked: Asked,
  sort: Sort,
): SQL {
  return sql`
    select ${total} as total, ${cardsOf(asked, sql`place <= ${limit}`)},
      coalesce(json_agg(json_build_array(${sort.keys}) order by place) filter (where place >= ${limit}), '[]') as ends
    from (select *, row_number() over (order by ${sort.order} rows current row) as place from ${page} page) listings`;
}
