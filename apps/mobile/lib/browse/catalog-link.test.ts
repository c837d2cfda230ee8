import { routes } from '@sesafar/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { noFilters, readCatalogLink, switchCategory, toCatalogQuery } from './catalog-link';

test('a bare link shows the soonest packages', () => {
  expect(readCatalogLink({})).toEqual({ category: 'package', sort: 'soonest' });
});

test('a mistyped filter is left out, and the rest of the link still applies', () => {
  const view = readCatalogLink({ category: 'hotel', city: 'atlantis', stars: '4', price: '9.000.000', sort: 'best' });
  expect(view).toEqual({ category: 'hotel', stars: 4, price: 9_000_000, sort: 'soonest' });
});

test("another category's filter does not silently empty the list", () => {
  expect(readCatalogLink({ category: 'visa', stars: '5', directFlight: 'true' })).toEqual({
    category: 'visa',
    sort: 'soonest',
  });
});

test('switching category keeps the dates and city, and drops the price', () => {
  const packages = readCatalogLink({ date: '2027-03-01', city: 'madinah', minPrice: '30000000', minDays: '10' });
  expect({ ...packages, ...switchCategory(packages, 'hotel') }).toEqual({
    category: 'hotel',
    date: '2027-03-01',
    city: 'madinah',
    sort: 'soonest',
  });
});

test('a month means leaving in it', () => {
  expect(toCatalogQuery(readCatalogLink({ date: '2027-04-01', dateTo: '2027-04-30', sort: 'cheapest' }))).toEqual({
    category: 'package',
    departFrom: '2027-04-01',
    departTo: '2027-04-30',
    sort: 'cheapest',
  });
});

test("a hotel's dates mean that very stay, and carry over to a ride", () => {
  const hotels = readCatalogLink({ category: 'hotel', date: '2027-02-10', dateTo: '2027-02-14' });
  expect(toCatalogQuery(hotels)).toEqual({
    category: 'hotel',
    checkIn: '2027-02-10',
    checkOut: '2027-02-14',
    sort: 'soonest',
  });
  expect(switchCategory(hotels, 'transport')).toEqual({
    category: 'transport',
    date: '2027-02-10',
    dateTo: '2027-02-14',
  });
});

test('a search of everything lists the best matches first', () => {
  expect(toCatalogQuery(readCatalogLink({ category: 'all', q: 'hotel mekah' }))).toEqual({ q: 'hotel mekah' });
});

test('a start date alone means from then on', () => {
  const { dateTo = '' } = toCatalogQuery(readCatalogLink({ category: 'guide', date: '2027-03-01' }));
  expect(dateTo > '2100-01-01').toBe(true);
});

test('no link makes a request that the server would refuse', () => {
  const name = fc.constantFrom('q', 'category', 'sort', ...Object.keys(noFilters));
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('hotel', 'all', '2027-03-01', '2026-01-31', '4', '-1', 'true', 'NaN'),
  );
  fc.assert(
    fc.property(fc.constantFrom('package', 'hotel', 'all'), fc.dictionary(name, value), (category, filters) => {
      const link = { category, ...filters };
      expect(routes.listOfferings.input.safeParse(toCatalogQuery(readCatalogLink(link))).error).toBeUndefined();
    }),
    { seed: 1448, numRuns: 500 },
  );
});
