import type { CalendarDate, SlotDates } from '@sesafar/rules';

interface DayWords {
  day: (date: CalendarDate) => string;
  days: (dates: SlotDates) => string;
}

export function describeDays(locale: string): DayWords {
  const format = (): Intl.DateTimeFormat => new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  let made: Intl.DateTimeFormat | undefined;
  return {
    day: (date) => (made ??= format()).format(new Date(date)),
    days: ({ startDate, endDate }) => (made ??= format()).formatRange(new Date(startDate), new Date(endDate)),
  };
}
