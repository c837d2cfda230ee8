import { type BankAccount, bankAccount } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, FormSheet, IconText, TextField, useField } from '@/components/ui';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { useUser } from '@/hooks/use-session';

const commonBanks = ['BSI', 'BCA', 'BRI', 'Mandiri', 'BNI'].map((name) => ({ value: name, label: name }));

interface BankAccountSheetProps {
  amountIdr: number;
  account?: BankAccount | null;
  /** In place of the payer's own note on who sees the account. */
  caution?: string;
  onSave: (account: BankAccount) => Promise<unknown>;
  onClose: () => void;
}

/** Asks where to transfer money. It shows for as long as it is mounted. */
export function BankAccountSheet({
  amountIdr,
  account,
  caution,
  onSave,
  onClose,
}: BankAccountSheetProps): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'bank' });
  const accountName = useUser()?.name;
  const form = useSchemaForm(bankAccount, account ?? { bankName: '', accountNo: '', accountName });
  const bank = useField(form.control, 'bankName');
  return (
    <FormSheet
      form={form}
      title={t('title', { amount: formatRupiah(amountIdr) })}
      submitLabel={t('save')}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField label={t('bankName')} autoCapitalize="words" {...bank} />
      <ChoiceChips label={t('commonBanks')} options={commonBanks} value={bank.value} onChange={bank.onChange} />
      <TextField
        label={t('accountNo')}
        inputMode="numeric"
        autoComplete="off"
        {...useField(form.control, 'accountNo')}
      />
      <TextField
        label={t('accountName')}
        hint={t('accountNameHint')}
        autoCapitalize="words"
        {...useField(form.control, 'accountName')}
      />
      <IconText icon="lock-closed">{caution ?? t('privacy')}</IconText>
    </FormSheet>
  );
}
