import { quote } from '../quran/surah';
import { type Bilingual, spell } from '../words';
import type { LessonText } from './lesson';
import { level1 } from './level-1';
import { level2 } from './level-2';
import { level3 } from './level-3';
import { level4 } from './level-4';
import { level5 } from './level-5';
import { level6 } from './level-6';
import { read } from './reading';

export interface Lesson extends LessonText {
  /** `2-7` is the seventh lesson of level 2. Progress is saved by it, so a new lesson goes at the end of its level. */
  id: string;
  level: number;
  number: number;
  /** A glimpse of it, for a list: its new letters, or else its first short drill. */
  sample?: string;
}

export interface Drill {
  arabic: string;
  reading: Bilingual;
}

export interface Question {
  drill: Drill;
  choices: Drill[];
}

const QUESTIONS = 4;
const WRONG_CHOICES = 2;
const DRILL_BREAK = '، ';
const LONGEST_SAMPLE = 16;

function sampleOf({ signs = '', drills = '' }: LessonText): string | undefined {
  const short = drills.split(DRILL_BREAK).filter((drill) => drill && drill.length <= LONGEST_SAMPLE);
  const letters = short.filter((drill) => drill.length === 2 && signs.includes(drill.charAt(0)));
  return letters.join(' ') || short[0];
}

export const levels = [level1, level2, level3, level4, level5, level6].map(({ title, lessons }, index) => {
  const level = index + 1;
  return {
    level,
    title,
    lessons: lessons.map((text, place): Lesson => ({
      ...text,
      id: `${level}-${place + 1}`,
      level,
      number: place + 1,
      sample: sampleOf(text),
    })),
  };
});

export const lessons: Lesson[] = levels.flatMap((level) => level.lessons);

export async function drillsOf({ drills, quotes = [] }: LessonText): Promise<Drill[]> {
  const own = (drills?.split(DRILL_BREAK) ?? []).map((arabic) => ({ arabic, reading: spell(read(arabic).reading) }));
  const quoted = quotes.map(async ([words, reading]) => ({ arabic: await quote(words), reading: spell(reading) }));
  return [...own, ...(await Promise.all(quoted))];
}

/** A few of the drills, each among the readings that are nearest to it in length, so that length gives nothing away. */
export function selfCheck(drills: Drill[]): Question[] {
  const shuffled = (some: Drill[]): Drill[] =>
    some
      .map((drill) => ({ drill, place: Math.random() }))
      .sort((a, b) => a.place - b.place)
      .map(({ drill }) => drill);

  return shuffled(drills)
    .slice(0, QUESTIONS)
    .map((drill) => {
      const unlike = ({ arabic }: Drill): number => Math.abs(arabic.length - drill.arabic.length);
      const others = shuffled(drills.filter((other) => other !== drill)).sort((a, b) => unlike(a) - unlike(b));
      return { drill, choices: shuffled([drill, ...others.slice(0, WRONG_CHOICES)]) };
    });
}
