import { addDays, scheduleDays } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, Column, ListRow, Text } from '@/components/ui';
import type { TripGroup } from '@/hooks/trip/use-trip-group';
import { formatClock, formatDay } from '@/lib/dates';
import { type ShownTrip, tripLink } from '@/lib/shown-trip';
import { iconOf, kindOf, partsOf } from '@/lib/trip/trip-words';

const MOST_ITEMS = 3;

function Clock({ time, day }: { time: string; day: string }): ReactElement {
  return (
    <Column gap="none" align="center">
      <Text variant="amount">{formatClock(time)}</Text>
      <Text variant="caption" tone="muted">
        {day}
      </Text>
    </Column>
  );
}

/** The group's meeting point, and what is planned for today. */
export function Programme({ trip, group: { meeting, joined } }: { trip: ShownTrip; group: TripGroup }): ReactElement {
  const { t } = useTranslation(['home', 'schedule']);
  const { today } = trip;
  const planned = scheduleDays(partsOf(trip)).find(({ date }) => date === today)?.items ?? [];
  // Tonight's hotel has a row of its own.
  const items = planned.filter(({ source, kind }) => kindOf(source) !== 'hotel' || kind === 'end');
  const openTrip = (): void => router.push(tripLink(trip));
  const dayName = (date: string): string =>
    ({ [today]: t('today'), [addDays(today, 1)]: t('tomorrow') })[date] ?? formatDay(date);

  return (
    <CardList variant="outlined">
      {meeting && meeting.date >= today && (
        <ListRow
          leading={<Clock time={meeting.time} day={dayName(meeting.date)} />}
          title={t('meetAt', { place: meeting.place })}
          subtitle={meeting.note || undefined}
          onPress={joined && (() => router.push(`/groups/${joined.id}`))}
        />
      )}
      {items.slice(0, MOST_ITEMS).map(({ source, title, description, time }) => (
        <ListRow
          key={source.id}
          icon={iconOf(source)}
          leading={time ? <Clock time={time} day={t('today')} /> : undefined}
          title={title}
          subtitle={kindOf(source) === 'hotel' ? t('schedule:hotel.end') : description}
          onPress={openTrip}
        />
      ))}
      {items.length > MOST_ITEMS && (
        <ListRow title={t('moreToday', { count: items.length - MOST_ITEMS })} onPress={openTrip} />
      )}
      {items.length === 0 && (
        <ListRow icon="calendar" title={t('nothingToday')} subtitle={t('schedule:seeAll')} onPress={openTrip} />
      )}
    </CardList>
  );
}
