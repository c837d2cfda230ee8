import { accountsRoutes } from './accounts';
import { authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { documentsRoutes } from './documents';
import { familyRoutes } from './family';
import { filesRoutes } from './files';
import { healthRoutes } from './health';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { partnerOfferingsRoutes } from './partner-offerings';
import { partnersRoutes } from './partners';
import { paymentsRoutes } from './payments';
import { peopleRoutes } from './people';
import { privacyRoutes } from './privacy';
import { profileRoutes } from './profile';
import { reviewsRoutes } from './reviews';
import { scheduleRoutes } from './schedule';
import { vouchersRoutes } from './vouchers';
import { walletRoutes } from './wallet';

export const routes = {
  ...accountsRoutes,
  ...authRoutes,
  ...catalogRoutes,
  ...documentsRoutes,
  ...familyRoutes,
  ...filesRoutes,
  ...healthRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...partnerOfferingsRoutes,
  ...partnersRoutes,
  ...paymentsRoutes,
  ...peopleRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...reviewsRoutes,
  ...scheduleRoutes,
  ...vouchersRoutes,
  ...walletRoutes,
};
