import { lostCard, type LostCard } from '@sesafar/contract';
import { useEffect } from 'react';
import { type ApiQuery, useApiQuery } from '@/hooks/use-api';
import { useUser } from '@/hooks/use-session';
import { adoptGuestCard, keepFilledCards, useLostCardStore } from '@/stores/lost-cards';
import { accountIdOf, useSession } from '@/stores/session';

export interface KeptCard {
  filled: LostCard;
  /** With the user's edits. */
  card: LostCard;
}

/** Copies the cards out of the query cache, which an expired session or a new release puts out of reach. */
export function useKeepLostCards(): ApiQuery<'listLostCards'> {
  const userId = useUser()?.id;
  const query = useApiQuery('listLostCards', undefined, { enabled: userId !== undefined });
  const filled = query.data?.items;
  useEffect(() => {
    if (userId) adoptGuestCard(userId);
    if (filled) keepFilledCards(filled);
  }, [userId, filled]);
  return query;
}

/** Read from the device alone, also for an account whose session has run out. The user's own comes first. */
export function useLostCards(): KeptCard[] {
  const session = useSession();
  const { user, expiredUserId } = session;
  const current = useLostCardStore();
  const kept = expiredUserId ? useLostCardStore.savedFor(expiredUserId) : current;

  const blank = lostCard.parse({ id: expiredUserId ?? accountIdOf(session), name: user?.name ?? '' });
  return (kept.filled.length > 0 ? kept.filled : [blank]).map((filled) => ({
    filled,
    card: { ...filled, ...kept.edits[filled.id] },
  }));
}
