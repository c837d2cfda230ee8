import { eq, ne, sql } from 'drizzle-orm';
import { argsOf, listings, offeringWords, type PooledDatabase } from '@sesafar/database';
import type { Answer } from '../../http/handler';
import type { CatalogRows } from './catalog-page';
import { queryCatalog, type CatalogRequest } from './catalog-query';
import { askedBy, filtersSetIn, isListed } from './conditions';
import { forgiveSlips } from './mistyped-words';
import type { Search, Term } from './read-search';
import { allOf, type Asked } from './slots-asked';
import { matchingAll, matchingAny } from './word-match';

type Found = CatalogRows & Pick<Answer<'listOfferings'>, 'nearest' | 'elsewhere'>;

async function countElsewhere(
  db: PooledDatabase,
  { filters, after, now }: CatalogRequest,
  { terms, implied }: Search,
): Promise<Found['elsewhere']> {
  if (!filters.category || after || terms.length === 0) return [];
  const { isFound, miss } = matchingAll(terms);
  const asked = askedBy(filtersSetIn(implied), argsOf<Asked>());
  return db
    .select({ category: listings.category, total: sql<number>`count(*)::integer` })
    .from(listings)
    .leftJoin(offeringWords, eq(offeringWords.offeringId, listings.offeringId))
    .where(allOf(ne(listings.category, filters.category), isListed(asked), isFound))
    .groupBy(listings.category)
    .orderBy(sql`min(${miss}), count(*) desc`, listings.category)
    .execute({ ...implied, now });
}

async function findAll(db: PooledDatabase, request: CatalogRequest, search: Search): Promise<Found> {
  const chosen = Object.fromEntries(filtersSetIn(request.filters).map((name) => [name, request.filters[name]]));
  const match = search.terms.length > 0 ? matchingAll(search.terms) : undefined;
  const [rows, elsewhere] = await Promise.all([
    queryCatalog(db, { ...request, filters: { ...search.implied, ...chosen }, match }),
    countElsewhere(db, request, search),
  ]);
  return { ...rows, elsewhere, nearest: false };
}

/** Those that lack the fewest terms. The caller's filters still hold, and a month or a price in the text does not. */
async function findNearest(db: PooledDatabase, request: CatalogRequest, terms: Term[]): Promise<CatalogRows> {
  if (terms.length === 0) return queryCatalog(db, request);
  const any = matchingAny(terms);
  const best = await queryCatalog(db, { ...request, match: any, sort: 'best', after: undefined, limit: 1 });
  const [fewestLacked] = best.ends[0] ?? [];
  if (fewestLacked === undefined) return best;
  const isFound = allOf(any.isFound, sql`${any.miss} = ${fewestLacked}`);
  return queryCatalog(db, { ...request, match: { isFound, miss: matchingAll(terms).miss } });
}

/** Looks for every word as typed, then for every word with its slips forgiven, and last for the nearest. */
export async function searchCatalog(db: PooledDatabase, request: CatalogRequest, search: Search): Promise<Found> {
  const asTyped = await findAll(db, request, search);
  if (asTyped.total > 0) return asTyped;
  const terms = await forgiveSlips(db, search.terms);
  const forgiven = terms ? await findAll(db, request, { ...search, terms }) : asTyped;
  if (forgiven.total > 0) return forgiven;
  const nearest = await findNearest(db, request, terms ?? search.terms);
  return { ...nearest, nearest: nearest.total > 0, elsewhere: forgiven.elsewhere };
}
