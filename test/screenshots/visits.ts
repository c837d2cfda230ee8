import { categories } from '@sesafar/rules';
import type { Account } from '../../dev/accounts';
import type { testLogins } from '../../dev/logins';
import { appRoutes, visitorOf } from '../support/app-routes';

export type Login = keyof typeof testLogins;

export interface Visit {
  name: string;
  link: string;
  visitor: Login | 'guest';
}

async function first<Item>(
  list: Promise<{ items: Item[] }>,
  wanted: (item: Item) => unknown = () => true,
): Promise<Item> {
  const item = (await list).items.find(wanted);
  if (!item) throw new Error('The samples lack a record that a screenshot needs');
  return item;
}

/** The links of routes that show a record, and of views that are worth a picture of their own. */
async function sampleLinks({ pilgrim, partner, admin }: Record<Login, Account>): Promise<Record<string, string>> {
  const idIn = async (list: Promise<{ items: { id: string }[] }>): Promise<string> => (await first(list)).id;
  const trip = await first(
    pilgrim.listOrders(),
    ({ category, status }) => category === 'package' && status === 'in_progress',
  );
  const unpaid = await first(pilgrim.listOrders(), ({ status }) => status === 'awaiting_payment');
  const packages = (await pilgrim.listOfferings({ category: 'package', sort: 'rating', seats: 2, limit: 3 })).items.map(
    ({ id }) => id,
  );
  const article = await idIn(pilgrim.listArticles());
  const offerings = await Promise.all(
    categories
      .slice(1)
      .map(async (category) => [
        `/offerings/${category}`,
        `/offerings/${await idIn(pilgrim.listOfferings({ category }))}`,
      ]),
  );
  return {
    ...Object.fromEntries(offerings),
    '/offerings/[id]': `/offerings/${packages[0]}`,
    '/offerings/[id]/reviews': `/offerings/${packages[0]}/reviews`,
    '/partners/[id]': `/partners/${trip.partnerId}`,
    '/compare': `/compare?ids=${packages.join()}`,
    '/checkout': `/checkout?offeringId=${packages[0]}`,
    '/orders/[id]': `/orders/${trip.id}`,
    '/orders/unpaid': `/orders/${unpaid.id}`,
    '/orders/cancelled': `/orders/${await idIn(pilgrim.listOrders({ tab: 'cancelled' }))}`,
    '/orders/[id]/payment': `/orders/${unpaid.id}/payment`,
    '/orders/[id]/booked': `/orders/${trip.id}/booked`,
    '/orders/[id]/voucher': `/orders/${trip.id}/voucher`,
    '/help/tickets/[id]': `/help/tickets/${await idIn(pilgrim.listTickets())}`,
    '/articles/[id]': `/articles/${article}`,
    '/videos/[id]': `/videos/${await idIn(pilgrim.listVideos())}`,
    '/groups/[id]': `/groups/${await idIn(pilgrim.listGroups())}`,
    '/quran/[surah]': '/quran/112',
    '/iqra/[lesson]': '/iqra/3-2',
    '/manasik/[step]': '/manasik/tawaf',
    '/manasik/counter': '/manasik/tawaf?view=counter',
    '/not-found': '/no-such-page',
    '/partner/offerings/[id]': `/partner/offerings/${await idIn(partner.listOwnOfferings())}`,
    '/partner/orders/chosen': `/partner/orders?id=${await idIn(partner.listOrders({ tab: 'active' }))}`,
    '/partner/quota/chosen': `/partner/quota?id=${await idIn(partner.listDepartures())}`,
    '/admin/content/articles/[id]': `/admin/content/articles/${article}`,
    '/admin/verification/chosen': `/admin/verification?id=${await idIn(admin.listQueuedDocuments())}`,
    '/admin/orders/chosen': `/admin/orders?id=${trip.id}`,
    '/admin/partners/chosen': `/admin/partners?id=${trip.partnerId}`,
    '/admin/people/chosen': `/admin/people?id=${pilgrim.id}`,
    '/admin/wallets/chosen': `/admin/wallets?id=${pilgrim.id}`,
    '/admin/refunds/chosen': `/admin/refunds?id=${await idIn(admin.listOwedRefunds())}`,
    '/admin/chats/chosen': `/admin/chats?id=${await idIn(admin.listInboxThreads())}`,
    '/admin/tickets/chosen': `/admin/tickets?id=${await idIn(admin.listInboxTickets())}`,
  };
}

const seenByOthers: [Visit['visitor'], string[]][] = [
  [
    'newPilgrim',
    [
      '/',
      '/orders',
      '/dashboard',
      '/documents',
      '/family',
      '/schedule',
      '/readiness',
      '/notifications',
      '/saved',
      '/groups',
      '/lost',
    ],
  ],
  ['family', ['/', '/orders', '/dashboard', '/family', '/schedule']],
  ['pendingPartner', ['/partner']],
  ['guest', ['/', '/orders', '/dashboard', '/help', '/umrah/health']],
];

export async function listVisits(accounts: Record<Login, Account>): Promise<Visit[]> {
  const links = await sampleLinks(accounts);
  const visit = (visitor: Visit['visitor'], route: string): Visit => {
    const link = links[route] ?? route;
    if (link.includes('[')) throw new Error(`Give ${route} a link in test/screenshots/visits.ts`);
    return {
      visitor,
      link,
      name: [visitor, ...(route.replace(`/${visitor}`, '').match(/\w+/g) ?? ['home'])].join('-'),
    };
  };
  return [
    ...[...new Set([...appRoutes, ...Object.keys(links)])].map((route) => visit(visitorOf(route), route)),
    ...seenByOthers.flatMap(([visitor, routes]) => routes.map((route) => visit(visitor, route))),
  ];
}
