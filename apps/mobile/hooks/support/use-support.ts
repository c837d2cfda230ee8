import type { Output } from '@sesafar/contract';
import { useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';

/** The team's replies that the user has not read. */
export function useUnreadSupport(): Output<'countUnreadSupport'> {
  return useApiQuery('countUnreadSupport', undefined, { enabled: useUser() !== null }).data ?? { chats: 0, tickets: 0 };
}

/** Whether the viewer is on the team's side of a chat or a ticket. */
export function useOnTeam(conversation: { userId: string }): boolean {
  return useUser()?.id !== conversation.userId;
}

/** Each admin's name by their id. It is empty for anyone outside the team, to whom the team speaks as one. */
export function useTeamNames(): Map<string, string> {
  const { data } = useApiQuery('listTeam', undefined, { enabled: useUser()?.role === 'admin' });
  return new Map(data?.items.map(({ id, name }) => [id, name]));
}
