import { useApiQuery } from '@/hooks/use-api';
import { JOIN_PAGE } from '@/lib/consoles';

/** Where an invitation waits that was sent before the account existed, and so left it no notification. */
export function useInvitationPage(): string | undefined {
  const [employers, groups] = [useApiQuery('listEmployers', {}).data, useApiQuery('listLeaderInvitations').data];
  if (employers?.items.length) return JOIN_PAGE;
  return groups?.items.length ? '/groups' : undefined;
}
