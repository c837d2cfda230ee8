import { useApiQuery } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';

/** How many of the company's chats hold something unread. */
export function useUnreadPartnerChats(): number {
  return useApiQuery('countUnreadPartnerThreads', undefined, usePollingWithoutSocket()).data?.unread ?? 0;
}
