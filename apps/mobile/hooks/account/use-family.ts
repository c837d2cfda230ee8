import type { FamilyLink } from '@sesafar/contract';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApiList } from '@/hooks/use-api';
import { useIsBooker, useUser } from '@/hooks/use-session';
import { useWholeList } from '@/hooks/use-whole-list';
import { forgetOrders } from '@/lib/account/forget-orders';
import type { QueryState } from '@/lib/query-state';
import { usePrivateFolder } from './use-private-files';

export interface Family {
  /** Those who follow the user, or are invited to. */
  followers: FamilyLink[];
  followed: FamilyLink[];
  /** Invitations that wait for the user's answer. */
  invitations: FamilyLink[];
}

export function useFamily(): QueryState<Family> {
  const userId = useUser()?.id;
  const list = useWholeList(useApiList('listFamilyLinks', { limit: MAX_PAGE_SIZE }, { enabled: useIsBooker() }));
  const asMember = list.data?.filter(({ pilgrimId }) => pilgrimId !== userId) ?? [];
  return {
    ...list,
    data: list.data && {
      followers: list.data.filter(({ pilgrimId }) => pilgrimId === userId),
      followed: asMember.filter(({ state }) => state === 'accepted'),
      invitations: asMember.filter(({ state }) => state === 'invited'),
    },
  };
}

/** What a link let the user see leaves the device as soon as the server says that the link no longer does. */
export function useForgetUnfollowed(): void {
  const queryClient = useQueryClient();
  const folder = usePrivateFolder();
  const { data, dataUpdatedAt } = useFamily();

  const forget = useEffectEvent(() => {
    if (!data) return;
    // These name the travellers of whoever was linked when they were fetched.
    queryClient.removeQueries({ type: 'inactive', predicate: ({ queryKey }) => queryKey[1] === 'prepareCheckout' });
    void forgetOrders(queryClient, folder, ({ relation, userId }) => {
      const link = data.followed.find(({ pilgrimId }) => pilgrimId === userId);
      return relation === 'booker' ? !link?.canBook : relation === 'family' && !link;
    });
  });
  useEffect(() => forget(), [dataUpdatedAt]);
}
