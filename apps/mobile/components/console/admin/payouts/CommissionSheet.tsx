import { commissionPercent, ifStated, type Payee } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet, Text, TextField, toast, useField } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { useSchemaForm } from '@/hooks/use-schema-form';

interface CommissionSheetProps {
  /** Without one, it is the operator's usual commission. */
  payee?: Payee;
  percent: number | undefined;
  onClose: () => void;
}

export function CommissionSheet({ payee, percent, onClose }: CommissionSheetProps): ReactElement {
  const { t, i18n } = useTranslation('payouts', { keyPrefix: 'rate' });
  const [setOwn, setUsual] = [useApiMutation('setPartnerCommission'), useApiMutation('updateOperatorSettings')];
  const form = useSchemaForm(z.object({ typed: payee ? ifStated(commissionPercent) : commissionPercent }), {
    typed: percent?.toLocaleString(i18n.language) ?? '',
  });
  const field = useField(form.control, 'typed');
  const save = (typed: number | undefined): Promise<unknown> =>
    payee
      ? setOwn.mutateAsync({ id: payee.id, commissionPercent: typed ?? null })
      : setUsual.mutateAsync({ commissionPercent: typed });
  return (
    <FormSheet
      form={form}
      title={payee ? t('of', { name: payee.companyName }) : t('usual')}
      submitLabel={t('save')}
      onSubmit={({ typed }) => save(typed).then(() => toast(t('saved')))}
      onClose={onClose}
    >
      <Text variant="small">{t('body')}</Text>
      <TextField
        autoFocus
        label={t('field')}
        hint={t(payee ? 'ownHint' : 'usualHint')}
        inputMode="decimal"
        {...field}
        value={String(field.value ?? '')}
      />
    </FormSheet>
  );
}
