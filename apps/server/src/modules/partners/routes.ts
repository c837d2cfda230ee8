import type { Handlers } from '../../http/handler';
import {
  applyAsPartner,
  approvePartner,
  getPartnerApplication,
  refusePartner,
  withdrawApplication,
} from './application';
import { getPartnerPage, listPartnerReviews } from './partner-page';

export const partnersHandlers = {
  applyAsPartner,
  getPartnerApplication,
  withdrawApplication,
  approvePartner,
  refusePartner,
  getPartnerPage: (services, _caller, { id }) => getPartnerPage(services, id),
  listPartnerReviews: (services, _caller, query) => listPartnerReviews(services, query),
} satisfies Partial<Handlers>;
