import { scheduleDays } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDestination } from '@/components/account/destinations';
import { ScheduleDays } from '@/components/trip/schedule/ScheduleDays';
import { Card, CardList, Icon, ListRow, Section, useWide } from '@/components/ui';
import { usePlannedOrders, useToday } from '@/hooks/use-trips';
import { formatDay } from '@/lib/dates';

const DAYS_ON_A_DESK = 3;

/** The way into the schedule: one row on a phone, and its next days on a desk. */
export function ComingUp(): ReactElement {
  const { t } = useTranslation(['schedule', 'orders']);
  const wide = useWide();
  const today = useToday();
  const { icon, title, onPress } = useDestination()('schedule');
  const orders = usePlannedOrders().data ?? [];
  const own = orders.filter(({ relation }) => relation === 'pilgrim');
  const days = scheduleDays(own.length > 0 ? own : orders).filter(({ date }) => date >= today);
  const next = days[0]?.entries[0];

  if (wide && next) {
    return (
      <Card variant="outlined" padding="lg">
        <Section title={t('comingUp')} action={{ icon, label: t('seeAll'), onPress }}>
          <ScheduleDays days={days.slice(0, DAYS_ON_A_DESK)} level={3} />
        </Section>
      </Card>
    );
  }
  const subtitle = next
    ? t('next', { title: next.title, day: next.date === today ? t('orders:today') : formatDay(next.date) })
    : t('nothingNext');
  return (
    <CardList variant="outlined">
      <ListRow leading={<Icon name={icon} />} title={title} subtitle={subtitle} onPress={onPress} />
    </CardList>
  );
}
