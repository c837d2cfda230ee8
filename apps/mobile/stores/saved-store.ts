import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type StorageValue } from 'zustand/middleware';
import { deviceStorage, whenRestored } from '@/lib/device-storage';

export type SavedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;
export type Migrate<State> = (saved: unknown, savedVersion: number) => Partial<State>;

/** What was cut short while it was being written counts as never saved. */
export function readSaved<State>(key: string): StorageValue<Partial<State>> | null {
  try {
    return JSON.parse(deviceStorage.getItem(key) ?? 'null') as StorageValue<Partial<State>> | null;
  } catch {
    return null;
  }
}

/**
 * A store that is kept on the device, under the key that `keyOf` gives at the time. What an older release saved is
 * kept, and new fields start as in `initial`. When a field changes shape, raise `version` and convert it in `migrate`.
 */
export function createSavedStore<State extends object>(
  keyOf: () => string,
  version: number,
  initial: State,
  migrate: Migrate<State> = (saved) => saved as Partial<State>,
): SavedStore<State> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initial, {
      name: 'unused',
      version,
      migrate,
      merge: (saved) => ({ ...initial, ...(saved as Partial<State> | undefined) }),
      skipHydration: true,
      storage: {
        getItem: () => readSaved(keyOf()),
        setItem: (_name, value) => deviceStorage.setItem(keyOf(), JSON.stringify(value)),
        removeItem: () => deviceStorage.removeItem(keyOf()),
      },
    }),
  );
  whenRestored(() => void store.persist.rehydrate());
  return store;
}
