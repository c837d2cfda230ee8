import type { InboxView } from '@sesafar/rules';
import { type ApiList, type ApiMutation, useApiList, useApiMutation } from './use-api';

export function useInboxThreads(view: InboxView): ApiList<'listInboxThreads'> {
  return useApiList('listInboxThreads', { view });
}

export function useInboxTickets(view: InboxView): ApiList<'listInboxTickets'> {
  return useApiList('listInboxTickets', { view });
}

export function useThreadChange<Name extends 'assignThread' | 'closeThread'>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: ['getThread', 'listInboxThreads'] });
}
