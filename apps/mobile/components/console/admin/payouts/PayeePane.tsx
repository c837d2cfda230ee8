import type { PayeeDetail } from '@sesafar/contract';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TransferDetails, useSeenAccount } from '@/components/console/admin/TransferDetails';
import { DetailPane } from '@/components/console/DetailPane';
import { Balance } from '@/components/console/payouts/Balance';
import { PayoutHistory } from '@/components/console/payouts/PayoutHistory';
import { Button, CardList, ListRow, Notice, NotLoaded, Text } from '@/components/ui';
import { usePayee } from '@/hooks/console/use-payouts';
import { formatPercent } from '@/lib/console/payout-words';
import { whenOnline } from '@/lib/when-online';
import { CommissionSheet } from './CommissionSheet';
import { NewAccountWarning, RecordPayoutSheet } from './RecordPayoutSheet';

function Payee({ payee, onRefresh }: { payee: PayeeDetail; onRefresh: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation(['payouts', 'allOrders']);
  const { id, payableIdr, mostAdvanceIdr, commissionPercent, ownCommission } = payee;
  const { account, changed, showNew } = useSeenAccount(payee.bankAccount);
  const [sheet, setSheet] = useState<'payout' | 'commission'>();
  const close = (): void => setSheet(undefined);
  const footer = account && mostAdvanceIdr > 0 && (
    <Button
      variant={payableIdr > 0 ? 'primary' : 'outline'}
      label={t(payableIdr > 0 ? 'record.action' : 'record.advanceAction')}
      disabled={changed}
      onPress={whenOnline(() => setSheet('payout'))}
    />
  );
  return (
    <DetailPane footer={footer} onRefresh={onRefresh}>
      <Text variant="heading" level={2}>
        {payee.companyName}
      </Text>
      <Balance payee={payee} />
      {!payee.verified && <Notice tone="waiting" icon="pause" body={t('suspended')} />}
      {changed ? (
        <Notice
          tone="wrong"
          title={t('changed.title')}
          body={t('changed.body')}
          action={{ label: t('allOrders:refunds.changed.action'), onPress: showNew }}
        />
      ) : (
        <NewAccountWarning payee={payee} />
      )}
      {account ? (
        <TransferDetails account={account} amountIdr={payableIdr} />
      ) : (
        <Notice tone="waiting" title={t('noAccount')} body={t('noAccountHint')} />
      )}
      <PayoutHistory payee={payee} />
      <CardList>
        <ListRow
          icon="pie-chart"
          title={t('rate.is', { percent: formatPercent(commissionPercent) })}
          subtitle={t(ownCommission ? 'rate.own' : 'rate.usual')}
          onPress={whenOnline(() => setSheet('commission'))}
        />
        <ListRow
          icon="briefcase"
          title={t('allOrders:partner')}
          onPress={() => router.push(`/admin/partners?id=${id}`)}
        />
      </CardList>
      {sheet === 'payout' && account && <RecordPayoutSheet payee={payee} account={account} onClose={close} />}
      {sheet === 'commission' && (
        <CommissionSheet payee={payee} percent={ownCommission ? commissionPercent : undefined} onClose={close} />
      )}
    </DetailPane>
  );
}

export function PayeePane({ id }: { id: string }): ReactElement {
  const query = usePayee(id);
  if (query.data) return <Payee payee={query.data} onRefresh={query.refetch} />;
  return (
    <DetailPane>
      <NotLoaded query={query} />
    </DetailPane>
  );
}
