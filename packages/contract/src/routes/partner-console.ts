import { z } from 'zod';
import { offeringStatuses } from '@sesafar/rules';
import { searchWords } from '../admin';
import { byId, flag, id, optionalText, pageOf, pageQuery, problem } from '../fields';
import { offeringDetails } from '../offering-forms';
import { offering, pictureSizes } from '../offerings';
import { order } from '../orders';
import {
  announcement,
  bulkReport,
  departure,
  departureDetail,
  fulfilmentSteps,
  incomingStates,
  manifestOrder,
  MAX_BULK_ORDERS,
  newAnnouncement,
  ownOffering,
  salesMonth,
  salesPeriod,
  sentAnnouncement,
  slotSeries,
} from '../partner-console';
import { download, type RouteTable } from '../route';

const read = { method: 'GET', access: 'partner' } as const;
const write = { method: 'POST', access: 'partner' } as const;

export const partnerConsoleRoutes = {
  getPartnerOverview: {
    ...read,
    path: '/partner/overview',
    summary: "The most urgent orders, the next departures and this month's sales",
    reads: ['offerings', 'orders'],
    output: z.object({
      waitingOrders: z.number(),
      activeOrders: z.number(),
      publishedOfferings: z.number(),
      draftOfferings: z.number(),
      waiting: z.array(order),
      departures: z.array(departure),
      /** Null for staff. */
      sales: salesMonth.nullable(),
    }),
  },
  listOwnOfferings: {
    ...read,
    path: '/partner/offerings',
    summary: "The partner's offerings in any status, newest first",
    reads: ['offerings'],
    input: pageQuery.extend({ status: z.enum(offeringStatuses).optional() }),
    output: pageOf(ownOffering),
  },
  getOwnOffering: {
    ...read,
    path: '/partner/offerings/:id',
    summary: "One of the partner's offerings in any status, with every slot",
    reads: ['offerings', 'seats'],
    input: byId,
    output: offering.extend({ takedownReason: z.string().nullish() }),
  },
  getOwnPhoto: {
    ...read,
    path: '/partner/photos/:key',
    summary: 'A picture that the partner uploaded, as it will be shown, before it is public',
    input: z.object({ key: id, size: z.enum(pictureSizes).default('card') }),
    output: download,
  },
  duplicateOffering: {
    ...write,
    path: '/partner/offerings/:id/duplicate',
    summary: 'Copies an offering and its photos into a draft without slots',
    changes: ['offerings'],
    input: byId.extend({ title: offeringDetails.shape.title }),
    output: offering,
    creates: true,
  },
  addOfferingSlots: {
    ...write,
    path: '/partner/offerings/:id/slots',
    summary: 'Adds a slot, or one a week for `weeks` weeks. Dates that it already has are skipped',
    changes: ['offerings'],
    input: slotSeries.safeExtend({ id }),
    output: z.object({ added: z.number() }),
    creates: true,
  },
  listDepartures: {
    ...read,
    path: '/partner/slots',
    summary: 'Upcoming slots and those with unfinished orders, soonest first. `past` lists the others, latest first',
    reads: ['offerings', 'orders'],
    input: pageQuery.extend({ offeringId: id.optional(), past: flag.default(false), booked: flag.optional() }),
    output: pageOf(departure),
  },
  getDeparture: {
    ...read,
    path: '/partner/slots/:id',
    summary: 'A slot, and the bulk actions available for its orders',
    reads: ['offerings', 'orders'],
    input: byId,
    output: departureDetail,
  },
  listManifest: {
    ...read,
    path: '/partner/slots/:id/travellers',
    summary: "A slot's paid and running orders, with each traveller's typed details and document states",
    reads: ['orders'],
    input: pageQuery.extend({ id, orderId: id.optional() }),
    output: pageOf(manifestOrder),
    confidential: true,
  },
  getManifest: {
    ...read,
    path: '/partner/slots/:id/manifest',
    summary: "A slot's manifest as an .xlsx file",
    input: byId,
    output: download,
  },
  sendAnnouncement: {
    ...write,
    path: '/partner/slots/:id/announcements',
    summary: 'Tells everyone on a departure, in the app and by e-mail or SMS',
    changes: ['announcements'],
    input: byId.extend(newAnnouncement.shape),
    output: sentAnnouncement,
    creates: true,
  },
  listAnnouncements: {
    ...read,
    path: '/partner/slots/:id/announcements',
    summary: "A departure's announcements, newest first",
    reads: ['announcements'],
    input: pageQuery.extend({ id }),
    output: pageOf(sentAnnouncement),
  },
  listOrderAnnouncements: {
    method: 'GET',
    path: '/orders/:id/announcements',
    summary: "What was announced to an order's departure, from when it is paid until it ends",
    access: 'user',
    reads: ['announcements'],
    input: pageQuery.extend({ id }),
    output: pageOf(announcement),
  },
  listIncomingOrders: {
    ...read,
    path: '/partner/orders',
    summary: 'Orders that were paid, newest first, and those awaiting an answer by deadline. `q` is a code or a name',
    reads: ['orders'],
    input: pageQuery.extend({
      state: z.enum(incomingStates).optional(),
      slotId: id.optional(),
      q: searchWords,
    }),
    output: pageOf(order),
  },
  moveOrders: {
    ...write,
    path: '/partner/orders/steps',
    summary: 'Applies one action to many orders, and reports each that failed',
    changes: ['orders', 'seats'],
    input: z
      .object({
        step: z.enum(fulfilmentSteps),
        orderIds: z.array(id).min(1).max(MAX_BULK_ORDERS),
        note: optionalText(1000).default(''),
      })
      .refine(({ step, note }) => step !== 'reject' || note, problem('required', 'note')),
    output: bulkReport,
  },
  writePartnerNote: {
    method: 'PUT',
    path: '/partner/orders/:id/note',
    summary: "Replaces the note that an active order's tracker and voucher show",
    access: 'partner',
    changes: ['orders', 'vouchers'],
    input: byId.extend({ partnerNote: optionalText(1000) }),
    output: order,
  },
  getSales: {
    ...read,
    path: '/partner/sales',
    summary: 'Paid, refunded and net by month, oldest first, and the month of the first sale',
    reads: ['orders'],
    input: salesPeriod,
    output: z.object({ months: z.array(salesMonth), firstMonth: z.string().nullable() }),
  },
  getSalesStatement: {
    ...read,
    path: '/partner/sales/statement',
    summary: 'The sales statement as an .xlsx file, with monthly totals and every payment and refund',
    input: salesPeriod,
    output: download,
  },
} as const satisfies RouteTable;
