import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertMoney, parseMoney, withDollarRate } from './exchange';
import { parseClockTime, parseJoinCode } from './groups';

test.each([
  ['1.250', 1250],
  ['1,250', 1250],
  ['12,5', 12.5],
  [' 12.50 ', 12.5],
  ['12,', 12],
  [',5', 0.5],
  ['Rp 1.250.000', 1_250_000],
  ['1.250.00', undefined],
  ['0.125', undefined],
  ['-5', undefined],
  ['1e5', undefined],
  ['', undefined],
])('money typed as "%s" is %s', (typed, amount) => expect(parseMoney(typed)).toBe(amount));

test('money as either language writes it reads back the same', () => {
  const readsBack = fc.property(fc.nat(1e11), fc.constantFrom('id', 'en'), (cents, language) => {
    expect(parseMoney((cents / 100).toLocaleString(language))).toBe(cents / 100);
  });
  fc.assert(readsBack, { seed: 1 });
});

test('a conversion gives whole rupiah, and riyal and dollars to the cent', () => {
  const rates = withDollarRate({ idrPerSar: 4400 });
  expect(convertMoney(12.5, 'sar', 'idr', rates)).toBe(55_000);
  expect(convertMoney(100_000, 'idr', 'sar', rates)).toBe(22.73);
  expect(convertMoney(100, 'usd', 'sar', rates)).toBe(375);
});

test.each([
  ['16.30', '16:30'],
  ['1630', '16:30'],
  ['4:30 PM', '16:30'],
  ['430', '04:30'],
  ['12am', '00:00'],
  ['7', '07:00'],
  ['pukul 16.30', '16:30'],
  ['jam 2 siang', '14:00'],
  ['11 siang', '11:00'],
  ['4.30 sore', '16:30'],
  ['Jam 8 malam', '20:00'],
  ['12 malam', '00:00'],
  ['2 malam', '02:00'],
  ['20.00 malam', '20:00'],
  ['5 pagi', '05:00'],
  ['17 pagi', undefined],
  ['13 am', undefined],
  ['24.00', undefined],
  ['16.3', undefined],
  ['16:75', undefined],
])('a time typed as "%s" is %s', (typed, time) => expect(parseClockTime(typed)).toBe(time));

test('a join code is read in any case and spacing', () => {
  expect([' 7k4m-92qd', '7K4M 92QD', '7K4M92Q'].map(parseJoinCode)).toEqual(['7K4M92QD', '7K4M92QD', undefined]);
});
