import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepsLeft } from '@/components/trip/readiness/TravellerChecklist';
import { CardList, ListRow, Section } from '@/components/ui';
import { useTrips } from '@/hooks/use-trips';
import { isAhead } from '@/lib/shown-trip';
import { formatTripDates } from '@/lib/trip/trip-words';

const NAMES_SHOWN = 3;

/** Every trip but the one in the Dashboard's banner. */
export function LaterTrips(): ReactElement | null {
  const { t } = useTranslation('readiness');
  const trips = useTrips().data?.filter(isAhead).slice(1) ?? [];
  if (trips.length === 0) return null;
  return (
    <Section title={t('otherTrips')}>
      <CardList variant="outlined">
        {trips.map((trip) => {
          const names = trip.checklists.map(({ traveller }) => traveller.name);
          const rest = names.length > NAMES_SHOWN ? ` +${names.length - NAMES_SHOWN}` : '';
          return (
            <ListRow
              key={trip.id}
              title={formatTripDates(trip)}
              subtitle={names.slice(0, NAMES_SHOWN).join(', ') + rest}
              trailing={trip.total > 0 && <StepsLeft count={trip.total - trip.done} />}
              onPress={() => router.push(`/readiness?trip=${trip.id}`)}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
