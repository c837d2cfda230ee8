import type { Handlers } from '../../http/handler';
import { listCompanyActs } from './company-acts';
import { approveCompanyChange, getCompany, refuseCompanyChange, updateCompany } from './company-details';
import { acceptStaffInvitation, inviteStaff } from './invitations';
import { listEmployers, listStaff, removeStaff } from './members';

export const staffHandlers = {
  inviteStaff,
  listStaff,
  listEmployers,
  acceptStaffInvitation,
  removeStaff,
  listCompanyActs,
  getCompany,
  updateCompany,
  approveCompanyChange,
  refuseCompanyChange,
} satisfies Partial<Handlers>;
