import type { Quotation } from '../quran/surah';
import type { Bilingual } from '../words';
import type { ReadingRule } from './reading';

export interface LessonText {
  title: Bilingual;
  explanation: Bilingual;
  /** The letters and marks that appear here for the first time. */
  signs?: string;
  rules?: ReadingRule[];
  /** Our own syllables, words and phrases, between Arabic commas. */
  drills?: string;
  /** Drills from the Quran. Its script leaves some sounds unwritten, so each comes with its reading. */
  quotes?: [Quotation, reading: string][];
}

export interface LevelText {
  title: Bilingual;
  lessons: LessonText[];
}

export const marks = {
  fathah: '\u064e',
  kasrah: '\u0650',
  dammah: '\u064f',
  fathatan: '\u064b',
  kasratan: '\u064d',
  dammatan: '\u064c',
  shaddah: '\u0651',
  sukun: '\u0652',
  smallAlif: '\u0670',
  stop: '\u06dd',
  /** Alif wasl, maddah, the stretching stroke, small waw and ya, and the ring over a silent letter. */
  madinah: '\u0671\u0653\u0640\u06e5\u06e6\u06df',
  pauses: '\u06d6\u06d7\u06d8\u06d9\u06da\u06db',
};
