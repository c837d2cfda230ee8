import type { Order } from '@sesafar/contract';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { whenOnline } from '@/lib/when-online';

/** The payment screen, which goes straight on to the gateway's page if `open`. */
export function paymentLink(orderId: string, open: boolean): Href {
  return `/orders/${orderId}/payment${open ? '?open=gateway' : ''}`;
}

export function PayButton({ order, small }: { order: Order; small?: boolean }): ReactElement {
  const { t } = useTranslation('moves');
  const hasChoice = useUser()?.walletEnabled;
  return (
    <Button
      small={small}
      grow={!small}
      label={t('pay')}
      accessibilityLabel={small ? t('payFor', { title: order.title }) : undefined}
      onPress={whenOnline(() => router.push(paymentLink(order.id, !hasChoice)))}
    />
  );
}
