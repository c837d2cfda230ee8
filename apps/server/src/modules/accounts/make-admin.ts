import { eq } from 'drizzle-orm';
import { isRefusal } from '@sesafar/contract';
import { auditEntries, sessions } from '@sesafar/database';
import { languages } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { endSessions } from '../auth/end-sessions';
import { leaveEmployer } from '../people/company-accounts';
import { changeUser, ensureUser, lockUser } from '../people/users';
import { refuseIfInUse } from './refuse-if-in-use';

/** Gives the admin role to the account with this e-mail address or phone, which is made if there is none. No route calls it. */
export async function makeAdmin(tx: Transaction, target: string): Promise<void> {
  const { id, role, status } = await lockUser(tx, await ensureUser(tx, target, languages[0]));
  if (role === 'admin' && status === 'active') return;
  if (role === 'partner') throw new Error(`${target} is a partner's account. Use another address or phone.`);
  await refuseIfInUse(tx, id).catch((error: unknown) => {
    throw isRefusal(error)
      ? new Error(`${target} has an open order, refund or balance. Use another address or phone.`)
      : error;
  });

  await leaveEmployer(tx, id);
  await changeUser(tx, id, { role: 'admin', status: 'active' });
  // A pilgrim's session lasts far longer than an admin's may.
  await endSessions(tx, eq(sessions.userId, id));
  await tx.insert(auditEntries).values({ actorId: id, aboutId: id, action: 'makeAdmin', at: tx.now });
}
