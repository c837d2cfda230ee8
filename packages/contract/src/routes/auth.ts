import { z } from 'zod';
import { byId, email, pageOf, pageQuery, phone, target } from '../fields';
import type { RouteTable } from '../route';
import { session, signedInDevice, signInCode, supportContact } from '../sessions';

const byRefreshToken = z.object({ refreshToken: z.string().max(200) });

export const authRoutes = {
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary:
      "The operator's contact, terms and privacy policy, and the calling codes allowed for SMS. With none, phone sign-in is disabled",
    access: 'public',
    reads: [],
    output: z.object({
      phonePrefixes: z.array(z.string()),
      support: supportContact,
      termsUrl: z.string().optional(),
      privacyUrl: z.string().optional(),
    }),
  },
  requestCode: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Sends a sign-in code to an e-mail address or a phone',
    access: 'public',
    changes: [],
    input: z
      .object({ email: email.optional(), phone: phone.optional() })
      .refine((to) => !to.email !== !to.phone, { path: ['email'], message: 'Send either email or phone' }),
    output: z.object({
      target: z.string(),
      resendAfterSeconds: z.number(),
      /** The SMS gateway got the code and has not yet said that it will deliver it. The code works if it arrives. */
      delayed: z.boolean().optional(),
    }),
    status: 202,
  },
  verifyCode: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Signs in with a code. A new account is a pilgrim',
    access: 'public',
    changes: [],
    input: z.object({ target, code: signInCode }),
    output: session,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchanges a refresh token for new access and refresh tokens',
    access: 'public',
    // So that a session outlasts the wait for an update, and a lost phone still learns that it was signed out.
    whileOutdated: true,
    changes: [],
    input: byRefreshToken,
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'Ends this session',
    access: 'public',
    whileOutdated: true,
    changes: [],
    input: byRefreshToken,
  },
  signOutEverywhere: {
    method: 'POST',
    path: '/auth/logout-all',
    summary: 'Ends every session of the account',
    access: 'user',
    changes: [],
  },
  listSessions: {
    method: 'GET',
    path: '/auth/sessions',
    summary: "The account's active sessions, newest first",
    access: 'user',
    reads: ['sessions'],
    input: pageQuery,
    output: pageOf(signedInDevice),
  },
  endSession: {
    method: 'DELETE',
    path: '/auth/sessions/:id',
    summary: "Ends one of the account's sessions",
    access: 'user',
    changes: ['sessions'],
    input: byId,
  },
} as const satisfies RouteTable;
