import { formatRupiah, HOLD_MINUTES } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Policy } from '@/components/browse/offering/Policy';
import { CardList, CheckboxRow, FactRow, Field, IconText, Section, Text, useField } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { describeQuantity } from '@/lib/order/order-words';

/** What the booker agrees to: the price line by line, the policy, and the sharing of details. */
export function Terms({ checkout }: { checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout');
  const { offering, travellers, quantity, totalIdr, form } = checkout;
  const { unit } = offering;
  const price = formatRupiah(offering.priceIdr);
  const consent = useField(form.control, 'consents');
  return (
    <>
      <Section title={t('price')}>
        <CardList>
          {unit === 'person' ? (
            travellers.map(({ id, name }) => <FactRow key={id} label={name} value={price} />)
          ) : (
            <FactRow label={`${describeQuantity({ unit, quantity })} × ${price}`} value={formatRupiah(totalIdr)} />
          )}
          <FactRow label={t('fees')} value={t('noFees')} tone="good" />
          <FactRow label={t('total')} value={<Text variant="amount">{formatRupiah(totalIdr)}</Text>} />
        </CardList>
        {checkout.payment.method === 'gateway' && (
          <IconText icon="time-outline">{t('hold', { minutes: HOLD_MINUTES })}</IconText>
        )}
      </Section>
      <Policy note={offering.policyNote} />
      {offering.requiredDocs.length > 0 && (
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
