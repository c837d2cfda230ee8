import { lostCard, type LostCard } from '@sesafar/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readLostCardsOf, useLostCardStore } from '@/stores/lost-cards';
import { accountIdOf, useSession } from '@/stores/session';
import { type ApiQuery, useApiQuery } from './use-api';
import { useUser } from './use-session';

export interface KeptCard {
  filled: LostCard;
  /** With the user's edits. */
  card: LostCard;
}

/** Copies the cards out of the query cache, which an expired session or a new release puts out of reach. */
export function useKeepLostCards(): ApiQuery<'listLostCards'> {
  const query = useApiQuery('listLostCards', undefined, { enabled: useUser() !== null });
  const restored = useLostCardStore((store) => store.restored);
  const filled = query.data?.items;
  useEffect(() => {
    if (restored && filled) useLostCardStore.setState({ filled });
  }, [restored, filled]);
  return query;
}

/** Read from the device alone. The user's own comes first, and there are none only while they are being read. */
export function useLostCards(): KeptCard[] {
  const session = useSession();
  const { user, expiredUserId } = session;
  const current = useLostCardStore();
  const expired = useQuery({
    queryKey: ['device', 'lost-cards', expiredUserId],
    queryFn: expiredUserId ? () => readLostCardsOf(expiredUserId) : skipToken,
    networkMode: 'always',
    gcTime: 0,
  });
  const kept = expiredUserId ? expired.data : current.restored && current;
  if (!kept) return [];

  const blank = lostCard.parse({ id: expiredUserId ?? accountIdOf(session), name: user?.name ?? '' });
  return (kept.filled.length > 0 ? kept.filled : [blank]).map((filled) => ({
    filled,
    card: { ...filled, ...kept.edits[filled.id] },
  }));
}
