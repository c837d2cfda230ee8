import { addDays, type CalendarEvent, DAY_MS, later } from '@sesafar/rules';
import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';
import { hourOnDevice } from '@/lib/device-zone';
import type { WriteCalendar } from '../types/calendar';

const YEAR_MS = 365 * DAY_MS;

async function ownCalendar(): Promise<Calendar.Calendar | undefined> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarAsync();
  const writable = (await Calendar.getCalendarsAsync()).filter(({ allowsModifications }) => allowsModifications);
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

/** iOS takes whole days in local time, the last one included. Android takes them in UTC, up to the midnight after. */
function wholeDays({ startDate, endDate }: CalendarEvent): Partial<Calendar.Event> {
  return Platform.OS === 'ios'
    ? { allDay: true, startDate: hourOnDevice(startDate, 0), endDate: hourOnDevice(endDate, 0) }
    : { allDay: true, startDate: new Date(startDate), endDate: new Date(addDays(endDate, 1)), timeZone: 'UTC' };
}

export const writeCalendar: WriteCalendar = async (signature, events) => {
  const calendar = (await Calendar.requestCalendarPermissionsAsync()).granted && (await ownCalendar());
  if (!calendar) return false;

  // iOS searches four years at most.
  const existing = await Calendar.getEventsAsync(
    [calendar.id],
    later(new Date(), -YEAR_MS),
    later(new Date(), 3 * YEAR_MS),
  );
  for (const { id, notes } of existing) {
    if (notes?.endsWith(signature)) await Calendar.deleteEventAsync(id);
  }
  for (const event of events) {
    await Calendar.createEventAsync(calendar.id, {
      title: event.title,
      notes: `${event.notes}\n${signature}`,
      ...wholeDays(event),
    });
  }
  return true;
};
