import { type AccountRecord, payout } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { BankFields } from '@/components/console/payouts/BankFields';
import { FormSheet, MoneyField, Notice, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { nameAccount } from '@/lib/console/admin/admin-words';

export function PayoutSheet({ account, onClose }: { account: AccountRecord; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['accounts', 'allOrders']);
  const { id, name, balanceIdr, walletEnabled } = account;
  const payOut = useApiMutation('payOutWallet');
  const form = useSchemaForm(payout.extend({ amountIdr: z.int().min(1).max(balanceIdr) }), {
    amountIdr: balanceIdr,
    bankName: '',
    accountNo: '',
    accountName: name,
    transferRef: '',
  });
  const { control } = form;
  return (
    <FormSheet
      form={form}
      title={t('wallets.payOutTitle', { name: nameAccount(account) })}
      submitLabel={t('wallets.record')}
      onSubmit={(transfer) => payOut.mutateAsync({ id, ...transfer }).then(() => toast(t('wallets.recorded')))}
      onClose={onClose}
    >
      <Text variant="small">{t('wallets.payOutBody')}</Text>
      {walletEnabled && <Notice tone="waiting" icon="warning" body={t('wallets.stillSpendable')} />}
      <MoneyField label={t('allOrders:refunds.amount')} {...useField(control, 'amountIdr')} />
      <BankFields control={control} />
      <TextField
        label={t('allOrders:refunds.reference')}
        autoCapitalize="characters"
        {...useField(control, 'transferRef')}
      />
    </FormSheet>
  );
}
