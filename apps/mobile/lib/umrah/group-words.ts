import { type CompanionGroup, type RollEntry } from '@sesafar/contract';
import { dayInRiyadh, startInRiyadh, type MeetingTime } from '@sesafar/rules';
import { formatClock, formatDay, formatWeekday } from '@/lib/dates';
import { serverNow } from '@/lib/server-clock';

/** Those whom the user has yet to answer for in the roll call under way: themselves, and anyone in their care. */
export function awaitingAnswer({ rollCall, roll }: CompanionGroup, userId: string | undefined): RollEntry[] {
  return rollCall ? roll.filter(({ memberId, presentAt }) => memberId === userId && !presentAt) : [];
}

export function awaitsAnswer(group: CompanionGroup, userId: string | undefined): boolean {
  return awaitingAnswer(group, userId).length > 0;
}

/** On Saudi Arabia's clock, wherever the device is: 07:05 today, and else 12 Feb, 07:05. */
export function formatInSaudi(instant: string): string {
  const date = dayInRiyadh(new Date(instant));
  const sinceMidnight = new Date(Date.parse(instant) - startInRiyadh(date).getTime());
  const time = meetingTime({ date, time: sinceMidnight.toISOString().slice(11, 16) });
  return date === dayInRiyadh(new Date(serverNow())) ? time : `${formatDay(date)}, ${time}`;
}

export function meetingDay({ date }: MeetingTime): string {
  return `${formatWeekday(date)}, ${formatDay(date)}`;
}

export function meetingTime({ time }: MeetingTime): string {
  return formatClock(time);
}
