import { adminQueues } from './admin-queues';
import { busySlots } from './busy-slots';
import { companionGroup } from './companion-group';
import { content } from './content';
import { documents } from './documents';
import { departureGroup, inTouch } from './in-touch';
import { invitations } from './invitations';
import { notifications } from './notifications';
import { officeRoster } from './office-roster';
import { orderFiles } from './order-files';
import { ownTrip } from './own-trip';
import { partnerConsole } from './partner-console';
import { pendingPartner } from './partners';
import { pastTrips } from './past-trips';
import { payingInParts } from './paying-in-parts';
import { payouts, staff } from './payouts';
import { familyLink } from './people';
import { pilgrimOrders } from './pilgrim-orders';
import { support } from './support';
import { wallet } from './wallet';
import type { Story } from './world';

export const stories: Story[] = [
  adminQueues,
  busySlots,
  companionGroup,
  content,
  documents,
  inTouch,
  departureGroup,
  invitations,
  notifications,
  officeRoster,
  orderFiles,
  ownTrip,
  partnerConsole,
  pendingPartner,
  pastTrips,
  payingInParts,
  payouts,
  staff,
  familyLink,
  pilgrimOrders,
  support,
  wallet,
];
