import type { Input, RouteName } from '@sesafar/contract';
import { useAwaitedKeys, useUnansweredRequests } from '@/stores/unanswered-requests';

export interface LostCheckout {
  key: string;
  offeringId: string;
}

/** The checkouts that were sent and whose answer never came. Each may have made an order. */
export function useLostCheckouts(): LostCheckout[] {
  const { unanswered } = useUnansweredRequests();
  const awaited = useAwaitedKeys(({ keys }) => keys);
  return unanswered.flatMap(({ key, request }) => {
    const [name, input] = JSON.parse(request) as [RouteName, Input<'placeOrder'>];
    return name === 'placeOrder' && !awaited.includes(key) ? { key, offeringId: input.offeringId } : [];
  });
}
