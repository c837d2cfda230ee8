import { eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, partners } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { found } from '../../http/records';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { setSuspended } from '../accounts/suspension';
import { recordAct, type Deed } from '../audit/record-act';
import { notify } from '../notifications/notify';
import { endSuspendedPartnersOrders } from '../orders/end-holds';
import { changeUser, lockUser, type UserRow } from '../people/users';

export type PartnerRow = typeof partners.$inferSelect;

async function readPartner(tx: Transaction, id: string): Promise<PartnerRow> {
  return found(await tx.select().from(partners).where(eq(partners.id, id)));
}

/** A partner's state changes under the lock of their account. */
async function lockPartner(tx: Transaction, id: string): Promise<{ partner: PartnerRow; user: UserRow }> {
  const user = await lockUser(tx, (await readPartner(tx, id)).userId);
  return { partner: await readPartner(tx, id), user };
}

const deedOn = ({ id, userId, companyName }: PartnerRow, note: string): Deed => ({
  subjectId: id,
  aboutId: userId,
  label: companyName,
  holderName: companyName,
  note,
});

export function approvePartner(
  { transact }: Services,
  admin: Viewer,
  { id, note }: Parsed<'approvePartner'>,
): Promise<PartnerRow> {
  return transact(async (tx) => {
    const { partner, user } = await lockPartner(tx, id);
    if (partner.state === 'approved') return partner;
    if (partner.state === 'suspended') {
      await setSuspended(tx, user.id, false, note);
      await recordAct(tx, admin, 'approvePartner', { ...deedOn(partner, note), status: 'active' });
      return readPartner(tx, id);
    }
    if (partner.state !== 'pending') throw new Refusal('already_decided', { state: partner.state });
    if (user.status === 'suspended') throw new Refusal('applicant_suspended');

    await changeUser(tx, user.id, { status: 'active' });
    await recordAct(tx, admin, 'approvePartner', deedOn(partner, note));
    notify(tx, {
      userIds: [user.id],
      target: '/partner',
      text: (words) => words.partners.approved(partner.companyName, note),
      urgent: true,
    });
    markStale(tx, [user.id], 'partners');
    return onlyRow(
      await tx
        .update(partners)
        .set({ state: 'approved', note, verifiedAt: tx.now })
        .where(eq(partners.id, id))
        .returning(),
    );
  });
}

/** Makes an applicant a pilgrim again. */
export async function endApplication(
  tx: Transaction,
  actor: Viewer,
  id: string,
  state: 'refused' | 'withdrawn',
  note: string,
): Promise<PartnerRow> {
  const { partner, user } = await lockPartner(tx, id);
  if (partner.state === state) return partner;
  if (partner.state !== 'pending') throw new Refusal('already_decided', { state: partner.state });

  await changeUser(tx, user.id, { role: 'pilgrim', status: user.status === 'suspended' ? 'suspended' : 'active' });
  if (state === 'refused') {
    await recordAct(tx, actor, 'refusePartner', deedOn(partner, note));
    notify(tx, {
      userIds: [user.id],
      target: '/partner/apply',
      text: (words) => words.partners.refused(partner.companyName, note),
      urgent: true,
    });
  }
  markStale(tx, [user.id], 'partners');
  markStaleForAdmins(tx, 'partners');
  return onlyRow(await tx.update(partners).set({ state, note }).where(eq(partners.id, id)).returning());
}

export function refusePartner(
  { transact }: Services,
  admin: Viewer,
  { id, note }: Parsed<'refusePartner'>,
): Promise<PartnerRow> {
  return transact((tx) => endApplication(tx, admin, id, 'refused', note));
}

export async function suspendPartner(
  services: Services,
  admin: Viewer,
  { id, note }: Parsed<'suspendPartner'>,
): Promise<PartnerRow> {
  const partner = await services.transact(async (tx) => {
    const before = await readPartner(tx, id);
    const { userId, state } = before;
    if (state !== 'approved' && state !== 'suspended')
      throw new Refusal('already_decided', { state }, 'Only an approved partner can be suspended');
    if (await setSuspended(tx, userId, true, note)) await recordAct(tx, admin, 'suspendPartner', deedOn(before, note));
    return readPartner(tx, id);
  });
  await endSuspendedPartnersOrders(services);
  return partner;
}
