import { type OwedRefund, refundViews } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TableTools } from '@/components/console/admin/TableTools';
import { useAdminTable } from '@/components/console/admin/use-admin-table';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import type { TableColumn } from '@/components/console/table/columns';
import { useLinkedChoice } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { RefundStateTag } from '@/components/order/refunds/RefundRow';
import { Text } from '@/components/ui';
import { useQueues } from '@/hooks/console/admin/use-admin';
import { formatBookDay, nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { formatPastDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { RefundPane } from './RefundPane';

const views = [...refundViews, 'all'] as const;

export function Refunds(): ReactElement {
  const { t } = useTranslation(['allOrders', 'admin']);
  const queues = useQueues().data;
  const [view = 'to_transfer', setView] = useLinkedChoice('show', views);
  const [query, arrangement] = useAdminTable('listOwedRefunds', { view });
  const columns: TableColumn<OwedRefund>[] = [
    { key: 'name', title: t('refunds.payer'), width: 170, sortBy: true, cell: ({ payer }) => nameAccount(payer) },
    { key: 'order', title: t('columns.order'), width: 135, cell: ({ orderCode }) => orderCode ?? '–' },
    { key: 'reason', title: t('refunds.reason'), width: 170, cell: ({ reason }) => t(`refunds.reasons.${reason}`) },
    {
      key: 'date',
      title: t('refunds.owedSince'),
      width: 115,
      sortBy: true,
      cell: ({ createdAt }) => formatBookDay(createdAt),
    },
    {
      key: 'state',
      title: t('columns.status'),
      width: 170,
      sortBy: true,
      cell: ({ state }) => <RefundStateTag state={state} />,
    },
    {
      key: 'amountIdr',
      title: t('refunds.amount'),
      width: 135,
      numeric: true,
      sortBy: true,
      cell: ({ amountIdr }) => formatRupiah(amountIdr),
    },
  ];
  const table = { ...arrangement, columns, kept: 'amountIdr' };
  const filters = (
    <>
      <ViewChips
        views={views}
        labelOf={(name) => withCount(t(`refunds.views.${name}`), name !== 'all' && queues?.[name])}
        value={view}
        onChange={setView}
      />
      <Text variant="caption" tone="muted">
        {t(`refunds.hints.${view}`)}
      </Text>
      <TableTools table={table} />
    </>
  );
  return (
    <ConsoleList
      title={t('admin:sections.refunds')}
      detailTitle={t('refunds.one')}
      icon="arrow-undo"
      query={query}
      table={table}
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
