import { beforeAll, expect, test } from 'vitest';
import { testStack, times } from './test-stack';

const { given, guest } = await testStack();

const titles = {
  ramadan: 'Umrah Ramadhan 9 Hari',
  saver: 'UMROH hemat, diskon 10% 🕋',
  hotel: "Hotel dekat Ka'bah, Makkah",
  visa: 'Visa 90 hari kode_promo',
  sedan: 'Sedan Jeddah–Madīnah',
  arabic: 'مُطَوِّف berbahasa Indonesia',
};

beforeAll(async () => {
  const partner = await given.partner({ companyName: 'Rindu Raudhah' });
  await given.offering({
    title: titles.ramadan,
    description: 'Itikaf sepuluh malam terakhir.',
    facts: { departureCity: 'Medan', airline: 'Garuda' },
  });
  for (const title of Object.values(titles).slice(1)) await given.offering({ partner, title, description: '' });
});

async function search(q: string) {
  const { items, total } = await guest.listOfferings({ q });
  expect(total).toBe(items.length);
  return Object.entries(titles).flatMap(([name, title]) => (items.some((card) => card.title === title) ? [name] : []));
}

test.each([
  ['umroh', ['ramadan', 'saver']],
  ['  UmRaH  ', ['ramadan', 'saver']],
  ['mekah', ['hotel']],
  ['Mecca', ['hotel']],
  ['kaaba', ['hotel']],
  ['Ka’bah', ['hotel']],
  ['medina', ['sedan']],
  ['مطوف', ['arabic']],
  ['ramadan umroh', ['ramadan']],
  ['"umroh, hemat!"', ['saver']],
  ['hotel mek', ['hotel']],
  ['9 hari', ['ramadan']],
  ['umroh hotel', []],
])('a search for %j is read as people type here', async (q, found) => {
  expect(await search(q)).toEqual(found);
});

test.each(['zaitun', 'itikaf', 'garuda'])('%j is found in the partner, the description or the facts', async (q) => {
  expect(await search(q)).toEqual(['ramadan']);
});

test('one wrong, missing or extra letter, wherever it falls, finds the same', async () => {
  const slips = times(6, (at) => [
    [...'diskon'].with(at, 'x'),
    [...'diskon'].toSpliced(at, 1),
    [...'diskon'].toSpliced(at, 0, 'x'),
  ]);
  for (const letters of slips.flat()) expect(await search(`umrah ${letters.join('')}`)).toEqual(['saver']);
  expect(await search('hotle')).toEqual(['hotel']);
  expect(await search('mecka')).toEqual(['hotel']);
  expect(await search('dxskxn')).toEqual([]);
});

test('a word that is found as typed does not bring up its neighbours', async () => {
  expect(await search('medan')).toEqual(['ramadan']);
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
])('%j is text, and no pattern', async (q, found) => {
  expect(await search(q)).toEqual(found);
});

test.each(['  ', '\u200d', '\u3164'])('a blank search (%j) is no search', async (q) => {
  expect(await search(q)).toEqual(Object.keys(titles));
});
