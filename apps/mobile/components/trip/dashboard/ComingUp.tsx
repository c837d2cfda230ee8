import { scheduleDays } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDestination } from '@/components/account/destinations';
import { ScheduleDays } from '@/components/trip/schedule/ScheduleDays';
import { Card, CardList, Icon, ListRow, Section, useWide } from '@/components/ui';
import { useTrips } from '@/hooks/use-trips';
import { formatDay } from '@/lib/dates';
import { isAhead } from '@/lib/shown-trip';
import { partsOf } from '@/lib/trip/trip-words';

const DAYS_ON_A_DESK = 3;

/** The way into the trip's page: one row on a phone, and its next days on a desk. */
export function ComingUp(): ReactElement {
  const { t } = useTranslation('schedule');
  const wide = useWide();
  const { icon, title, onPress } = useDestination()('schedule');
  const trip = useTrips().data?.find(isAhead);
  const days = trip ? scheduleDays(partsOf(trip)).filter(({ date }) => date >= trip.today) : [];
  const next = days[0]?.items[0];

  if (wide && trip && next) {
    return (
      <Card variant="outlined" padding="lg">
        <Section title={t('comingUp')} action={{ icon, label: t('seeAll'), onPress }}>
          <ScheduleDays trip={trip} days={days.slice(0, DAYS_ON_A_DESK)} />
        </Section>
      </Card>
    );
  }
  const subtitle = next
    ? t(next.date === trip?.today ? 'nextToday' : 'next', { title: next.title, day: formatDay(next.date) })
    : t('nothingNext');
  return (
    <CardList variant="outlined">
      <ListRow leading={<Icon name={icon} />} title={title} subtitle={subtitle} onPress={onPress} />
    </CardList>
  );
}
