import { type ApiQuery, useApiQuery } from '@/hooks/use-api';

/** Answers `not_found` for someone who has never applied. */
export function useApplication(): ApiQuery<'getPartnerApplication'> {
  return useApiQuery('getPartnerApplication');
}
