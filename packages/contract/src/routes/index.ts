import { accountsRoutes } from './accounts';
import { authRoutes } from './auth';
import { broadcastsRoutes } from './broadcasts';
import { catalogRoutes } from './catalog';
import { chatRoutes } from './chat';
import { documentsRoutes } from './documents';
import { familyRoutes } from './family';
import { faqRoutes } from './faq';
import { filesRoutes } from './files';
import { healthRoutes } from './health';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { partnerConsoleRoutes } from './partner-console';
import { partnerOfferingsRoutes } from './partner-offerings';
import { partnersRoutes } from './partners';
import { paymentsRoutes } from './payments';
import { peopleRoutes } from './people';
import { privacyRoutes } from './privacy';
import { profileRoutes } from './profile';
import { reviewsRoutes } from './reviews';
import { scheduleRoutes } from './schedule';
import { supportRoutes } from './support';
import { ticketsRoutes } from './tickets';
import { vouchersRoutes } from './vouchers';
import { walletRoutes } from './wallet';

export const routes = {
  ...accountsRoutes,
  ...authRoutes,
  ...broadcastsRoutes,
  ...catalogRoutes,
  ...chatRoutes,
  ...documentsRoutes,
  ...familyRoutes,
  ...faqRoutes,
  ...filesRoutes,
  ...healthRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...partnerConsoleRoutes,
  ...partnerOfferingsRoutes,
  ...partnersRoutes,
  ...paymentsRoutes,
  ...peopleRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...scheduleRoutes,
  ...supportRoutes,
  ...ticketsRoutes,
  ...vouchersRoutes,
  ...walletRoutes,
};
