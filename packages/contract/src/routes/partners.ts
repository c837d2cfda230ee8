import { byId, id, optionalText, pageOf, pageQuery, text } from '../fields';
import { review } from '../offerings';
import { partner, partnerApplication, partnerPage } from '../partners';
import type { RouteTable } from '../route';

export const partnersRoutes = {
  getPartnerPage: {
    method: 'GET',
    path: '/partners/:id',
    summary: "A partner's licence and record. `listOfferings` takes its id as `partnerId`",
    access: 'public',
    reads: ['partners', 'reviews'],
    input: byId,
    output: partnerPage,
  },
  listPartnerReviews: {
    method: 'GET',
    path: '/partners/:id/reviews',
    summary: "The reviews of all of a partner's offerings, newest first",
    access: 'public',
    reads: ['reviews'],
    input: pageQuery.extend({ id }),
    output: pageOf(review),
  },
  applyAsPartner: {
    method: 'POST',
    path: '/partner/application',
    summary: 'Applies to become a partner. The account is pending until an admin decides',
    access: 'user',
    changes: ['partners', 'account'],
    input: partnerApplication,
    output: partner,
    creates: true,
  },
  getPartnerApplication: {
    method: 'GET',
    path: '/partner/application',
    summary: "The user's partner application and its status",
    access: 'user',
    reads: ['partners'],
    output: partner,
  },
  withdrawApplication: {
    method: 'POST',
    path: '/partner/application/withdraw',
    summary: 'Withdraws a pending application. The account becomes a pilgrim again',
    access: 'user',
    changes: ['partners', 'account'],
    output: partner,
  },
  approvePartner: {
    method: 'POST',
    path: '/admin/partners/:id/approve',
    summary: 'Approves an application whose licence has been checked, or restores a suspended partner',
    access: 'admin',
    changes: ['partners', 'account'],
    input: byId.extend({ note: optionalText(1000).default('') }),
    output: partner,
  },
  refusePartner: {
    method: 'POST',
    path: '/admin/partners/:id/refuse',
    summary: 'Refuses an application, with a reason. The account is a pilgrim again, and may apply anew',
    access: 'admin',
    changes: ['partners', 'account'],
    input: byId.extend({ note: text(1000) }),
    output: partner,
  },
  suspendPartner: {
    method: 'POST',
    path: '/admin/partners/:id/suspend',
    summary: "Hides a partner's offerings, cancels their unpaid holds and rejects their paid orders",
    access: 'admin',
    changes: ['partners', 'account', 'offerings', 'orders'],
    input: byId.extend({ note: optionalText(1000).default('') }),
    output: partner,
  },
} as const satisfies RouteTable;
