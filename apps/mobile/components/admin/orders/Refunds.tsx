import { refundViews } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice } from '@/components/console/use-filters';
import { RefundStateTag } from '@/components/refunds/RefundRow';
import { ChoiceChips, Text, useWide } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/use-admin';
import { nameAccount, withCount } from '@/lib/admin-words';
import { formatPastDay } from '@/lib/elapsed';
import { dotted } from '@/lib/figures';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { RefundPane } from './RefundPane';

export function Refunds(): ReactElement {
  const { t } = useTranslation(['allOrders', 'admin']);
  const queues = useQueues().data;
  const [view = 'to_transfer', setView] = useLinkedChoice('show', refundViews);
  const filters = (
    <>
      <ChoiceChips
        scroll={!useWide()}
        label={t('admin:show')}
        options={refundViews.map((value) => ({
          value,
          label: withCount(t(`refunds.views.${value}`), value !== 'needs_account' && queues?.[value]),
        }))}
        value={view}
        onChange={setView}
      />
      <Text variant="caption" tone="muted">
        {t(`refunds.hints.${view}`)}
      </Text>
    </>
  );
  return (
    <AdminSplit
      title={t('admin:sections.refunds')}
      detailTitle={t('refunds.one')}
      icon="arrow-undo"
      query={useAdminList('listOwedRefunds', { view })}
      filters={filters}
      empty={t('refunds.empty', { returnObjects: true })}
      placeholder={t('refunds.choose', { returnObjects: true })}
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
