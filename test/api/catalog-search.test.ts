import { beforeAll, expect, test } from 'vitest';
import type { Input } from '@sesafar/contract';
import { readSearch } from '../../apps/server/src/modules/catalog/read-search';
import { testStack, times } from './test-stack';

const { given, guest } = await testStack();

const leaves = given.inDays(150);
const made = {
  ramadan: {
    title: 'Umrah Ramadhan 9 Hari',
    description: 'Itikaf sepuluh malam terakhir, dan air zam-zam.',
    priceIdr: 36_000_000,
    facts: {
      departureCity: 'Medan',
      airline: 'Garuda',
      stays: [{ city: 'madinah', hotelName: 'Al Safwah', stars: 5 }],
    },
  },
  saver: { title: 'UMROH hemat, diskon 10% 🕋', priceIdr: 27_500_000, facts: { days: 12 } },
  turkey: {
    title: 'Jejak Utsmani di Turki',
    priceIdr: 45_000_000,
    slots: [{ startDate: leaves, endDate: leaves, quota: 5 }],
  },
  hotel: { category: 'hotel', title: "Kamar dekat Ka'bah", facts: { stars: 4 } },
  seaside: { category: 'hotel', city: 'jeddah', title: 'Tepi Laut Merah', description: 'Sejam dari Makkah.' },
  visa: { category: 'visa', city: 'jeddah', title: 'Izin 90 hari kode_promo' },
  sedan: { category: 'transport', city: 'jeddah', title: 'Sedan Jeddah–Madīnah' },
  arabic: { category: 'guide', city: 'jeddah', title: 'مُطَوِّف berbahasa Indonesia' },
  esim: { category: 'extra', city: 'jeddah', title: 'eSIM dan powerbank' },
} satisfies Record<string, Parameters<typeof given.offering>[0]>;
const packages = ['ramadan', 'saver', 'turkey'];

beforeAll(async () => {
  const partner = await given.partner({ companyName: 'Rindu Raudhah' });
  for (const wish of Object.values(made))
    await given.offering({ description: '', ...wish, ...(wish === made.ramadan && { partner }) });
});

const nameOf = (card: { title: string }) => Object.entries(made).find(([, { title }]) => title === card.title)![0];

async function list(query: Input<'listOfferings'>) {
  const { items, total, nearest, elsewhere } = await guest.listOfferings(query);
  expect(total).toBe(items.length);
  return { found: items.map(nameOf), nearest, elsewhere };
}

/** Those that match every word, in the order in which they were made. */
async function search(q: string) {
  const { found, nearest } = await list({ q });
  return nearest ? [] : Object.keys(made).filter((name) => found.includes(name));
}

test.each([
  ['paket umroh', packages],
  ['Cari paket umrah', packages],
  ['  UmRaH  ', packages],
  ['umrah packages', packages],
  ['penginapan di Mecca', ['hotel', 'ramadan']],
  ['visa umroh', ['visa']],
  ['transportation', ['sedan']],
  ['muthowif', ['arabic']],
  ['kaaba', ['hotel']],
  ['Ka’bah', ['hotel']],
  ['medina', ['ramadan', 'sedan']],
  ['مطوف', ['arabic']],
  ['ramadan umroh', ['ramadan']],
  ['"umroh, hemat!"', ['saver']],
  ['kamar mek', ['hotel']],
  ['9 hari', ['ramadan']],
  ['12hari', ['saver']],
  ['a package for 12 days', ['saver']],
  ['bintang lima', ['ramadan']],
  ['4-star hotel', ['hotel']],
  ['hotel *4', ['hotel']],
  ['turkey', ['turkey']],
  ['Türkiye', ['turkey']],
  ['zamzam', ['ramadan']],
  ['al-safwah', ['ramadan']],
  ['alsafwah', ['ramadan']],
  ['e-sim', ['esim']],
  ['power bank', ['esim']],
  ['umroh di bawah 36 jt', ['ramadan', 'saver']],
  ['umroh 20 jutaan', ['saver']],
  ['visa hotel', []],
])('a search for %j is read as people type here', async (q, found) => {
  expect((await search(q)).sort()).toEqual(found);
});

