import { and, asc, eq, gte, lt, sql } from 'drizzle-orm';
import { MAX_EXPORTED_ORDERS, Refusal, type Parsed } from '@sesafar/contract';
import { orders, partners, salesEntries, users, type Database } from '@sesafar/database';
import { addDays, dayInJakarta, HOUR_MS, startInJakarta } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words } from '../../locales';
import { spend, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { spreadsheet, table } from '../../spreadsheet';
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

export async function exportOrders(
  services: Services,
  admin: Viewer,
  { from, to, ...filters }: Parsed<'exportOrders'>,
): Promise<Download> {
  const { db } = services;
  await spend(db, EXPORTS, admin.id);
  const where = and(gte(orders.createdAt, startInJakarta(from)), lt(orders.createdAt, startInJakarta(addDays(to, 1))));
  const ids = (await filterOrders(db, filters, { where, limit: MAX_EXPORTED_ORDERS + 1 })).map(({ id }) => id);
  if (ids.length > MAX_EXPORTED_ORDERS) throw new Refusal('too_many_rows', { limit: MAX_EXPORTED_ORDERS });
  await auditRead(services, admin, {
    action: 'exportOrders',
    aboutId: filters.userId,
    details: { rows: ids.length },
  });

  const {
    admin: { orderSheet: say },
    papers,
    orders: { headline },
  } = words[admin.language];
  return spreadsheet(
    `${say.title} ${from} ${to}`,
    table(say.title, await readRows(db, ids), [
      { heading: papers.code, width: 16, cell: (row) => row.code },
      { heading: say.placedOn, width: 16, cell: (row) => ({ date: dayInJakarta(row.createdAt) }) },
      { heading: say.status, width: 24, cell: ({ status }) => (status === 'draft' ? null : headline[status]) },
      { heading: papers.pilgrim, width: 28, cell: (row) => row.pilgrim.name },
      { heading: say.phone, width: 18, cell: (row) => row.pilgrim.phone },
      { heading: say.email, width: 30, cell: (row) => row.pilgrim.email },
      { heading: papers.partner, width: 28, cell: (row) => row.partnerName },
      { heading: say.offering, width: 46, cell: (row) => row.title },
      { heading: say.startDate, width: 14, cell: (row) => ({ date: row.startDate }) },
      { heading: say.endDate, width: 14, cell: (row) => ({ date: row.endDate }) },
      { heading: papers.quantity, width: 10, cell: (row) => row.quantity },
      { heading: papers.method, width: 20, cell: (row) => papers.methods[row.paymentMethod] },
      { heading: say.total, width: 18, cell: (row) => ({ idr: row.totalIdr }) },
      { heading: say.paid, width: 18, cell: (row) => ({ idr: row.paidIdr }) },
      { heading: say.refunded, width: 18, cell: (row) => ({ idr: row.refundedIdr }) },
    ]),
  );
}
