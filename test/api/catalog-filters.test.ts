import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { catalogSorts, routes, type CatalogFilters, type CatalogSort, type Offering } from '@sesafar/contract';
import { categories, cities, dailyCategories, DAY_MS } from '@sesafar/rules';
import { changeOffering } from '../../apps/server/src/modules/catalog/edit-offering';
import { listOfferings } from '../../apps/server/src/modules/catalog/list-offerings';
import { listInMemory, shownBy } from '../support/catalog-model';
import { testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();

const SEED = 20270315;
const OFFERINGS = 100;

const sellers = await Promise.all(
  [...categories, 'package' as const, 'hotel' as const].map(async (category) => ({
    ...(await given.partner({ category })),
    category,
  })),
);

const maybe = <Value>(value: fc.Arbitrary<Value>) => fc.option(value, { nil: undefined });
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
// Few values of each kind, so that ties and exact bounds are common.
const price = between(1, 5).map((millions) => millions * 1_000_000);
const city = fc.constantFrom(...cities);
const departureCity = fc.constantFrom('Jakarta', 'JAKARTA', 'Banda Aceh');
const titleWord = fc.constantFrom('hemat', 'keluarga', 'nyaman');

const factsOf = {
  package: fc.record({
    days: maybe(between(9, 12)),
    departureCity: maybe(departureCity),
    directFlight: maybe(fc.boolean()),
    accessible: maybe(fc.boolean()),
    stays: fc.array(
      fc.record({ city, stars: maybe(between(3, 5)), distanceMetres: maybe(fc.constantFrom(250, 900)) }),
      { maxLength: 2 },
    ),
  }),
  hotel: fc.record({ stars: maybe(between(1, 5)) }),
};

const extraIdr = fc.constantFrom(0, 0, 1_000_000, 2_000_000);

const wishes = fc.record({
  daily: fc.boolean(),
  depositIdr: fc.constantFrom(null, 500_000),
  balanceDueDays: between(0, 12),
  partner: fc.constantFrom(...sellers),
  title: titleWord,
  city,
  priceIdr: price,
  facts: fc.record(factsOf),
  north: maybe(between(0, 4)),
  rating: fc.constantFrom(0, 3, 4.5, 5),
  reviews: between(1, 2),
  slots: fc.array(fc.record({ start: between(-6, 24), days: between(0, 9), quota: between(0, 3), extraIdr }), {
    maxLength: 6,
  }),
  ownDays: fc.array(fc.record({ from: between(0, 6), more: between(0, 3), quota: maybe(between(0, 1)), extraIdr }), {
    maxLength: 3,
  }),
});

const catalog: Offering[] = [];
const day = between(-2, 30).map(given.inDays);

const filterValues: { [Name in Exclude<keyof CatalogFilters, 'checkOut'>]: fc.Arbitrary<CatalogFilters[Name]> } = {
  q: titleWord,
  category: fc.constantFrom(...categories),
  city,
  partnerId: fc.constantFrom(...sellers.map(({ partnerId }) => partnerId)),
  ids: fc.array(between(0, OFFERINGS - 1), { minLength: 1 }).map((places) => places.map((at) => catalog[at]!.id)),
  date: day,
  dateTo: day,
  departFrom: day,
  departTo: day,
  checkIn: day,
  deposit: fc.boolean(),
  accessible: fc.boolean(),
  seats: between(1, 4),
  price,
  minPrice: price,
  rating: fc.constantFrom(0, 3, 4, 4.5),
  departureCity,
  minDays: between(9, 12),
  maxDays: between(9, 12),
  directFlight: fc.boolean(),
  stars: between(1, 5),
  maxDistanceMetres: fc.constantFrom(0, 250, 1000),
};

beforeAll(async () => {
  const made = fc
    .sample(wishes, { seed: SEED, numRuns: OFFERINGS })
    .map(async ({ facts, north, rating, reviews, slots, ownDays, ...wish }) => {
      const daily = wish.daily && dailyCategories.includes(wish.partner.category);
      const seasons = slots
        .slice(0, 3)
        .map((slot, at) => ({ ...slot, start: 13 * at - 3, days: 12, quota: slot.quota + (at ? 0 : 1) }));
      const { offering, slot } = await given.offering({
        ...wish,
        daily,
        ...(north !== undefined && { lat: 21.4225 + north / 1000, lng: 39.8262 }),
        facts: facts[wish.partner.category as keyof typeof facts],
        slots: (daily ? seasons : slots).map(({ start, days, ...rest }) => ({
          startDate: given.inDays(start),
          endDate: given.inDays(start + days),
          ...rest,
        })),
      });
      for (const { from, more, ...own } of daily && slot ? ownDays : [])
        await wish.partner.setSeasonDays({
          id: slot.id,
          from: given.inDays(from),
          to: given.inDays(from + more),
          ...own,
        });
      return services.transact((tx) => changeOffering(tx, offering.id, { rating, reviewCount: rating && reviews }));
    });
  catalog.push(...((await Promise.all(made)) as Offering[]));
});

const filterInMemory = (filters: CatalogFilters, sort: CatalogSort) =>
  listInMemory(catalog, filters, sort, stack.clock.now());

async function expectToAgree(filters: CatalogFilters, sort: CatalogSort, limit: number) {
  const expected = filterInMemory(filters, sort);
  const listed = [];
  let cursor: string | undefined;
  do {
    const page = await guest.listOfferings({ ...filters, sort, limit, cursor });
    expect(page.total).toBe(expected.length);
    // The server sends this answer without passing it through its schema.
    expect(routes.listOfferings.output.parse(page)).toEqual(page);
    listed.push(...page.items.map(shownBy));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && listed.length <= OFFERINGS);
  expect(listed).toEqual(expected);
}

const anySort = fc.constantFrom(...catalogSorts);
const filterNames = Object.keys(filterValues) as (keyof typeof filterValues)[];

test.each(catalogSorts)('paging by %s neither repeats nor skips an offering, ties included', async (sort) => {
  expect(filterInMemory({ seats: 1 }, sort).length).toBeGreaterThan(50);
  await expectToAgree({ minPrice: 2_000_000, price: 5_000_000 }, sort, 13);
  await expectToAgree({}, sort, 7);
  await expectToAgree({ seats: 1 }, sort, 13);
});

test.each(filterNames)('the filter %s agrees with a plain filter in memory', async (name) => {
  const agrees = fc.asyncProperty(filterValues[name] as fc.Arbitrary<unknown>, anySort, (value, sort) =>
    expectToAgree({ [name]: value }, sort, 100),
  );
  await fc.assert(agrees, { seed: SEED, numRuns: 6 });
});

test('filters in any combination agree with a plain filter in memory', async () => {
  const combinations = fc
    .tuple(fc.record(filterValues), fc.subarray(filterNames, { minLength: 2, maxLength: 4 }))
    .map(([values, names]): CatalogFilters => Object.fromEntries(names.map((name) => [name, values[name]])));
  const dateRanges = fc.record({
    date: filterValues.date,
    dateTo: filterValues.dateTo,
    seats: maybe(filterValues.seats),
  });
  const filters = fc
    .oneof({ arbitrary: combinations, weight: 3 }, dateRanges)
    .filter(({ date, dateTo }) => !date || !dateTo || date <= dateTo)
    .filter(({ departFrom, departTo }: CatalogFilters) => !departFrom || !departTo || departFrom <= departTo);
  await fc.assert(fc.asyncProperty(filters, anySort, between(10, 60), expectToAgree), { seed: SEED, numRuns: 80 });
});

test('a stay is listed where a checkout would take it, at the price that it would ask', async () => {
  const stays = fc
    .record({ from: between(-1, 12), nights: between(0, 4), seats: maybe(between(1, 2)) })
    .map(({ from, nights, seats }) => ({ checkIn: given.inDays(from), checkOut: given.inDays(from + nights), seats }));
  expect(filterInMemory({ checkIn: given.inDays(3), checkOut: given.inDays(6) }, 'soonest').length).toBeGreaterThan(3);
  await fc.assert(fc.asyncProperty(stays, anySort, fc.constant(100), expectToAgree), { seed: SEED, numRuns: 40 });
});

test.each(catalogSorts)(
  'sorted by %s, the list is right days later, before any stored summary is freshened',
  async (sort) => {
    const later = new Date(stack.clock.now().getTime() + 5 * DAY_MS);
    const { text } = await listOfferings({ ...services, clock: { now: () => later } }, { sort, limit: 100 });
    const { items, total } = routes.listOfferings.output.parse(JSON.parse(text));
    const expected = listInMemory(catalog, {}, sort, later);
    expect(expected).not.toEqual(filterInMemory({}, sort));
    expect([total, items.map(shownBy)]).toEqual([expected.length, expected]);
  },
);
