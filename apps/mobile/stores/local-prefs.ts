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
  lastQuranAyah: AyahRef | null;
  bookmarks: AyahRef[];
  /** `null` follows the app's language. */
  translation: Language | null;
  showsTranslation: boolean;
  arabicZoom: number;
  iqraLevel: number;
  passedLessons: string[];
  finishedSteps: string[];
  /** By step, when each round or leg was finished, in epoch ms. */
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
  lastQuranAyah: null,
  bookmarks: [],
  translation: null,
  showsTranslation: true,
  arabicZoom: 1,
  iqraLevel: 1,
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
