import type { Order } from '@sesafar/contract';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useUser } from '@/hooks/use-session';
import { owesBalance } from '@/lib/order/order-money';
import { whenOnline } from '@/lib/when-online';

/** A hold's payment screen, which goes straight on to the gateway's page if `open`. */
export function paymentLink(orderId: string, open: boolean): Href {
  return `/orders/${orderId}/payment${open ? '?open=gateway' : ''}`;
}

export function PayButton({ order, small }: { order: Order; small?: boolean }): ReactElement {
  const { t } = useTranslation('moves');
  const hasChoice = useUser()?.walletEnabled;
  const [label, link]: [string, Href] = owesBalance(order)
    ? [t(small ? 'payBalance' : 'paySome'), `/orders/${order.id}/balance`]
    : [t('pay'), paymentLink(order.id, !hasChoice)];
  return (
    <Button
      small={small}
      grow={!small}
      label={label}
      accessibilityLabel={small ? t('payFor', { action: label, title: order.title }) : undefined}
      onPress={whenOnline(() => router.push(link))}
    />
  );
}
