import { expect, test } from 'vitest';
import { drillsOf, lessons, levels, selfCheck } from './iqra';
import { read } from './reading';

const pages = await Promise.all(
  lessons.map(async (lesson) => {
    const drills = await drillsOf(lesson);
    const used = drills.flatMap(({ arabic }) => [
      ...arabic.replaceAll(' ', ''),
      ...(lesson.quotes ? [] : read(arabic).needs),
    ]);
    return { id: lesson.id, drills, used, taught: [...(lesson.signs ?? ''), ...(lesson.rules ?? [])] };
  }),
);

test('there are six levels of at least ten lessons', () => {
  expect(levels.map((level) => level.lessons.length >= 10)).toEqual(Array(6).fill(true));
});

test('level 1 teaches all 28 letters', () => {
  const taught = levels[0]!.lessons.flatMap(({ signs = '' }) => [...signs]);
  expect(taught).toEqual(expect.arrayContaining([...'أبتثجحخدذرزسشصضطظعغفقكلمنوهي']));
});

test('no drill uses a letter, a mark or a rule before its lesson', () => {
  const known = new Set<string>();
  for (const { id, used, taught } of pages) {
    taught.forEach((thing) => known.add(thing));
    expect(
      used.filter((thing) => !known.has(thing)),
      id,
    ).toEqual([]);
  }
});

test('every lesson drills all that it teaches', () => {
  for (const { id, used, taught } of pages) expect(used, id).toEqual(expect.arrayContaining(taught));
});

test('every drill has a whole reading of its own, so that a question has one right answer', () => {
  for (const { id, drills } of pages) {
    expect(drills.length, id).toBeGreaterThanOrEqual(7);
    for (const language of ['id', 'en'] as const) {
      const readings = drills.map(({ reading }) => reading[language]);
      expect(readings, id).toEqual([...new Set(readings)].filter((reading) => /^[a-zāīūñḥṣḍṭẓ‘’, -]+$/.test(reading)));
    }
  }
});

test.each([
  ['سَافَرُوا', 'sāfarū'],
  ['نِيَّةٌ', 'niyyatun'],
  ['فِي الْبَيْتِ', 'fil-baiti'],
  ['بَابُ السَّلَامِ', 'bābus-salāmi'],
  ['عُمْرَةً ۝', '‘umrah'],
  ['شُكْرًا ۝', 'šukrā'],
  ['أَخِي ۝', 'akhī'],
  ['شُكْرًا لَكَ', 'šukral laka'],
  ['رِزْقًا وَاسِعًا', 'rizqaw wāsi‘an'],
  ['لَبَنًا بَارِدًا', 'labanam bāridan'],
  ['دُنْيَا', 'dunyā'],
  ['مِنْ هُنَا', 'min hunā'],
  ['أَنْتَ', 'añta'],
])('%s is read %s', (arabic, reading) => {
  expect(read(arabic).reading).toBe(reading);
});

test('a self-check asks four different drills, each among three readings', () => {
  for (const { drills } of pages) {
    const questions = selfCheck(drills);
    expect(new Set(questions.map(({ drill }) => drill)).size).toBe(4);
    for (const { drill, choices } of questions) {
      expect(new Set(choices).size).toBe(3);
      expect(choices).toContain(drill);
    }
  }
});
