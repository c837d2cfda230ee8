import { topicsChangedBy, type Order } from '@sesafar/contract';
import { useQuery } from '@tanstack/react-query';
import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useBackend } from '@/contexts/backend';
import { type LostCheckout, useLostCheckouts } from '@/hooks/order/use-lost-checkouts';
import { isUndecided } from '@/lib/idempotency';
import { invalidateTopics } from '@/lib/query-client';
import { discardDraft } from '@/stores/checkout-drafts';
import { forgetRequest } from '@/stores/unanswered-requests';
import { leaveCheckoutFor } from './leave-checkout';

const ASK_AGAIN_MS = 3000;

function Recovery({ checkout: { key, offeringId } }: { checkout: LostCheckout }): null {
  const { t } = useTranslation(['checkout', 'notifications']);
  const { api, queryClient } = useBackend();
  const [pathname, link] = [usePathname(), useGlobalSearchParams()];
  const { data: order, isPending } = useQuery({
    queryKey: ['lost-checkout', key],
    async queryFn(): Promise<Order | null> {
      const { orderId } = await api.recoverCheckout({ key });
      return orderId ? api.getOrder({ id: orderId }) : null;
    },
    retry: (_failures, error) => isUndecided(error),
    retryDelay: ASK_AGAIN_MS,
    gcTime: 0,
  });

  const conclude = useEffectEvent(() => {
    forgetRequest(key);
    if (!order) return;
    void invalidateTopics(queryClient, topicsChangedBy('placeOrder'));
    if (pathname === '/checkout' && link.offeringId === offeringId) return leaveCheckoutFor(order);
    discardDraft(offeringId);
    const onPress = (): void => router.push(`/orders/${order.id}`);
    toast(t('wentThrough', { code: order.code }), { action: { label: t('notifications:open'), onPress } });
  });
  useEffect(() => {
    if (!isPending) conclude();
  }, [isPending]);
  return null;
}

/** Finds out what became of each checkout whose answer was lost, and opens the order if there is one. It draws nothing. */
export function LostCheckouts(): ReactNode {
  return useLostCheckouts().map((checkout) => <Recovery key={checkout.key} checkout={checkout} />);
}
