import { type ApiQuery, useApiQuery } from '@/hooks/use-api';

export function useFaq(): ApiQuery<'listFaq'> {
  return useApiQuery('listFaq');
}
