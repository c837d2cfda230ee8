import { MAX_TOPUP_IDR } from '@sesafar/rules';
import type { Given } from '../support/given';
import { hire } from '../support/staff';

/** Each is named for what they are to the owner, whose records the table asks for, or to the owner's partner. */
export const callers = [
  'owner',
  'member',
  'bookingMember',
  'revokedMember',
  'stranger',
  'partner',
  'staff',
  'removedStaff',
  'otherPartner',
  'applicant',
  'admin',
  'suspended',
  'guest',
] as const;
export type Caller = (typeof callers)[number];

export const application = { companyName: 'Safar Barokah', licenseNo: 'U.002/2026', category: 'hotel' } as const;

export async function gatherCast(given: Given) {
  const owner = await given.pilgrim({ toppedUpIdr: MAX_TOPUP_IDR });
  const relative = (canBook: boolean) => given.member(owner, { canBook, toppedUpIdr: 1_000_000 });
  const [following, booking, revoked] = [await relative(false), await relative(true), await relative(true)];
  // An extra can be bought many times over, and completed before its dates.
  const partner = await given.partner({ category: 'extra' });
  const clerk = async () => hire(partner, await given.pilgrim({ name: 'Fitri Handayani', toppedUpIdr: 1_000_000 }));
  const cast = {
    owner,
    member: following.member,
    bookingMember: booking.member,
    revokedMember: revoked.member,
    stranger: await given.pilgrim({ toppedUpIdr: 1_000_000 }),
    partner,
    staff: await clerk(),
    removedStaff: await clerk(),
    otherPartner: await given.partner({ category: 'package' }),
    applicant: await given.pilgrim(),
    admin: await given.admin(),
    suspended: await given.admin(),
  };
  await owner.revokeFamilyLink({ id: revoked.link.id });
  await partner.removeStaff({ id: cast.removedStaff.staffId });
  await cast.applicant.applyAsPartner(application);
  await cast.admin.updateUser({ id: cast.suspended.id, status: 'suspended' });
  return cast;
}

export type Cast = Awaited<ReturnType<typeof gatherCast>>;
