import { Refusal, type PartnerApplication } from '@sesafar/contract';
import { onlyRow, partners } from '@sesafar/database';
import type { Viewer } from '../../http/handler';
import { findById, permit } from '../../http/records';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import { refuseIfInUse } from '../accounts/refuse-if-in-use';
import { refuseIfSuspended } from '../auth/authenticate';
import { leaveEmployer } from '../people/company-accounts';
import { changeUser, lockUser, readUser } from '../people/users';
import { endApplication, type PartnerRow } from './decisions';

export async function applyAsPartner(
  services: Services,
  viewer: Viewer,
  application: PartnerApplication,
): Promise<PartnerRow> {
  const { id } = await services.transactOnce(async (tx) => {
    const user = await lockUser(tx, viewer.id);
    refuseIfSuspended(user);
    permit(user.role !== 'admin');
    if ((await readUser(tx, user.id)).role === 'partner')
      throw new Refusal('already_decided', undefined, 'This account has already applied, or works for a partner');
    await refuseIfInUse(tx, user.id);
    await leaveEmployer(tx, user.id);
    await changeUser(tx, user.id, { role: 'partner', status: 'pending' });
    // Someone who was refused, or withdrew, applies again on the same row.
    const pending = { ...application, userId: user.id, state: 'pending' as const, note: '', appliedAt: tx.now };
    markStaleForAdmins(tx, 'partners');
    return onlyRow(
      await tx
        .insert(partners)
        .values(pending)
        .onConflictDoUpdate({ target: partners.userId, set: pending })
        .returning(),
    );
  });
  return findById(services.db, partners, id);
}

export async function getPartnerApplication({ db }: Services, viewer: Viewer): Promise<PartnerRow> {
  if (!viewer.partnerId) throw new Refusal('not_found');
  return findById(db, partners, viewer.partnerId);
}

export async function withdrawApplication(services: Services, viewer: Viewer): Promise<PartnerRow> {
  const { id } = await getPartnerApplication(services, viewer);
  return services.transact((tx) => endApplication(tx, viewer, id, 'withdrawn', ''));
}
