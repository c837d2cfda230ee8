import type { Order } from '@sesafar/contract';
import { formatRupiah, MIN_PART_IDR } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips, MoneyField } from '@/components/ui';
import type { PartAmount } from '@/hooks/order/use-part-amount';
import { formatShortRupiah } from '@/lib/figures';

const usualPartsIdr = [500_000, 1_000_000, 5_000_000, 10_000_000];
const PARTS_SUGGESTED = 3;

/** How much of the balance to pay, or to ask for. */
export function AmountField({ order: { balanceIdr }, amount }: { order: Order; amount: PartAmount }): ReactElement {
  const { t } = useTranslation(['balance', 'payment']);
  const { value, onChange, error } = amount;
  const parts = usualPartsIdr.filter((partIdr) => partIdr < balanceIdr).slice(-PARTS_SUGGESTED);
  return (
    <>
      <MoneyField
        label={t('payment:topUp.amount')}
        hint={balanceIdr > MIN_PART_IDR ? t('amount.hint', { amount: formatRupiah(MIN_PART_IDR) }) : undefined}
        {...{ value, onChange, error }}
      />
      <ChoiceChips
        label={t('payment:topUp.suggestions')}
        options={[
          { value: balanceIdr, label: t('amount.all') },
          ...parts.map((partIdr) => ({ value: partIdr, label: formatShortRupiah(partIdr) })),
        ]}
        {...{ value, onChange }}
      />
    </>
  );
}
