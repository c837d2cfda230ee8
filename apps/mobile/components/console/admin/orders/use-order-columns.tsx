import type { Order } from '@sesafar/contract';
import { dayInRiyadh, formatRupiah, MINUTE_MS } from '@sesafar/rules';
import { useTranslation } from 'react-i18next';
import type { TableColumn } from '@/components/console/table/columns';
import { TwoLines } from '@/components/console/TableList';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { Column, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatBookDay } from '@/lib/console/admin/admin-words';
import { formatDay } from '@/lib/dates';

export function useOrderColumns(): TableColumn<Order>[] {
  const { t } = useTranslation('allOrders', { keyPrefix: 'columns' });
  const today = dayInRiyadh(new Date(useServerNow(MINUTE_MS)));
  return [
    {
      key: 'code',
      title: t('order'),
      width: 140,
      sortBy: true,
      cell: ({ code, pilgrimName }) => <TwoLines strong title={code} caption={pilgrimName} />,
    },
    {
      key: 'offering',
      title: t('offering'),
      width: 280,
      cell: ({ title, partnerName }) => <TwoLines title={title} caption={partnerName} />,
    },
    { key: 'date', title: t('placed'), width: 85, sortBy: true, cell: ({ createdAt }) => formatBookDay(createdAt) },
    { key: 'startDate', title: t('starts'), width: 80, sortBy: true, cell: ({ startDate }) => formatDay(startDate) },
    { key: 'status', title: t('status'), width: 135, cell: (order) => <StatusTag order={order} /> },
    {
      key: 'totalIdr',
      title: t('total'),
      width: 125,
      numeric: true,
      sortBy: true,
      cell: ({ totalIdr }) => formatRupiah(totalIdr),
    },
    {
      key: 'balanceIdr',
      title: t('balance'),
      width: 125,
      numeric: true,
      sortBy: true,
      cell({ balanceIdr, balanceDueDate }) {
        if (balanceIdr === 0) return '–';
        const late = balanceDueDate !== null && balanceDueDate < today;
        return (
          <Column shrink gap="none" align="end">
            <Text variant="small">{formatRupiah(balanceIdr)}</Text>
            {balanceDueDate ? (
              <Text variant="caption" align="right" strong={late} tone={late ? 'wrong' : 'muted'}>
                {t(late ? 'late' : 'due', { day: formatDay(balanceDueDate) })}
              </Text>
            ) : null}
          </Column>
        );
      },
    },
  ];
}
