import { sql, type SQL } from 'drizzle-orm';
import { shortRead, sqlStatement, type Args, type PooledDatabase, type Statement } from '@sesafar/database';
import { termsOfListing } from './cards';
import {
  keysBySummary,
  pageOf,
  selectCatalogRows,
  slotBySummary,
  sortColumns,
  type CatalogRows,
  type QueryShape,
  type QueryValues,
} from './catalog-page';
import { askedBy, listingPasses } from './conditions';
import { countListed } from './listing-counts';
import { sorts } from './sorts';

/** Browsing by category and city is most of the traffic, and has few enough shapes to keep them all prepared. */
export const isBrowsing = ({ filters }: QueryShape): boolean =>
  filters.every((name) => name === 'category' || name === 'city');

function build(shape: QueryShape, args: Args<QueryValues>): SQL {
  const [asked, sort] = [askedBy(shape.filters, args), sorts[shape.sort]];
  const keys = keysBySummary(sort);
  const onSale = sql`(
    select ${sortColumns(sort, { miss: sql`0`, ...keys })}, ${termsOfListing},
      ${slotBySummary(sort)} as slot_id, slot_count, ${keys.price_idr} as shown_price_idr
    from listings where ${listingPasses(asked)} and fresh_until > ${asked.now}
  )`;
  const parts = { page: pageOf(onSale, shape, args), total: countListed(asked), limit: args.limit };
  return sql`${selectCatalogRows(parts, asked, sort)} having (select min(fresh_until) from listings) > ${asked.now}`;
}

const prepared = new Map<string, Statement<QueryValues, CatalogRows[]>>();

/** Reads a page from the listings' summaries alone, so it gives nothing while any of them is stale. */
export async function browse(
  db: PooledDatabase,
  shape: QueryShape,
  values: QueryValues,
): Promise<CatalogRows | undefined> {
  const key = [shape.sort, shape.hasCursor, shape.filters].join();
  const run = prepared.get(key) ?? sqlStatement<QueryValues, CatalogRows>((args) => build(shape, args));
  prepared.set(key, run);
  const [rows] = await shortRead(db, (on) => run(on, values));
  return rows;
}
