import type { Offering } from '@sesafar/contract';
import { fitOrder, type PlannedOrder, planOf, type SlotDates } from '@sesafar/rules';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { useToday, useTrips } from '@/hooks/use-trips';
import { formatDayRange } from '@/lib/dates';
import { describeWarning } from '@/lib/account/trip-warning-words';

interface TripClashesProps {
  offering: Offering;
  dates: SlotDates;
  /** Whose trip it is for, and who goes. Both are the user's own unless given. */
  pilgrimId?: string;
  travellerIds?: readonly string[];
}

/** Gives beforehand the warnings that the trip's page would give once this is booked. They block nothing. */
export function TripClashes({ offering, dates: { startDate, endDate }, ...party }: TripClashesProps): ReactNode {
  const { t } = useTranslation('schedule');
  const [user, trips, orderedOn] = [useUser(), useTrips().data, useToday()];
  if (!user || !trips) return null;

  const { pilgrimId = user.id, travellerIds = [pilgrimId] } = party;
  const { id, title, category } = offering;
  const bought = { id, title, category, startDate, endDate, orderedOn };
  const fit = fitOrder<PlannedOrder & { title: string }>(
    trips.filter((trip) => trip.pilgrimId === pilgrimId || (pilgrimId === user.id && trip.own)),
    {
      ...bought,
      ...planOf(bought, offering),
      status: 'paid',
      travellers: travellerIds.map((each) => ({ id: each, name: '' })),
    },
  );
  const parts = fit ? [...fit.trip.orders, ...fit.trip.entries] : [];
  if (!fit?.trip.dates || parts.length === 1) return null;

  if (fit.warnings.length === 0) {
    const days = formatDayRange(fit.trip.dates.startDate, fit.trip.dates.endDate);
    return category === 'hotel' && <Notice flat body={t('warnings.fits', { days })} />;
  }
  return fit.warnings.map((warning, index) => (
    <Notice key={index} tone="waiting" {...describeWarning(warning, parts)} />
  ));
}
