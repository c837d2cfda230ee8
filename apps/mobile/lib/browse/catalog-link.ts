import { type CatalogFilters, catalogFilters, type CatalogSort, catalogSorts } from '@sesafar/contract';
import type { Category } from '@sesafar/rules';

/** What the filter drawer sets. */
export type Narrowing = Omit<CatalogFilters, 'q' | 'category' | 'partnerId'>;
export type FilterName = keyof Narrowing;

/** Everything that decides what the catalog shows. All of it lives in the link. */
export interface CatalogView extends Narrowing {
  category: Category;
  sort: CatalogSort;
  q?: string;
}

/** These describe the trip, and so carry over from one category to the next. */
const tripFilters = ['date', 'dateTo', 'city', 'rating'] as const satisfies FilterName[];
const everyCategory = [...tripFilters, 'minPrice', 'price', 'seats'] as const satisfies FilterName[];
const ownFilters: Partial<Record<Category, FilterName[]>> = {
  package: ['departureCity', 'minDays', 'maxDays', 'directFlight'],
  hotel: ['stars', 'maxDistanceMetres'],
};

export function unset(names: readonly FilterName[]): Narrowing {
  return Object.fromEntries(names.map((name) => [name, undefined]));
}

export const noFilters = unset([...everyCategory, ...Object.values(ownFilters).flat()]);

export function switchCategory(view: CatalogView, category: Category): Partial<CatalogView> {
  return { ...noFilters, ...Object.fromEntries(tripFilters.map((name) => [name, view[name]])), category };
}

/** A link may be old or mistyped, so whatever cannot be read is left out and the rest still applies. */
export function readCatalogLink(params: Record<string, unknown>): CatalogView {
  const category = catalogFilters.shape.category.safeParse(params.category).data ?? 'package';
  const names = ['q' as const, ...everyCategory, ...(ownFilters[category] ?? [])];
  const read = names.map((name) => [name, catalogFilters.shape[name].safeParse(params[name]).data] as const);
  const filters: CatalogFilters = Object.fromEntries(read.filter(([, value]) => value !== undefined));
  if (datesReversed(filters)) delete filters.dateTo;
  return { ...filters, category, sort: catalogSorts.find((sort) => sort === params.sort) ?? 'soonest' };
}

export function datesReversed({ date, dateTo }: Narrowing): boolean {
  return date !== undefined && dateTo !== undefined && dateTo < date;
}

const LAST_DAY = '2199-12-31';

/** To the server a date alone is that one day, but someone who fills in only "From" means onwards. */
export function toCatalogQuery(view: CatalogView): CatalogView {
  return view.date ? { ...view, dateTo: view.dateTo ?? LAST_DAY } : view;
}
