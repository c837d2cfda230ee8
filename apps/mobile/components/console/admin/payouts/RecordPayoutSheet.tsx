import { type BankAccount, NEW_ACCOUNT_DAYS, partnerTransfer, type PayeeDetail } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, FormSheet, MoneyField, Notice, SwitchRow, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { describeAccount } from '@/lib/console/payout-words';
import { formatMoment } from '@/lib/dates';

export function NewAccountWarning({ payee: { bankAccount } }: { payee: PayeeDetail }): ReactElement | null {
  const { t } = useTranslation('payouts', { keyPrefix: 'newAccount' });
  if (!bankAccount?.isNew) return null;
  return (
    <Notice
      tone="waiting"
      icon="warning"
      title={t('title', { days: NEW_ACCOUNT_DAYS })}
      body={t('body', { when: formatMoment(bankAccount.changedAt) })}
    />
  );
}

interface RecordPayoutSheetProps {
  payee: PayeeDetail;
  /** The one that the admin saw. */
  account: BankAccount;
  onClose: () => void;
}

export function RecordPayoutSheet({ payee, account, onClose }: RecordPayoutSheetProps): ReactElement {
  const { t } = useTranslation(['payouts', 'allOrders']);
  const payableIdr = Math.max(0, payee.payableIdr);
  const record = useApiMutation('recordPayout');
  const form = useSchemaForm(partnerTransfer, {
    amountIdr: payableIdr || undefined,
    advance: payableIdr === 0,
    transferRef: '',
    seenAccount: account,
  });
  const { value: advance, onChange } = useField(form.control, 'advance');
  return (
    <FormSheet
      form={form}
      title={t('record.title', { name: payee.companyName })}
      submitLabel={t('record.confirm')}
      onSubmit={(transfer) => record.mutateAsync({ id: payee.id, ...transfer }).then(() => toast(t('record.done')))}
      onClose={onClose}
    >
      <Text variant="small">{t('record.body')}</Text>
      <Text variant="label">{describeAccount(account)}</Text>
      <NewAccountWarning payee={payee} />
      <MoneyField
        label={t('allOrders:refunds.amount')}
        hint={t('record.most', { amount: formatRupiah(advance ? payee.mostAdvanceIdr : payableIdr) })}
        {...useField(form.control, 'amountIdr')}
      />
      <TextField
        autoCapitalize="characters"
        label={t('allOrders:refunds.reference')}
        {...useField(form.control, 'transferRef')}
      />
      {payee.mostAdvanceIdr > payableIdr && (
        <CardList>
          <SwitchRow
            label={t('record.advance')}
            hint={t('record.advanceHint')}
            value={advance === true}
            onChange={onChange}
          />
        </CardList>
      )}
    </FormSheet>
  );
}
