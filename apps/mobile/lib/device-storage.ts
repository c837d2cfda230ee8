import AsyncStorage from '@react-native-async-storage/async-storage';

/** Saved answers are large, and are read only for the account in use. */
export const SAVED_QUERIES = 'queries';

let copy: Map<string, string> | undefined;
const readers: (() => void)[] = [];

function saved(): Map<string, string> {
  if (!copy) throw new Error("A store was used before the device's storage had been read");
  return copy;
}

/**
 * What the stores have saved, from a copy in memory. A store is therefore whole from the moment that it is made,
 * however late its module is loaded.
 */
export const deviceStorage = {
  getItem: (key: string): string | null => saved().get(key) ?? null,
  setItem(key: string, value: string): Promise<void> {
    saved().set(key, value);
    return AsyncStorage.setItem(key, value);
  },
  removeItem(key: string): Promise<void> {
    saved().delete(key);
    return AsyncStorage.removeItem(key);
  },
};

/** Brings the copy up to date. Whatever cannot be read counts as never saved, so that the app always starts. */
export async function readDevice(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys().catch(() => []);
  const fresh = new Map<string, string>();
  await Promise.allSettled(
    keys
      .filter((key) => !key.endsWith(`.${SAVED_QUERIES}`))
      .map((key) => AsyncStorage.getItem(key).then((value) => value && fresh.set(key, value))),
  );
  copy = fresh;
}

/** Nothing is drawn or sent until this has resolved. */
export async function restoreDevice(): Promise<void> {
  await readDevice();
  for (const read of readers) read();
}

export function whenRestored(read: () => void): void {
  readers.push(read);
  if (copy) read();
}
