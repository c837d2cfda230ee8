import { daysBetween } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReadinessBanner } from '@/components/trip/readiness/ReadinessBanner';
import { dotted } from '@/lib/figures';
import { type ShownTrip, tripLink } from '@/lib/shown-trip';
import { formatTripDates, whoseTrip } from '@/lib/trip/trip-words';

/** The days to go, and the one next thing to do. */
export function Countdown({ trip }: { trip: ShownTrip }): ReactElement {
  const { t } = useTranslation(['home', 'schedule']);
  const { dates, today } = trip;
  const days = dates && daysBetween(today, dates.startDate);
  return (
    <ReadinessBanner
      trip={trip}
      eyebrow={dotted(whoseTrip(trip) ?? t('schedule:yours'), dates && formatTripDates(trip))}
      heading={days ? t(days === 1 ? 'leavingTomorrow' : 'daysToGo', { days }) : undefined}
      onOpen={() => router.push(tripLink(trip))}
    />
  );
}
