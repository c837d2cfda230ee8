import type { CompanionGroup } from '@sesafar/contract';
import { formatDay, formatTime, formatWeekday } from '@/lib/dates';

type Meeting = NonNullable<CompanionGroup['meeting']>;

export function awaitsAnswer({ rollCall, members }: CompanionGroup, userId: string | undefined): boolean {
  return rollCall !== null && members.some(({ id, presentAt }) => id === userId && !presentAt);
}

export function meetingDay({ date }: Meeting): string {
  return `${formatWeekday(date)}, ${formatDay(date)}`;
}

/** Read and shown in the device's own zone, so it stays as the leader typed it. */
export function meetingTime({ date, time }: Meeting): string {
  return formatTime(`${date}T${time}`);
}
