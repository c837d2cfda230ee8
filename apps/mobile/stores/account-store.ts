import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';
import { accountStorage } from '@/lib/account-storage';
import { accountIdOf, currentAccountId, useSession } from './session';

/** `restored` turns true once the saved state has been read. Wait for it before copying the state into a form. */
type Restorable<State> = State & { restored: boolean };

/** Whatever cannot be read back counts as never saved, or the store would wait for it for ever. */
export function stateStorage<State>(accountId: string): PersistStorage<State> | undefined {
  const storage = createJSONStorage<State>(() => accountStorage(accountId));
  return storage && { ...storage, getItem: (name) => Promise.resolve(storage.getItem(name)).catch(() => null) };
}

/**
 * A persisted store that always holds the current account's state. Signing out wipes it, and an expired
 * session keeps it for that account's return. What an older release saved is kept, and new fields start
 * as in `initial`. When a field changes shape, raise `version` and convert it in `migrate`.
 */
export function createAccountStore<State extends object>(
  name: string,
  version: number,
  initial: State,
  migrate: (saved: unknown, savedVersion: number) => Partial<State> = (saved) => saved as Partial<State>,
): UseBoundStore<StoreApi<Restorable<State>>> {
  const blank: Restorable<State> = { ...initial, restored: false };

  const store = create<Restorable<State>>()(
    persist(() => blank, {
      name,
      version,
      storage: stateStorage<Restorable<State>>(currentAccountId()),
      migrate: (saved, savedVersion) => ({ ...blank, ...migrate(saved, savedVersion) }),
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined), restored: true }),
    }),
  );

  useSession.subscribe((session, before) => {
    if (accountIdOf(session) === accountIdOf(before)) return;
    // Emptied while still on the last account's storage, which takes no more writes.
    store.setState(blank, true);
    store.persist.setOptions({ storage: stateStorage(currentAccountId()) });
    void store.persist.rehydrate();
  });

  return store;
}
