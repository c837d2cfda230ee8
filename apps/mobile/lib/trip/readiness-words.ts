import {
  type CalendarDate,
  daysBetween,
  lastDayForMeningitisShot,
  type OpenFinding,
  type ReadinessCheck,
} from '@sesafar/rules';
import { formatDate, formatDayInFull, formatTime } from '@/lib/dates';
import { isDocumentType } from '@/lib/document-standing';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import type { PlannedOrder, TripReadiness } from '@/lib/planned-order';

export type Check = ReadinessCheck<PlannedOrder>;

const t = i18n.getFixedT(null, 'readiness');

function factsOf({
  step,
  traveller,
  order,
  document,
  validUntil,
}: Check): Record<'name' | 'noun' | 'title' | 'partner' | 'time' | 'reason' | 'date', string> {
  return {
    name: traveller.name,
    noun: isDocumentType(step) ? t(`nouns.${step}`) : '',
    title: order?.title ?? '',
    partner: order?.partnerName ?? '',
    time: order ? formatTime(order.expiresAt) : '',
    reason: document?.rejectReason ?? '',
    date: validUntil ? formatDate(validUntil) : '',
  };
}

/** Replace Sumarni's photo */
export function describeNextStep(check: Check & { finding: OpenFinding }): string {
  return t(`next.${check.finding}`, factsOf(check));
}

/** The line under a step's name. */
export function describeFinding(check: Check, { dates }: TripReadiness, today: CalendarDate): string {
  const { step, finding, document } = check;
  const shotBy = dates && lastDayForMeningitisShot(dates.startDate);
  if (step === 'vaccination' && finding === 'missing' && shotBy && shotBy >= today)
    return t('shotBy', { date: formatDate(shotBy) });
  if (finding !== 'fine') return t(`found.${finding}`, factsOf(check));
  if (!isDocumentType(step)) return t(`fine.${step}`);
  return dotted(
    t('fine.document'),
    document?.expiryDate && i18n.t('validUntil', { ns: 'documents', date: formatDate(document.expiryDate) }),
  );
}

/** The pilgrim whose trip it is, where the user neither owns nor joins it. */
export function followedName({ orders }: TripReadiness, userId: string): string | undefined {
  return orders.some((order) => order.userId === userId || order.travellerIds.includes(userId))
    ? undefined
    : orders[0]?.pilgrimName;
}

export function tripHeading({ dates }: TripReadiness, today: CalendarDate, followed: boolean): string {
  if (!dates) return t('gettingReady');
  if (today <= dates.startDate) return t('readyFor', { day: formatDayInFull(dates.startDate) });
  return t(followed ? 'onTheirTrip' : 'onTheTrip', { day: daysBetween(dates.startDate, today) + 1 });
}
