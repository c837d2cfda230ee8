import { type CatalogFilters, catalogFilters, type CatalogSort, catalogSorts, type Input } from '@sesafar/contract';
import { addDays, type Category, daysBetween, MAX_STAY_DAYS } from '@sesafar/rules';

/** What the filter drawer sets. */
export type Narrowing = Omit<CatalogFilters, 'q' | 'category' | 'partnerId' | 'ids' | 'departFrom' | 'departTo'>;
export type FilterName = keyof Narrowing;

export type Shelf = Category | 'all';

/** Everything that decides what the catalog shows. All of it lives in the link. */
export interface CatalogView extends Narrowing {
  category: Shelf;
  /** `match` is for a search only. */
  sort: CatalogSort | 'match';
  q?: string;
}

const everyCategory = ['date', 'dateTo', 'city', 'rating', 'minPrice', 'price', 'seats', 'deposit'] as const;
const ofHotels = ['stars', 'maxDistanceMetres', 'accessible'] as const;
const ownFilters: Partial<Record<Shelf, FilterName[]>> = {
  package: ['departureCity', 'minDays', 'maxDays', 'directFlight', ...ofHotels],
  hotel: ['checkIn', 'checkOut', ...ofHotels],
};

export function unset(names: readonly FilterName[]): Narrowing {
  return Object.fromEntries(names.map((name) => [name, undefined]));
}

export const noFilters = unset([...everyCategory, ...Object.values(ownFilters).flat()]);

/** Dates, city and rating describe the trip, and so carry over from one category to the next. */
export function switchCategory(view: CatalogView, category: Shelf): Partial<CatalogView> {
  const { checkIn, checkOut, date = checkIn, dateTo = checkOut, city, rating } = view;
  return { ...noFilters, date, dateTo, city, rating, category };
}

export function datesReversed({ date, dateTo }: Narrowing): boolean {
  return date !== undefined && dateTo !== undefined && dateTo < date;
}

export function stayProblem({ checkIn, checkOut }: Narrowing): 'noCheckIn' | 'reversed' | 'tooLong' | undefined {
  if (!checkOut) return undefined;
  if (!checkIn) return 'noCheckIn';
  if (checkOut <= checkIn) return 'reversed';
  return daysBetween(checkIn, checkOut) > MAX_STAY_DAYS ? 'tooLong' : undefined;
}

const SHORTEST_MONTH_NIGHTS = 27;

/** For a hotel, two dates mean that very stay, unless they span a whole month. */
function withStay({ date, dateTo, checkIn, checkOut, ...rest }: CatalogFilters): CatalogFilters {
  if (checkIn)
    return {
      ...rest,
      checkIn,
      checkOut: checkOut && !stayProblem({ checkIn, checkOut }) ? checkOut : addDays(checkIn, 1),
    };
  if (date && dateTo && daysBetween(date, dateTo) < SHORTEST_MONTH_NIGHTS)
    return withStay({ ...rest, checkIn: date, checkOut: dateTo });
  return { ...rest, date, dateTo };
}

/** A link may be old or mistyped, so whatever cannot be read is left out and the rest still applies. */
export function readCatalogLink(params: Record<string, unknown>): CatalogView {
  const category =
    params.category === 'all' ? 'all' : (catalogFilters.shape.category.safeParse(params.category).data ?? 'package');
  const names = ['q' as const, ...everyCategory, ...(ownFilters[category] ?? [])];
  const read = names.map((name) => [name, catalogFilters.shape[name].safeParse(params[name]).data] as const);
  const filters: CatalogFilters = Object.fromEntries(read.filter(([, value]) => value !== undefined));
  if (datesReversed(filters)) delete filters.dateTo;
  const sort = catalogSorts.find((known) => known === params.sort) ?? (filters.q ? 'match' : 'soonest');
  return { ...(category === 'hotel' ? withStay(filters) : filters), category, sort };
}

const LAST_DAY = '2199-12-31';

export function toCatalogQuery({ category, sort, date, dateTo, ...rest }: CatalogView): Input<'listOfferings'> {
  // To the server a date alone is that one day, but someone who fills in only "From" means onwards.
  const dates =
    category === 'package' ? { departFrom: date, departTo: dateTo } : { date, dateTo: dateTo ?? (date && LAST_DAY) };
  return {
    ...rest,
    ...dates,
    category: category === 'all' ? undefined : category,
    sort: sort === 'match' ? undefined : sort,
  };
}

export function toLinkParams(view: Partial<CatalogView>): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(view).map(([name, value]: [string, CatalogView[keyof CatalogView]]) => [name, value?.toString()]),
  );
}
