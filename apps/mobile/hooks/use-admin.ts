import type { Input, RouteName } from '@sesafar/contract';
import { MINUTE_MS, SECOND_MS } from '@sesafar/rules';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';
import { invalidateRoutes } from '@/lib/query-client';
import { type ApiList, type ApiMutation, type ApiQuery, useApiList, useApiMutation, useApiQuery } from './use-api';
import { useUser } from './use-session';
import { useSocketEvent } from './use-socket';

const REFRESH_AT_MOST_EVERY_MS = 2 * SECOND_MS;

const lists = [
  'listQueuedDocuments',
  'findOrders',
  'listOwedRefunds',
  'listPartners',
  'listModeratedOfferings',
  'listModeratedReviews',
  'listAccounts',
  'listAccountWalletTx',
  'listAuditEntries',
] as const;
const records = [
  'getOwedRefund',
  'getPartnerRecord',
  'previewSuspension',
  'getModeratedOffering',
  'getModeratedReview',
  'getAccount',
] as const;
const consoleRoutes: RouteName[] = ['getQueues', ...lists, ...records];

/** Keeps the console in step with what pilgrims, partners and other admins do. A rush of orders costs one refresh. */
export function useLiveConsole(): void {
  const queryClient = useQueryClient();
  const isAdmin = useUser()?.role === 'admin';
  const refresh = useThrottledCallback(
    () => void invalidateRoutes(queryClient, consoleRoutes),
    REFRESH_AT_MOST_EVERY_MS,
  );
  const onNews = (): void => void (isAdmin && refresh());
  useSocketEvent('stale', onNews);
  useSocketEvent('order:status', onNews);
}

/** An order falls overdue with no event to say so. */
export function useQueues(): ApiQuery<'getQueues'> {
  return useApiQuery('getQueues', undefined, { refetchInterval: MINUTE_MS, enabled: useUser()?.role === 'admin' });
}

export function useSalesTrend(input: Input<'getSalesTrend'>): ApiQuery<'getSalesTrend'> {
  return useApiQuery('getSalesTrend', input, { refetchInterval: MINUTE_MS, placeholderData: keepPreviousData });
}

export function useAdminList<Name extends (typeof lists)[number]>(name: Name, input: Input<Name>): ApiList<Name> {
  return useApiList(name, input, { staleTime: 0 });
}

export function useAdminRecord<Name extends (typeof records)[number]>(
  name: Name,
  id: string | undefined,
): ApiQuery<Name> {
  return useApiQuery<(typeof records)[number]>(
    name,
    { id: id ?? '' },
    { enabled: Boolean(id), staleTime: 0, gcTime: 0 },
  ) as ApiQuery<Name>;
}

export function useAdminChange<Name extends RouteName>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: consoleRoutes });
}
