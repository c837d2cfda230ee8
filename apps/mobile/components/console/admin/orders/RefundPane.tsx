import { type BankAccount, type OwedRefund, routes } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatButton, ContactRow } from '@/components/console/admin/AccountLinks';
import { DetailPane } from '@/components/console/DetailPane';
import { TransferDetails, useSeenAccount } from '@/components/console/admin/TransferDetails';
import {
  Banner,
  Button,
  CardList,
  FactRow,
  FormSheet,
  ListRow,
  Notice,
  NotLoaded,
  Row,
  Text,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeAccount } from '@/lib/console/payout-words';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { EnterAccountButton, TakeOverButton } from './TakeOverButton';

interface Transfer {
  refund: OwedRefund;
  account: BankAccount;
}

function TransferSheet({
  refund: { id, amountIdr },
  account,
  onClose,
}: Transfer & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('allOrders', { keyPrefix: 'refunds' });
  const form = useSchemaForm(routes.recordRefundTransfer.input, { id, seenAccount: account, transferRef: '' });
  const record = useApiMutation('recordRefundTransfer');
  return (
    <FormSheet
      form={form}
      title={t('record')}
      submitLabel={t('record')}
      onSubmit={(transfer) => record.mutateAsync(transfer).then(() => toast(t('recorded')))}
      onClose={onClose}
    >
      <Text variant="small">{t('recordBody', { amount: formatRupiah(amountIdr) })}</Text>
      <Text variant="label">{describeAccount(account)}</Text>
      <TextField
        autoFocus
        autoCapitalize="characters"
        label={t('reference')}
        {...useField(form.control, 'transferRef')}
      />
    </FormSheet>
  );
}

function Refund({ refund }: { refund: OwedRefund }): ReactElement {
  const { t } = useTranslation(['allOrders', 'tracker', 'orders']);
  const { state, reason, orderId, orderCode, bankAccount } = refund;
  const [recording, setRecording] = useState(false);
  const { account, changed, showNew } = useSeenAccount(bankAccount, state === 'sent');

  const footer = (
    <Row wrap gap="md">
      <ChatButton userId={refund.payerId} />
      {state === 'pending' && <TakeOverButton refund={refund} />}
      {state === 'needs_account' && <EnterAccountButton refund={refund} />}
      {state === 'to_transfer' && (
        <Button grow label={t('refunds.record')} disabled={changed} onPress={whenOnline(() => setRecording(true))} />
      )}
    </Row>
  );
  return (
    <DetailPane footer={footer}>
      <Banner
        icon={state === 'sent' ? 'checkmark-done' : 'arrow-undo'}
        eyebrow={dotted(t(`tracker:money.refundStates.${state}`), formatMoment(refund.sentAt ?? refund.createdAt))}
        title={formatRupiah(refund.amountIdr)}
        body={reason === 'order_ended' ? t('refunds.forOrder') : t(`tracker:money.reasons.${reason}`)}
      />
      {changed && (
        <Notice
          tone="wrong"
          title={t('refunds.changed.title')}
          body={t('refunds.changed.body')}
          action={{ label: t('refunds.changed.action'), onPress: showNew }}
        />
      )}
      {refund.payerSuspended && state !== 'sent' && (
        <Notice tone="waiting" icon="pause" body={t('refunds.suspended')} />
      )}
      <CardList>
        <ContactRow contact={refund.payer} />
        {orderCode ? (
          <ListRow
            icon="receipt"
            title={orderCode}
            subtitle={t('orders:order')}
            onPress={() => router.push(`/admin/orders?id=${orderId}`)}
          />
        ) : null}
        <FactRow label={t('refunds.gatewayReference')} value={refund.paymentId} />
      </CardList>
      {account && (
        <TransferDetails account={account} amountIdr={refund.amountIdr}>
          {refund.transferRef ? <FactRow label={t('refunds.reference')} value={refund.transferRef} /> : null}
        </TransferDetails>
      )}
      {account && recording && <TransferSheet refund={refund} account={account} onClose={() => setRecording(false)} />}
    </DetailPane>
  );
}

export function RefundPane({ id }: { id: string }): ReactElement {
  const query = useAdminRecord('getOwedRefund', id);
  if (query.data) return <Refund refund={query.data} />;
  return (
    <DetailPane>
      <NotLoaded query={query} />
    </DetailPane>
  );
}
