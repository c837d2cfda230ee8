import { z } from 'zod';
import { id, byId, pageOf, pageQuery, target, text } from '../fields';
import type { RouteTable } from '../route';
import { companyAct, companyDetails, ownCompany, registration, staffMember } from '../staff';

const read = { method: 'GET', access: 'partner', confidential: true } as const;
const decision = { method: 'POST', access: 'admin', changes: ['partners', 'offerings'], output: ownCompany } as const;

export const staffRoutes = {
  inviteStaff: {
    method: 'POST',
    path: '/partner/staff',
    summary: 'The owner invites an e-mail address or a phone to work for the company',
    access: 'partner',
    changes: ['staff'],
    input: z.object({ target }),
    output: staffMember,
    creates: true,
  },
  listStaff: {
    ...read,
    path: '/partner/staff',
    summary: "The company's staff and open invitations, for its owner",
    reads: ['staff'],
    input: pageQuery,
    output: pageOf(staffMember),
  },
  listEmployers: {
    ...read,
    path: '/me/employers',
    summary: 'The company that the user works for, and those that have invited them',
    access: 'user',
    reads: ['staff', 'account'],
    input: pageQuery,
    output: pageOf(staffMember),
  },
  acceptStaffInvitation: {
    method: 'POST',
    path: '/partner/staff/:id/accept',
    summary: 'Joins the company. The account gains its console, and keeps its own orders and wallet',
    access: 'user',
    changes: ['staff', 'account', 'partners', 'orders'],
    input: byId,
    output: staffMember,
  },
  removeStaff: {
    method: 'DELETE',
    path: '/partner/staff/:id',
    summary: 'The owner removes someone or withdraws an invitation, or that person leaves or declines',
    access: 'user',
    changes: ['staff', 'account'],
    input: byId,
  },
  listCompanyActs: {
    ...read,
    path: '/partner/activity',
    summary: "The company's activity log, newest first, for its owner",
    reads: ['staff', 'offerings', 'roster', 'partners'],
    input: pageQuery,
    output: pageOf(companyAct),
  },

  getCompany: {
    ...read,
    path: '/partner/company',
    summary: "The company's details, and any change that waits for an admin",
    reads: ['partners'],
    output: ownCompany,
  },
  updateCompany: {
    method: 'PATCH',
    path: '/partner/company',
    summary: "The owner corrects the company's details. A new name or licence number waits for an admin",
    access: 'partner',
    changes: ['partners', 'orders'],
    input: companyDetails.partial(),
    output: ownCompany,
  },
  approveCompanyChange: {
    ...decision,
    path: '/admin/partners/:id/change/approve',
    summary: "Approves a company's new name and licence number",
    input: registration.extend({ id }),
    once: true,
  },
  refuseCompanyChange: {
    ...decision,
    path: '/admin/partners/:id/change/refuse',
    summary: 'Refuses a new name or licence number, with a reason',
    input: registration.extend({ id, note: text(1000) }),
    once: true,
  },
} as const satisfies RouteTable;
