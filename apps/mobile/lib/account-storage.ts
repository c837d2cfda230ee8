import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PrivateFiles } from '@/platform/types/private-files';
import { currentAccountId, GUEST_ID } from '@/stores/session';
import { deviceStorage } from './device-storage';

interface AccountStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export const accountKey = (accountId: string, name: string): string => `account.${accountId}.${name}`;
const ownerOf = (key: string): string | undefined => /^account\.([^.]+)\./.exec(key)?.[1];

/** One account's corner of AsyncStorage, for what is too large to be read at every start. */
export function accountStorage(accountId: string): AccountStorage {
  return {
    getItem: (name) => AsyncStorage.getItem(accountKey(accountId, name)),
    removeItem: (name) => AsyncStorage.removeItem(accountKey(accountId, name)),
    async setItem(name, value) {
      // A throttled write can come after sign-out, and would put back what was just wiped.
      if (accountId === currentAccountId()) await AsyncStorage.setItem(accountKey(accountId, name), value);
    },
  };
}

/** Removes the records and files of the account that has just left, and of any other but the one in use. */
export async function wipeAccounts(privateFiles: PrivateFiles, leaverId: string | null): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const accountId of new Set([leaverId, ...keys.map(ownerOf)])) {
    if (!accountId || accountId === GUEST_ID || accountId === currentAccountId()) continue;
    const theirs = keys.filter((key) => ownerOf(key) === accountId);
    await Promise.all([privateFiles(accountId).wipe(), ...theirs.map(deviceStorage.removeItem)]);
  }
}
