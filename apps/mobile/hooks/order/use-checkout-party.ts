import type { CheckoutTraveller, DocumentProblem, Offering } from '@sesafar/contract';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import type { CheckoutValues } from '@/lib/order/checkout-form';
import type { Sale } from '@/lib/order/checkout-sale';

/** A relative uploads in their own account, often while the booker waits on this screen. */
const RELATIVE_POLL_MS = 5000;

export interface CheckoutParty {
  people: ApiQuery<'prepareCheckout'>;
  /** Those who are ticked. Nobody is at first, unless nobody else could go. */
  travellers: CheckoutTraveller[];
  problems: DocumentProblem[];
}

export function useCheckoutParty({ daily }: Offering, values: CheckoutValues, { slot, quote }: Sale): CheckoutParty {
  const { offeringId, pilgrimId, travellerIds } = values;
  const people = useApiQuery(
    'prepareCheckout',
    {
      offeringId,
      slotId: slot?.id ?? '',
      pilgrimId,
      ...(daily && { startDate: quote?.startDate, endDate: quote?.endDate }),
    },
    {
      staleTime: 0,
      enabled: slot?.onSale === true,
      refetchInterval: ({ state }) =>
        state.data?.travellers.some(({ tie, problems }) => tie === 'family' && problems.length > 0) && RELATIVE_POLL_MS,
    },
  );
  const { travellers: everyone = [], pilgrims = [] } = people.data ?? {};
  const isAlone = everyone.length === 1 && pilgrims.length === 0;
  const travellers = everyone.filter(({ id }) => travellerIds?.includes(id) ?? isAlone);

  return { people, travellers, problems: travellers.flatMap((each) => each.problems) };
}
