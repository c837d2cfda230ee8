import { type ApiMutation, type ApiQuery, useApiMutation, useApiQuery } from '@/hooks/use-api';

/** Answers `not_found` for someone who has never applied. */
export function useApplication(): ApiQuery<'getPartnerApplication'> {
  return useApiQuery('getPartnerApplication');
}

export function useApplicationChange<Name extends 'applyAsPartner' | 'withdrawApplication'>(
  name: Name,
): ApiMutation<Name> {
  return useApiMutation(name);
}
