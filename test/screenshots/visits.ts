import type { Account } from '../../dev/accounts';
import { appRoutes, visitorOf } from '../support/app-routes';
import { sampleLinks } from './links';
import type { Login } from './sample-links';

export interface Visit {
  name: string;
  link: string;
  visitor: Login | 'guest';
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
  ['payingPilgrim', ['/', '/orders', '/orders/in-parts', '/orders/[id]/balance']],
  ['overduePilgrim', ['/', '/orders', '/orders/overdue']],
  ['pendingPartner', ['/partner']],
  ['guest', ['/', '/orders', '/dashboard', '/help', '/umrah/health', '/delete-account']],
];

/** These show an order that the first pilgrim cannot open. */
const onlyOthers = ['/orders/in-parts', '/orders/[id]/balance', '/orders/overdue'];

export async function listVisits(accounts: Record<Login, Account>): Promise<Visit[]> {
  const links: Record<string, string> = { '/not-found': '/no-such-page' };
  for (const find of sampleLinks) Object.assign(links, await find(accounts));
  const visit = (visitor: Visit['visitor'], route: string): Visit => {
    const link = links[route] ?? route;
    if (link.includes('[')) throw new Error(`Give ${route} a link in test/screenshots/links`);
    return {
      visitor,
      link,
      name: [visitor, ...(route.replace(visitor === 'family' ? '' : `/${visitor}`, '').match(/\w+/g) ?? ['home'])].join(
        '-',
      ),
    };
  };
  return [
    ...[...new Set([...appRoutes, ...Object.keys(links)])]
      .filter((route) => !onlyOthers.includes(route))
      .map((route) => visit(visitorOf(route), route)),
    ...seenByOthers.flatMap(([visitor, routes]) => routes.map((route) => visit(visitor, route))),
  ];
}
