import { accountKey } from '@/lib/account-storage';
import { createSavedStore, type Migrate, readSaved, type SavedStore } from './saved-store';
import { accountIdOf, currentAccountId, useSession } from './session';

type AccountStore<State> = SavedStore<State> & {
  /** For an account whose session has run out. */
  savedFor: (accountId: string) => State;
};

/**
 * A saved store that always holds the current account's state. Signing out wipes it, and a session that runs out
 * keeps it for that account's return.
 */
export function createAccountStore<State extends object>(
  name: string,
  version: number,
  initial: State,
  migrate?: Migrate<State>,
): AccountStore<State> {
  // Named first, so that the session is made and restored before this store asks it whose state to read.
  useSession.subscribe((session, before) => {
    if (accountIdOf(session) !== accountIdOf(before)) void store.persist.rehydrate();
  });
  const store = createSavedStore(() => accountKey(currentAccountId(), name), version, initial, migrate);
  return Object.assign(store, {
    savedFor: (accountId: string) => ({ ...initial, ...readSaved<State>(accountKey(accountId, name))?.state }),
  });
}
