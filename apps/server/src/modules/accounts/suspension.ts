import { and, asc, eq, sql } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { partners, users } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { markStale, userRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct } from '../audit/record-act';
import { endSuspendedPartnersOrders, releaseHoldsOf } from '../orders/end-holds';
import { accountsOfCompany, staffIdsOf } from '../people/company-accounts';
import { changeUser, isActiveAdmin, lockUser, readUser } from '../people/users';

/** Locks every admin, so that two cannot remove each other at once. Call it before locking any one account. */
export async function refuseIfLastAdmin(tx: Transaction, userId: string): Promise<void> {
  const admins = await tx
    .select({ id: users.id })
    .from(users)
    .where(isActiveAdmin)
    .orderBy(asc(users.id))
    .for('no key update');
  if (admins.length === 1 && admins[0]?.id === userId) throw new Refusal('last_admin');
}

/** A partner and their account are suspended and restored together. Gives whether that changed anything. */
export async function setSuspended(
  tx: Transaction,
  userId: string,
  suspended: boolean,
  note: string,
): Promise<boolean> {
  if (suspended) await refuseIfLastAdmin(tx, userId);
  const before = await lockUser(tx, userId);
  if (suspended === (before.status === 'suspended')) return false;
  const [from, to] = suspended ? (['approved', 'suspended'] as const) : (['suspended', 'approved'] as const);
  const [company] = await tx
    .update(partners)
    .set({ state: to, note })
    .where(and(eq(partners.userId, userId), eq(partners.state, from)))
    .returning({ id: partners.id, staffIdsBefore: staffIdsOf(sql`partners.id`) });
  // Its staff lose the console with it, and regain it with it.
  for (const id of company?.staffIdsBefore ?? []) tx.realtime.disconnect(userRoom(id));
  if (company) markStale(tx, await accountsOfCompany(tx, company.id), 'account');
  const applying = await tx.$count(partners, and(eq(partners.userId, userId), eq(partners.state, 'pending')));
  await changeUser(tx, userId, { status: suspended ? 'suspended' : applying ? 'pending' : 'active' });
  if (suspended) tx.realtime.disconnect(userRoom(userId));
  return true;
}

export async function updateUser(
  services: Services,
  admin: Viewer,
  { id, status, walletEnabled, note }: Parsed<'updateUser'>,
): Promise<Answer<'updateUser'>> {
  const user = await services.transact(async (tx) => {
    const newStatus = status && (await setSuspended(tx, id, status === 'suspended', note)) && { status };
    const newWallet = walletEnabled === !(await lockUser(tx, id)).walletEnabled && { walletEnabled };
    if (newWallet) await changeUser(tx, id, { walletEnabled, walletDisabledAt: walletEnabled ? null : tx.now });
    if (newStatus || newWallet)
      await recordAct(tx, admin, 'updateUser', { subjectId: id, aboutId: id, note, ...newStatus, ...newWallet });
    return readUser(tx, id);
  });
  if (status === 'suspended')
    await (user.role === 'partner' && !user.staff
      ? endSuspendedPartnersOrders(services)
      : releaseHoldsOf(services, id));
  return user;
}
