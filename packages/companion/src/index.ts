export type { Dua } from './duas/duas';
export type { DuaTopic } from './duas/topics';
export * from './hijri';
export type { Drill, Lesson, Question } from './iqra/iqra';

export * from './manasik/rites';
export type { Step } from './manasik/step';
export * from './places/place';
export * from './prayer/coming-times';
export * from './prayer/methods';
export * from './prayer/prayer-day';
export * from './qibla';
export type { QuranPlace } from './quran/references';
export * from './quran/surah';
export * from './travel';
export * from './words';

// What follows is large, so a browser fetches it and a phone reads it only when it is first used.

export function loadTowns(): Promise<typeof import('./places/towns')> {
  return import('./places/towns');
}

export function loadIqra(): Promise<typeof import('./iqra/iqra')> {
  return import('./iqra/iqra');
}

export function loadManasik(): Promise<typeof import('./manasik/manasik')> {
  return import('./manasik/manasik');
}
