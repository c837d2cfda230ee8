import { createAccountStore } from './account-store';
import { GUEST_ID, useSession } from './session';

const MOST_REMEMBERED = 8;

/** The offerings that were opened on this device, the latest first. */
export const useSeenOfferings = createAccountStore<{ ids: string[] }>('seen-offerings', 1, { ids: [] });

export function noteSeen(...seen: string[]): void {
  useSeenOfferings.setState(({ ids }) => ({ ids: [...new Set([...seen, ...ids])].slice(0, MOST_REMEMBERED) }));
}

useSession.subscribe((session, before) => {
  if (session.user && !before.user) noteSeen(...useSeenOfferings.savedFor(GUEST_ID).ids);
});
