import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  firstName,
  formatRupiah,
  initialsOf,
  parseClockTime,
  parseMoney,
  parseOrderCode,
  parsePosition,
  parseRupiah,
  publicSignature,
  readCalendarDates,
  readPhones,
  shortName,
} from '.';

describe('rupiah', () => {
  test('are shown with dots and an ordinary space', () => {
    expect([0, 999, 1_250_000, 45 * 50_000_000].map(formatRupiah)).toEqual([
      'Rp 0',
      'Rp 999',
      'Rp 1.250.000',
      'Rp 2.250.000.000',
    ]);
  });

  test.each([
    '31.900.000',
    '31,900,000',
    'Rp 31900000',
    ' rp. 31.900.000,- ',
    'IDR 31,900,000.00',
    '31.900.000,00',
    '31900000.00',
    'Rp\u00a031 900 000',
    '31,9 juta',
    'Rp 31.90JT',
    '31900 rb',
  ])('typed as %j are 31900000', (typed) => {
    expect(parseRupiah(typed)).toBe(31_900_000);
  });

  test.each([
    '',
    'Rp',
    '1.25',
    '31.90.000',
    '31.900.00',
    '500.00',
    '1,250.000',
    '0.500',
    '-5000',
    '1e6',
    '31.900 juta',
    'juta',
    '99999999999999999',
  ])('typed as %j are not guessed at', (typed) => {
    expect(parseRupiah(typed)).toBeUndefined();
  });

  test('read back as they are shown', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), (amount) => void expect(parseRupiah(formatRupiah(amount))).toBe(amount)),
      { seed: 1 },
    );
  });
});

test.each([
  '0812-0000-0001',
  '+62 812 0000 0001',
  '6281200000001',
  '(+62) 0812.0000.0001',
  '812 0000 0001',
  '0062 812 0000 0001',
  '\u202a+62 812‑0000‑0001\u202c',
])('the phone %j is +6281200000001', (typed) => {
  expect(readPhones(typed)).toEqual(['+6281200000001']);
});

test.each([
  ['+966 50 123 4567', ['+966501234567']],
  ['00966501234567', ['+966501234567']],
  ['0501234567', ['+966501234567']],
  ['055 123 4567', ['+966551234567']],
  ['(055) 123-4567', ['+966551234567']],
  ['(0561) 732123', ['+62561732123']],
  ['0561-732123', ['+62561732123']],
  ['0561732123', ['+966561732123', '+62561732123']],
  ['0561 732 123', ['+966561732123', '+62561732123']],
  ['+62 006281200000001', []],
])('the phone %j can mean %j', (typed, phones) => {
  expect(readPhones(typed)).toEqual(phones);
});

test.each([
  ['٠٨١٢-٠٠٠٠-٠٠٠١', ['+6281200000001'], readPhones],
  ['٠٥٥ ١٢٣ ٤٥٦٧', ['+966551234567'], readPhones],
  ['١٬٢٥٠٬٠٠٠', 1_250_000, parseRupiah],
  ['۱۲٫۵', 12.5, parseMoney],
  ['١٧/٨/١٩٥٨', ['1958-08-17'], readCalendarDates],
  ['١٦:٣٠', '16:30', parseClockTime],
  ['٢١٫٤٢, ٣٩٫٨٢', { lat: 21.42, lng: 39.82 }, parsePosition],
  ['SF-٧K٤M-９２QD', 'SF-7K4M-92QD', parseOrderCode],
])('the digits of %j read as %j', (typed, meant, read) => {
  expect(read(typed)).toEqual(meant);
});

test.each([
  ['Siti Nur Rahmawati', 'Siti Nur'],
  ['Hj. Ma’rufah', "Hj. Ma'rufah"],
  ['Dr. H. Slamet Riyadi', 'H. Slamet'],
  ['Hadiah hadiah.example/klaim 0812345678', 'Hadiah'],
  ['https://hadiah.example', ''],
  ['A'.repeat(100), 'A'.repeat(24)],
])('the name %j is shortened to %j', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['Siti Nur Aminah', 'Siti', 'Siti A.', 'SN'],
  ['hj. siti aminah', 'hj. siti', 'hj. siti A.', 'SA'],
  ['M Rizky Pratama', 'M Rizky', 'M Rizky P.', 'RP'],
  ['Ust.Ahmad Fauzi, Lc.', 'Ust. Ahmad', 'Ust. Ahmad F.', 'AF'],
  ['PT Cahaya Zaitun', 'PT Cahaya', 'PT Cahaya Z.', 'CZ'],
  ['Sumarni', 'Sumarni', 'Sumarni', 'S'],
  ['Haji', 'Haji', 'Haji', 'H'],
  ['', '', '', ''],
])('%j is called %j, signs a review as %j and has the initials %j', (name, ...shown) => {
  expect([firstName(name), publicSignature(name), initialsOf(name)]).toEqual(shown);
});

test.each([
  ['1958-08-17', ['1958-08-17']],
  ['17/8/1958', ['1958-08-17']],
  [' 17 Agustus 1958 ', ['1958-08-17']],
  ['Aug 17, 1958', ['1958-08-17']],
  ['17-AGT-1958', ['1958-08-17']],
  ['17AUG1958', ['1958-08-17']],
  ['17 Agst. 1958', ['1958-08-17']],
  ['05.05.2030', ['2030-05-05']],
  ['01/02/2030', ['2030-02-01', '2030-01-02']],
  ['2027-02-29', []],
  ['17/08/58', []],
])('the date %j can mean %j', (typed, dates) => {
  expect(readCalendarDates(typed)).toEqual(dates);
});

test.each(['SF-7K4M-92QD', 'sf 7k4m 92qd', '7K4M92QD'])('the order code %j is SF-7K4M-92QD', (typed) => {
  expect(parseOrderCode(typed)).toBe('SF-7K4M-92QD');
});
