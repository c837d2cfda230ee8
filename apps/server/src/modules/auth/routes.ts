import type { Handlers } from '../../http/handler';
import { sendCode } from './codes';
import { endAllSessions, endSession, signOut } from './end-sessions';
import { listSessions, refreshSession } from './sessions';
import { getSignInOptions, verifyCode } from './sign-in';

export const authHandlers = {
  getSignInOptions,
  requestCode: (services, caller, { email = '', phone }) => sendCode(services, caller, phone ?? email),
  verifyCode,
  refreshSession,
  signOut,
  signOutEverywhere: ({ transact }, viewer) => transact((tx) => endAllSessions(tx, viewer)),
  listSessions,
  endSession,
} satisfies Partial<Handlers>;
