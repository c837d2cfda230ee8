import { type Offering, type OfferingCard, plainSaleTerms, type Slot } from '@sesafar/contract';
import { describe, expect, test } from 'vitest';
import { asChosen, choose, wishOfCard } from './choice';
import { daysOnSale, stayObstacle } from './stay';

const TODAY = '2027-01-08';

function slot(id: string, startDate: string, endDate: string, changes?: Partial<Slot>): Slot {
  return { id, startDate, endDate, quota: 5, booked: 0, extraIdr: 0, onSale: true, termsVersion: '', ...changes };
}

const offering = (details: Partial<Offering>) =>
  ({ ...plainSaleTerms, facts: {}, belowReferenceIdr: null, ...details }) as Offering;

describe('a package', () => {
  const january = slot('jan', '2027-01-20', '2027-01-28');
  const ramadan = slot('feb', '2027-02-20', '2027-02-28', { extraIdr: 6_000_000, revision: { airline: 'Saudia' } });
  const umrah = offering({
    category: 'package',
    priceIdr: 32_000_000,
    belowReferenceIdr: 33_000_000,
    facts: { airline: 'Garuda', days: 9 },
    roomUpgrades: [{ room: 'double', extraIdr: 5_000_000 }],
    slots: [january, ramadan],
  });

  test('has no date until one is picked, unless it has only one', () => {
    expect(choose(umrah, {}, TODAY)).toEqual({ stay: {}, priceIdr: 32_000_000 });
    expect(choose({ ...umrah, slots: [ramadan] }, {}, TODAY)).toMatchObject({ slot: ramadan, priceIdr: 38_000_000 });
  });

  test("takes its card's date only from a list that was filtered by date", () => {
    const card = { daily: false, stay: null, nextSlot: ramadan } as Partial<OfferingCard> as OfferingCard;
    expect(choose(umrah, wishOfCard(card, {}), TODAY).slot).toBeUndefined();
    expect(choose(umrah, wishOfCard(card, { date: '2027-02-01' }), TODAY).slot).toBe(ramadan);
  });

  test.each([{ seen: '2027-03-03' }, { slot: 'mar' }])(
    'puts no other date in place of %j, which has closed',
    (wish) => {
      expect(choose({ ...umrah, slots: [january] }, wish, TODAY)).toEqual({
        stay: {},
        lost: 'closed',
        priceIdr: 32_000_000,
      });
    },
  );

  test("shows a double in Ramadan at 43 jt, with that departure's own facts", () => {
    expect(asChosen(umrah, choose(umrah, { slot: 'feb', room: 'double' }, TODAY))).toMatchObject({
      priceIdr: 43_000_000,
      belowReferenceIdr: null,
      facts: { airline: 'Saudia', days: 9, roomSharing: 'double' },
    });
  });

  test('passes over a room that it does not sell', () => {
    expect(choose(umrah, { slot: 'jan', room: 'triple' }, TODAY)).toMatchObject({
      room: undefined,
      priceIdr: 32_000_000,
    });
  });
});

describe('a hotel sold by the night', () => {
  const days = [
    { date: '2027-02-12', quota: 5, booked: 3, extraIdr: 400_000 },
    { date: '2027-02-19', quota: 5, booked: 5, extraIdr: 0 },
  ];
  const hotel = offering({
    category: 'hotel',
    daily: true,
    priceIdr: 1_600_000,
    slots: [
      slot('winter', '2026-12-01', '2027-02-28', { days, mostLeft: 5 }),
      slot('spring', '2027-03-01', '2027-05-31'),
    ],
  });
  const obstacle = (startDate: string, endDate: string, rooms?: number) =>
    stayObstacle(hotel, { startDate, endDate }, rooms);

  test('costs 5,2 jt for 10–13 February, with the rooms of its fullest night', () => {
    const { quote } = choose(hotel, { startDate: '2027-02-10', endDate: '2027-02-13' }, TODAY);
    expect(quote).toMatchObject({ priceIdr: 5_200_000, seatsLeft: 2 });
  });

  test('can be left on a full day, or the day after a season', () => {
    expect(obstacle('2027-02-17', '2027-02-19')).toBeUndefined();
    expect(obstacle('2027-02-27', '2027-03-01')).toBeUndefined();
    expect(daysOnSale(hotel, TODAY)).toEqual({ startDate: TODAY, endDate: '2027-06-01' });
  });

  test('says what is in the way of a stay', () => {
    expect(obstacle('2027-02-17', '2027-02-21')).toEqual({ why: 'full', date: '2027-02-19' });
    expect(obstacle('2027-02-10', '2027-02-13', 3)).toEqual({ why: 'full', date: '2027-02-12' });
    expect(obstacle('2027-02-27', '2027-03-02')).toEqual({ why: 'seasonEnds', date: '2027-03-01' });
    expect(obstacle('2027-03-01', '2027-03-31')).toBeUndefined();
    expect(obstacle('2027-03-01', '2027-04-01')).toEqual({ why: 'tooLong' });
  });

  test('keeps no nights from an old link that have filled or passed', () => {
    expect(choose(hotel, { startDate: '2027-02-18', endDate: '2027-02-20' }, TODAY)).toMatchObject({
      stay: {},
      lost: 'full',
    });
    expect(choose(hotel, { startDate: '2027-01-07', endDate: '2027-01-09' }, TODAY).lost).toBe('closed');
  });
});
