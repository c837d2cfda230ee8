import { isRefusal, type Session } from '@sesafar/contract';
import type { AppServices } from '@/contexts/services';
import type { Tokens } from '@/platform/types/token-store';
import { beginSession, currentAccountId, endSession, expireSession, useSession } from '@/stores/session';
import { wipeAccountStorage } from './account-storage';
import { currentLanguage } from './i18n';

export interface Auth {
  accessToken: () => Promise<string | undefined>;
  /** Runs `call` with the access token, and once more with a new one if the server says that it has expired. */
  withToken: <Result>(call: (token: string | undefined) => Promise<Result>) => Promise<Result>;
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createAuth({ serverLink, tokenStore, privateFiles }: AppServices): Auth {
  let renewal: Promise<string | undefined> | undefined;

  async function accessToken(): Promise<string | undefined> {
    // The iOS keychain outlives an uninstall, so tokens count only beside a saved user.
    return useSession.getState().user ? (await tokenStore.read())?.accessToken : undefined;
  }

  /** Only the server's own 401 ends the session. Any other failure is thrown, and the next request tries again. */
  async function renew(refused: string | undefined): Promise<string | undefined> {
    const accountId = currentAccountId();
    const saved = await tokenStore.read();
    if (saved && saved.accessToken !== refused) return saved.accessToken;

    const renewed = saved && (await exchange(saved.refreshToken));
    if (accountId !== currentAccountId()) return undefined;
    if (renewed) await tokenStore.write(renewed);
    else await tokenStore.clear().then(expireSession);
    return renewed?.accessToken;
  }

  async function exchange(refreshToken: string): Promise<Tokens | null> {
    try {
      const next = await serverLink.request('refreshSession', { refreshToken }, { language: currentLanguage() });
      return { accessToken: next.accessToken, refreshToken: next.refreshToken };
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) return null;
      throw error;
    }
  }

  return {
    accessToken,

    async withToken(call) {
      const userId = useSession.getState().user?.id;
      const token = await accessToken();
      try {
        return await call(token);
      } catch (error) {
        // One account's request must never be sent again as the account that came after it.
        if (!isRefusal(error, 'unauthorized') || userId !== currentAccountId()) throw error;
        renewal ??= tokenStore.exclusively(() => renew(token)).finally(() => (renewal = undefined));
        const renewed = await renewal;
        if (!renewed) throw error;
        return call(renewed);
      }
    },

    async signIn({ user, accessToken, refreshToken }) {
      await tokenStore.write({ accessToken, refreshToken });
      beginSession(user);
    },

    async signOut() {
      const accountId = currentAccountId();
      // A keystore that can no longer be read must not keep anyone signed in.
      const saved = await tokenStore.read().catch(() => null);
      endSession();
      await Promise.all([tokenStore.clear(), wipeAccountStorage(accountId), privateFiles(accountId).wipe()]);
      if (!saved) return;
      // Signing out works offline too: the device has forgotten the token, and the server lets it lapse.
      serverLink
        .request('signOut', { refreshToken: saved.refreshToken }, { language: currentLanguage() })
        .catch(() => undefined);
    },
  };
}
