import type { Departure, Input, OwnOffering, RouteName } from '@sesafar/contract';
import { MAX_PAGE_SIZE, MINUTE_MS } from '@sesafar/rules';
import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useThrottledCallback } from 'use-debounce';
import type { QueryState } from '@/components/ui';
import { invalidateRoutes } from '@/lib/query-client';
import { type ApiList, type ApiMutation, type ApiQuery, useApiList, useApiMutation, useApiQuery } from './use-api';
import { useUser } from './use-session';
import { useSocketEvent } from './use-socket';
import { useWholeList } from './use-whole-list';

/** A partner is not told of unpaid holds, so whatever shows them asks again. */
const showsHolds = { refetchInterval: MINUTE_MS };
/** A step for a whole departure sends an event for each of its orders. */
const REFRESH_EVERY_MS = 500;

export const consoleOrderRoutes: RouteName[] = [
  'getPartnerOverview',
  'listIncomingOrders',
  'listDepartures',
  'getDeparture',
  'listManifest',
  'getSales',
];

const offeringRoutes: RouteName[] = [
  'getPartnerOverview',
  'listOwnOfferings',
  'getOwnOffering',
  'listDepartures',
  'getDeparture',
  'getOffering',
  'listOfferings',
];

type OfferingChange =
  | 'createOffering'
  | 'updateOffering'
  | 'duplicateOffering'
  | 'publishOffering'
  | 'archiveOffering'
  | 'addOfferingSlots'
  | 'updateSlot';

export function useLiveOrders(): void {
  const queryClient = useQueryClient();
  const refresh = useThrottledCallback(() => void invalidateRoutes(queryClient, consoleOrderRoutes), REFRESH_EVERY_MS);
  useSocketEvent('order:status', () => refresh());
  useSocketEvent('stale', ({ routes }) => routes.includes('listOrders') && refresh());
}

export function usePartnerOverview(): ApiQuery<'getPartnerOverview'> {
  return useApiQuery('getPartnerOverview', undefined, { ...showsHolds, enabled: useUser()?.role === 'partner' });
}

export function useOwnOfferings(filter: Input<'listOwnOfferings'>): ApiList<'listOwnOfferings'> {
  return useApiList('listOwnOfferings', filter);
}

export function useAllOwnOfferings(): QueryState<OwnOffering[]> {
  return useWholeList(useOwnOfferings({ limit: MAX_PAGE_SIZE }));
}

export function useOwnOffering(id = ''): ApiQuery<'getOwnOffering'> {
  return useApiQuery('getOwnOffering', { id }, { staleTime: 0, enabled: id !== '' });
}

export function useOfferingChange<Name extends OfferingChange>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: offeringRoutes });
}

export function useDepartures(filter: Input<'listDepartures'>): ApiList<'listDepartures'> {
  return useApiList('listDepartures', filter, showsHolds);
}

export function useCurrentDepartures(): QueryState<Departure[]> {
  return useWholeList(useDepartures({ limit: MAX_PAGE_SIZE }));
}

export function useDeparture(id = ''): ApiQuery<'getDeparture'> {
  return useApiQuery('getDeparture', { id }, { ...showsHolds, staleTime: 0, enabled: id !== '' });
}

export function useManifest(filter: Input<'listManifest'>): ApiList<'listManifest'> {
  return useApiList('listManifest', filter, { staleTime: 0 });
}

export function useAnnouncements(slotId: string): ApiList<'listAnnouncements'> {
  return useApiList('listAnnouncements', { id: slotId });
}

export function useOrderAnnouncements(orderId: string, enabled: boolean): ApiList<'listOrderAnnouncements'> {
  return useApiList('listOrderAnnouncements', { id: orderId }, { enabled });
}

export function useSendAnnouncement(): ApiMutation<'sendAnnouncement'> {
  return useApiMutation('sendAnnouncement', { invalidates: ['listAnnouncements', 'listOrderAnnouncements'] });
}

export function useIncomingOrders(filter: Input<'listIncomingOrders'>): ApiList<'listIncomingOrders'> {
  return useApiList('listIncomingOrders', filter, { keepPrevious: true });
}

export function useFulfilment<Name extends 'moveOrders' | 'writePartnerNote'>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: [...consoleOrderRoutes, 'getOrder', 'listOrders'] });
}

export function useSales(period: Input<'getSales'>): ApiQuery<'getSales'> {
  return useApiQuery('getSales', period, { placeholderData: keepPreviousData });
}
