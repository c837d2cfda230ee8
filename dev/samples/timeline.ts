import pLimit from 'p-limit';
import { addDays, DAY_MS, dayInRiyadh, type CalendarDate } from '@sesafar/rules';
import type { DevClock } from '../tools/clock';

export const HOUR = 1 / 24;
export const MINUTE = HOUR / 60;

const STEPS_AT_ONCE = 6;

type Step = () => Promise<unknown>;

/** The samples' past. Times are in days from now, so -40 is forty days ago and `-2 * HOUR` is two hours ago. */
export interface Timeline {
  date: (days: number) => CalendarDate;
  /** Plans a step for when the clock shows that time. A step may plan later ones, and one in the future is dropped. */
  at: (days: number, step: Step) => void;
  /** Winds the clock to each planned time in turn, runs its steps side by side, and ends at the present. */
  play: () => Promise<void>;
}

export function createTimeline(clock: DevClock): Timeline {
  const today = dayInRiyadh(new Date());
  const planned = new Map<number, Step[]>();
  return {
    date: (days) => addDays(today, days),
    at(days, step) {
      if (days <= 0) planned.set(days, [...(planned.get(days) ?? []), step]);
    },
    async play() {
      while (planned.size > 0) {
        const days = Math.min(...planned.keys());
        const steps = planned.get(days) ?? [];
        planned.delete(days);
        await clock.setOffset(days * DAY_MS);
        await pLimit(STEPS_AT_ONCE).map(steps, (step) => step());
      }
      await clock.setOffset(0);
    },
  };
}
