import type { Handlers } from '../../http/handler';
import { readWalletHistory } from '../ledger/wallets';
import { listAccounts, readAccount } from './accounts';
import { listAuditEntries } from './audit-trail';
import { listQueuedDocuments } from './document-queue';
import { exportOrders } from './export-orders';
import { findOrders } from './find-orders';
import { acceptOfferingPrice, listModeratedOfferings, readModeratedOffering, setTakedown } from './moderate-offerings';
import { listModeratedReviews, moderateReview, readModeratedReview } from './moderate-reviews';
import { listOwedRefunds, readOwedRefund } from './owed-refunds';
import { listPartners, previewSuspension, readPartnerRecord } from './partner-records';
import { payOutWallet } from './pay-out';
import { getQueues } from './queues';
import { replacePhone } from './replace-phone';
import { getSalesTrend } from './sales-trend';

export const adminHandlers = {
  getQueues,
  getSalesTrend,
  listQueuedDocuments,
  findOrders,
  exportOrders,
  listOwedRefunds,
  getOwedRefund: ({ db }, _admin, { id }) => readOwedRefund(db, id),
  listPartners,
  getPartnerRecord: ({ db }, _admin, { id }) => readPartnerRecord(db, id),
  previewSuspension: ({ db }, _admin, { id }) => previewSuspension(db, id),
  listModeratedOfferings,
  getModeratedOffering: ({ db }, _admin, { id }) => readModeratedOffering(db, id),
  takeDownOffering: (services, admin, { id, note }) => setTakedown(services, admin, id, note),
  allowOffering: (services, admin, { id }) => setTakedown(services, admin, id, null),
  acceptOfferingPrice,
  listModeratedReviews,
  getModeratedReview: ({ db }, _admin, { id }) => readModeratedReview(db, id),
  hideReview: (services, admin, request) => moderateReview(services, admin, request, true),
  restoreReview: (services, admin, request) => moderateReview(services, admin, request, false),
  listAccounts,
  getAccount: ({ db }, _admin, { id }) => readAccount(db, id),
  listAccountWalletTx: ({ db }, _admin, { id, ...page }) => readWalletHistory(db, id, page),
  payOutWallet,
  replacePhone,
  listAuditEntries,
} satisfies Partial<Handlers>;
