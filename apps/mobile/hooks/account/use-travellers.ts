import { type ApiMutation, useApiMutation } from '@/hooks/use-api';

/** The user, then everyone in their care. */
export function useAddTraveller(): ApiMutation<'addTraveller'> {
  return useApiMutation('addTraveller');
}

export function useUpdateTraveller(): ApiMutation<'updateTraveller'> {
  return useApiMutation('updateTraveller');
}

export function useRemoveTraveller(): ApiMutation<'removeTraveller'> {
  return useApiMutation('removeTraveller');
}
