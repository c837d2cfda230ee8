import { formatRupiah, HOLD_MINUTES } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Policy } from '@/components/browse/offering/Policy';
import { LaterDocuments } from '@/components/browse/terms/SaleTerms';
import { CardList, CheckboxRow, FactRow, Field, IconText, Section, Text, useField } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { formatDay } from '@/lib/dates';
import { asksForDetails } from '@/lib/order/checkout-form';
import { describeQuantity } from '@/lib/order/order-words';

function PriceLines({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout');
  const { offering, travellers, quantity, totalIdr, dueIdr } = checkout;
  const { unit } = offering;
  const price = formatRupiah(checkout.priceIdr);
  const deposit = checkout.plan === 'deposit' && checkout.deposit;
  return (
    <Section title={t('price')}>
      <CardList>
        {unit === 'person' ? (
          travellers.map(({ id, name }) => <FactRow key={id} label={name} value={price} />)
        ) : (
          <FactRow label={`${describeQuantity({ unit, quantity })} × ${price}`} value={formatRupiah(totalIdr)} />
        )}
        <FactRow label={t('fees')} value={t('noFees')} tone="good" />
        <FactRow label={t('total')} value={<Text variant="amount">{formatRupiah(totalIdr)}</Text>} />
        {deposit && <FactRow label={t('plan.today')} value={formatRupiah(dueIdr)} />}
        {deposit && (
          <FactRow
            label={t('plan.later', { day: formatDay(deposit.balanceDueDate) })}
            value={formatRupiah(totalIdr - dueIdr)}
          />
        )}
      </CardList>
      {checkout.payment.method === 'gateway' && (
        <IconText icon="time-outline">{t('hold', { minutes: HOLD_MINUTES })}</IconText>
      )}
    </Section>
  );
}

/** What the booker agrees to: the price line by line, the policy, and the sharing of details. */
export function Terms({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout');
  const { offering, quote, form } = checkout;
  const consent = useField(form.control, 'consents');
  return (
    <>
      {quote && checkout.quantity > 0 && <PriceLines checkout={checkout} />}
      <Policy note={offering.policyNote} tiers={offering.cancelFees} startDate={quote?.startDate} />
      <LaterDocuments terms={offering} startDate={quote?.startDate} />
      {asksForDetails(offering) && (
        <Field hideLabel label={t('consent')} error={consent.value ? undefined : consent.error}>
          <CardList>
            <CheckboxRow
              label={t('consent')}
              hint={t('consentHint', { partner: offering.partner.companyName })}
              value={consent.value}
              onChange={consent.onChange}
            />
          </CardList>
        </Field>
      )}
    </>
  );
}
