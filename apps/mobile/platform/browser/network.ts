import type { Network } from '../types/network';

export const network: Network = {
  watch(onChange) {
    const report = (): void => onChange(navigator.onLine);
    const listening = new AbortController();
    addEventListener('online', report, { signal: listening.signal });
    addEventListener('offline', report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },
};
