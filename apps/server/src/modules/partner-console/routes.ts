import type { Handlers } from '../../http/handler';
import { listAnnouncements, listOrderAnnouncements, sendAnnouncement } from './announcements';
import { getDeparture, listDepartures } from './departures';
import { listIncomingOrders } from './incoming-orders';
import { listManifest } from './manifest';
import { getManifest } from './manifest-sheet';
import { moveOrders } from './move-orders';
import { getPartnerOverview } from './overview';
import { addOfferingSlots, duplicateOffering, getOwnOffering, getOwnPhoto, listOwnOfferings } from './own-offerings';
import { getSales } from './sales';
import { getSalesStatement } from './sales-statement';

export const partnerConsoleHandlers = {
  getPartnerOverview,
  listOwnOfferings,
  getOwnOffering,
  getOwnPhoto,
  duplicateOffering,
  addOfferingSlots,
  listDepartures,
  getDeparture,
  listManifest,
  getManifest,
  sendAnnouncement,
  listAnnouncements,
  listOrderAnnouncements,
  listIncomingOrders,
  moveOrders,
  getSales,
  getSalesStatement,
} satisfies Partial<Handlers>;
