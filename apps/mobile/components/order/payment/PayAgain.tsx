import type { PaymentMethod } from '@sesafar/rules';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { usePaymentMethod } from '@/hooks/order/use-payment-method';
import { whenOnline } from '@/lib/when-online';
import { PaymentMethods } from './PaymentMethods';

interface PayAgainProps {
  amountIdr: number;
  /** An earlier attempt has been made. */
  tried: boolean;
  /** This screen's link, to which a top-up comes back. */
  returnPath: string;
  busy: boolean;
  onPay: (method: PaymentMethod) => void;
}

/** The retry, with a change of method where there is another. */
export function PayAgain({ amountIdr, tried, returnPath, busy, onPay }: PayAgainProps): ReactElement {
  const { t } = useTranslation(['payment', 'moves']);
  const toppedUp = 'payment' in useLocalSearchParams();
  const [chosen, setChosen] = useState<PaymentMethod>(toppedUp ? 'wallet' : 'gateway');
  const choice = usePaymentMethod(chosen, amountIdr);
  const gatewayLabel = t(tried && !busy ? 'retry' : 'moves:pay');
  return (
    <>
      {choice.walletEnabled && <PaymentMethods choice={choice} onChange={setChosen} returnPath={returnPath} />}
      <Button
        label={choice.method === 'wallet' ? t('payFromWallet') : gatewayLabel}
        busy={busy}
        disabled={!choice.covered}
        onPress={whenOnline(() => onPay(choice.method))}
      />
    </>
  );
}
