import { isRefusal, type Session } from '@sesafar/contract';
import type { AppServices } from '@/contexts/services';
import type { Tokens } from '@/platform/types/token-store';
import { beginSession, currentAccountId, endSession, expireSession, useSession } from '@/stores/session';
import { wipeAccounts } from './account-storage';
import { fromThisDevice } from './this-device';

export interface Auth {
  accessToken: () => Promise<string | undefined>;
  /** Runs `call` with the access token, and once more with a new one if the server says that it has expired. */
  withToken: <Result>(call: (token: string | undefined) => Promise<Result>) => Promise<Result>;
  /** Wipes whatever another account has left on the device. */
  signIn: (session: Session) => Promise<void>;
  signOut: () => Promise<void>;
  /** Ends a session that this device was given and will not use. */
  giveUp: (tokens: Tokens) => void;
  /** Wipes the device if the session that ran out here has since been ended. */
  checkExpired: () => Promise<void>;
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

    const outcome = await exchange(saved);
    if (accountId !== currentAccountId()) return undefined;
    // The tokens of a session that ran out are kept, to ask with later whether it has been ended.
    if (outcome === 'expired') return void expireSession();
    if (outcome === 'ended') return void (await leave({ elsewhere: true }));
    await tokenStore.write(outcome);
    return outcome.accessToken;
  }

  async function exchange(saved: Tokens | null): Promise<Tokens | 'expired' | 'ended'> {
    if (!saved) return 'expired';
    try {
      const next = await serverLink.request('refreshSession', { refreshToken: saved.refreshToken }, fromThisDevice());
      return { accessToken: next.accessToken, refreshToken: next.refreshToken };
    } catch (error) {
      if (isRefusal(error, 'unauthorized')) return error.details?.ended ? 'ended' : 'expired';
      throw error;
    }
  }

  async function leave(how?: { elsewhere: boolean }): Promise<void> {
    const { user, expiredUserId } = useSession.getState();
    endSession(how);
    await Promise.all([tokenStore.clear(), wipeAccounts(privateFiles, user?.id ?? expiredUserId)]);
  }

  /** It works offline too: the device has forgotten the token, and the server lets it lapse. */
  function giveUp({ refreshToken }: Tokens): void {
    serverLink.request('signOut', { refreshToken }, fromThisDevice()).catch(() => undefined);
  }

  return {
    accessToken,
    giveUp,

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
      const { expiredUserId } = useSession.getState();
      await tokenStore.write({ accessToken, refreshToken });
      beginSession(user);
      await wipeAccounts(privateFiles, expiredUserId);
    },

    async signOut() {
      // A keystore that can no longer be read must not keep anyone signed in.
      const saved = await tokenStore.read().catch(() => null);
      await leave();
      if (saved) giveUp(saved);
    },

    async checkExpired() {
      const { expiredUserId } = useSession.getState();
      const ended = expiredUserId && (await exchange(await tokenStore.read())) === 'ended';
      if (ended && expiredUserId === useSession.getState().expiredUserId) await leave({ elsewhere: true });
    },
  };
}
