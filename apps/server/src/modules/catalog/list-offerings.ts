import { isNotNull, sql } from 'drizzle-orm';
import type { CatalogFilters, Parsed } from '@sesafar/contract';
import { listings, onlyRow, sqlStatement, statement, type Args } from '@sesafar/database';
import { dayInRiyadh, type Category, type City } from '@sesafar/rules';
import { JsonText } from '../../http/exchange';
import type { Answer } from '../../http/handler';
import { readCursor, toPage } from '../../http/paging';
import type { Services } from '../../services';
import { cardsOf, parseCards, withShownSlots, type Cards } from './cards';
import { queryCatalog } from './catalog-query';
import { isListed } from './conditions';
import { findShownOffering } from './read-offering';
import { readSearch } from './read-search';
import { searchCatalog } from './search';
import { allOf, slotsAsked } from './slots-asked';
import { sorts } from './sorts';

export async function listOfferings({ db, clock }: Services, query: Parsed<'listOfferings'>): Promise<JsonText> {
  const { sort: chosen, cursor, limit } = query;
  const filters: CatalogFilters = query;
  filters.dateTo ??= filters.date;
  const now = clock.now();
  const search = filters.q ? readSearch(filters.q, dayInRiyadh(now)) : undefined;
  const sort = chosen ?? search?.sort ?? 'soonest';
  const request = { filters, sort, after: readCursor(cursor, sorts[sort].cursor), limit, now };

  const { cards, ends, total, nearest, elsewhere } = search
    ? await searchCatalog(db, request, search)
    : { nearest: false, elsewhere: [], ...(await queryCatalog(db, request)) };
  const { nextCursor } = toPage(ends, 1, sorts[sort].cursorOf);
  const rest: Omit<Answer<'listOfferings'>, 'items'> = { nextCursor, total, nearest, elsewhere };
  return new JsonText(`{"items":${cards},${JSON.stringify(rest).slice(1)}`);
}

const SIMILAR_SHOWN = 8;
// Some of the nearest may be full, and asking that of every offering would be slow.
const SIMILAR_CONSIDERED = 40;

const selectSimilar = sqlStatement<{ id: string; category: Category; city: City; priceIdr: number; now: Date }, Cards>(
  ({ id, category, city, priceIdr, now }) => {
    const order = sql`gap, offering_id`;
    const nearestWithSeats = sql`(
      select offering_id, gap as place from (
        select offering_id, abs(price_idr - ${priceIdr}) as gap from listings
        where ${isListed({ category, city, now })} and offering_id <> ${id} order by ${order} limit ${SIMILAR_CONSIDERED}
      ) listings
      where exists (select from ${slotsAsked({ seats: sql`1`, now }).passing}) order by ${order} limit ${SIMILAR_SHOWN}
    )`;
    return sql`select ${cardsOf({ now })} from ${withShownSlots(nearestWithSeats, { now })} listings`;
  },
);

export async function listSimilarOfferings(
  { db, clock }: Services,
  id: string,
): Promise<Answer<'listSimilarOfferings'>> {
  const offering = await findShownOffering(db, id);
  const cards = onlyRow(await selectSimilar(db, { ...offering, now: clock.now() }));
  return { items: parseCards(cards), nextCursor: null };
}

const MAX_DEPARTURE_CITIES = 50;

const selectDepartureCities = statement((db, { now }: Args<{ now: Date }>) =>
  db
    .select({ name: sql<string>`initcap(departure_city)`, offerings: sql<number>`count(*)::integer` })
    .from(listings)
    .where(allOf(isListed({ category: sql`'package'`, now }), isNotNull(listings.departureCity)))
    .groupBy(listings.departureCity)
    .orderBy(sql`count(*) desc, departure_city`)
    .limit(MAX_DEPARTURE_CITIES),
);

export async function listDepartureCities({ db, clock }: Services): Promise<Answer<'listDepartureCities'>> {
  return { items: await selectDepartureCities(db, { now: clock.now() }), nextCursor: null };
}
