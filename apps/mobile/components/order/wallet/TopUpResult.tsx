import { formatRupiah } from '@sesafar/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { usePayment } from '@/hooks/order/use-wallet';
import { invalidateTopics } from '@/lib/query-client';

const tones = { open: 'waiting', succeeded: 'good', failed: 'wrong', expired: 'wrong', returned: 'wrong' } as const;

function Result({ paymentId }: { paymentId: string }): ReactElement | null {
  const { t } = useTranslation('payment', { keyPrefix: 'topUp' });
  const queryClient = useQueryClient();
  const payment = usePayment(paymentId).data;
  const applied = payment?.applied;
  useEffect(() => {
    if (applied) void invalidateTopics(queryClient, ['wallet']);
  }, [applied, queryClient]);

  if (!payment) return null;
  const outcome = payment.state === 'succeeded' && !applied ? 'returned' : payment.state;
  return <Notice tone={tones[outcome]} body={t(outcome, { amount: formatRupiah(payment.amountIdr) })} />;
}

/** How the top-up went that the screen's link names as `payment`. */
export function TopUpResult(): ReactElement | null {
  const { payment } = useLocalSearchParams<{ payment?: string }>();
  return payment ? <Result paymentId={payment} /> : null;
}
