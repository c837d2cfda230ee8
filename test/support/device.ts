import type { BrowserContext } from '@playwright/test';
import type { Account } from '../../dev/accounts';

/** Leaves in the browser what signing in as the account leaves or, without one, what "Look around first" does. */
export function rememberSession(
  context: BrowserContext,
  appUrl: string,
  account?: Pick<Account, 'session'>,
  textScale?: number,
): Promise<void> {
  const { user = null, ...tokens } = account?.session ?? {};
  const saved = {
    session: { state: { user, lookingAround: !user }, version: 1 },
    tokens: user && tokens,
    ...(textScale && { 'device-settings': { state: { textScale }, version: 1 } }),
  };
  const localStorage = Object.entries(saved).map(([name, value]) => ({ name, value: JSON.stringify(value) }));
  return context.setStorageState({ cookies: [], origins: [{ origin: appUrl, localStorage }] });
}

/** All that the app has saved in this browser. */
export const keptOn = async (device: BrowserContext) => JSON.stringify(await device.storageState({ indexedDB: true }));
