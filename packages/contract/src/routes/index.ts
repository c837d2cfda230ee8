import { accountsRoutes } from './accounts';
import { authRoutes } from './auth';
import { documentsRoutes } from './documents';
import { familyRoutes } from './family';
import { filesRoutes } from './files';
import { healthRoutes } from './health';
import { notificationsRoutes } from './notifications';
import { ordersRoutes } from './orders';
import { paymentsRoutes } from './payments';
import { walletRoutes } from './wallet';

export const routes = {
  ...accountsRoutes,
  ...authRoutes,
  ...documentsRoutes,
  ...familyRoutes,
  ...filesRoutes,
  ...healthRoutes,
  ...notificationsRoutes,
  ...ordersRoutes,
  ...paymentsRoutes,
  ...walletRoutes,
};
