import { accountsRoutes } from './accounts';
import { adminRoutes } from './admin';
import { arrangementsRoutes } from './arrangements';
import { articlesRoutes } from './articles';
import { authRoutes } from './auth';
import { broadcastsRoutes } from './broadcasts';
import { cancellationsRoutes } from './cancellations';
import { catalogRoutes } from './catalog';
import { chatRoutes } from './chat';
import { crashesRoutes } from './crashes';
import { departureGroupsRoutes } from './departure-groups';
import { departuresRoutes } from './departures';
import { documentsRoutes } from './documents';
import { familyRoutes } from './family';
import { faqRoutes } from './faq';
import { filesRoutes } from './files';
import { groupsRoutes } from './groups';
import { healthRoutes } from './health';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { partnerConsoleRoutes } from './partner-console';
import { partnerOfferingsRoutes } from './partner-offerings';
import { partnersRoutes } from './partners';
import { paymentLinksRoutes } from './payment-links';
import { paymentsRoutes } from './payments';
import { payoutsRoutes } from './payouts';
import { peopleRoutes } from './people';
import { privacyRoutes } from './privacy';
import { recitationRoutes } from './recitation';
import { reportsRoutes } from './reports';
import { scheduleRoutes } from './schedule';
import { sharedDocumentsRoutes } from './shared-documents';
import { staffRoutes } from './staff';
import { supportRoutes } from './support';
import { ticketsRoutes } from './tickets';
import { travelFactsRoutes } from './travel-facts';
import { tripsRoutes } from './trips';
import { videosRoutes } from './videos';
import { vouchersRoutes } from './vouchers';
import { walletRoutes } from './wallet';

export const routes = {
  ...accountsRoutes,
  ...adminRoutes,
  ...arrangementsRoutes,
  ...articlesRoutes,
  ...authRoutes,
  ...broadcastsRoutes,
  ...cancellationsRoutes,
  ...catalogRoutes,
  ...chatRoutes,
  ...crashesRoutes,
  ...departureGroupsRoutes,
  ...departuresRoutes,
  ...documentsRoutes,
  ...familyRoutes,
  ...faqRoutes,
  ...filesRoutes,
  ...groupsRoutes,
  ...healthRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...partnerConsoleRoutes,
  ...partnerOfferingsRoutes,
  ...partnersRoutes,
  ...paymentLinksRoutes,
  ...paymentsRoutes,
  ...payoutsRoutes,
  ...peopleRoutes,
  ...privacyRoutes,
  ...recitationRoutes,
  ...reportsRoutes,
  ...scheduleRoutes,
  ...sharedDocumentsRoutes,
  ...staffRoutes,
  ...supportRoutes,
  ...ticketsRoutes,
  ...travelFactsRoutes,
  ...tripsRoutes,
  ...videosRoutes,
  ...vouchersRoutes,
  ...walletRoutes,
};
