import { refundViews } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { RefundStateTag } from '@/components/order/refunds/RefundRow';
import { Text } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/console/admin/use-admin';
import { nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { formatPastDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { RefundPane } from './RefundPane';

export function Refunds(): ReactElement {
  const { t } = useTranslation(['allOrders', 'admin']);
  const queues = useQueues().data;
  const [view = 'to_transfer', setView] = useLinkedChoice('show', refundViews);
  const filters = (
    <>
      <ViewChips
        views={refundViews}
        labelOf={(name) => withCount(t(`refunds.views.${name}`), queues?.[name])}
        value={view}
        onChange={setView}
      />
      <Text variant="caption" tone="muted">
        {t(`refunds.hints.${view}`)}
      </Text>
    </>
  );
  return (
    <ConsoleList
      title={t('admin:sections.refunds')}
      detailTitle={t('refunds.one')}
      icon="arrow-undo"
      query={useAdminList('listOwedRefunds', { view })}
      filters={filters}
      empty={t('refunds.empty', { returnObjects: true })}
      renderItem={({ amountIdr, payer, createdAt, state }, choice) => (
        <ItemCard
          {...choice}
          title={formatRupiah(amountIdr)}
          caption={dotted(nameAccount(payer), formatPastDay(createdAt))}
          trailing={<RefundStateTag state={state} />}
        />
      )}
      renderDetail={(id) => <RefundPane id={id} />}
    />
  );
}
