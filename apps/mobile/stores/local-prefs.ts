import type { AyahRef, CalcMethod, DayTime, Madhab, NamedPlace } from '@sesafar/companion';
import type { ExchangeRate } from '@sesafar/contract';
import type { Language } from '@sesafar/rules';
import { createSavedStore } from './saved-store';

export interface LocalPrefs {
  calcMethod: CalcMethod;
  madhab: Madhab;
  /** Shifts the Hijri date that is shown, and no prayer time. */
  hijriOffsetDays: number;
  /** `null` follows the device. */
  chosenPlace: NamedPlace | null;
  /** Where the device was last found. */
  devicePlace: NamedPlace | null;
  reminders: DayTime[];
  reminderLeadMinutes: number;
  /** Where the build has one. */
  soundsAdhan: boolean;
  /** The reader's flag, which nothing else moves. */
  lastQuranAyah: AyahRef | null;
  /** Follows whatever is on the screen. */
  lastOpenedAyah: AyahRef | null;
  /** How the Quran was last read. */
  quranView: 'ayahs' | 'pages';
  showsLatin: boolean;
  nightPage: boolean;
  bookmarks: AyahRef[];
  /** `null` follows the app's language. */
  translation: Language | null;
  showsTranslation: boolean;
  arabicZoom: number;
  iqraLevel: number;
  /** The lesson to go on with. */
  iqraLesson: string | null;
  passedLessons: string[];
  finishedSteps: string[];
  /** By step, when each round or leg was finished, in epoch ms. A tawaf outside the umrah is under `voluntary`. */
  laps: Partial<Record<string, number[]>>;
  /** The id of the dhikr that `dhikrCount` counts. */
  dhikr: string;
  dhikrCount: number;
  dhikrGoal: number;
  /** Where each other dhikr was left. */
  pausedDhikr: Record<string, number>;
  /** `null` uses the operator's. */
  ownRate: ExchangeRate | null;
}

const defaults: LocalPrefs = {
  calcMethod: 'auto',
  madhab: 'shafi',
  hijriOffsetDays: 0,
  chosenPlace: null,
  devicePlace: null,
  reminders: [],
  reminderLeadMinutes: 0,
  soundsAdhan: true,
  lastQuranAyah: null,
  lastOpenedAyah: null,
  quranView: 'ayahs',
  showsLatin: true,
  nightPage: false,
  bookmarks: [],
  translation: null,
  showsTranslation: true,
  arabicZoom: 1,
  iqraLevel: 1,
  iqraLesson: null,
  passedLessons: [],
  finishedSteps: [],
  laps: {},
  dhikr: 'tasbih',
  dhikrCount: 0,
  dhikrGoal: 33,
  pausedDhikr: {},
  ownRate: null,
};

/** Umrah Mode's settings and progress. They belong to the device, are saved at every change and never leave it. */
export const useLocalPrefs = createSavedStore(() => 'local-prefs', 1, defaults);

export const setPrefs = useLocalPrefs.setState;
