import AsyncStorage from '@react-native-async-storage/async-storage';
import { currentAccountId } from '@/stores/session';

interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

const prefixOf = (accountId: string): string => `account.${accountId}.`;

/** One account's corner of AsyncStorage. */
export function accountStorage(accountId: string): AccountStorage {
  const prefix = prefixOf(accountId);
  return {
    getItem: (key) => AsyncStorage.getItem(prefix + key),
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    async setItem(key, value) {
      // A throttled write can come after sign-out, and would put back what was just wiped.
      if (accountId === currentAccountId()) await AsyncStorage.setItem(prefix + key, value);
    },
  };
}

export async function wipeAccountStorage(accountId: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(
    keys.filter((key) => key.startsWith(prefixOf(accountId))).map((key) => AsyncStorage.removeItem(key)),
  );
}
