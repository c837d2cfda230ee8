import type { BroadcastAudience } from '@sesafar/rules';
import { type ApiList, type ApiQuery, useApiList, useApiQuery } from '@/hooks/use-api';

export function useBroadcasts(): ApiList<'listBroadcasts'> {
  return useApiList('listBroadcasts', {});
}

export function useAudienceCount(audience: BroadcastAudience | undefined): ApiQuery<'countAudience'> {
  return useApiQuery('countAudience', { audience });
}
