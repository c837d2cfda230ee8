import type { CalendarDate } from '@sesafar/rules';
import type { Tone } from '@/components/ui';
import type { Stay } from '@/lib/browse/stay';

export interface CalendarDay {
  /** A few characters under the number, such as a price. A line break gives it a second line. */
  note?: string;
  noteTone?: Tone;
  /** The note in full, for screen readers. */
  spoken?: string;
  /** Strikes the number out. */
  full?: boolean;
  disabled?: boolean;
}

export interface MonthCalendarProps {
  /** Days outside these are disabled, and the months end with them. */
  min: CalendarDate;
  max: CalendarDate;
  /** Its ends are filled, and the days between them tinted. The calendar opens at its start. */
  value: Stay;
  onPick: (date: CalendarDate) => void;
  describeDay?: (date: CalendarDate) => CalendarDay;
  /** Says what the notes are, after the Hijri months. */
  legend?: string;
}
