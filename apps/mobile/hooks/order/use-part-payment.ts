import type { Input, Order, Payment } from '@sesafar/contract';
import type { PaymentMethod } from '@sesafar/rules';
import { hashKey } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import { isUndecided } from '@/lib/idempotency';
import { currentAccountId } from '@/stores/session';
import { toast } from '@/stores/toasts';
import { forgetRequest, useUnansweredRequests } from '@/stores/unanswered-requests';
import { usePayOrder } from './use-orders';

export interface PartPayment {
  pay: (amountIdr: number, paymentMethod: PaymentMethod) => void;
  busy: boolean;
  error: Error | null;
  /** No answer came, so the wallet may have paid. */
  unanswered: boolean;
}

function latestFromWallet({ payments }: Order, { amountIdr }: Input<'payOrder'>): Payment | undefined {
  return payments
    .filter((each) => each.method === 'wallet' && each.payerId === currentAccountId() && each.amountIdr === amountIdr)
    .at(-1);
}

/** Pays a part of the balance and goes on to its result, which it also finds when the reply is lost. */
export function usePartPayment(order: Order): PartPayment {
  const { t } = useTranslation('balance');
  const { returnTo } = useServices().paymentPage;
  const { mutate, variables: sent, error, isPending } = usePayOrder();
  const [before, setBefore] = useState(order);
  const isIn = ({ payments }: Order, payment: Payment): boolean => payments.some(({ id }) => id === payment.id);
  const showResult = (paymentId = ''): void => router.replace(`/orders/${order.id}/payment?payment=${paymentId}`);

  function pay(amountIdr: number, paymentMethod: PaymentMethod): void {
    setBefore(order);
    mutate(
      { id: order.id, amountIdr, paymentMethod, returnTo },
      {
        onSuccess(answer, asked) {
          // A browser is on its way out, and the link that brings it back leads to the result.
          if (answer.paymentUrl && returnTo === 'browser') return;
          const debit = paymentMethod === 'wallet' ? latestFromWallet(answer.order, asked) : undefined;
          if (debit && isIn(order, debit)) toast(t('paidBefore'));
          showResult(debit?.id ?? answer.paymentId);
        },
      },
    );
  }

  const unanswered = error !== null && isUndecided(error) && sent.paymentMethod === 'wallet';
  const latest = unanswered ? latestFromWallet(order, sent) : undefined;
  const arrivedId = latest && !isIn(before, latest) ? latest.id : undefined;
  const conclude = useEffectEvent((paymentId: string) => {
    // Otherwise the next part of the same amount would pass for a retry of this one.
    const lost = useUnansweredRequests
      .getState()
      .unanswered.find(({ request }) => request === hashKey(['payOrder', sent]));
    if (lost) forgetRequest(lost.key);
    showResult(paymentId);
  });
  useEffect(() => {
    if (arrivedId) conclude(arrivedId);
  }, [arrivedId]);

  return { pay, busy: isPending, error, unanswered };
}
