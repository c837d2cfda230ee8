import type { Order } from '@sesafar/contract';
import type { PaymentMethod } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { usePaymentMethod } from '@/hooks/order/use-payment-method';
import { whenOnline } from '@/lib/when-online';
import { PaymentMethods } from './PaymentMethods';

interface PayAgainProps {
  order: Order;
  busy: boolean;
  onPay: (method: PaymentMethod) => void;
}

/** The retry, with a change of method where there is another. */
export function PayAgain({ order, busy, onPay }: PayAgainProps): ReactElement {
  const { t } = useTranslation(['payment', 'moves']);
  const toppedUp = 'payment' in useLocalSearchParams();
  const [chosen, setChosen] = useState<PaymentMethod>(toppedUp ? 'wallet' : 'gateway');
  const choice = usePaymentMethod(chosen, order.totalIdr);
  const gatewayLabel = t(order.payments.length > 0 && !busy ? 'retry' : 'moves:pay');
  return (
    <>
      {choice.walletEnabled && (
        <PaymentMethods choice={choice} onChange={setChosen} returnPath={`/orders/${order.id}/payment`} />
      )}
      <Button
        label={choice.method === 'wallet' ? t('payFromWallet') : gatewayLabel}
        busy={busy}
        disabled={!choice.covered}
        onPress={whenOnline(() => onPay(choice.method))}
      />
    </>
  );
}
