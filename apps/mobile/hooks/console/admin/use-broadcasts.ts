import type { BroadcastAudience } from '@sesafar/rules';
import {
  type ApiList,
  type ApiMutation,
  type ApiQuery,
  useApiList,
  useApiMutation,
  useApiQuery,
} from '@/hooks/use-api';

export function useBroadcasts(): ApiList<'listBroadcasts'> {
  return useApiList('listBroadcasts', {});
}

export function useAudienceCount(audience: BroadcastAudience | undefined): ApiQuery<'countAudience'> {
  return useApiQuery('countAudience', { audience });
}

export function useSendBroadcast(): ApiMutation<'sendBroadcast'> {
  return useApiMutation('sendBroadcast');
}
