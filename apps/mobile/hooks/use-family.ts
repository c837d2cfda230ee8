import type { FamilyLink, RouteName } from '@sesafar/contract';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { QueryState } from '@/components/ui';
import { type ApiMutation, useApiList, useApiMutation } from './use-api';
import { useIsBooker, useUser } from './use-session';
import { useWholeList } from './use-whole-list';

const changedByALink: RouteName[] = ['listFamilyLinks', 'listOrders', 'getOrder', 'prepareCheckout', 'getMe'];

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

type LinkChange = 'inviteFamily' | 'acceptFamilyLink' | 'revokeFamilyLink' | 'updateFamilyLink';

export function useLinkChange<Name extends LinkChange>(name: Name): ApiMutation<Name> {
  return useApiMutation(name, { invalidates: changedByALink });
}
