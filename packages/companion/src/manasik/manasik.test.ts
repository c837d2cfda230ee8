import { expect, test } from 'vitest';
import { latinOf } from '../../generate/latin';
import type { DuaText } from '../duas/dua-text';
import { duas } from '../duas/duas';
import { read } from '../iqra/reading';
import { quote } from '../quran/surah';
import { duaTopics, readDua, steps } from './manasik';
import { dueStep, LAPS, pillars, saiLeg } from './rites';

test('each pillar is one step, in the order that makes an umrah valid', () => {
  expect(steps.filter(({ isPillar }) => isPillar).map(({ part }) => part)).toEqual(pillars);
});

test('the prohibitions hold without a break from the intention to tahallul', () => {
  const ids = steps.map(({ id }) => id);
  expect(steps.filter(({ inIhram }) => inIhram).map(({ id }) => id)).toEqual(
    ids.slice(ids.indexOf('miqat'), ids.indexOf('tahallul') + 1),
  );
});

test('sa’i starts at Safa and ends at Marwah', () => {
  expect([saiLeg(1).from, saiLeg(2).from, saiLeg(LAPS).to]).toEqual(['safa', 'marwah', 'marwah']);
});

test('an umrah is never called complete while a pillar was skipped', () => {
  const umrah = steps.filter(({ part }) => part !== 'afterwards');
  expect(dueStep(umrah, [])?.id).toBe('prepare');
  expect(dueStep(umrah, ['miqat', 'tawaf'])?.id).toBe('maqam');
  expect(dueStep(umrah, ['miqat', 'tawaf', 'tahallul'])?.id).toBe('sai');
  expect(dueStep(umrah, ['miqat', 'tawaf', 'sai', 'tahallul'])).toBeUndefined();
});

test('every step has a dua, every dua is shown somewhere, and 39 are gathered by topic', () => {
  expect(steps.filter((step) => step.duas.length === 0)).toEqual([]);
  expect(new Set([...steps, ...duaTopics].flatMap((each) => each.duas))).toEqual(new Set(Object.keys(duas)));
  expect(new Set(duaTopics.flatMap((topic) => topic.duas)).size).toBe(39);
});

test('the Latin of each dua spells out its Arabic, pausing at the commas', async () => {
  // Ordinary spelling does not show that a pronoun's vowel is long, or that the last of "ana" is short.
  const sounds = (latin: string): string =>
    latin
      .toLowerCase()
      .replace(/\(.*?\)|[ ,.'’-]/g, '')
      .replace(/š|gh|ñ|hū|hī|anā/g, (sign) => ({ š: 'sy', gh: 'g', ñ: 'n', hū: 'hu', hī: 'hi', anā: 'ana' })[sign]!);
  for (const [name, { words, latin }] of Object.entries<DuaText>(duas)) {
    const aloud =
      typeof words === 'string'
        ? words.split('، ').map((phrase) => read(`${phrase} ۝`).reading)
        : (await Promise.all(words.map(quote))).map(latinOf);
    if (latin) expect.soft(sounds(latin), name).toBe(sounds(aloud.join(' ')));
  }
});

test('a dua of whole ayahs takes their Latin and their translation', async () => {
  expect(await readDua('ikhlas')).toMatchObject({
    isExcerpt: false,
    latin: expect.stringMatching(/^Qul huwallāhu aḥad\(un\)\. /),
    meaning: { id: expect.stringContaining('Maha Esa') },
  });
});

test('a dua from the Quran is cut from the text, and names its ayah', async () => {
  const dua = await readDua('betweenCorners');
  expect(dua).toMatchObject({
    ayahs: [{ surah: 2, ayah: 201 }],
    isExcerpt: true,
    source: 'abuDawud',
    latin: expect.stringMatching(/^Rabbanā.*‘ażāban-nār\.$/),
  });
  expect(dua.arabic.split(' ')).toHaveLength(11);
});
