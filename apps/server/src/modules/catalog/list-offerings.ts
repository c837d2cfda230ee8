import { sql } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { listings, onlyRow, sqlStatement, statement, type Args } from '@sesafar/database';
import type { Category, City } from '@sesafar/rules';
import type { Answer } from '../../http/handler';
import { readCursor, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { cardsOf, type Cards } from './cards';
import { queryCatalog, type CatalogRows } from './catalog-query';
import { filtersSetIn, hasSlot, matching, slotPasses } from './conditions';
import { salesAreOpen } from './on-sale';
import { findShownOffering } from './read-offering';
import { searchAsTyped, searchForgivingly } from './search';
import { sorts } from './sorts';

export async function listOfferings(
  { db, clock }: Services,
  { sort = 'soonest', cursor, limit, ...asked }: Parsed<'listOfferings'>,
): Promise<Answer<'listOfferings'>> {
  const filters = { ...asked, dateTo: asked.dateTo ?? asked.date };
  const shape = { filters: filtersSetIn(filters), sort, hasCursor: cursor !== undefined };
  const values = { ...filters, ...readCursor(cursor, sorts[sort].cursor), now: clock.now(), limit: limit + 1 };
  const find = (q: string | undefined): Promise<CatalogRows> => queryCatalog(db, shape, { ...values, q });

  const asTyped = await find(asked.q && searchAsTyped(asked.q));
  // Only when nothing is found, or "Medan" would bring up every sedan.
  const { cards, total } = asked.q && asTyped.total === 0 ? await find(await searchForgivingly(db, asked.q)) : asTyped;
  return { ...toPage(cards, limit, sorts[sort].cursorOf), total, nearest: false, elsewhere: [] };
}

const SIMILAR_SHOWN = 8;
// Some of the nearest may be full, and asking that of every offering would be slow.
const SIMILAR_CONSIDERED = 40;

const nearestFirst = sql`gap, offering_id`;

const selectSimilar = sqlStatement<{ id: string; category: Category; city: City; priceIdr: number; now: Date }, Cards>(
  ({ id, category, city, priceIdr, now }) => {
    const nearestWithSeats = sql`(
      select * from (
        select offering_id, abs(price_idr - ${priceIdr}) as gap from ${matching({ category, city, now }, [listings.priceIdr])} matches
        where offering_id <> ${id} order by ${nearestFirst} limit ${SIMILAR_CONSIDERED}
      ) nearest
      where ${hasSlot(sql`nearest.offering_id`, slotPasses({ seats: sql`1`, now }))} order by ${nearestFirst} limit ${SIMILAR_SHOWN}
    )`;
    return sql`select ${cardsOf(nearestWithSeats, nearestFirst, salesAreOpen(now))}`;
  },
);

export async function listSimilarOfferings(
  { db, clock }: Services,
  id: string,
): Promise<Answer<'listSimilarOfferings'>> {
  const offering = await findShownOffering(db, id);
  const { cards } = onlyRow(await selectSimilar(db, { ...offering, now: clock.now() }));
  return { items: cards, nextCursor: null };
}

const MAX_DEPARTURE_CITIES = 50;

const selectDepartureCities = statement((db, { now }: Args<{ now: Date }>) =>
  db
    .select({ name: sql<string>`initcap(departure_city)`, offerings: sql<number>`count(*)::integer` })
    .from(sql`${matching({ category: sql`'package'`, now }, [listings.departureCity])} matches`)
    .where(sql`departure_city is not null`)
    .groupBy(sql`departure_city`)
    .orderBy(sql`count(*) desc, departure_city`)
    .limit(MAX_DEPARTURE_CITIES),
);

export async function listDepartureCities({ db, clock }: Services): Promise<Answer<'listDepartureCities'>> {
  return { items: await selectDepartureCities(db, { now: clock.now() }), nextCursor: null };
}
