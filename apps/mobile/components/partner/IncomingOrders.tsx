import { incomingStates } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleSplit } from '@/components/console/ConsoleSplit';
import { OrderPane } from '@/components/console/OrderPane';
import { useChosen } from '@/components/console/use-chosen';
import { useSearch } from '@/components/console/use-filters';
import { DepartureFilter } from '@/components/departures/DepartureFilter';
import { ChoiceChips, EmptyState, PagedList, SearchField, useWide } from '@/components/ui';
import { useIncomingOrders } from '@/hooks/use-partner-console';
import { IncomingOrderCard } from './IncomingOrderCard';
import { usePartnerSections } from './use-partner-sections';

export function IncomingOrders(): ReactElement {
  const { t } = useTranslation(['partner', 'orders']);
  const params = useLocalSearchParams<{ show?: string; slot?: string }>();
  const state = incomingStates.find((name) => name === params.show);
  const [id, choose] = useChosen();
  const [q, search] = useSearch();
  const orders = useIncomingOrders({ state, slotId: params.slot, q });

  function clearFilters(): void {
    search.onChange('');
    router.setParams({ show: undefined, slot: undefined });
  }

  const filters = (
    <>
      <SearchField label={t('orders.search')} {...search} />
      <ChoiceChips
        scroll={!useWide()}
        label={t('orders.state')}
        options={[
          { value: undefined, label: t('orders.all') },
          ...incomingStates.map((value) => ({
            value,
            label: value === 'paid' ? t('orders.waiting') : t(`orders:status.${value}`),
          })),
        ]}
        value={state}
        onChange={(show) => router.setParams({ show })}
      />
      <DepartureFilter slotId={params.slot} onChange={(slot) => router.setParams({ slot })} />
    </>
  );
  const empty =
    (state ?? params.slot ?? q) ? (
      <EmptyState
        icon="search"
        title={t('orders.noMatch.title')}
        body={t('orders.noMatch.body')}
        action={{ variant: 'outline', label: t('orders.noMatch.action'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState icon="file-tray-outline" title={t('orders.empty.title')} body={t('orders.empty.body')} />
    );
  return (
    <ConsoleSplit
      sections={usePartnerSections()}
      title={t('sections.orders')}
      query={orders}
      list={
        <PagedList
          query={orders}
          header={filters}
          empty={empty}
          renderItem={(order) => (
            <IncomingOrderCard order={order} chosen={order.id === id} onPress={() => choose(order.id)} />
          )}
        />
      }
      detail={id && <OrderPane key={id} id={id} />}
      detailTitle={t('orders:order')}
      placeholder={<EmptyState icon="file-tray-full" title={t('orders.choose.title')} body={t('orders.choose.body')} />}
    />
  );
}
