import type { RouteName } from '@sesafar/contract';
import { type ApiMutation, useApiMutation } from './use-api';

const changedByATraveller: RouteName[] = ['listTravellers', 'prepareCheckout', 'getMe', 'getOrder', 'listOrders'];

export function useAddTraveller(): ApiMutation<'addTraveller'> {
  return useApiMutation('addTraveller', { invalidates: changedByATraveller });
}

export function useUpdateTraveller(): ApiMutation<'updateTraveller'> {
  return useApiMutation('updateTraveller', { invalidates: changedByATraveller });
}
