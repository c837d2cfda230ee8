import { describe, expect, test } from 'vitest';
import {
  makeTrips,
  type OwnEntry,
  planOf,
  hotelAt,
  staysOf,
  fitOrder,
  tripWarnings,
  type Category,
  type City,
} from '@sesafar/rules';
import { aPlannedOrder as order, sumarni, TODAY } from '../support/trip-records';

const august = (from: number, to = from) => {
  const [startDate = '', endDate = ''] = [from, to].map((day) => `2027-08-${String(day).padStart(2, '0')}`);
  return { startDate, endDate };
};

function booked(category: Category, title: string, city: City, dates: ReturnType<typeof august>, facts = {}) {
  const bought = { category, title, orderedOn: TODAY, ...dates };
  return order({ id: title, ...bought, ...planOf(bought, { city, facts }) });
}

const entry = (kind: OwnEntry['kind'], dates: ReturnType<typeof august>): OwnEntry => ({
  id: kind,
  kind,
  title: kind,
  time: null,
  city: null,
  note: '',
  ...dates,
});

const makkah = booked('hotel', 'Dar Ajyad', 'makkah', august(9, 13));

describe('a trip', () => {
  test('joins orders up to seven days apart, and no further', () => {
    const datesWith = (day: number) => makeTrips([order(august(day, 25)), makkah], []).map(({ dates }) => dates);
    expect(datesWith(20)).toEqual([august(9, 25)]);
    expect(datesWith(21)).toEqual([august(9, 13), august(21, 25)]);
  });

  test('is lengthened by a flight, and not by a plan, a visa or an extra', () => {
    const deliveries = [order({ category: 'visa', ...august(1, 30) }), order({ category: 'extra', ...august(1, 30) })];
    expect(
      makeTrips([makkah, ...deliveries], [entry('flight', august(13, 14)), entry('plan', august(1))]),
    ).toMatchObject([{ dates: august(9, 14), orders: { length: 3 }, entries: { length: 2 } }]);
  });

  test('can start from a visa, without dates, and never from an extra', () => {
    expect(makeTrips([order({ category: 'visa' })], [])).toMatchObject([{ dates: null }]);
    expect(makeTrips([order({ category: 'extra' })], [])).toEqual([]);
  });

  test('of flights booked elsewhere takes a visa ordered here', () => {
    expect(makeTrips([order({ category: 'visa', ...august(1, 5) })], [entry('flight', august(9))])).toMatchObject([
      { dates: august(9), orders: { length: 1 } },
    ]);
  });

  test('does not take the visa that an earlier one used', () => {
    const visa = order({ category: 'visa', status: 'completed', visaUntil: '2028-06-01', ...august(1, 5) });
    expect(makeTrips([visa, makkah, order()], []).map(({ orders }) => orders.includes(visa))).toEqual([true, false]);
  });
});

describe('its warnings', () => {
  const madinah = (from: number) => booked('hotel', 'Qasr Raudhah', 'madinah', august(from, 18));
  test.each([
    ['hotels that follow one another', [madinah(13)], [], []],
    ['a night between them', [madinah(14)], [], [{ kind: 'no_bed', ...august(13, 14), from: 'makkah', to: 'madinah' }]],
    ['two cities on the same nights', [madinah(11)], [], [{ kind: 'two_beds', ...august(11, 13) }]],
    ['two cities for two people', [{ ...madinah(11), travellers: [sumarni] }], [], []],
    ['a second room in the same hotel', [{ ...makkah, id: 'second' }], [], []],
    [
      'a flight home five days after check-out',
      [],
      [entry('flight', august(18))],
      [{ kind: 'no_bed', ...august(13, 18) }],
    ],
    ['a night flight', [], [entry('flight', august(8, 9))], []],
    ['a visa that may take all month', [booked('visa', 'Visa', 'makkah', august(1, 31))], [], [{ kind: 'late_visa' }]],
    ['a visa that takes five days', [booked('visa', 'Visa', 'makkah', august(1, 31), { processingDays: 5 })], [], []],
  ])('with %s', (_, more, entries, warnings) => {
    expect(makeTrips([makkah, ...more], entries).flatMap((trip) => tripWarnings(trip))).toMatchObject(warnings);
  });

  test('a checkout is told only of what it would add', () => {
    const trips = makeTrips([makkah, madinah(14)], []);
    expect(fitOrder(trips, booked('guide', 'Ziarah', 'makkah', august(10)))?.warnings).toEqual([]);
    expect(fitOrder(trips, booked('hotel', 'Corniche', 'jeddah', august(17, 19)))?.warnings).toMatchObject([
      { kind: 'two_beds', ...august(17, 18) },
    ]);
  });
});

test.each([
  ['08T12', undefined],
  ['09T02', 'Aziziyah'],
  ['11T05', 'Aziziyah'],
  ['11T06', 'Ajyad'],
  ['14T23', 'Raudhah'],
  ['17T12', 'Raudhah'],
  ['18T12', undefined],
])('at %s in August, Saudi time, the hotel to go back to is %s', (moment, name) => {
  const stays = [
    { city: 'makkah', hotelName: 'Aziziyah', nights: 2 },
    { city: 'makkah', hotelName: 'Ajyad' },
    { city: 'madinah', hotelName: 'Raudhah' },
  ];
  const [trip] = makeTrips([booked('package', 'Umrah', 'makkah', august(9, 17), { stays })], []);
  expect(hotelAt(staysOf(trip!), new Date(`2027-08-${moment}:00+03:00`))?.name).toBe(name);
});
