import { expect, test } from 'vitest';
import { calendarEvents, scheduleDays, type ScheduledOrder } from './schedule';
import type { Category } from './vocabulary';

function order(category: Category, startDate: string, endDate: string, days: string[] = []): ScheduledOrder {
  return {
    code: `SF-${category}`,
    title: category,
    partnerName: 'Zaitun',
    readyBy: category === 'visa' ? endDate : undefined,
    startDate,
    endDate,
    itinerary: days.map((title) => ({ title })),
  };
}

const lines = (...orders: ScheduledOrder[]): string[] =>
  scheduleDays(orders).map(
    ({ date, items }) => `${date} ${items.map(({ kind, title }) => `${kind}:${title}`).join(' ')}`,
  );

test('orders and itineraries fall on one line, across the end of a month', () => {
  expect(
    lines(
      order('hotel', '2028-03-01', '2028-03-02'),
      order('transport', '2028-03-01', '2028-03-01'),
      order('package', '2028-02-28', '2028-03-03', ['Fly', 'Raudhah', 'Umrah']),
      order('visa', '2028-01-01', '2028-01-31'),
    ),
  ).toEqual([
    '2028-01-31 due:visa',
    '2028-02-28 day:Fly',
    '2028-02-29 day:Raudhah',
    '2028-03-01 day:Umrah single:transport start:hotel',
    '2028-03-02 end:hotel',
    '2028-03-03 end:package',
  ]);
});

test('checking out comes before checking in', () => {
  expect(lines(order('hotel', '2027-03-05', '2027-03-09'), order('hotel', '2027-03-01', '2027-03-05'))[1]).toBe(
    '2027-03-05 end:hotel start:hotel',
  );
});

test('an itinerary never runs past its order', () => {
  expect(lines(order('package', '2027-03-01', '2027-03-02', ['a', 'b', 'c']))).toEqual([
    '2027-03-01 day:a',
    '2027-03-02 day:b',
  ]);
});

test('a visa takes its last day in a calendar, not its whole window', () => {
  expect(calendarEvents([order('visa', '2027-01-01', '2027-01-31')])).toMatchObject([
    { startDate: '2027-01-31', endDate: '2027-01-31' },
  ]);
});
