import { type OrderTab, orderTabs } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Invitations } from '@/components/account/family/Invitations';
import { TabPage } from '@/components/account/TabPage';
import { DraftReminder } from '@/components/order/checkout/DraftReminder';
import { TrackerPane } from '@/components/order/tracker/TrackerPane';
import { Column, EmptyState, PagedList, Segments, SkeletonRows, SplitView, Text, useWide } from '@/components/ui';
import { useShownOrders } from '@/hooks/use-order-list';
import { byUrgency, isFollowed, ownFirst } from '@/lib/order/order-sorting';
import { OrderCard } from './OrderCard';
import { ScheduleButton } from './ScheduleButton';

function OrderTabs({ tab }: { tab: OrderTab }): ReactElement {
  const { t } = useTranslation('orders');
  const { data, hasNextPage } = useShownOrders('active');
  const count = data?.items.length ? ` ${data.items.length}${hasNextPage ? '+' : ''}` : '';
  const options = orderTabs.map((value) => ({ value, label: t(`tabs.${value}`) + (value === 'active' ? count : '') }));
  return (
    <Segments
      label={t('title')}
      options={options}
      value={tab}
      onChange={(chosen) => router.setParams({ tab: chosen })}
    />
  );
}

export function OrderList({ tab }: { tab: OrderTab }): ReactElement {
  const { t } = useTranslation('orders');
  const list = useShownOrders(tab);
  const items = list.data && [...list.data.items].sort(tab === 'active' ? byUrgency : ownFirst);
  const firstFollowed = items?.find(isFollowed);
  const wide = useWide();
  // It stays open when a change moves it down the list or to another tab.
  const [open, setOpen] = useState<{ tab: OrderTab; id: string }>();
  if (items?.[0] && open?.tab !== tab) setOpen({ tab, id: items[0].id });
  const openId = wide && open?.tab === tab ? open.id : undefined;

  const cards = (
    <PagedList
      query={{ ...list, data: items && { items } }}
      header={
        <>
          <OrderTabs tab={tab} />
          {tab === 'active' && <Invitations />}
          {tab === 'active' && <DraftReminder />}
        </>
      }
      skeleton={<SkeletonRows picture />}
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t(`empty.${tab}.title`)}
          body={t(`empty.${tab}.body`)}
          action={
            tab === 'active' ? { label: t('empty.action'), onPress: () => router.navigate('/services') } : undefined
          }
        />
      }
      renderItem={(order) => (
        <Column>
          {order === firstFollowed && (
            <Text variant="heading" level={2}>
              {t('family')}
            </Text>
          )}
          <OrderCard
            order={order}
            chosen={order.id === openId}
            onPress={wide ? () => setOpen({ tab, id: order.id }) : undefined}
          />
        </Column>
      )}
    />
  );

  return (
    <TabPage
      title={t('title')}
      width={openId ? 'wide' : 'reading'}
      scroll={false}
      query={list}
      actions={<ScheduleButton />}
    >
      {openId ? <SplitView list={cards} detail={<TrackerPane key={openId} id={openId} />} /> : cards}
    </TabPage>
  );
}
