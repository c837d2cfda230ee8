import type { ReactElement } from 'react';
import type { ShownTrip } from '@/lib/shown-trip';
import { Countdown } from './Countdown';
import { TodayOnTheTrip } from './TodayOnTheTrip';
import { WelcomeHome } from './WelcomeHome';

export function TripOnHome({ trip }: { trip: ShownTrip }): ReactElement {
  if (trip.phase === 'after') return <WelcomeHome trip={trip} />;
  return trip.phase === 'during' && trip.dates ? (
    <TodayOnTheTrip trip={trip} dates={trip.dates} />
  ) : (
    <Countdown trip={trip} />
  );
}
