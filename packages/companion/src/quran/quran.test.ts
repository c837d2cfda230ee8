import { createHash } from 'node:crypto';
import { expect, test } from 'vitest';
import { loadSurah, MUSHAF_PAGES, quote } from '..';
import { english } from '../../generate/quran';
import { findPlaces, findSurahs, juzStarts, pageOf, readPage, search, surahs } from './quran';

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

test('the Indonesian has no I for an l, and no l for an I', () => {
  expect(all[9]!.ayahs[88]!.translation.id).toMatch(/^Allah berfirman/);
  const slip = /\p{Ll}\p{Lu}|(?<![\p{L}`'ʻ])l[bcdfgjkmnpqrst]|(\p{L})\1\1/u;
  expect(ayahs.filter(({ translation }) => slip.test(translation.id)).map(({ name }) => name)).toEqual([]);
});

test.each([
  ['1:1', 'Bismillāhir-raḥmānir-raḥīm(i).'],
  ['1:6', 'Ihdinaṣ-ṣirāṭal-mustaqīm(a).'],
  ['2:2', 'lā raiba fīh(i), hudal lil-muttaqīn(a).'],
  ['2:21', 'Yā ayyuhan-nāsu‘budū'],
  ['2:180', 'khairanil-waṣiyyatu'],
  ['2:201', 'fid-dun-yā ḥasanataw wa fil-ākhirati'],
  ['2:245', 'wa yabsuṭu'],
  ['2:256', 'qat tabayyanar-rusydu'],
  ['10:51', 'āl-āna'],
  ['11:41', 'majrêhā'],
  ['19:1', 'Kāf hā yā ‘ain ṣād.'],
  ['20:31', 'Usydud bihī azrī.'],
  ['26:176', 'aṣḥābul-aikatil-mursalīn(a).'],
  ['41:44', "a'a‘jamiyyuw wa"],
  ['68:6', "Bi'ayyikumul-maftūn(u)."],
  ['75:27', 'man… rāq(in).'],
  ['80:16', 'Kirāmim bararah(tin).'],
  ['84:13', 'masrūrā(n).'],
  ['84:7', 'biyamīnih(ī).'],
])('%s is read with "%s"', (where, latin) => {
  expect(ayahs.find(({ name }) => name === where)!.latin).toContain(latin);
});

test('every ayah’s Latin is in the convention’s letters, and can be pronounced', () => {
  const wrong = /[^abdfghijklmnqrstuwyzāīūêṡḥżṣḍṭẓ‘' ,.()…-]|[āīūiu][aiuāīū]|a[aāīū]|(.)\1\1/;
  expect(ayahs.filter(({ latin }) => wrong.test(latin.toLowerCase())).map(({ name }) => name)).toEqual([]);
});

test('the 604 pages hold every ayah once and in order, and each ayah knows its page', async () => {
  const pages = await Promise.all(Array.from({ length: MUSHAF_PAGES }, (_, index) => readPage(index + 1)));
  const inOrder = pages
    .flat()
    .flatMap(({ number, ayahs }) => ayahs.map((ayah) => ({ surah: number, ayah: ayah.number })));
  expect(inOrder.map(({ surah, ayah }) => `${surah}:${ayah}`)).toEqual(ayahs.map(({ name }) => name));
  expect(inOrder.map(pageOf)).toEqual(ayahs.map(({ page }) => page));

  expect([await readPage(0), await readPage(605)]).toEqual([[], []]);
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
  ['Al-Kausar', 108],
  ['al kauthar', 108],
  ["Al-Mu'min", 40],
  ['al mukminun', 23],
  ['Bani Israil', 17],
  ['alam nasyroh', 94],
  ['Az-Zariyat', 51],
  ['Al-Muddaṡṡir', 74],
  ['al rahman', 55],
  ['al asr', 103],
  ['al hasyr', 59],
  ['yusup', 12],
  ['Gafir', 40],
  ['al fateha', 1],
  ['al bakaroh', 2],
  ['al kahpi', 18],
  ['al mulku', 67],
])('"%s" finds surah %d first', (typed, number) => {
  expect(findSurahs(typed, 'id')[0]?.number).toBe(number);
});

test('every surah is found first by either of its names', () => {
  const lost = surahs.flatMap(({ number, name }) =>
    [name.id, name.en].filter((typed) => findSurahs(typed, 'en')[0]?.number !== number),
  );
  expect(lost).toEqual([]);
});

test.each([
  ...['2:255', ' 2 : 255 ', '2.255', '2-255', 'QS. 2:255-257', 'Al-Baqarah 255', 'albaqarah255', 'Ayat Kursi'].map(
    (typed) => [typed, 2, 255] as const,
  ),
  ['QS Al Baqarah (2) Ayat 187', 2, 187],
  ['Q.S. Al-Baqarah/2: 183–185', 2, 183],
  ['Al Baqarah 2-5', 2, 2],
  ['Al-Baqarah ayat 285 sampai 286', 2, 285],
  ['alkaosar', 108, undefined],
  ['ayat 9 surat yasin', 36, 9],
  ['surat ke-3 ayat 26', 3, 26],
  ['juz 30', 78, 1],
  ['Juz ‘Amma', 78, 1],
  ['halaman 50', 3, 1],
  ['ayat 1000 dinar', 65, 2],
  ['doa sapu jagad', 2, 201],
  ['Al-Baqarah (2)', 2, undefined],
] as const)('"%s" means %d:%s', async (typed, surah, ayah) => {
  expect((await search(typed, 'id'))[0]).toEqual({ surah, ayah });
});

test.each(['2:287', 'juz 31', '115:1', 'sabar'])('"%s" names no place', (typed) => {
  expect(findPlaces(typed, 'id')).toEqual([]);
});

test.each([
  ['umroh', 'umrah'],
  ['sholat', 'salat'],
  ['romadhon', 'ramadan'],
  ['taqwa', 'takwa'],
  ['ayat tentang kakbah', 'Ka’bah'],
])('"%s" finds what "%s" does', async (typed, standard) => {
  const inTranslation = async (words: string) => (await search(words, 'id')).filter(({ text }) => text);
  expect(await inTranslation(standard)).not.toEqual([]);
  expect(await inTranslation(typed)).toEqual(expect.arrayContaining(await inTranslation(standard)));
});

test('a search of the translation ignores case, accents and word order, and finds a root inside its affixes', async () => {
  expect(await search('MARWAH safa', 'en')).toMatchObject([{ surah: 2, ayah: 158 }]);
  expect(await search('sabar', 'id')).toContainEqual(
    expect.objectContaining({ surah: 103, ayah: 3, text: expect.stringContaining('kesabaran') }),
  );
  expect(await search('.*(', 'en')).toEqual([]);
});
