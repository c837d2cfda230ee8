import type { Creations } from '../approaches';
import { accountCreations } from './account';
import { adminCreations } from './admin';
import { departuresCreations } from './departures';
import { offeringsCreations } from './offerings';
import { ordersCreations } from './orders';
import { supportCreations } from './support';
import { tripCreations } from './trips';

export const creations: Creations = {
  ...accountCreations,
  ...adminCreations,
  ...departuresCreations,
  ...offeringsCreations,
  ...ordersCreations,
  ...supportCreations,
  ...tripCreations,
};
