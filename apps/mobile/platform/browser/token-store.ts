import type { Tokens, TokenStore } from '../types/token-store';

const KEY = 'tokens';

export const tokenStore: TokenStore = {
  read: () => Promise.resolve(JSON.parse(localStorage.getItem(KEY) ?? 'null') as Tokens | null),
  write(tokens) {
    localStorage.setItem(KEY, JSON.stringify(tokens));
    return Promise.resolve();
  },
  clear() {
    localStorage.removeItem(KEY);
    return Promise.resolve();
  },
  // Browsers withhold locks from a page opened by plain HTTP across a local network.
  exclusively: async (task) => await (isSecureContext ? navigator.locks.request(KEY, task) : task()),
  watch(onChange) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key) onChange(key);
    };
    addEventListener('storage', onStorage);
    return () => removeEventListener('storage', onStorage);
  },
};
