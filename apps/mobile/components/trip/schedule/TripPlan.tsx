import type { TripEntry } from '@sesafar/contract';
import { scheduleDays } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconText, Section, TwoPanes } from '@/components/ui';
import type { ShownTrip } from '@/lib/shown-trip';
import { partsOf } from '@/lib/trip/trip-words';
import { AddEntryButton } from './EntrySheet';
import { ScheduleDays } from './ScheduleDays';
import { TripLine } from './TripLine';
import { TripSummary } from './TripSummary';
import { TripTasks } from './TripTasks';
import { TripWarnings } from './TripWarnings';

function DayByDay({ trip }: { trip: ShownTrip }): ReactElement {
  const { t } = useTranslation('schedule');
  const [whole, setWhole] = useState(false);
  const days = scheduleDays(partsOf(trip));
  const ahead = days.filter(({ date }) => date >= trip.today);
  const shown = whole || ahead.length === 0 ? days : ahead;
  return (
    <Section title={t('dayByDay')}>
      {shown.length < days.length && (
        <Button
          variant="plain"
          icon="chevron-up"
          label={t('earlier', { count: days.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
      <ScheduleDays trip={trip} days={shown} />
      <IconText icon="checkmark-circle" iconTone="good">
        {t('kept')}
      </IconText>
    </Section>
  );
}

/** Without `onEdit` it is read-only. */
export function TripPlan({
  trip,
  onEdit,
}: {
  trip: ShownTrip;
  onEdit?: (entry: Partial<TripEntry>) => void;
}): ReactElement {
  return (
    <TwoPanes
      lead={
        <>
          <TripSummary trip={trip} />
          <TripWarnings trip={trip} onEdit={onEdit} />
          <TripLine trip={trip} onEdit={onEdit} />
          {onEdit && (
            <AddEntryButton
              onPress={() => onEdit({ startDate: trip.phase === 'before' ? trip.dates?.startDate : trip.today })}
            />
          )}
          <TripTasks trip={trip} />
        </>
      }
    >
      <DayByDay trip={trip} />
    </TwoPanes>
  );
}
