import { sql, type SQL } from 'drizzle-orm';
import type { CatalogFilters, CatalogSort, OfferingCard } from '@sesafar/contract';
import { argsOf, onlyRow, statement, type Args, type Database, type Statement } from '@sesafar/database';
import { cardsOf, type Cards } from './cards';
import { matching, nextSlot, slotPasses, type Asked, type Filter } from './conditions';
import { sorts, type SortPlace } from './sorts';

/** All that the text of a catalog query depends on. */
export interface QueryShape {
  filters: Filter[];
  sort: CatalogSort;
  hasCursor: boolean;
}

type Values = CatalogFilters & SortPlace & { now: Date; limit: number };

export interface CatalogRows extends Cards {
  total: number;
}

// Up to this many, finding the next date of every match is quicker than walking the calendar for a page of them.
const FEW_MATCHES = 100;

/** Browsing by category and city is most of the traffic, and has few enough shapes to keep them all prepared. */
function isBrowsing({ filters }: QueryShape): boolean {
  return filters.every((name) => name === 'category' || name === 'city');
}

function pageFrom(source: SQL, { sort, hasCursor }: QueryShape, args: Args<Values>): SQL {
  // PostgreSQL plans a prepared statement anew on every run if it can see the limit's value.
  return sql`(
    select * from ${source} source where ${hasCursor ? sorts[sort].afterCursor(args) : sql`true`}
    order by ${sorts[sort].order} limit (select ${args.limit}::integer)
  )`;
}

/** The next date changes with the clock and with each booking, so no index holds the offerings in its order. */
function soonestPage(asked: Asked, pageOf: (source: SQL) => SQL): SQL {
  const nextDate = (offeringId: SQL): SQL =>
    sql`(select "startDate" from ${nextSlot(offeringId, slotPasses(asked))} slot)`;
  const few = sql`(select total from tally) <= ${FEW_MATCHES}`;
  const datedMatches = sql`(select ${nextDate(sql`matches.offering_id`)} as start_date, offering_id from matches where ${few})`;
  // The `case` makes PostgreSQL test each slot against a hash of the matches before it looks up a next date.
  const calendar = sql`(
    select distinct start_date, offering_id
    from (select start_date, offering_id from slots where not ${few} and ${slotPasses(asked)}) dated
    where case when offering_id in (select offering_id from matches) then start_date = ${nextDate(sql`dated.offering_id`)} end
    order by start_date, offering_id
  )`;
  return sql`(${pageOf(datedMatches)} union all ${pageOf(calendar)})`;
}

function build(db: Database, shape: QueryShape, args: Args<Values>) {
  const asked: Asked = { ...Object.fromEntries(shape.filters.map((name) => [name, args[name]])), now: args.now };
  const pageOf = (source: SQL): SQL => pageFrom(source, shape, args);
  const page = shape.sort === 'soonest' ? soonestPage(asked, pageOf) : pageOf(sql`matches`);
  // Browsing reads its page straight off the index. Other filters cost more, so they run once for page and total.
  return db.select({ total: sql<number>`total`, cards: sql<OfferingCard[]>`cards` }).from(sql`(
    with matches as ${isBrowsing(shape) ? sql`not materialized` : sql`materialized`} ${matching(asked, sorts[shape.sort].columns)},
      tally as (select count(*)::integer as total from matches)
    select total, ${cardsOf(page, sorts[shape.sort].order, slotPasses(asked))} from tally
  ) catalog`);
}

const statements = new Map<string, Statement<Values, CatalogRows[]>>();

export async function queryCatalog(db: Database, shape: QueryShape, values: Values): Promise<CatalogRows> {
  if (!isBrowsing(shape)) return onlyRow(await build(db, shape, argsOf()).execute(values));
  const key = JSON.stringify(shape);
  const run = statements.get(key) ?? statement((on, args: Args<Values>) => build(on, shape, args));
  statements.set(key, run);
  return onlyRow(await run(db, values));
}
