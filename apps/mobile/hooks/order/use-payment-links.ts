import type { Order, PaymentLink } from '@sesafar/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';
import { invalidateTopics } from '@/lib/query-client';
import { PAYMENT_POLL_MS } from './use-orders';

/** The links that the buyer has sent and nobody has paid yet. */
export function useOpenLinks({ id, allowedActions, payments }: Order): PaymentLink[] {
  const enabled = allowedActions.includes('pay');
  const links = useApiQuery('listPaymentLinks', { id }, { enabled, staleTime: 0 }).data?.items ?? [];
  // With no socket, the order learns of a payment before this list does.
  return links.filter((link) => enabled && !payments.some(({ linkId, applied }) => applied && linkId === link.id));
}

export function useHeldLink(id: string): ApiQuery<'getPaymentLink'> {
  return useApiQuery(
    'getPaymentLink',
    { id },
    {
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.payment?.state === 'open' ? PAYMENT_POLL_MS : false),
    },
  );
}

/** It stays pending until the link's page has the outcome. */
export function usePayByLink(): ApiMutation<'payByLink'> {
  const queryClient = useQueryClient();
  const { paymentPage } = useServices();
  return useApiMutation('payByLink', {
    async onSuccess({ paymentUrl }) {
      if (paymentUrl) await paymentPage.open(paymentUrl);
      await invalidateTopics(queryClient, ['payments']);
    },
  });
}
