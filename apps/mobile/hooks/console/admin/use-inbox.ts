import type { InboxView } from '@sesafar/rules';
import { type ApiList, useApiList } from '@/hooks/use-api';

export function useInboxThreads(view: InboxView): ApiList<'listInboxThreads'> {
  return useApiList('listInboxThreads', { view });
}

export function useInboxTickets(view: InboxView): ApiList<'listInboxTickets'> {
  return useApiList('listInboxTickets', { view });
}
