export * from './hijri';
export * from './places/place';
export * from './prayer/coming-times';
export * from './prayer/methods';
export * from './prayer/prayer-day';
export * from './qibla';
export type { AyahMatch } from './quran/search';
export * from './quran/surah';
export * from './travel';
export * from './words';

// What follows is large, so a browser fetches it and a phone reads it only when it is first used.

export function loadTowns(): Promise<typeof import('./places/towns')> {
  return import('./places/towns');
}
