import { idIn, tripUnderWay, type SampleLinks } from '../sample-links';

export const adminLinks: SampleLinks = async ({ pilgrim, partner, admin }) => {
  const trip = await tripUnderWay(pilgrim);
  return {
    '/admin/content/articles/[id]': `/admin/content/articles/${await idIn(pilgrim.listArticles())}`,
    '/admin/verification/chosen': `/admin/verification?id=${await idIn(admin.listQueuedDocuments())}`,
    '/admin/orders/chosen': `/admin/orders?id=${trip.id}`,
    '/admin/partners/chosen': `/admin/partners?id=${trip.partnerId}`,
    '/admin/payouts/chosen': `/admin/payouts?id=${await idIn(admin.listPayees())}`,
    '/partner/sales/payouts/chosen': `/partner/sales/payouts?payout=${await idIn(partner.listPayouts({ id: (await partner.getCompany()).id }))}`,
    '/admin/people/chosen': `/admin/people?id=${pilgrim.id}`,
    '/admin/wallets/chosen': `/admin/wallets?id=${pilgrim.id}`,
    '/admin/refunds/chosen': `/admin/refunds?id=${await idIn(admin.listOwedRefunds())}`,
  };
};
