import { randomInt } from 'node:crypto';
import { admin, idOf, row } from '../row';
import type { Scene } from '../scene';

const thePartner = (s: Scene) => ({ id: s.partner.partnerId });
const noted = async (record: Promise<{ id: string }>) => ({ ...(await idOf(record)), note: 'Melanggar ketentuan' });

export const adminRows = [
  row('getQueues', admin),
  row('getSalesTrend', admin),
  row('findOrders', admin, (s) => ({ q: s.order.code })),
  row('exportOrders', admin, (s) => ({ userId: s.owner.id, from: s.given.inDays(-2), to: s.given.inDays(2) })),
  row('listAuditEntries', admin),
  row('getOperatorSettings', admin),
  row('updateOperatorSettings', admin, () => ({ referencePriceIdr: 23_500_000 })),

  row('listAccounts', admin, () => ({ q: 'siti' })),
  row('getAccount', admin, (s) => idOf(s.owner)),
  row('updateUser', admin, async (s) => ({ ...(await idOf(s.given.pilgrim())), walletEnabled: true })),

  row('replacePhone', admin, async (s) => ({
    ...(await noted(s.given.pilgrim())),
    phone: `+62812${randomInt(1e7, 1e8)}`,
  })),
  row('listBookedDepartures', admin),

  row('listPartners', admin),
  row('getPartnerRecord', admin, thePartner),
  row('previewSuspension', admin, thePartner),
  row('approvePartner', admin, (s) => idOf(s.fresh.application())),
  row('refusePartner', admin, (s) => noted(s.fresh.application())),
  row('suspendPartner', admin, async (s) => noted(s.admin.approvePartner(await idOf(s.fresh.application())))),

  row('listModeratedOfferings', admin),
  row('getModeratedOffering', admin, (s) => idOf(s.offering)),
  row('takeDownOffering', admin, (s) => noted(s.fresh.offering())),
  row('allowOffering', admin, async (s) => idOf(s.admin.takeDownOffering(await noted(s.fresh.offering())))),
  row('acceptOfferingPrice', admin, (s) => ({ id: s.offering.id, priceIdr: s.offering.priceIdr })),
  row('listModeratedReviews', admin),
  row('getModeratedReview', admin, (s) => idOf(s.fresh.review())),
  row('hideReview', admin, (s) => noted(s.fresh.review())),
  row('restoreReview', admin, async (s) => idOf(s.admin.hideReview(await noted(s.fresh.review())))),
];
