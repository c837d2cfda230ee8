import type { TripEntry } from '@sesafar/contract';
import { addDays, MAX_STAY_DAYS, type TripWarning } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import { useGoToTab } from '@/hooks/use-open-tab';
import type { ShownTrip } from '@/lib/shown-trip';
import { partsOf } from '@/lib/trip/trip-words';
import { describeWarning } from '@/lib/account/trip-warning-words';

interface TripWarningsProps {
  trip: ShownTrip;
  onEdit?: (entry: Partial<TripEntry>) => void;
}

function Warning({ trip, warning, onEdit }: TripWarningsProps & { warning: TripWarning }): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'warnings' });
  const goToTab = useGoToTab();
  const words = describeWarning(warning, partsOf(trip));
  const { kind, startDate, endDate, from, to: city = from, sourceIds } = warning;

  if (kind !== 'no_bed') {
    const part = partsOf(trip).find(({ id }) => id === sourceIds.at(-1));
    const open = part && ('kind' in part ? onEdit && (() => onEdit(part)) : () => router.push(`/orders/${part.id}`));
    const findVisa = (): void => goToTab(`/services?category=visa&date=${trip.today}&dateTo=${startDate}`);
    return (
      <Notice
        tone="waiting"
        {...words}
        action={open && { label: t('open'), accessibilityLabel: `${t('open')}: ${part.title}`, onPress: open }}
      >
        {kind === 'late_visa' && startDate >= trip.today && (
          <Row paddingY="xs">
            <Button variant="link" label={t('findVisa')} onPress={findVisa} />
          </Row>
        )}
      </Notice>
    );
  }

  const checkIn = startDate > trip.today ? startDate : trip.today;
  const [checkOut] = [endDate, addDays(checkIn, MAX_STAY_DAYS)].sort();
  const find = (): void =>
    goToTab(`/services?category=hotel${city ? `&city=${city}` : ''}&checkIn=${checkIn}&checkOut=${checkOut}`);
  return (
    <Notice
      tone="waiting"
      {...words}
      action={{ label: t('find'), accessibilityLabel: `${t('find')}: ${words.title}`, onPress: find }}
    >
      {onEdit && (
        <Row paddingY="xs">
          <Button
            variant="link"
            label={t('bookedElsewhere')}
            onPress={() => onEdit({ kind: 'hotel', startDate, endDate, city })}
          />
        </Row>
      )}
    </Notice>
  );
}

/** Those that it is not too late to heed. */
export function TripWarnings({ trip, onEdit }: TripWarningsProps): ReactNode {
  return trip.warnings
    .filter(({ endDate }) => endDate > trip.today)
    .map((warning, index) => <Warning key={index} trip={trip} warning={warning} onEdit={onEdit} />);
}
