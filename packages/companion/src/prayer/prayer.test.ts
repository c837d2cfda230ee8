import { addDays, MINUTE_MS } from '@sesafar/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calcMethods, comingTimes, dayAt, dayTimes, nextPrayer, type Place, prayerDay } from '..';
import towns from '../../generated/towns.json';

const makkah = { lat: 21.426666, lng: 39.831666, timeZone: 'Asia/Riyadh' };
const jakarta = { lat: -6.2088, lng: 106.8456, timeZone: 'Asia/Jakarta' };

const clock = ({ timeZone }: Place, moment: Date): string =>
  moment.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' });
const minutesBetween = (from: Date, to: Date): number => (to.getTime() - from.getTime()) / MINUTE_MS;

test.each([
  [
    'Jakarta',
    { lat: -6.1764, lng: 106.8396, timeZone: 'Asia/Jakarta' },
    '2024-01-01',
    '04:09 04:19 05:38 06:07 11:59 15:25 18:13 19:29',
  ],
  [
    'Bandung',
    { lat: -6.9226, lng: 107.6207, timeZone: 'Asia/Jakarta' },
    '2024-03-01',
    '04:29 04:39 05:48 06:19 12:05 15:07 18:16 19:21',
  ],
  [
    'Malang',
    { lat: -7.974, lng: 112.6315, timeZone: 'Asia/Jakarta' },
    '2024-05-01',
    '04:04 04:14 05:29 05:57 11:30 14:50 17:24 18:35',
  ],
  [
    'Makassar',
    { lat: -5.1404, lng: 119.4254, timeZone: 'Asia/Makassar' },
    '2024-07-01',
    '04:40 04:50 06:08 06:37 12:10 15:32 18:04 19:18',
  ],
  [
    'Jayapura',
    { lat: -2.5957, lng: 140.7096, timeZone: 'Asia/Jayapura' },
    '2024-09-01',
    '04:10 04:20 05:32 05:59 11:41 14:55 17:42 18:51',
  ],
  [
    'Makkah',
    { lat: 21.426666, lng: 39.831666, timeZone: 'Asia/Riyadh' },
    '2027-05-01',
    '04:29 05:50 12:18 15:40 18:46 20:16',
  ],
])('%s has the times that were published for it', (_city, place, date, published) => {
  const day = prayerDay(place, date);
  const names =
    place.timeZone === 'Asia/Riyadh' ? dayTimes.filter((name) => name !== 'imsak' && name !== 'dhuha') : dayTimes;
  expect(names.map((name) => clock(place, day[name])).join(' ')).toBe(published);
});

test('in Makkah, Isha is 120 minutes after Maghrib in Ramadan and 90 otherwise', () => {
  const wait = (date: string): number => minutesBetween(prayerDay(makkah, date).maghrib, prayerDay(makkah, date).isha);
  expect(['2027-02-20', '2027-03-20'].map(wait)).toEqual([120, 90]);
});

test('a chosen method or madhab replaces the default', () => {
  const usual = prayerDay(jakarta, '2027-03-20');
  expect(prayerDay(jakarta, '2027-03-20', { calcMethod: 'kemenag' })).toEqual(usual);
  expect(
    minutesBetween(usual.fajr, prayerDay(jakarta, '2027-03-20', { calcMethod: 'northAmerica' }).fajr),
  ).toBeGreaterThan(15);
  const hanafi = prayerDay(jakarta, '2027-03-20', { madhab: 'hanafi' });
  expect(minutesBetween(usual.asr, hanafi.asr)).toBeGreaterThan(50);
  expect({ ...hanafi, asr: usual.asr }).toEqual(usual);
});

test('at 22:00 the next prayer is tomorrow’s Fajr', () => {
  expect(nextPrayer(makkah, new Date('2027-03-20T22:00+03:00'))).toEqual({
    name: 'fajr',
    date: '2027-03-21',
    at: prayerDay(makkah, '2027-03-21').fajr,
  });
});

test('Makkah keeps its own day when it is already tomorrow in Jakarta', () => {
  const now = new Date('2027-02-21T00:05+07:00');
  expect(dayAt(makkah, now)).toBe('2027-02-20');
  expect(nextPrayer(makkah, now)).toMatchObject({ name: 'isha', date: '2027-02-20' });
});

test('sunrise and Dhuha are never the next prayer', () => {
  expect(nextPrayer(makkah, prayerDay(makkah, '2027-03-20').fajr).name).toBe('dhuhr');
});

test('an Isha after midnight is not missed', () => {
  const reykjavik = { lat: 64.14, lng: -21.9, timeZone: 'Atlantic/Reykjavik' };
  const [coming] = comingTimes(reykjavik, new Date('2027-06-22T00:01Z'), { names: ['isha', 'fajr'], count: 1 });
  expect(coming).toMatchObject({ name: 'isha', date: '2027-06-21' });
});

test('by any method, a day’s times are whole minutes, in order, on the day that was asked for', () => {
  const awkward: Place[] = [
    { lat: 69.65, lng: 18.96, timeZone: 'Europe/Oslo' },
    { lat: -54.8, lng: -68.3, timeZone: 'America/Argentina/Ushuaia' },
    { lat: -13.83, lng: -171.77, timeZone: 'Pacific/Apia' },
  ];
  const places = fc.oneof(fc.constantFrom(...awkward), fc.constantFrom<Place>(...towns));
  fc.assert(
    fc.property(places, fc.nat(1500), fc.constantFrom(...calcMethods), (place, days, calcMethod) => {
      const date = addDays('2027-01-01', days);
      const day = prayerDay(place, date, { calcMethod });
      const minutes = dayTimes.map((name) => day[name].getTime() / MINUTE_MS);
      expect(minutes).toEqual([...new Set(minutes.filter(Number.isInteger))].sort((a, b) => a - b));
      expect(dayAt(place, day.dhuhr)).toBe(date);
    }),
    { seed: 1448, numRuns: 1000 },
  );
});
