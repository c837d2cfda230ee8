import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadSurah, quote } from '..';
import { english } from '../../generate/quran';
import { findSurahs, juzStarts, readAyahRef, searchTranslation, surahs } from './quran';

const all = await Promise.all(surahs.map(({ number }) => loadSurah(number)));
const ayahs = all.flatMap((surah) => surah.ayahs.map((ayah) => ({ ...ayah, name: `${surah.number}:${ayah.number}` })));

test('there are 114 surahs, 6,236 ayahs and 30 juz', () => {
  expect([all.length, ayahs.length, juzStarts.length]).toEqual([114, 6236, 30]);
  for (const surah of all)
    expect(surah.ayahs.map(({ number }) => number)).toEqual(
      Array.from({ length: surah.ayahCount }, (_, index) => index + 1),
    );
  expect([juzStarts[1], juzStarts[29]]).toEqual([
    { surah: 2, ayah: 142 },
    { surah: 78, ayah: 1 },
  ]);
});

test('not one character of the text has changed', () => {
  const text = ayahs.map(({ arabic }) => arabic).join('\n');
  expect(createHash('sha256').update(text).digest('hex')).toBe(
    '3a802babd61fd0835121feea6c054e16df4809417968e1f7b58aa18cdbae6e66',
  );
});

test('every letter and vowel agrees with Tanzil’s text, but for one older spelling', () => {
  // The two encode hamza, the small letters and the reading signs differently.
  const lettersAndVowels = (text: string): string =>
    text.normalize('NFD').replace(/[^\u0627-\u063a\u0641-\u0652]/g, '');
  const differing = ayahs.filter(({ arabic, name }, index) => {
    const witness = lettersAndVowels(english[index]!.aya);
    // The witness has the basmala glued to 97:1.
    return name === '97:1' ? !witness.endsWith(lettersAndVowels(arabic)) : witness !== lettersAndVowels(arabic);
  });
  expect(differing.map(({ name }) => name)).toEqual(['12:39', '12:41']);
});

test('the basmala is 1:1, a heading above 2:1, and absent from 9', async () => {
  const basmala = await quote([1, 1]);
  expect(all.filter((surah) => surah.basmala !== basmala).map((surah) => [surah.number, surah.basmala])).toEqual([
    [1, null],
    [9, null],
  ]);
  expect(ayahs.filter(({ arabic }) => arabic.includes(basmala)).map(({ name }) => name)).toEqual(['1:1', '27:30']);
});

test('every ayah has both translations, with no footnote marks left', () => {
  expect(ayahs.filter(({ translation: { id, en } }) => !id || !en || /\d|\[\]| {2}/.test(id + en))).toEqual([]);
  expect(all[1]!.ayahs[222]!.translation.id).toContain('kamu kehendaki. Dan');
  expect(all[15]!.ayahs[117]!.translation.id).toContain('kepadamu dan Kami');
});

test.each([0, 115, 1.5, NaN])('there is no surah %d', async (number) => {
  await expect(loadSurah(number)).rejects.toThrow(RangeError);
});

test.each([
  ['al baqarah', 2],
  ['Albaqoroh', 2],
  ['البقرة', 2],
  ['sapi', 2],
  ['surat yaasiin', 36],
  ['36', 36],
  ['kahfi', 18],
  ['ar rohman', 55],
  ['waqiah', 56],
  ['annas', 114],
  ['an nasr', 110],
  ['Ash-Sharh', 94],
  ['toha', 20],
])('"%s" finds surah %d first', (typed, number) => {
  expect(findSurahs(typed, 'id')[0]?.number).toBe(number);
});

test('every surah is found first by either of its names', () => {
  const lost = surahs.flatMap(({ number, name }) =>
    [name.id, name.en].filter((typed) => findSurahs(typed, 'en')[0]?.number !== number),
  );
  expect(lost).toEqual([]);
});

test.each(['2:255', ' 2 : 255 ', '2.255', 'QS. 2:255-257', 'Al-Baqarah 255', 'albaqarah ayat 255', 'Ayat Kursi'])(
  '"%s" means 2:255',
  (typed) => {
    expect(readAyahRef(typed, 'id')).toEqual({ surah: 2, ayah: 255 });
  },
);

test('a search of the translation ignores case, accents and word order, and finds a root inside its affixes', async () => {
  expect(await searchTranslation('MARWAH safa', 'en')).toMatchObject([{ surah: 2, ayah: 158 }]);
  expect(await searchTranslation('sabar', 'id')).toContainEqual(
    expect.objectContaining({ surah: 103, ayah: 3, text: expect.stringContaining('kesabaran') }),
  );
  expect(await searchTranslation('.*(', 'en')).toEqual([]);
});
