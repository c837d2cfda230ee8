import { incomingStates, type IncomingState } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { OrderItem } from '@/components/console/OrderItem';
import { OrderPane } from '@/components/console/OrderPane';
import { DepartureFilter } from '@/components/console/partner/departures/DepartureFilter';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { SearchField } from '@/components/ui';
import { useIncomingOrders } from '@/hooks/console/partner/use-partner-console';

export function IncomingOrders(): ReactElement {
  const { t } = useTranslation(['partner', 'orders', 'dues']);
  const { slot: slotId } = useLocalSearchParams<{ slot?: string }>();
  const [state, setState] = useLinkedChoice('show', incomingStates);
  const [q, search] = useSearch();
  const showAll = {
    variant: 'outline',
    label: t('orders.showAll'),
    onPress: () => router.setParams({ show: undefined, slot: undefined }),
  } as const;

  function nameOf(view: IncomingState): string {
    if (view === 'owing') return t('dues:owing');
    return view === 'paid' ? t('orders.waiting') : t(`orders:status.${view}`);
  }

  const filters = (
    <>
      <SearchField label={t('orders.search')} {...search} />
      <ViewChips withAll views={incomingStates} labelOf={nameOf} value={state} onChange={setState} />
      <DepartureFilter slotId={slotId} onChange={(slot) => router.setParams({ slot, id: undefined })} />
    </>
  );

  return (
    <ConsoleList
      title={t('sections.orders')}
      detailTitle={t('orders:order')}
      icon="file-tray-full"
      query={useIncomingOrders({ state, slotId, q })}
      filters={filters}
      searched={q}
      empty={
        (state ?? slotId)
          ? { ...t('orders.noneHere', { returnObjects: true }), action: showAll }
          : t('orders.empty', { returnObjects: true })
      }
      renderItem={(order, choice) => <OrderItem order={order} {...choice} />}
      renderDetail={(id) => <OrderPane id={id} />}
    />
  );
}
