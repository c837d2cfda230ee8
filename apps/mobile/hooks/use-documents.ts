import { useApiMutation, type ApiMutation } from './use-api';

export function useAddDocument(): ApiMutation<'addDocument'> {
  return useApiMutation('addDocument', { invalidates: ['listDocuments', 'prepareCheckout', 'getOrder', 'listOrders'] });
}
