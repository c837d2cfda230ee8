import type { Order } from '@sesafar/contract';
import { formatRupiah, parseRupiah, type PaymentMethod } from '@sesafar/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PaymentMethods } from '@/components/order/payment/PaymentMethods';
import {
  Banner,
  Button,
  CardList,
  Column,
  EmptyState,
  Notice,
  Page,
  Row,
  Section,
  Text,
  TwoPanes,
  useWide,
  type PageProps,
} from '@/components/ui';
import { usePartAmount } from '@/hooks/order/use-part-amount';
import { usePartPayment } from '@/hooks/order/use-part-payment';
import { usePaymentMethod } from '@/hooks/order/use-payment-method';
import { describeError } from '@/lib/describe-error';
import { whenOnline } from '@/lib/when-online';
import { AmountField } from './AmountField';
import { BalanceProgress } from './BalanceProgress';
import { PaymentLinks } from './PaymentLinks';

export function PayBalance({ order, page }: { order: Order; page: PageProps }): ReactElement {
  const { t } = useTranslation(['balance', 'payment']);
  const link = useLocalSearchParams<{ amount?: string; payment?: string }>();
  const amount = usePartAmount(order, parseRupiah(link.amount ?? ''));
  const amountIdr = amount.value || 0;
  const [chosen, setChosen] = useState<PaymentMethod>(link.payment ? 'wallet' : 'gateway');
  const choice = usePaymentMethod(chosen, amountIdr);
  const { pay, busy, error, unanswered } = usePartPayment(order);
  const leftIdr = order.balanceIdr - amountIdr;
  const wide = useWide();
  const Bar = wide ? Row : Column;

  if (!order.allowedActions.includes('pay') && !busy)
    return (
      <Page {...page}>
        <EmptyState
          icon="checkmark-done"
          {...t(order.balanceIdr > 0 ? 'notYours' : 'nothingLeft', { returnObjects: true })}
          action={{ label: t('payment:track'), onPress: () => router.dismissTo(`/orders/${order.id}`) }}
        />
      </Page>
    );

  const footer = (
    <Column gap="sm">
      {error && (
        <Notice tone={unanswered ? 'waiting' : 'wrong'} body={unanswered ? t('unanswered') : describeError(error)} />
      )}
      <Bar gap={wide ? 'lg' : 'sm'} justify="end">
        {amountIdr > 0 && leftIdr >= 0 && (
          <Text variant="caption" tone="muted" align="center" aria-live="polite">
            {leftIdr > 0 ? t('leftAfter', { amount: formatRupiah(leftIdr) }) : t('settles')}
          </Text>
        )}
        <Button
          label={t(choice.method === 'wallet' ? 'payment:payFromWallet' : 'payment:topUp.go')}
          busy={busy}
          disabled={!choice.covered}
          onPress={whenOnline(() => amount.submit((partIdr) => pay(partIdr, choice.method)))}
        />
      </Bar>
    </Column>
  );
  const howMuch = (
    <>
      <Banner eyebrow={order.code} title={order.title}>
        <BalanceProgress order={order} />
      </Banner>
      <AmountField order={order} amount={amount} />
    </>
  );
  return (
    <Page {...page} footer={footer}>
      <TwoPanes lead={howMuch}>
        <Section title={t('payment:payWith')}>
          <PaymentMethods
            choice={choice}
            onChange={setChosen}
            returnPath={`/orders/${order.id}/balance?amount=${amountIdr}`}
          />
        </Section>
        <CardList>
          <PaymentLinks order={order} />
        </CardList>
      </TwoPanes>
    </Page>
  );
}
