import type { Handlers } from '../../http/handler';
import { applyAsPartner, getPartnerApplication, withdrawApplication } from './application';
import { approvePartner, refusePartner, suspendPartner } from './decisions';
import { getPartnerPage, listPartnerReviews } from './partner-page';

export const partnersHandlers = {
  applyAsPartner,
  getPartnerApplication,
  withdrawApplication,
  approvePartner,
  refusePartner,
  suspendPartner,
  getPartnerPage,
  listPartnerReviews,
} satisfies Partial<Handlers>;
