import type { Handlers } from '../http/handler';
import type { Job } from '../jobs/job';
import { accountsHandlers } from './accounts/routes';
import { adminJobs } from './admin/jobs';
import { adminHandlers } from './admin/routes';
import { articlesHandlers } from './articles/routes';
import { authJobs } from './auth/jobs';
import { authHandlers } from './auth/routes';
import { broadcastsJobs } from './broadcasts/jobs';
import { broadcastsHandlers } from './broadcasts/routes';
import { catalogJobs } from './catalog/jobs';
import { catalogHandlers } from './catalog/routes';
import { checkoutHandlers } from './checkout/routes';
import { crashesJobs } from './crashes/jobs';
import { crashesHandlers } from './crashes/routes';
import { departuresJobs } from './departures/jobs';
import { departuresHandlers } from './departures/routes';
import { documentsHandlers } from './documents/routes';
import { familyHandlers } from './family/routes';
import { faqHandlers } from './faq/routes';
import { filesJobs } from './files/jobs';
import { filesHandlers } from './files/routes';
import { financeJobs } from './finance/jobs';
import { financeHandlers } from './finance/routes';
import { groupsJobs } from './groups/jobs';
import { groupsHandlers } from './groups/routes';
import { healthHandlers } from './health/routes';
import { notificationsJobs } from './notifications/jobs';
import { notificationsHandlers } from './notifications/routes';
import { ordersJobs } from './orders/jobs';
import { ordersHandlers } from './orders/routes';
import { partnerConsoleHandlers } from './partner-console/routes';
import { partnersHandlers } from './partners/routes';
import { paymentsHandlers } from './payments/routes';
import { payoutsHandlers } from './payouts/routes';
import { peopleHandlers } from './people/routes';
import { privacyHandlers } from './privacy/routes';
import { recitationHandlers } from './recitation/routes';
import { reportsHandlers } from './reports/routes';
import { scheduleHandlers } from './schedule/routes';
import { sharedDocumentsHandlers } from './shared-documents/routes';
import { staffHandlers } from './staff/routes';
import { supportJobs } from './support/jobs';
import { supportHandlers } from './support/routes';
import { travelFactsHandlers } from './travel-facts/routes';
import { tripsHandlers } from './trips/routes';
import { videosHandlers } from './videos/routes';
import { vouchersHandlers } from './vouchers/routes';
import { walletHandlers } from './wallet/routes';

export const handlers: Handlers = {
  ...accountsHandlers,
  ...adminHandlers,
  ...articlesHandlers,
  ...authHandlers,
  ...broadcastsHandlers,
  ...catalogHandlers,
  ...checkoutHandlers,
  ...crashesHandlers,
  ...departuresHandlers,
  ...documentsHandlers,
  ...familyHandlers,
  ...faqHandlers,
  ...filesHandlers,
  ...financeHandlers,
  ...groupsHandlers,
  ...healthHandlers,
  ...notificationsHandlers,
  ...ordersHandlers,
  ...partnerConsoleHandlers,
  ...partnersHandlers,
  ...paymentsHandlers,
  ...payoutsHandlers,
  ...peopleHandlers,
  ...privacyHandlers,
  ...recitationHandlers,
  ...reportsHandlers,
  ...scheduleHandlers,
  ...sharedDocumentsHandlers,
  ...staffHandlers,
  ...supportHandlers,
  ...travelFactsHandlers,
  ...tripsHandlers,
  ...videosHandlers,
  ...vouchersHandlers,
  ...walletHandlers,
};

export const jobs: Job[] = [
  ...adminJobs,
  ...authJobs,
  ...broadcastsJobs,
  ...catalogJobs,
  ...crashesJobs,
  ...departuresJobs,
  ...filesJobs,
  ...financeJobs,
  ...groupsJobs,
  ...ordersJobs,
  ...supportJobs,
  // Last, so that a run of all the deadlines also posts the mail that they cause.
  ...notificationsJobs,
];
