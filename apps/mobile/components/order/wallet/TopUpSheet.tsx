import { formatRupiah, MAX_TOPUP_IDR, MIN_TOPUP_IDR } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChoiceChips, FormSheet, MoneyField, useField } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useTopUp } from '@/hooks/order/use-wallet';
import { useSchemaForm } from '@/hooks/use-schema-form';

const usualAmountsIdr = [500_000, 1_000_000, 5_000_000, 10_000_000];
const topUpForm = z.object({ amountIdr: z.int().min(MIN_TOPUP_IDR).max(MAX_TOPUP_IDR) });

interface TopUpSheetProps {
  /** What a payment still lacks. It is offered as the amount. */
  shortfallIdr?: number;
  /** The link of the screen underneath, which should show `TopUpResult`. */
  returnPath: string;
  onClose: () => void;
}

/** It shows for as long as it is mounted. */
export function TopUpSheet({ shortfallIdr, returnPath, onClose }: TopUpSheetProps): ReactElement {
  const { t } = useTranslation('payment', { keyPrefix: 'topUp' });
  const { returnTo } = useServices().paymentPage;
  const neededIdr = shortfallIdr ? Math.min(Math.max(shortfallIdr, MIN_TOPUP_IDR), MAX_TOPUP_IDR) : undefined;
  const suggestions = neededIdr
    ? [neededIdr, ...usualAmountsIdr.filter((usual) => usual > neededIdr)]
    : usualAmountsIdr;
  const form = useSchemaForm(topUpForm, { amountIdr: neededIdr });
  const amount = useField(form.control, 'amountIdr');
  const topUp = useTopUp('topUpWallet');
  return (
    <FormSheet
      form={form}
      title={t('title')}
      submitLabel={t('go')}
      onSubmit={({ amountIdr }) => topUp.mutateAsync({ amountIdr, returnTo, returnPath })}
      onClose={onClose}
    >
      <MoneyField
        label={t('amount')}
        hint={t('range', { min: formatRupiah(MIN_TOPUP_IDR), max: formatRupiah(MAX_TOPUP_IDR) })}
        {...amount}
      />
      <ChoiceChips
        label={t('suggestions')}
        options={suggestions.map((value) => ({ value, label: formatRupiah(value) }))}
        value={amount.value}
        onChange={amount.onChange}
      />
    </FormSheet>
  );
}
