import { quote } from '../quran/surah';
import { spell } from '../words';
import { type Dua, type DuaName, duas, type DuaText } from './duas';
import { ihramSteps } from './ihram-steps';
import { laterSteps } from './later-steps';
import { makkahSteps } from './makkah-steps';
import type { Step } from './step';

export { prohibitions } from './prohibitions';

/** As the Shafi'i school teaches it, which is usual in Indonesia. */
export const steps: Step[] = [...ihramSteps, ...makkahSteps, ...laterSteps];

const asSentence = (reading: string): string => `${reading.charAt(0).toUpperCase()}${reading.slice(1)}.`;

export async function readDua(name: DuaName): Promise<Dua> {
  const { words, reading, ...text }: DuaText = duas[name];
  const { id, en } = spell(reading);
  const typed = typeof words === 'string';
  return {
    ...text,
    name,
    arabic: typed ? words : (await Promise.all(words.map(quote))).join('\n'),
    reading: { id: asSentence(id), en: asSentence(en) },
    ayahs: typed ? [] : words.map(([surah, ayah]) => `${surah}:${ayah}`),
  };
}
