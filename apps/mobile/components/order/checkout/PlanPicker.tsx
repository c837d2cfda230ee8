import { formatRupiah, orderTotalIdr, type PaymentPlan } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DepositTerms } from '@/components/browse/terms/SaleTerms';
import { Column, RadioCard, Section, Text } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { formatDay } from '@/lib/dates';
import { formatShortRupiah } from '@/lib/figures';

/** A deposit or the whole price. Where the offering takes a deposit and this date is too near, it says so. */
export function PlanPicker({ checkout }: { checkout: CheckoutState }): ReactElement | null {
  const { t } = useTranslation('checkout', { keyPrefix: 'plan' });
  const { offering, quote, deposit, priceIdr, form } = checkout;
  if (!deposit) return quote ? <DepositTerms terms={{ ...offering, priceIdr }} startDate={quote.startDate} /> : null;

  const forAll = (eachIdr: number): number => orderTotalIdr(eachIdr, Math.max(1, checkout.quantity));
  const rest = { amount: formatRupiah(forAll(priceIdr - deposit.depositIdr)), day: formatDay(deposit.balanceDueDate) };
  const plans: [PaymentPlan, number][] = [
    ['deposit', deposit.depositIdr],
    ['full', priceIdr],
  ];
  return (
    <Section title={t('title')}>
      <Column role="radiogroup" aria-label={t('title')}>
        {plans.map(([plan, eachIdr]) => (
          <RadioCard
            key={plan}
            label={t(`${plan}.label`)}
            hint={t(`${plan}.hint`, rest)}
            trailing={<Text variant="label">{formatShortRupiah(forAll(eachIdr))}</Text>}
            selected={plan === checkout.plan}
            onPress={() => form.setValue('plan', plan)}
          />
        ))}
      </Column>
    </Section>
  );
}
