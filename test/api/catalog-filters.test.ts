import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { catalogSorts, type CatalogFilters, type CatalogSort, type Offering, type Slot } from '@sesafar/contract';
import { categories, cities, salesCloseAt } from '@sesafar/rules';
import { changeOffering } from '../../apps/server/src/modules/catalog/edit-offering';
import { testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();

const SEED = 20270315;
// Enough that a wide search has over 100 matches, from where "soonest" is worked out another way.
const OFFERINGS = 220;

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
    stays: fc.array(fc.record({ city }), { maxLength: 2 }),
  }),
  hotel: fc.record({ stars: maybe(between(1, 5)) }),
};

const wishes = fc.record({
  partner: fc.constantFrom(...sellers),
  title: titleWord,
  city,
  priceIdr: price,
  facts: fc.record(factsOf),
  north: maybe(between(0, 4)),
  rating: fc.constantFrom(0, 3, 4.5, 5),
  reviews: between(1, 2),
  slots: fc.array(fc.record({ start: between(-6, 24), days: between(0, 9), quota: between(0, 3) }), { maxLength: 6 }),
});

const filterValues: { [Name in keyof CatalogFilters]-?: fc.Arbitrary<CatalogFilters[Name]> } = {
  q: titleWord,
  category: fc.constantFrom(...categories),
  city,
  partnerId: fc.constantFrom(...sellers.map(({ partnerId }) => partnerId)),
  date: between(-2, 30).map(given.inDays),
  dateTo: between(-2, 30).map(given.inDays),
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

const catalog: Offering[] = [];

beforeAll(async () => {
  const made = fc
    .sample(wishes, { seed: SEED, numRuns: OFFERINGS })
    .map(async ({ facts, north, rating, reviews, slots, ...wish }) => {
      const { offering } = await given.offering({
        ...wish,
        ...(north !== undefined && { lat: 21.4225 + north / 1000, lng: 39.8262 }),
        facts: facts[wish.partner.category as keyof typeof facts],
        slots: slots.map(({ start, days, quota }) => ({
          startDate: given.inDays(start),
          endDate: given.inDays(start + days),
          quota,
        })),
      });
      const rated = { rating, reviewCount: rating && reviews };
      await services.transact((tx) => changeOffering(tx, offering.id, rated));
      catalog.push({ ...offering, ...rated });
    });
  await Promise.all(made);
});

type Key = (string | number | boolean)[];

function compare(left: Key, right: Key) {
  const at = left.findIndex((part, index) => part !== right[index]);
  return left[at]! < right[at]! ? -1 : 1;
}

const atLeast = (value: number | null | undefined, bound?: number) => bound === undefined || (value ?? NaN) >= bound;
const atMost = (value: number | null | undefined, bound?: number) => bound === undefined || (value ?? NaN) <= bound;
const same = (value: unknown, wanted: unknown) => wanted === undefined || value === wanted;

function passes({ facts, ...offering }: Offering, filters: CatalogFilters) {
  return (
    same(offering.title, filters.q) &&
    same(offering.category, filters.category) &&
    [offering, ...(facts.stays ?? [])].some((place) => same(place.city, filters.city)) &&
    same(offering.partnerId, filters.partnerId) &&
    atMost(offering.priceIdr, filters.price) &&
    atLeast(offering.priceIdr, filters.minPrice) &&
    atLeast(offering.rating, filters.rating) &&
    same(facts.departureCity?.toLowerCase(), filters.departureCity?.toLowerCase()) &&
    atLeast(facts.days, filters.minDays) &&
    atMost(facts.days, filters.maxDays) &&
    same(facts.directFlight, filters.directFlight) &&
    atLeast(facts.stars, filters.stars) &&
    atMost(offering.distanceMetres, filters.maxDistanceMetres)
  );
}

function passingSlots({ category, slots }: Offering, { date, dateTo = date, seats }: CatalogFilters) {
  const place = (slot: Slot) => [slot.quota === 0, slot.startDate, slot.id];
  return slots
    .filter((slot) => salesCloseAt(category, slot) > stack.clock.now())
    .filter(
      (slot) => (!date || slot.endDate >= date) && (!dateTo || slot.startDate <= dateTo) && atLeast(slot.quota, seats),
    )
    .sort((left, right) => compare(place(left), place(right)));
}

function filterInMemory(filters: CatalogFilters, sort: CatalogSort) {
  const rows = catalog
    .filter((offering) => passes(offering, filters))
    .map((offering) => ({ ...offering, slots: passingSlots(offering, filters) }));
  const keyOf = ({ id, priceIdr, rating, reviewCount, slots }: Offering) =>
    ({
      soonest: [slots[0]!.startDate, id],
      cheapest: [priceIdr, id],
      dearest: [priceIdr, id],
      rating: [rating, reviewCount, id],
    })[sort];
  const rising = rows.filter(({ slots }) => slots.length > 0).sort((left, right) => compare(keyOf(left), keyOf(right)));
  return (sort === 'dearest' || sort === 'rating' ? rising.reverse() : rising).map(({ id, slots }) => [
    id,
    slots[0]!.id,
    slots.length,
  ]);
}

async function expectToAgree(filters: CatalogFilters, sort: CatalogSort, limit: number) {
  const expected = filterInMemory(filters, sort);
  const listed = [];
  let cursor: string | undefined;
  do {
    const page = await guest.listOfferings({ ...filters, sort, limit, cursor });
    expect(page.total).toBe(expected.length);
    listed.push(...page.items.map((card) => [card.id, card.nextSlot?.id, card.slotCount]));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && listed.length <= OFFERINGS);
  expect(listed).toEqual(expected);
}

const anySort = fc.constantFrom(...catalogSorts);
const filterNames = Object.keys(filterValues) as (keyof CatalogFilters)[];

test.each(catalogSorts)('paging by %s neither repeats nor skips an offering, ties included', async (sort) => {
  expect(filterInMemory({ seats: 1 }, sort).length).toBeGreaterThan(100);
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
    .filter(({ date, dateTo }) => !date || !dateTo || date <= dateTo);
  await fc.assert(fc.asyncProperty(filters, anySort, between(10, 60), expectToAgree), { seed: SEED, numRuns: 120 });
});
