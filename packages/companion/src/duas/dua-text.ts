import type { Quotation } from '../quran/surah';
import type { Bilingual } from '../words';

export interface DuaText {
  occasion: Bilingual;
  /** Arabic from a hadith or from custom, or else where in the Quran it stands. */
  words: string | Quotation[];
  /** In the same convention as the Quran's. Whole ayahs leave it out, and `meaning` too, and take the Quran's own. */
  latin?: string;
  meaning?: Bilingual;
  /** The collection that reports it for this occasion, or `custom` when it is only what pilgrims usually say. */
  source: 'bukhari' | 'muslim' | 'abuDawud' | 'ibnMajah' | 'nasaiKubra' | 'custom';
}