test.each(['rindu', 'iktikaf', 'garuda'])('%j is found in the partner, the description or the facts', async (q) => {
  expect(await search(q)).toEqual(['ramadan']);
});

test.each(['mekah', 'hotel makkah'])(
  '%j under Hotel finds those in Makkah, and not one by the Laut Merah',
  async (q) => {
    expect(await list({ q, category: 'hotel' })).toMatchObject({ found: ['hotel'], nearest: false });
  },
);

test('what an offering is counts before what it has, unless a sort is chosen', async () => {
  expect((await list({ q: 'hotel makkah' })).found).toEqual(['hotel', 'ramadan']);
  expect((await list({ q: 'hotel makkah', sort: 'dearest' })).found).toEqual(['ramadan', 'hotel']);
  expect((await list({ q: 'umroh murah' })).found).toEqual(['saver', 'ramadan', 'turkey']);
  const { nextCursor } = await guest.listOfferings({ q: 'hotel makkah', limit: 1 });
  expect((await guest.listOfferings({ q: 'hotel makkah', cursor: nextCursor! })).items.map(nameOf)).toEqual([
    'ramadan',
  ]);
});

test('a month means leaving in it', async () => {
  const month = new Date(leaves).toLocaleString('id', { month: 'long', timeZone: 'UTC' });
  expect(await search(`umroh bulan ${month}`)).toEqual(['turkey']);
  expect(readSearch('umrah February', '2027-03-31').implied).toEqual({
    departFrom: '2028-02-01',
    departTo: '2028-02-29',
  });
  expect(readSearch('Maret', '2027-03-31').implied).toEqual({ departFrom: '2027-03-01', departTo: '2027-03-31' });
});

test('when nothing matches every word, the nearest are listed as such, within the filters', async () => {
  expect(await list({ q: 'paket turki dubai' })).toMatchObject({ found: ['turkey'], nearest: true });
  expect(await list({ q: 'turki 10 juta' })).toMatchObject({ found: ['turkey'], nearest: true });
  expect(await list({ q: 'umroh dubai', price: 30_000_000 })).toMatchObject({ found: ['saver'], nearest: true });
  expect(await list({ q: 'dubai' })).toEqual({ found: [], nearest: false, elsewhere: [] });
});

test('the answer says which other categories have results', async () => {
  expect(await list({ q: 'paket umroh', category: 'hotel' })).toEqual({
    found: [],
    nearest: false,
    elsewhere: [{ category: 'package', total: 3 }],
  });
  expect((await list({ q: 'powerbang', category: 'hotel' })).elsewhere).toEqual([{ category: 'extra', total: 1 }]);
});

test('one wrong, missing or extra letter, wherever it falls, finds the same', async () => {
  const slips = times(6, (at) => [
    [...'diskon'].with(at, 'x'),
    [...'diskon'].toSpliced(at, 1),
    [...'diskon'].toSpliced(at, 0, 'x'),
  ]);
  for (const letters of slips.flat()) expect(await search(`umrah ${letters.join('')}`)).toEqual(['saver']);
  expect(await search('hotle jedda')).toEqual(['seaside']);
  expect(await search('kamar mecka')).toEqual(['hotel']);
  expect(await search('dxskxn')).toEqual([]);
});

test('a real word does not bring up its neighbours', async () => {
  expect(await search('medan')).toEqual(['ramadan']);
  expect((await list({ q: 'sedan', category: 'package' })).found).toEqual([]);
});

test.each([
  ['%', ['saver']],
  ['10%', ['saver']],
  ['90%', []],
  ['_', ['visa']],
  ['h_t_l', []],
  ['🕋', ['saver']],
  ['🐪', []],
  ["'", ['hotel']],
  ['"', []],
  ['\\', []],
  ["hotel' | 'visa", []],
  ['!:*&()', []],
  ['ﷺ'.repeat(200), []],
  ['x'.repeat(200), []],
])('%j is text, and no pattern', async (q, found) => {
  expect(await search(q)).toEqual(found);
});

test.each(['  ', '\u200d', '\u3164', 'cari yang'])('a search for nothing (%j) is no search', async (q) => {
  expect(await search(q)).toEqual(Object.keys(made));
});
