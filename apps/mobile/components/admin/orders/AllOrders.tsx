import { orderViews, statusFilters } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrderPane } from '@/components/console/OrderPane';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { StatusTag } from '@/components/orders/StatusTag';
import { Chip, ChipRow, ChoiceChips, Row, SearchField, SelectField, Text, useWide } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/use-admin';
import { withCount } from '@/lib/admin-words';
import { formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { NarrowedTo, openAccount } from '../AccountLinks';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { ExportSheet } from './ExportSheet';

export function AllOrders(): ReactElement {
  const { t } = useTranslation(['allOrders', 'admin', 'orders']);
  const queues = useQueues().data;
  const { partner, person } = useLocalSearchParams<{ partner?: string; person?: string }>();
  const [view, setView] = useLinkedChoice('show', orderViews);
  const [status, setStatus] = useLinkedChoice('status', statusFilters);
  const [q, search] = useSearch();
  const [exporting, setExporting] = useState(false);
  const chosenFilters = { q, status, partnerId: partner, userId: person };

  const filters = (
    <>
      <ChoiceChips
        scroll={!useWide()}
        label={t('admin:show')}
        options={[
          { value: undefined, label: t('admin:all') },
          ...orderViews.map((value) => ({ value, label: withCount(t(`views.${value}`), queues?.[value]) })),
        ]}
        value={view}
        onChange={setView}
      />
      {view ? (
        <Text variant="caption" tone="muted">
          {t(`hints.${view}`)}
        </Text>
      ) : (
        <>
          <SearchField label={t('search')} {...search} />
          <SelectField
            hideLabel
            label={t('status')}
            options={[
              { value: undefined, label: t('anyStatus') },
              ...statusFilters.map((value) => ({
                value,
                label: value === 'active' ? t('active') : t(`orders:status.${value}`),
              })),
            ]}
            value={status}
            onChange={setStatus}
          />
          <NarrowedTo partner={partner} person={person} />
        </>
      )}
    </>
  );
  return (
    <>
      <AdminSplit
        title={t('admin:sections.orders')}
        detailTitle={t('orders:order')}
        icon="receipt"
        action={
          view
            ? undefined
            : { label: t('export.action'), icon: 'download-outline', onPress: whenOnline(() => setExporting(true)) }
        }
        query={useAdminList('findOrders', view ? { view } : chosenFilters)}
        filters={filters}
        searching={!view && Boolean(q)}
        empty={t(view ? 'nothingWaits' : 'empty', { returnObjects: true })}
        placeholder={t('choose', { returnObjects: true })}
        renderItem={(order, choice) => (
          <ItemCard
            {...choice}
            title={dotted(order.pilgrimName, order.code)}
            caption={dotted(order.title, formatDayRange(order.startDate, order.endDate))}
          >
            <Row wrap justify="between" paddingY="xxs">
              <StatusTag order={order} />
              <Text variant="label">{formatRupiah(order.totalIdr)}</Text>
            </Row>
          </ItemCard>
        )}
        renderDetail={(id) => (
          <OrderPane id={id}>
            {({ userId, partnerId }) => (
              <ChipRow>
                <Chip icon="person" label={t('pilgrim')} onPress={() => openAccount(userId)} />
                <Chip
                  icon="briefcase"
                  label={t('partner')}
                  onPress={() => router.push(`/admin/partners?id=${partnerId}`)}
                />
              </ChipRow>
            )}
          </OrderPane>
        )}
      />
      {exporting && <ExportSheet filters={chosenFilters} onClose={() => setExporting(false)} />}
    </>
  );
}
