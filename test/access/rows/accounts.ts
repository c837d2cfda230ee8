import { aCrash } from '../../support/crashes';
import { newEmail } from '../../support/given';
import { all, anyone, bookers, except, idOf, row, users } from '../row';
import type { Scene } from '../scene';

const newSession = async ({ given }: Scene) => ({ refreshToken: (await given.pilgrim()).session.refreshToken });

export const accountRows = [
  row('getHealth', anyone),
  row('getLiveness', anyone),
  row('getSignInOptions', anyone),
  row('reportCrash', anyone, () => aCrash()),
  row('requestCode', anyone, () => ({ email: newEmail() })),
  row('verifyCode', anyone, (s) => s.fresh.code()),
  row('refreshSession', anyone, newSession),
  row('signOut', anyone, newSession),
  row('signOutEverywhere', users, undefined, { alone: true }),
  row('listSessions', users),
  row('endSession', ['owner'], (s) => idOf(s.fresh.session())),
  row('getMe', users),
  row('updateMe', users, () => ({ birthDate: '1970-08-17' })),
  row('changeContact', users, (s) => s.fresh.code(), { alone: true }),
  row('removePhone', users, (s) => s.fresh.adminsPhone()),
  row('downloadMyData', users),
  row('deleteMe', except(users, ...bookers, 'partner'), undefined, {
    alone: true,
    but: all([...bookers, 'partner'], '409 account_in_use'),
  }),
  row('listNotifications', users),
  row('countUnreadNotifications', users),
  row('markNotificationsRead', users, () => ({ ids: [1] })),
];
