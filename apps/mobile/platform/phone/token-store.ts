import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenStore } from '../types/token-store';

const KEY = 'tokens';
// Readable while the screen is locked, so that an upload can finish, and never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY, options)) ?? 'null') as Tokens | null,
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens), options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
  exclusively: (task) => task(),
};
