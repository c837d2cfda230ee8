import { and, eq, sql, type SQL } from 'drizzle-orm';
import { MAX_COUNTED_ORDERS } from '@sesafar/contract';
import { offerings, onlyRow, orders } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { sumSales } from '../ledger/sales';
import { partnerIdOf } from './company';
import { isUnderWay, listDepartures } from './departures';
import { listIncomingOrders } from './incoming-orders';
import { monthsOf } from './sales';

const ORDERS_SHOWN = 3;
const DEPARTURES_SHOWN = 5;

export async function getPartnerOverview(services: Services, partner: Viewer): Promise<Answer<'getPartnerOverview'>> {
  const { db, clock } = services;
  const partnerId = partnerIdOf(partner);
  const countOrders = (which: SQL): SQL<number> => sql`(
    select count(*)::int from (select from ${orders} where ${and(eq(orders.partnerId, partnerId), which)} limit ${MAX_COUNTED_ORDERS}) as counted
  )`;
  const counts = await db
    .select({
      waitingOrders: countOrders(eq(orders.status, 'paid')),
      activeOrders: countOrders(isUnderWay),
      publishedOfferings: sql<number>`count(*) filter (where status = 'published')::int`,
      draftOfferings: sql<number>`count(*) filter (where status = 'draft')::int`,
    })
    .from(offerings)
    .where(eq(offerings.partnerId, partnerId));
  return {
    ...onlyRow(counts),
    waiting: (await listIncomingOrders(services, partner, { state: 'paid', limit: ORDERS_SHOWN })).items,
    departures: (await listDepartures(services, partner, { past: false, limit: DEPARTURES_SHOWN })).items,
    sales: partner.staff ? null : onlyRow(await sumSales(db, monthsOf({ months: 1 }, clock.now()).all, partnerId)),
  };
}
