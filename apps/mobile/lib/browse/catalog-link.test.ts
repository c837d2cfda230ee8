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

test('a start date alone means from then on', () => {
  const { dateTo = '' } = toCatalogQuery(readCatalogLink({ date: '2027-03-01' }));
  expect(dateTo > '2100-01-01').toBe(true);
});

test('no link makes a request that the server would refuse', () => {
  const name = fc.constantFrom('q', 'category', 'sort', ...Object.keys(noFilters));
  const value = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('hotel', '2027-03-01', '2026-01-31', '4', '-1', 'true', 'NaN'),
  );
  fc.assert(
    fc.property(fc.dictionary(name, value), (link) => {
      expect(routes.listOfferings.input.safeParse(toCatalogQuery(readCatalogLink(link))).error).toBeUndefined();
    }),
    { seed: 1448, numRuns: 500 },
  );
});
