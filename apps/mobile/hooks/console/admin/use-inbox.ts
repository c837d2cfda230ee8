import type { Input } from '@sesafar/contract';
import { type ApiList, useApiList } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';

export function useInboxList<Name extends 'listInboxThreads' | 'listInboxTickets'>(
  name: Name,
  input: Input<Name>,
): ApiList<Name> {
  return useApiList(name, input, usePollingWithoutSocket());
}
