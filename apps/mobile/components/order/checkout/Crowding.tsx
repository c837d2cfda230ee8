import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { placesInEach } from '@/lib/order/checkout-sale';

/** Warns when the travellers outnumber the beds or seats. It blocks nothing, since a small child may need neither. */
export function Crowding({ checkout }: { checkout: CheckoutState }): ReactElement | null {
  const { t } = useTranslation(['checkout', 'catalog']);
  const { offering, travellers, quantity, quote, form } = checkout;
  const each = placesInEach(offering);
  if (!each || travellers.length <= each * quantity) return null;
  const enough = Math.ceil(travellers.length / each);
  const more = {
    variant: 'outline',
    label: t('crowding.book', { quantity: t(`catalog:quantity.${offering.unit}`, { count: enough }) }),
    onPress: () => form.setValue('quantity', enough),
  } as const;
  return (
    <Notice
      tone="waiting"
      icon="people"
      title={t(offering.unit === 'room' ? 'crowding.beds' : 'crowding.places', {
        travellers: travellers.length,
        count: each * quantity,
      })}
      action={enough <= (quote?.seatsLeft ?? 0) ? more : undefined}
    />
  );
}
