import { comingRamadan, RAMADAN, toHijri } from '@sesafar/companion';
import { addDays, dayInRiyadh, daysBetween } from '@sesafar/rules';
import type { SampleDays, SampleOffering, SampleSlot } from './sample-offering';

const today = dayInRiyadh(new Date());

function ramadanFrom(day: number): SampleDays {
  const { startDate, endDate } = comingRamadan(addDays(today, day));
  return { from: daysBetween(today, startDate), to: daysBetween(today, endDate) };
}

/** The next Ramadan whose first day is still on sale. */
export const wholeRamadan = ramadanFrom(33);

export const isInRamadan = (day: number): boolean => toHijri(addDays(today, day)).month === RAMADAN;

const SEASON = { from: -20, to: 180 };
// The sample orders lie in the first days, and their payers' wallets hold only so much.
const FIRST_DEAR_DAY = 11;

/** Sold by the day for half a year: dearer on a long weekend and in Ramadan, and full on two days. */
export function soldDaily(turn: number, quota: number, extraIdr: number): Pick<SampleOffering, 'daily' | 'slots'> {
  const ramadan = ramadanFrom(FIRST_DEAR_DAY);
  const fullFrom = 18 + 7 * (turn % 3);
  const days: SampleSlot['days'] = [
    { from: FIRST_DEAR_DAY, to: FIRST_DEAR_DAY + 2, extraIdr },
    { from: Math.max(ramadan.from, FIRST_DEAR_DAY), to: Math.min(ramadan.to, SEASON.to), extraIdr: 2 * extraIdr },
    { from: fullFrom, to: fullFrom + 1, quota: 0 },
  ];
  return { daily: true, slots: [{ ...SEASON, quota, days: days.filter(({ from, to }) => from <= to) }] };
}
