import { and, asc, eq, gte, lt, sql } from 'drizzle-orm';
import { MAX_EXPORTED_ORDERS, Refusal, type Parsed } from '@sesafar/contract';
import { orders, partners, salesEntries, users, type Database } from '@sesafar/database';
import { addDays, HOUR_MS, startInJakarta } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { spend, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { pack, ROWS_AT_ONCE } from '../../sheets/batches';
import { auditRead } from '../audit/audit-read';
import { contactOf } from './contact';
import { filterOrders } from './find-orders';

const EXPORTS: RateLimit = { name: 'order_exports', times: 60, perMs: HOUR_MS };

const moved = (sign: 1 | -1) =>
  sql`(select coalesce(sum(abs(amount_idr)), 0) from ${salesEntries} where order_id = orders.id and sign(amount_idr) = ${sign})`.mapWith(
    Number,
  );

function readRows(db: Database, ids: string[]) {
  const { code, createdAt, status, title, startDate, endDate, quantity, totalIdr, paymentMethod } = orders;
  return db
    .select({
      code,
      createdAt,
      status,
      title,
      startDate,
      endDate,
      quantity,
      totalIdr,
      paymentMethod,
      pilgrim: contactOf(users),
      partnerName: partners.companyName,
      paidIdr: moved(1),
      refundedIdr: moved(-1),
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.userId))
    .innerJoin(partners, eq(partners.id, orders.partnerId))
    .where(sql`${orders.id} = any(${sql.param(ids)})`)
    .orderBy(asc(orders.id));
}

export type ExportedOrder = Awaited<ReturnType<typeof readRows>>[number];

export async function exportOrders(
  services: Services,
  admin: Viewer,
  { from, to, ...filters }: Parsed<'exportOrders'>,
): Promise<Download> {
  const { db, workshop } = services;
  const { language } = admin;
  await spend(db, EXPORTS, admin.id);
  const where = and(gte(orders.createdAt, startInJakarta(from)), lt(orders.createdAt, startInJakarta(addDays(to, 1))));
  return workshop.tabulate('ordersSheet', `${words[language].admin.orderSheet.title} ${from} ${to}`, async () => {
    const ids = (await filterOrders(db, filters, { where, limit: MAX_EXPORTED_ORDERS + 1 })).map(({ id }) => id);
    if (ids.length > MAX_EXPORTED_ORDERS) throw new Refusal('too_many_rows', { limit: MAX_EXPORTED_ORDERS });
    await auditRead(services, admin, {
      action: 'exportOrders',
      aboutId: filters.userId,
      details: { rows: ids.length },
    });
    const batches = [];
    while (ids.length > 0) batches.push(pack(await readRows(db, ids.splice(-ROWS_AT_ONCE))));
    return { batches, language };
  });
}
