import type { Handlers } from '../../http/handler';
import { smsPrefixes } from '../notifications/send-message';
import { ensureUser } from '../people/users';
import { redeemCode, sendCode } from './codes';
import { endAllSessions, openSession, refreshSession, signOut } from './sessions';

export const authHandlers = {
  getSignInOptions: (services) => ({ phonePrefixes: smsPrefixes(services) }),
  requestCode: (services, caller, { email = '', phone }) => sendCode(services, caller, phone ?? email),
  async verifyCode(services, caller, { target, code }) {
    await redeemCode(services, caller, target, code);
    return services.transact(async (tx) =>
      openSession(tx, services.settings, await ensureUser(tx, target, caller.language)),
    );
  },
  refreshSession,
  signOut,
  signOutEverywhere: ({ transact }, viewer) => transact((tx) => endAllSessions(tx, viewer.id)),
} satisfies Partial<Handlers>;
