import { eq } from 'drizzle-orm';
import { Refusal, type Parsed, type PartnerApplication } from '@sesafar/contract';
import { onlyRow, partners } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import { markQueuesStale, markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { refuseIfInUse } from '../accounts/refuse-if-in-use';
import { refuseIfSuspended } from '../auth/authenticate';
import { notify } from '../notifications/notify';
import { changeUser, lockUser, type UserRow } from '../people/users';

export type PartnerRow = typeof partners.$inferSelect;

export function applyAsPartner(
  { transactOnce }: Services,
  viewer: Viewer,
  application: PartnerApplication,
): Promise<PartnerRow> {
  return transactOnce(async (tx) => {
    const user = await lockUser(tx, viewer.id);
    refuseIfSuspended(user);
    permit(user.role !== 'admin');
    if (user.role === 'partner') throw new Refusal('already_decided', undefined, 'This account has already applied');
    await refuseIfInUse(tx, user.id);
    await changeUser(tx, user.id, { role: 'partner', status: 'pending' });
    // Someone who was refused, or withdrew, applies again on the same row.
    const pending = { ...application, userId: user.id, state: 'pending' as const, note: '', appliedAt: tx.now };
    markQueuesStale(tx);
    markStale(tx, [user.id], ['getPartnerApplication']);
    return onlyRow(
      await tx
        .insert(partners)
        .values(pending)
        .onConflictDoUpdate({ target: partners.userId, set: pending })
        .returning(),
    );
  });
}

export async function getPartnerApplication({ db }: Services, viewer: Viewer): Promise<PartnerRow> {
  return found(await db.select().from(partners).where(eq(partners.userId, viewer.id)));
}

/** A partner's state changes under the lock of their account. */
async function lockPartner(tx: Transaction, id: string): Promise<{ partner: PartnerRow; user: UserRow }> {
  const read = async (): Promise<PartnerRow> => found(await tx.select().from(partners).where(eq(partners.id, id)));
  const user = await lockUser(tx, (await read()).userId);
  return { partner: await read(), user };
}

export function approvePartner(
  { transact }: Services,
  _admin: Viewer,
  { id, note }: Parsed<'approvePartner'>,
): Promise<PartnerRow> {
  return transact(async (tx) => {
    const { partner, user } = await lockPartner(tx, id);
    if (partner.state === 'approved') return partner;
    if (partner.state !== 'pending') throw new Refusal('already_decided', { state: partner.state });
    if (user.status === 'suspended')
      throw new Refusal('already_decided', undefined, 'The account is suspended. Restore it first');

    await changeUser(tx, user.id, { status: 'active' });
    await notify(tx, {
      userIds: [user.id],
      target: '/partner',
      text: (words) => words.partners.approved(partner.companyName, note),
      urgent: true,
    });
    markStale(tx, [user.id], ['getPartnerApplication']);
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
async function endApplication(
  tx: Transaction,
  id: string,
  state: 'refused' | 'withdrawn',
  note: string,
): Promise<PartnerRow> {
  const { partner, user } = await lockPartner(tx, id);
  if (partner.state === state) return partner;
  if (partner.state !== 'pending') throw new Refusal('already_decided', { state: partner.state });

  await changeUser(tx, user.id, { role: 'pilgrim', status: user.status === 'suspended' ? 'suspended' : 'active' });
  if (state === 'refused') {
    await notify(tx, {
      userIds: [user.id],
      target: '/partner/apply',
      text: (words) => words.partners.refused(partner.companyName, note),
      urgent: true,
    });
  }
  markStale(tx, [user.id], ['getPartnerApplication']);
  markQueuesStale(tx);
  return onlyRow(await tx.update(partners).set({ state, note }).where(eq(partners.id, id)).returning());
}

export function refusePartner(
  { transact }: Services,
  _admin: Viewer,
  { id, note }: Parsed<'refusePartner'>,
): Promise<PartnerRow> {
  return transact((tx) => endApplication(tx, id, 'refused', note));
}

export async function withdrawApplication(services: Services, viewer: Viewer): Promise<PartnerRow> {
  const { id } = await getPartnerApplication(services, viewer);
  return services.transact((tx) => endApplication(tx, id, 'withdrawn', ''));
}
