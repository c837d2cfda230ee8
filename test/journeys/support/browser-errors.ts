import type { BrowserContext } from '@playwright/test';

/** Chromium itself logs a refusal from the API and a request made offline. The app shows both to its user. */
export const REFUSED_OR_OFFLINE = /the server responded with a status of 4\d\d(?!.*\.\w+\)$)|ERR_INTERNET_DISCONNECTED/;

export function watchErrors(device: BrowserContext, seen: string[]): void {
  device.on('weberror', (thrown) => seen.push(thrown.error().stack || String(thrown.error())));
  device.on(
    'console',
    (message) => message.type() === 'error' && seen.push(`${message.text()} (${message.location().url})`),
  );
}
