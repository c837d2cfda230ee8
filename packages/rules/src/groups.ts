import { addDays, startInRiyadh, type CalendarDate } from './calendar';
import { HOUR_MS, MINUTE_MS } from './limits';
import { SPOKEN_ALPHABET } from './order-code';
import { asciiDigits, bareCode } from './typed-text';

export const MAX_GROUP_MEMBERS = 100;
export const MAX_GROUPS_A_USER = 10;
/** Of all its members together. */
export const MAX_GROUP_WARDS = 100;
export const JOIN_CODE_LENGTH = 8;

const JOIN_CODE = new RegExp(`^[${SPOKEN_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

/** Reads "7k4m-92qd" or "7K4M 92QD" as 7K4M92QD. */
export function parseJoinCode(typed: string): string | undefined {
  return JOIN_CODE.exec(bareCode(typed))?.[0];
}

export function formatJoinCode(code: string): string {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)}-${code.slice(JOIN_CODE_LENGTH / 2)}`;
}

const CLOCK_TIME = /^(?:(?:jam|pukul)\s*)?(\d{1,2})(?:[.:, ]?([0-5]\d))?\s*(am|pm|pagi|siang|sore|malam)?$/;
/** The first hour of each part of the day, and how many it has. */
const DAY_PARTS = { am: [0, 12], pm: [12, 12], pagi: [0, 12], siang: [9, 7], sore: [14, 6], malam: [18, 11] } as const;

function hourIn(part: keyof typeof DAY_PARTS, said: number): number | undefined {
  const [first, length] = DAY_PARTS[part];
  return (said > 12 ? [said] : [said % 12, (said % 12) + 12]).find((hour) => (hour - first + 24) % 24 < length);
}

/** Reads "16.30", "16:30", "1630", "4:30 pm", "jam 4 sore" or "16" as HH:mm. */
export function parseClockTime(typed: string): string | undefined {
  const [, hours, minutes = '00', part] = CLOCK_TIME.exec(asciiDigits(typed).trim().toLowerCase()) ?? [];
  if (hours === undefined || Number(hours) > 23) return undefined;
  const hour = part ? hourIn(part as keyof typeof DAY_PARTS, Number(hours)) : Number(hours);
  if (hour === undefined) return undefined;
  return `${String(hour).padStart(2, '0')}:${minutes}`;
}

export interface MeetingTime {
  date: CalendarDate;
  time: string;
}

/** "Meet at 16.30", sent at 16.35, means now. */
const JUST_PAST_MS = 15 * MINUTE_MS;
/** People say "2.00" for the afternoon, yet pilgrims also meet at two for the night prayer. */
const SMALL_HOUR = /^\D*[1-5]([.:, ]?\d\d)?$/;

/**
 * What a leader may have meant, where that is in doubt: the time has passed in Saudi Arabia, or is a small hour typed
 * with no leading zero. Otherwise nothing.
 */
export function doubtsAboutMeeting({ date, time: typed }: MeetingTime, now: Date): MeetingTime[] {
  const time = parseClockTime(typed);
  if (!time) return [];
  const [hour = 0, minute = 0] = time.split(':').map(Number);
  const isToCome = (at: number): boolean =>
    startInRiyadh(date).getTime() + at * HOUR_MS + minute * MINUTE_MS > now.getTime() - JUST_PAST_MS;
  if (isToCome(hour) && !SMALL_HOUR.test(asciiDigits(typed).trim())) return [];
  const afternoon =
    hour >= 1 && hour < 12 && isToCome(hour + 12) ? [{ date, time: `${hour + 12}${time.slice(2)}` }] : [];
  return isToCome(hour) ? [{ date, time }, ...afternoon] : [...afternoon, { date: addDays(date, 1), time }];
}
