import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, useOnOlive } from '@/components/ui';
import { useOrder } from '@/hooks/order/use-orders';
import { call } from '@/lib/call';

/** Calls an order's partner or, for the partner, its pilgrim. Nothing shows until the order gives the number. */
export function CallOtherSide({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation('chat');
  const variant = useOnOlive() ? 'plain' : 'solid';
  const order = useOrder(orderId).data;
  const [name, phone] =
    order?.relation === 'partner' ? [order.pilgrimName, order.pilgrimPhone] : [order?.partnerName, order?.partnerPhone];
  if (!phone) return null;
  return <IconButton icon="call" size="md" variant={variant} label={t('call', { name })} onPress={() => call(phone)} />;
}
