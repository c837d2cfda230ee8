import type { Output } from '@sesafar/contract';
import { sideOf, type ChatSide } from '@sesafar/rules';
import { useApiQuery } from '@/hooks/use-api';
import { usePollingWithoutSocket } from '@/hooks/use-polling';
import { useUser } from '@/hooks/use-session';

/** The replies that the user has not read. */
export function useUnreadSupport(): Output<'countUnreadSupport'> {
  const options = { ...usePollingWithoutSocket(), enabled: useUser() !== null };
  return useApiQuery('countUnreadSupport', undefined, options).data ?? { chats: 0, tickets: 0 };
}

export function useSide(conversation: Parameters<typeof sideOf>[1]): ChatSide {
  const user = useUser();
  return user ? sideOf(user, conversation) : 'onlooker';
}

/** Each admin's name by their id. It is empty for anyone outside the team, to whom the team speaks as one. */
export function useTeamNames(): Map<string, string> {
  const { data } = useApiQuery('listTeam', undefined, { enabled: useUser()?.role === 'admin' });
  return new Map(data?.items.map(({ id, name }) => [id, name]));
}
