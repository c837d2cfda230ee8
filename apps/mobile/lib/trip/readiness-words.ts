import {
  formatRupiah,
  isDocumentStep,
  lastDayForMeningitisShot,
  type ReadinessCheck,
  SHOT_YEARS,
  type Task,
} from '@sesafar/rules';
import { formatDate, formatDayInFull, formatTime } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import type { ShownTrip } from '@/lib/shown-trip';
import { describeToday } from './trip-words';

export type Check = ReadinessCheck & Pick<Task, 'traveller'>;

type Fact = 'name' | 'whose' | 'noun' | 'title' | 'partner' | 'time' | 'amount' | 'reason' | 'date' | 'years';

const t = i18n.getFixedT(null, 'readiness');

export const isUser = ({ id }: Task['traveller'], { travels, focus }: ShownTrip): boolean => travels && id === focus.id;

function factsOf(
  { step, traveller, orderId, rejectReason = '', validUntil, label }: Check,
  trip: ShownTrip,
): Record<Fact, string> {
  const order = trip.orders.find(({ id }) => id === orderId);
  return {
    name: traveller.name,
    whose: t(isUser(traveller, trip) ? 'whose.own' : 'whose.other', { name: traveller.name }),
    noun: label ?? (isDocumentStep(step) ? t(`nouns.${step}`) : ''),
    title: order?.title ?? '',
    partner: order?.partnerName ?? '',
    time: order ? formatTime(order.expiresAt) : '',
    amount: formatRupiah(order?.balanceIdr ?? 0),
    reason: rejectReason,
    date: validUntil ? formatDate(validUntil) : '',
    years: String(SHOT_YEARS.sure),
  };
}

/** Replace Sumarni's photo */
export function describeTask(task: Task, trip: ShownTrip): string {
  return t(`next.${task.finding}`, factsOf(task, trip)).replace(/^./, (first) => first.toUpperCase());
}

/** Due by 30 Jan 2027 */
export function describeDue({ dueDate }: Pick<ReadinessCheck, 'dueDate'>, { today }: ShownTrip): string | undefined {
  return dueDate && t(dueDate < today ? 'overdue' : 'dueBy', { date: formatDate(dueDate) });
}

/** The line under a step's name. */
export function describeFinding(check: Check, trip: ShownTrip): string {
  const { step, finding, lastsUntil, dueDate } = check;
  const shotBy = trip.dates && lastDayForMeningitisShot(trip.dates.startDate);
  if (step === 'vaccination' && finding === 'missing' && !dueDate && shotBy && shotBy >= trip.today)
    return t('shotBy', { date: formatDate(shotBy) });
  if (finding !== 'fine') return dotted(t(`found.${finding}`, factsOf(check, trip)), describeDue(check, trip));
  if (!isDocumentStep(step)) return t(`fine.${step}`);
  return dotted(
    t('fine.document'),
    lastsUntil && i18n.t('validUntil', { ns: 'documents', date: formatDate(lastsUntil) }),
  );
}

export function readinessHeading(trip: ShownTrip): string {
  const { dates, today, done, total } = trip;
  if (!dates) return t('gettingReady');
  if (today > dates.startDate) return describeToday(trip, dates);
  return t(total > 0 && done === total ? 'readyFor' : 'preparingFor', { day: formatDayInFull(dates.startDate) });
}
