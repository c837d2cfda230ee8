import type { BankAccount } from '@sesafar/contract';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, useField } from '@/components/ui';

export function BankFields<Values extends BankAccount, Sent>({
  control,
}: {
  control: Control<Values, unknown, Sent>;
}): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'bank' });
  const account = control as unknown as Control<BankAccount>;
  return (
    <>
      <TextField label={t('bankName')} autoCapitalize="words" {...useField(account, 'bankName')} />
      <TextField label={t('accountNo')} inputMode="numeric" autoComplete="off" {...useField(account, 'accountNo')} />
      <TextField label={t('accountName')} autoCapitalize="words" {...useField(account, 'accountName')} />
    </>
  );
}
