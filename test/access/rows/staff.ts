import { newEmail } from '../../support/given';
import { admin, idOf, notStaff, partners, row, users } from '../row';
import type { Scene } from '../scene';

const invitation = (s: Scene) => idOf(s.partner.inviteStaff({ target: s.stranger.email }));

async function waitingChange({ otherPartner }: Scene) {
  const { id, licenseNo } = await otherPartner.getCompany();
  return { id, ...(await otherPartner.updateCompany({ licenseNo: `${licenseNo}B` })).change! };
}

export const staffRows = [
  row('inviteStaff', partners, () => ({ target: newEmail() }), notStaff),
  row('listStaff', partners, undefined, notStaff),
  row('listEmployers', users),
  row('acceptStaffInvitation', ['staff'], (s) => ({ id: s.staff.staffId })),
  row('acceptStaffInvitation', [], (s) => ({ id: s.removedStaff.staffId }), {
    of: 'after removal',
    but: { removedStaff: '409 invitation_ended' },
  }),
  row('removeStaff', ['partner', 'stranger'], invitation, notStaff),
  row('listCompanyActs', partners, undefined, notStaff),
  row('getCompany', partners),
  row('updateCompany', partners, () => ({ about: 'Melayani jemaah sejak 2009.' }), notStaff),
  row('approveCompanyChange', admin, waitingChange),
  row('refuseCompanyChange', admin, async (s) => ({ ...(await waitingChange(s)), note: 'Tidak terdaftar' })),
];
