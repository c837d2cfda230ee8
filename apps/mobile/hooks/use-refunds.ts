import { type ApiList, type ApiMutation, useApiList, useApiMutation } from './use-api';

export function useSetRefundAccount(): ApiMutation<'setRefundAccount'> {
  return useApiMutation('setRefundAccount', { invalidates: ['getOrder', 'listOrders', 'listRefunds'] });
}

export function useRefunds(): ApiList<'listRefunds'> {
  return useApiList('listRefunds', {}, { staleTime: 0 });
}
