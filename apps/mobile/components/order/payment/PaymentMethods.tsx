import { formatRupiah, type PaymentMethod } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TopUpResult } from '@/components/order/wallet/TopUpResult';
import { TopUpSheet } from '@/components/order/wallet/TopUpSheet';
import { Button, Column, RadioCard } from '@/components/ui';
import type { MethodChoice } from '@/hooks/order/use-payment-method';
import { dotted } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';

interface PaymentMethodsProps {
  choice: MethodChoice;
  onChange: (method: PaymentMethod) => void;
  /** This screen's link, to which a top-up comes back. */
  returnPath: string;
}

export function PaymentMethods({ choice, onChange, returnPath }: PaymentMethodsProps): ReactElement {
  const { t } = useTranslation('payment');
  const [toppingUp, setToppingUp] = useState(false);
  const { method, balanceIdr, totalIdr, shortfallIdr } = choice;
  const known = balanceIdr !== undefined;

  function topUp(): void {
    onChange('wallet');
    setToppingUp(true);
  }

  return (
    <Column>
      <Column role="radiogroup" aria-label={t('payWith')}>
        <RadioCard
          label={t('payOnline')}
          hint={t('gatewayHint')}
          selected={method === 'gateway'}
          onPress={() => onChange('gateway')}
        />
        {choice.walletEnabled && (
          <RadioCard
            label={dotted(t('methods.wallet'), known && formatRupiah(balanceIdr))}
            hint={
              known
                ? t(shortfallIdr > 0 ? 'short' : 'leftAfter', { amount: formatRupiah(Math.abs(balanceIdr - totalIdr)) })
                : undefined
            }
            selected={method === 'wallet'}
            onPress={() => onChange('wallet')}
            action={
              shortfallIdr > 0 && (
                <Button
                  small
                  variant={choice.covered ? 'link' : 'primary'}
                  label={t('topUp.action')}
                  onPress={whenOnline(topUp)}
                />
              )
            }
          />
        )}
      </Column>
      <TopUpResult />
      {toppingUp && (
        <TopUpSheet shortfallIdr={shortfallIdr} returnPath={returnPath} onClose={() => setToppingUp(false)} />
      )}
    </Column>
  );
}
