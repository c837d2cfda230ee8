import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BeforeAndNow } from '@/components/order/orders/BeforeAndNow';
import { Button, Card, Column, Notice } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';

/** What the partner has changed since the checkout opened. Nothing can be booked until the booker accepts it. */
export function ChangedTerms({
  checkout: { changes, acceptChanges },
}: {
  checkout: CheckoutState;
}): ReactElement | null {
  const { t } = useTranslation('checkout', { keyPrefix: 'changed' });
  if (changes.length === 0) return null;
  return (
    <Card variant="outlined">
      <Notice flat tone="wrong" title={t('title')} body={t('body')} />
      <Column gap="none">
        {changes.map((change) => (
          <BeforeAndNow key={change.label} {...change} />
        ))}
      </Column>
      <Button label={t('accept')} onPress={acceptChanges} />
    </Card>
  );
}
