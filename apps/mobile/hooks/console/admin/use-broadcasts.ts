import type { Input } from '@sesafar/contract';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';

export function useBroadcasts(): ApiList<'listBroadcasts'> {
  return useApiList('listBroadcasts', {});
}

export function useAudienceCount(audience: Input<'countAudience'>): ApiQuery<'countAudience'> {
  return useApiQuery('countAudience', audience);
}
