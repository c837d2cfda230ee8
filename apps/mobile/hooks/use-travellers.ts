import type { RouteName, Traveller } from '@sesafar/contract';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { QueryState } from '@/components/ui';
import { type ApiMutation, useApiList, useApiMutation } from './use-api';
import { useWholeList } from './use-whole-list';

const changedByATraveller: RouteName[] = ['listTravellers', 'prepareCheckout', 'getMe', 'getOrder', 'listOrders'];

/** The user, then everyone in their care. */
export function useTravellers(): QueryState<Traveller[]> {
  return useWholeList(useApiList('listTravellers', { limit: MAX_PAGE_SIZE }));
}

export function useAddTraveller(): ApiMutation<'addTraveller'> {
  return useApiMutation('addTraveller', { invalidates: changedByATraveller });
}

export function useUpdateTraveller(): ApiMutation<'updateTraveller'> {
  return useApiMutation('updateTraveller', { invalidates: changedByATraveller });
}

export function useRemoveTraveller(): ApiMutation<'removeTraveller'> {
  return useApiMutation('removeTraveller', { invalidates: [...changedByATraveller, 'listDocuments'] });
}
