import { addDays, daysBetween, type CalendarDate } from './calendar';
import type { SlotDates } from './sales';
import type { OwnEntry } from './trip';
import type { OrderPlan } from './trip-plan';

export interface ScheduledOrder extends SlotDates, Pick<OrderPlan, 'itinerary' | 'readyBy'> {
  code: string;
  title: string;
  partnerName: string;
  meeting?: { time?: string; place?: string } | null;
}

/** Within a day: the programme, then checking out, then the ride, then checking in. */
const withinADay = ['day', 'end', 'single', 'start', 'due'] as const;

export interface ScheduleItem<Source> {
  /** An order, or the pilgrim's own entry. */
  source: Source;
  date: CalendarDate;
  /** `due` is when a visa or an extra is delivered, and `day` is a day of an itinerary. */
  kind: (typeof withinADay)[number];
  title: string;
  description?: string;
  time?: string;
}

export interface ScheduleDay<Source> {
  date: CalendarDate;
  items: ScheduleItem<Source>[];
}

type Scheduled = ScheduledOrder | OwnEntry;

function itineraryOf<Source extends Scheduled>(source: Source): ScheduleItem<Source>[] {
  if (!('itinerary' in source)) return [];
  return source.itinerary
    .slice(0, daysBetween(source.startDate, source.endDate) + 1)
    .map((day, index) => ({ ...day, source, kind: 'day', date: addDays(source.startDate, index) }));
}

function itemsOf<Source extends Scheduled>(source: Source): ScheduleItem<Source>[] {
  const part: Scheduled = source;
  const { title, startDate, endDate } = part;
  if ('readyBy' in part && part.readyBy) return [{ source, title, kind: 'due', date: part.readyBy }];
  const time = ('kind' in part ? part.time : part.meeting?.time) ?? undefined;
  const description = ('kind' in part ? part.note : part.meeting?.place) || undefined;
  const days = itineraryOf(source);
  const ends: ScheduleItem<Source>[] =
    startDate === endDate
      ? [{ source, title, time, description, kind: 'single', date: startDate }]
      : [
          { source, title, time, description, kind: 'start', date: startDate },
          { source, title, kind: 'end', date: endDate },
        ];
  return [...days, ...ends.filter((end) => !days.some((day) => day.date === end.date))];
}

/** The days on which something happens, in order. What has a time stands among the rides, by the clock. */
export function scheduleDays<Source extends Scheduled>(sources: readonly Source[]): ScheduleDay<Source>[] {
  const place = ({ kind, time }: ScheduleItem<Source>): string =>
    `${withinADay.indexOf(time ? 'single' : kind)} ${time ?? '24'}`;
  const items = sources.flatMap(itemsOf).sort((a, b) => place(a).localeCompare(place(b)));
  const dates = [...new Set(items.map(({ date }) => date))].sort();
  return dates.map((date) => ({ date, items: items.filter((item) => item.date === date) }));
}

/** Whole days, the last one included. */
export interface CalendarEvent extends SlotDates {
  /** The same each time, so that a calendar that imports it again updates it. */
  uid: string;
  title: string;
  notes: string;
}

function eventsOf(part: Scheduled): CalendarEvent[] {
  const { title, startDate, endDate } = part;
  if ('kind' in part)
    return [
      {
        uid: `${part.id}@sesafar`,
        title: [part.time, title].filter(Boolean).join(' '),
        notes: part.note,
        startDate,
        endDate,
      },
    ];

  const { code, readyBy } = part;
  const notes = `${part.partnerName} · ${code}`;
  const days = itineraryOf(part).map((day) => ({
    uid: `${code}-${day.date}@sesafar`,
    title: day.title,
    notes: [day.description, notes].filter(Boolean).join('\n'),
    startDate: day.date,
    endDate: day.date,
  }));
  return [
    { uid: `${code}@sesafar`, title, notes, startDate: readyBy ?? startDate, endDate: readyBy ?? endDate },
    ...days,
  ];
}

/** An event for each order and entry, and one for each day of an itinerary. */
export function calendarEvents(parts: readonly Scheduled[]): CalendarEvent[] {
  return parts.flatMap(eventsOf);
}
