import { type BankAccount, type OwedRefund, routes } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { ChatButton, ContactRow } from '@/components/console/admin/AccountLinks';
import { DetailPane } from '@/components/console/DetailPane';
import {
  Banner,
  Button,
  CardList,
  FactRow,
  FormSheet,
  IconButton,
  ListRow,
  Notice,
  NotLoaded,
  Row,
  Section,
  Text,
  TextField,
  toast,
  useField,
} from '@/components/ui';
import { useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { formatMoment } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';
import { EnterAccountButton, TakeOverButton } from './TakeOverButton';

interface Transfer {
  refund: OwedRefund;
  account: BankAccount;
}

function Destination({ refund: { amountIdr, transferRef }, account }: Transfer): ReactElement {
  const { t } = useTranslation(['allOrders', 'tracker']);
  const copyButton = (what: string, text: string): ReactElement => (
    <IconButton
      icon="copy-outline"
      label={t('refunds.copy', { what })}
      onPress={() => void setStringAsync(text).then(() => toast(t('refunds.copied')), toastError)}
    />
  );
  const [number, amount] = [t('tracker:bank.accountNo'), t('refunds.amount')];
  return (
    <Section title={t('refunds.sendTo')}>
      <CardList>
        <ListRow
          title={dotted(account.bankName, account.accountName)}
          subtitle={dotted(t('tracker:bank.bankName'), t('tracker:bank.accountName'))}
        />
        <ListRow title={account.accountNo} subtitle={number} action={copyButton(number, account.accountNo)} />
        <ListRow title={formatRupiah(amountIdr)} subtitle={amount} action={copyButton(amount, String(amountIdr))} />
        {transferRef ? <FactRow label={t('refunds.reference')} value={transferRef} /> : null}
      </CardList>
    </Section>
  );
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
      <Text variant="label">{dotted(account.bankName, account.accountNo, account.accountName)}</Text>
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
  // The admin may be away at the bank with these details, so a change never replaces them unnoticed.
  const [account, setAccount] = useState(bankAccount);
  const changed = !shallow(account, bankAccount);
  if (changed && (!account || state === 'sent')) setAccount(bankAccount);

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
          action={{ label: t('refunds.changed.action'), onPress: () => setAccount(bankAccount) }}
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
      {account && <Destination refund={refund} account={account} />}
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
