import { expect, test } from 'vitest';
import { answerDeadline, salesCloseAt } from './sales';

test.each([
  ['package', '2027-03-13T00:00+03:00'],
  ['hotel', '2027-03-16T00:00+03:00'],
  ['guide', '2027-03-16T00:00+03:00'],
  ['visa', '2027-03-24T00:00+03:00'],
  ['extra', '2027-03-24T00:00+03:00'],
] as const)('sales of a %s for 15 to 23 March close at %s', (category, close) => {
  expect(salesCloseAt(category, { startDate: '2027-03-15', endDate: '2027-03-23' })).toEqual(new Date(close));
});

test.each([
  [100, 48],
  [10, 10],
  [0.5, 2],
  [-0.5, 2],
])('with sales closing in %d hours a partner has %d to answer', (closesIn, hours) => {
  const inHours = (count: number) => new Date(count * 3_600_000);
  expect(answerDeadline(inHours(0), inHours(closesIn))).toEqual(inHours(hours));
});
