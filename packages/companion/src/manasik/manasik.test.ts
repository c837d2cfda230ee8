import { expect, test } from 'vitest';
import { read } from '../iqra/reading';
import { fold } from '../words';
import { duas } from './duas';
import { readDua, steps } from './manasik';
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

test('every step has a dua, and every dua a step', () => {
  expect(steps.filter((step) => step.duas.length === 0)).toEqual([]);
  expect(new Set(steps.flatMap((step) => step.duas))).toEqual(new Set(Object.keys(duas)));
});

test('the Latin of each dua spells out its Arabic, pausing at the commas', () => {
  const sounds = (reading: string): string => fold(reading).replaceAll(' ', '');
  for (const [name, { words, reading }] of Object.entries(duas)) {
    if (typeof words !== 'string') continue;
    const aloud = words.split('، ').map((phrase) => read(`${phrase} ۝`).reading);
    expect(sounds(reading), name).toBe(sounds(aloud.join(' ')));
  }
});

test('a dua from the Quran is cut from the text, and names its ayah', async () => {
  const dua = await readDua('betweenCorners');
  expect(dua).toMatchObject({
    ayahs: ['2:201'],
    source: 'abuDawud',
    reading: { id: expect.stringMatching(/^Rabbanā.*‘adzāban-nār\.$/) },
  });
  expect(dua.arabic.split(' ')).toHaveLength(11);
});
