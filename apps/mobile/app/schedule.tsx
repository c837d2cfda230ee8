import { scheduleDays } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { ScheduleDays } from '@/components/trip/schedule/ScheduleDays';
import { Button, ChoiceChips, EmptyState, IconText, Loaded } from '@/components/ui';
import { useFamily } from '@/hooks/account/use-family';
import { useAddToCalendar } from '@/hooks/trip/use-calendar';
import { useUser } from '@/hooks/use-session';
import { usePlannedOrders, useToday } from '@/hooks/use-trips';
import type { PlannedOrder } from '@/lib/planned-order';

function Days({ orders }: { orders: PlannedOrder[] }): ReactElement {
  const { t } = useTranslation('schedule');
  const today = useToday();
  const [whole, setWhole] = useState(false);
  const days = scheduleDays(orders);
  const ahead = days.filter(({ date }) => date >= today);
  const shown = whole || ahead.length === 0 ? days : ahead;
  return (
    <>
      {shown.length < days.length && (
        <Button
          variant="plain"
          icon="chevron-up"
          label={t('earlier', { count: days.length - shown.length })}
          onPress={() => setWhole(true)}
        />
      )}
      <ScheduleDays days={shown} />
      <IconText icon="checkmark-circle" iconTone="good">
        {t('kept')}
      </IconText>
    </>
  );
}

function Schedule({ user }: { user: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation('schedule');
  const params = useLocalSearchParams<{ pilgrim?: string }>();
  const query = usePlannedOrders();
  const calendar = useAddToCalendar();
  const followed = useFamily().data?.followed.map(({ pilgrimId: id, pilgrimName: name }) => ({ id, name })) ?? [];
  const everyone = [user, ...followed];
  const ordersOf = (id: string): PlannedOrder[] => query.data?.filter(({ userId }) => userId === id) ?? [];
  const pilgrim =
    everyone.find(({ id }) => id === params.pilgrim) ?? everyone.find(({ id }) => ordersOf(id).length > 0) ?? user;
  const orders = ordersOf(pilgrim.id);
  const options = everyone.map(({ id, name }) => ({ value: id, label: id === user.id ? t('mine') : name }));
  const empty =
    pilgrim === user
      ? { body: t('empty.body'), action: { label: t('empty.action'), onPress: () => router.dismissTo('/services') } }
      : { body: t('emptyTheirs', { name: pilgrim.name }) };

  return (
    <AccountPage
      title={t('title')}
      query={query}
      band={
        followed.length > 0 && (
          <ChoiceChips
            label={t('whose')}
            options={options}
            value={pilgrim.id}
            onChange={(id) => router.setParams({ pilgrim: id })}
          />
        )
      }
      footer={
        orders.length > 0 && (
          <Button
            icon="calendar"
            label={t('calendar.add')}
            busy={calendar.isPending}
            onPress={() => calendar.mutate({ pilgrim, orders })}
          />
        )
      }
    >
      <Loaded query={query}>
        {() =>
          orders.length > 0 ? (
            <Days key={pilgrim.id} orders={orders} />
          ) : (
            <EmptyState icon="calendar-outline" title={t('empty.title')} {...empty} />
          )
        }
      </Loaded>
    </AccountPage>
  );
}

export default function ScheduleScreen(): ReactElement {
  const user = useUser();
  return <RequireBooker>{user && <Schedule user={user} />}</RequireBooker>;
}
