import type { CalendarDate } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

// The years for which the Umm al-Qura calendar has been published.
const linkedDate = z.iso.date().refine((date) => date >= '1900' && date < '2170');

/** The `date` in the screen's link, unless it is no real day. */
export function useLinkedDate(): CalendarDate | undefined {
  return linkedDate.safeParse(useLocalSearchParams().date).data;
}
