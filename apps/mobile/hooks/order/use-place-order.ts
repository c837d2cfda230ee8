import { type Checkout, isRefusal, type Offering, type Order } from '@sesafar/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/use-api';
import { termChanges } from '@/lib/order/term-changes';
import { useOrderChange } from './use-orders';

export type Placing = UseMutationResult<Order, Error, Checkout>;

/** Places the order on the terms of the offering as shown. */
export function usePlaceOrder(shown: Offering): Placing {
  const api = useApi();
  const { mutateAsync } = useOrderChange('placeOrder');
  const place = (order: Checkout, { slots }: Offering): Promise<Order> =>
    mutateAsync({ ...order, termsVersion: slots.find(({ id }) => id === order.slotId)?.termsVersion });
  return useMutation({
    mutationFn: (order) =>
      place(order, shown).catch(async (error: unknown) => {
        // A season's version also changes with the price of a day outside this stay, which is nothing to this buyer.
        const fresh = shown.daily && isRefusal(error, 'terms_changed') && (await api.getOffering({ id: shown.id }));
        if (!fresh || termChanges(shown, fresh, order).length > 0) throw error;
        return place(order, fresh);
      }),
  });
}
