import type { CalendarEvent } from '@sesafar/rules';

/**
 * Puts these events in the device's calendar, in place of those last written with the same `signature`.
 * Answers false where the user has not allowed it, or has no calendar that takes events.
 */
export type WriteCalendar = (signature: string, events: readonly CalendarEvent[]) => Promise<boolean>;
