import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { hasAccess, type Paged, type Parsed } from '@sesafar/contract';
import { orders, type Database } from '@sesafar/database';
import { orderStatuses, tabStatuses, type OrderStatus } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readPage } from '../../http/paging';
import type { Services } from '../../services';
import { readTies } from '../family/ties';
import { presentOrders } from './read-orders';
import { newestMatches, newestWithin } from './search-orders';
import type { OrderView } from './show-order';

interface Selection {
  statuses: readonly OrderStatus[];
  where: SQL | undefined;
  limit: number;
}

/**
 * The newest orders of some owners in some statuses. Taking the newest of each owner and status first reads a few rows
 * from the end of an index, where one `in (…)` would sort every order that they ever had.
 */
export function newestOrders(
  db: Database,
  owner: typeof orders.userId | typeof orders.partnerId,
  ownerIds: string[],
  { statuses, ...within }: Selection,
): Promise<{ id: string }[]> {
  const ways = ownerIds.flatMap((id) => statuses.map((status) => and(eq(owner, id), eq(orders.status, status))));
  return newestMatches(db, ways, within);
}

async function visibleOrders(db: Database, viewer: Viewer, selection: Selection): Promise<{ id: string }[]> {
  const { statuses, where, limit } = selection;
  if (viewer.role === 'admin') return newestWithin(db, { where: and(inArray(orders.status, statuses), where), limit });
  // Staff are pilgrims too, and find the company's orders in its console.
  if (viewer.partnerId && hasAccess('partner', viewer) && !viewer.staff) {
    return newestOrders(db, orders.partnerId, [viewer.partnerId], {
      ...selection,
      where: and(isNotNull(orders.paidAt), where),
    });
  }
  return newestOrders(db, orders.userId, [viewer.id, ...(await readTies(db, viewer.id)).followed], selection);
}

export async function presentPage(
  services: Services,
  viewer: Viewer,
  { items, nextCursor }: Paged<{ id: string }>,
): Promise<Paged<OrderView>> {
  const ids = items.map(({ id }) => id);
  return { items: await presentOrders(services, viewer, ids), nextCursor };
}

export async function listOrders(
  services: Services,
  viewer: Viewer,
  { tab, ...page }: Parsed<'listOrders'>,
): Promise<Answer<'listOrders'>> {
  const statuses = tab ? tabStatuses[tab] : orderStatuses;
  const visible = await readPage(
    (window) => visibleOrders(services.db, viewer, { ...window, statuses }),
    { by: [orders.id] },
    page,
  );
  return presentPage(services, viewer, visible);
}
