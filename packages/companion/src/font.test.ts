import { createRequire } from 'node:module';
import { type Font, openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { drillsOf, lessons } from './iqra/iqra';
import { duaTopics, readDua, steps } from './manasik/manasik';
import { readSurah, surahs } from './quran/quran';

const FONT = '@expo-google-fonts/scheherazade-new/400Regular/ScheherazadeNew_400Regular.ttf';

test('the app’s Arabic font has a glyph for every character of the Quran, the drills and the duas', async () => {
  const font = openSync(createRequire(import.meta.url).resolve(FONT)) as Font;
  const texts = await Promise.all([
    ...surahs.map(async ({ number }) => (await readSurah(number)).ayahs),
    ...lessons.map(drillsOf),
    ...[...steps, ...duaTopics].flatMap(({ duas }) => duas.map(readDua)),
  ]);
  const characters = new Set(
    [...texts.flat().map(({ arabic }) => arabic), ...surahs.map(({ arabicName }) => arabicName)].join(''),
  );
  characters.delete('\n');
  expect(characters.size).toBeGreaterThan(60);
  expect([...characters].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)!))).toEqual([]);
});
