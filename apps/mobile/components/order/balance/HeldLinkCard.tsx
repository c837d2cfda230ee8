import type { HeldLink } from '@sesafar/contract';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PayAgain } from '@/components/order/payment/PayAgain';
import { ResultCard } from '@/components/order/payment/ResultCard';
import { ReceiptRow } from '@/components/order/vouchers/ReceiptRow';
import { Button, CardList, FactRow, Notice, Text } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { usePayByLink } from '@/hooks/order/use-payment-links';
import { useWaitedLong } from '@/hooks/order/use-payment-wait';
import { formatMoment } from '@/lib/dates';
import { describeError } from '@/lib/describe-error';
import { attemptOutcome } from '@/lib/order/payment-outcome';

/** All that a link's holder sees: what is asked, and then how their payment went. */
export function HeldLinkCard({ link }: { link: HeldLink }): ReactElement {
  const { t } = useTranslation(['balance', 'payment', 'tracker']);
  const { id, state, title, amountIdr, payment, pilgrimFirstName: name } = link;
  const { returnTo } = useServices().paymentPage;
  const { mutate, error, isPending } = usePayByLink();
  const own = attemptOutcome(payment, { error, waitedLong: useWaitedLong(isPending) });
  const ended = own !== 'paid' && state !== 'open' ? state : undefined;
  const payable = own !== 'paid' && !ended;
  const owedBack = payment?.state === 'succeeded' && !payment.applied;

  function words(): { heading?: string; advice: string } {
    if (ended)
      return { heading: t(`held.ended.${ended}`), advice: t(owedBack ? 'held.owedBack' : 'held.askAgain', { name }) };
    if (own === 'unpaid') return { heading: t('held.asks', { name }), advice: t('held.safe') };
    return { advice: own === 'paid' ? t('held.thanks', { name }) : t(`payment:partAdvice.${own}`) };
  }

  const { heading, advice } = words();
  return (
    <ResultCard outcome={ended ? 'ended' : own} heading={heading} amountIdr={amountIdr} subject={title}>
      <CardList variant="pale">
        <FactRow label={t('held.pilgrim')} value={name} />
        <FactRow label={t('tracker:details.partner')} value={link.partnerName} />
        {payable && <FactRow label={t('links.goodUntil')} value={formatMoment(link.expiresAt)} />}
        {payment?.applied && <ReceiptRow paymentId={payment.id} name={title} />}
      </CardList>
      <Text variant="small" tone="muted" align="center">
        {advice}
      </Text>
      {error && payable && own !== 'timedOut' && <Notice tone="wrong" body={describeError(error)} />}
      {payable && (
        <PayAgain
          amountIdr={amountIdr}
          tried={payment !== null}
          returnPath={`/pay/${id}`}
          busy={isPending}
          onPay={(paymentMethod) => mutate({ id, paymentMethod, returnTo })}
        />
      )}
      {owedBack && <Button variant="outline" label={t('held.refunds')} onPress={() => router.push('/refunds')} />}
      {!payable && <Button variant="outline" label={t('payment:home')} onPress={() => router.dismissTo('/')} />}
    </ResultCard>
  );
}
