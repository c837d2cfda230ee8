import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';

export function useFaq(): ApiQuery<'listFaq'> {
  return useApiQuery('listFaq');
}

export function useFaqChange<Name extends 'addFaqEntry' | 'updateFaqEntry' | 'raiseFaqEntry' | 'deleteFaqEntry'>(
  name: Name,
): ApiMutation<Name> {
  return useApiMutation(name);
}
