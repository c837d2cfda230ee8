import { sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import {
  argsOf,
  onlyRow,
  runOnce,
  shortRead,
  sqlStatement,
  type Args,
  type PooledDatabase,
  type Statement,
} from '@sesafar/database';
import { cardsOf, termsOfListing, withShownSlots, type Cards } from './cards';
import { askedBy, filtersSetIn, listingPasses } from './conditions';
import { countListed } from './listing-counts';
import { allOf, commas, firstRankedDay, slotFilters, slotsAsked, type Asked, type Filter } from './slots-asked';
import { sorts, type Sort, type SortKey, type SortName, type SortPlace } from './sorts';

/** SQL about a row of `offering_words`: whether it is a match, and by how much it misses being a perfect one. */
export interface WordMatch {
  isFound: SQL;
  miss: SQL;
}

export interface CatalogRequest {
  filters: CatalogFilters;
  match?: WordMatch;
  sort: SortName;
  after?: SortPlace;
  limit: number;
  now: Date;
}

export interface CatalogRows extends Cards {
  /** The sort's keys for the last card of a full page, and for the one that would follow it. */
  ends: unknown[][];
  total: number;
}

/** All that the text of a catalog query depends on. */
interface QueryShape extends Pick<CatalogRequest, 'sort' | 'match'> {
  filters: Filter[];
  hasCursor: boolean;
}

type Values = CatalogFilters & SortPlace & { now: string; limit: number };

const sortColumns = ({ names }: Sort, ofSlot: Partial<Record<SortKey, SQL>>): SQL =>
  commas(...names.map((name) => sql`${ofSlot[name] ?? sql.raw(`listings.${name}`)} as ${sql.raw(name)}`));

/** Of a listing: its summary is fresh, and these of its prices pass the filters on price. */
const isFreshWithin = ({ now, minPrice, price }: Asked, notUnder: SQL, notOver: SQL): SQL =>
  allOf(sql`fresh_until > ${now}`, minPrice && sql`${notUnder} >= ${minPrice}`, price && sql`${notOver} <= ${price}`);
const allSlotsPass = (asked: Asked): SQL => isFreshWithin(asked, sql`lowest_price_idr`, sql`highest_price_idr`);
const someSlotMayPass = (asked: Asked): SQL => isFreshWithin(asked, sql`highest_price_idr`, sql`lowest_price_idr`);

const summedUp = ({ shown }: Sort): [slotId: SQL, price: SQL] => [
  sql.raw(`${shown}_slot_id`),
  sql.raw(`${shown}_price_idr`),
];

/** With all the columns of `listings`, the matches of a wide search would spill to disk. */
const columnsOfMatches = (sort: Sort): SQL =>
  sql`offering_id, price_idr, rating, review_count, fresh_until, next_date, slot_count, lowest_price_idr, highest_price_idr,
    ${commas(termsOfListing, ...summedUp(sort))}`;

/** The matches whose summary says which slot to show. */
function bySummary(asked: Asked, sort: Sort): SQL {
  const [slotId, price] = summedUp(sort);
  return sql`(
    select ${sortColumns(sort, { start_date: sql`next_date`, price_idr: price })},
      ${termsOfListing}, ${slotId} as slot_id, slot_count, ${price} as shown_price_idr
    from matches listings where ${allSlotsPass(asked)}
  )`;
}

/** The sort's columns for these matches, from their slots. The least of each one's ranks is found without sorting them. */
function bySlots(asked: Asked, sort: Sort, which: SQL): SQL {
  const { passes, rank } = slotsAsked(asked);
  const best = sql`(min(array[${rank[sort.shown]}]))`;
  const ofSlot = {
    start_date: sql`${firstRankedDay} + ${best}[2]::integer`,
    price_idr: sort.shown === 'cheapest' ? sql`${best}[2]` : sql`${best}[3]`,
  };
  const ofListing = sort.names.filter((name) => !(name in ofSlot)).map((name) => sql.raw(`listings.${name}`));
  return sql`(
    select ${sortColumns(sort, ofSlot)} from matches listings join slots on slots.offering_id = listings.offering_id
    where ${which} and ${passes} group by ${commas(...ofListing)}
  )`;
}

/** Unless it `readsSlots`, it is for browsing, and has no row while any summary is stale. */
function build(shape: QueryShape, args: Args<Values>, readsSlots: boolean): SQL {
  const { match } = shape;
  const [asked, sort] = [askedBy(shape.filters, args), sorts[shape.sort]];
  const readsSummaries = slotFilters.every((name) => name === 'price' || name === 'minPrice' || !asked[name]);
  const needsSlots = readsSummaries
    ? sql`(fresh_until <= ${asked.now} or ${(asked.price ?? asked.minPrice) ? sql`${someSlotMayPass(asked)} and not ${allSlotsPass(asked)}` : sql`false`})`
    : sql`true`;
  // A search costs too much to run once for the page and again for the total.
  const matches = match
    ? sql`materialized (select ${columnsOfMatches(sort)}, ${match.miss} as miss
        from listings join offering_words using (offering_id)
        where ${listingPasses(asked)} and ${match.isFound})`
    : sql`not materialized (select *, 0 as miss from listings where ${listingPasses(asked)})`;
  // PostgreSQL plans a prepared statement anew on every run if it can see the limit's value.
  const pageOf = (source: SQL): SQL => sql`(
    select * from ${source} source where ${shape.hasCursor ? sort.afterCursor(args) : sql`true`}
    order by ${sort.order} limit (select ${args.limit}::integer + 1)
  )`;

  const parts = [
    ...(readsSummaries ? [{ all: bySummary(asked, sort), page: pageOf(bySummary(asked, sort)) }] : []),
    ...(readsSlots ? [{ all: sql`by_slots`, page: withShownSlots(pageOf(sql`by_slots`), asked, sort.shown) }] : []),
  ];
  const pages = sql.join(
    parts.map(({ page }) => page),
    sql` union all `,
  );
  const page = parts.length > 1 ? pageOf(sql`(${pages})`) : pages;
  const counts = parts.map(({ all }) => sql`(select count(*)::integer from ${all} part)`);
  const total = readsSlots ? sql.join(counts, sql` + `) : countListed(asked);
  return sql`
    with matches as ${matches} ${readsSlots ? sql`, by_slots as materialized ${bySlots(asked, sort, needsSlots)}` : undefined}
    select ${total} as total, ${cardsOf(asked, sql`place <= ${args.limit}`)},
      coalesce(json_agg(json_build_array(${sort.keys}) order by place) filter (where place >= ${args.limit}), '[]') as ends
    from (select *, row_number() over (order by ${sort.order} rows current row) as place from ${page} page) listings
    ${readsSlots ? undefined : sql`having (select min(fresh_until) from listings) > ${asked.now}`}`;
}

/** Browsing by category and city is most of the traffic, and has few enough shapes to keep them all prepared. */
const isBrowsing = ({ filters, match }: QueryShape): boolean =>
  !match && filters.every((name) => name === 'category' || name === 'city');

const browsing = new Map<string, Statement<Values, CatalogRows[]>>();

export async function queryCatalog(
  db: PooledDatabase,
  { filters, match, sort, after, limit, now }: CatalogRequest,
): Promise<CatalogRows> {
  const shape = { filters: filtersSetIn(filters), sort, hasCursor: after !== undefined, match };
  const values = Object.assign({}, filters, after, { limit, now: now.toISOString() });
  if (isBrowsing(shape)) {
    const key = [sort, shape.hasCursor, shape.filters].join();
    const run = browsing.get(key) ?? sqlStatement<Values, CatalogRows>((args) => build(shape, args, false));
    browsing.set(key, run);
    const [rows] = await shortRead(db, (on) => run(on, values));
    if (rows) return rows;
  }
  return onlyRow(await runOnce<CatalogRows>(db, build(shape, argsOf(), true), values));
}
