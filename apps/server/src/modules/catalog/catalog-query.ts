import { sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters } from '@sesafar/contract';
import { argsOf, onlyRow, runOnce, type Args, type PooledDatabase } from '@sesafar/database';
import { browse, isBrowsing } from './browse';
import { withShownSlots } from './cards';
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
import { askedBy, filtersSetIn, listingPasses } from './conditions';
import { allOf, commas, isSeason, slotFilters, slotsAsked, type Asked } from './slots-asked';
import { sorts, type Sort, type SortName, type SortPlace } from './sorts';
import type { WordMatch } from './word-match';

export interface CatalogRequest {
  filters: CatalogFilters;
  match?: WordMatch;
  sort: SortName;
  after?: SortPlace;
  limit: number;
  now: Date;
}

const anyWords: WordMatch = { isFound: sql`true`, miss: sql`0` };
// PostgreSQL leaves this join out of a query that reads no `words`.
const withWords = sql`listings left join offering_words using (offering_id)`;

/** Of a listing: its summary is fresh, and these of its prices pass the filters on price. */
const isFreshWithin = ({ now, minPrice, price }: Asked, notUnder: SQL, notOver: SQL): SQL =>
  allOf(sql`fresh_until > ${now}`, minPrice && sql`${notUnder} >= ${minPrice}`, price && sql`${notOver} <= ${price}`);
const allSlotsPass = (asked: Asked): SQL => isFreshWithin(asked, sql`lowest_price_idr`, sql`highest_price_idr`);
const someSlotMayPass = (asked: Asked): SQL => isFreshWithin(asked, sql`highest_price_idr`, sql`lowest_price_idr`);

/** The sort's keys for every offering that passes, reading its slots only where its summary cannot tell. */
function bySummaries(asked: Asked, sort: Sort, { isFound, miss }: WordMatch): SQL {
  const { passing, shownKeys } = slotsAsked(asked);
  const key = sort.names.includes('price_idr') ? 'price_idr' : 'start_date';
  // The summary's slot stays the one to show if it has the seats. Few lack them, so those are the ones to look for.
  const mayLack = asked.seats && sql`(select id from slots where ${isSeason} or quota - booked < ${asked.seats})`;
  const lackingSeats = mayLack && sql`left join ${mayLack} lacking on lacking.id = ${slotBySummary(sort)}`;
  const summaryTells = allOf(allSlotsPass(asked), lackingSeats && sql`lacking.id is null`);
  // Without `offset 0`, the slots would be read once for the condition and again for the key.
  const candidates = sql`(
    select offering_id, rating, review_count, ${miss} as miss,
      case when ${summaryTells} then ${keysBySummary(sort)[key]} else (select ${shownKeys[sort.shown][key]} from ${passing}) end as ${sql.raw(key)}
    from ${withWords} ${lackingSeats}
    where ${allOf(listingPasses(asked), sql`(${someSlotMayPass(asked)} or fresh_until <= ${asked.now})`, isFound)} offset 0
  )`;
  return sql`select ${sort.keys} from ${candidates} candidates where ${sql.raw(key)} is not null`;
}

/** The same for filters on dates or a deposit, of which a summary says nothing. */
function bySlots(asked: Asked, sort: Sort, { isFound, miss }: WordMatch): SQL {
  const { passes, shownKeys } = slotsAsked(asked);
  const ofSlot = shownKeys[sort.shown];
  const ofListing = sort.names.filter((name) => !(name in ofSlot)).map((name) => sql.raw(name));
  return sql`select ${sortColumns(sort, { miss, ...ofSlot })} from ${withWords} join slots using (offering_id)
    where ${allOf(listingPasses(asked), isFound, passes)} group by ${commas(...ofListing)}`;
}

const filtersBeyondSummaries = slotFilters.filter((name) => !['price', 'minPrice', 'seats'].includes(name));

function build(shape: QueryShape, args: Args<QueryValues>, match = anyWords): SQL {
  const [asked, sort] = [askedBy(shape.filters, args), sorts[shape.sort]];
  const find = filtersBeyondSummaries.some((name) => asked[name]) ? bySlots : bySummaries;
  const page = withShownSlots(pageOf(sql`found`, shape, args), asked, sort.shown);
  const total = sql`(select count(*)::integer from found)`;
  return sql`with found as materialized (${find(asked, sort, match)})
    ${selectCatalogRows({ page, total, limit: args.limit }, asked, sort)}`;
}

export async function queryCatalog(
  db: PooledDatabase,
  { filters, match, sort, after, limit, now }: CatalogRequest,
): Promise<CatalogRows> {
  const shape = { filters: filtersSetIn(filters), sort, hasCursor: after !== undefined };
  const values = Object.assign({}, filters, after, { limit, now: now.toISOString() });
  const browsed = !match && isBrowsing(shape) ? await browse(db, shape, values) : undefined;
  return browsed ?? onlyRow(await runOnce<CatalogRows>(db, build(shape, argsOf(), match), values));
}
