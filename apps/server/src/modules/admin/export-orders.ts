import { asc, eq, sql } from 'drizzle-orm';
import { MAX_EXPORTED_ORDERS, Refusal, type Parsed } from '@sesafar/contract';
import { ledger, orders, partners, users, type Database } from '@sesafar/database';
import { HOUR_MS, type PaymentMethod } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { onDays } from '../../http/table-query';
import { words } from '../../locales';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import { pack, ROWS_AT_ONCE } from '../../sheets/batches';
import { recordRead } from '../audit/record-act';
import { addedTo } from '../ledger/sums';
import { contactOf } from './contact';
import { filterOrders } from './find-orders';

const EXPORTS: RateLimit = { name: 'order_exports', times: 60, perMs: HOUR_MS };

type Money = Record<'payments' | 'paidIdr' | 'refundedIdr' | 'commissionIdr', number> & {
  methods: PaymentMethod[] | null;
};

const money = sql<Money>`(
  select json_build_object(
    'payments', count(*) filter (where kind = 'payment'),
    'methods', array_agg(distinct from_account) filter (where kind = 'payment'),
    'paidIdr', coalesce(sum(amount_idr) filter (where kind = 'payment'), 0),
    'refundedIdr', coalesce(sum(amount_idr) filter (where kind = 'refund'), 0),
    'commissionIdr', coalesce(sum(${addedTo('commission')}), 0))
  from ${ledger} where order_id = orders.id)`;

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
      feesIdr: orders.feesIdr,
      creditsIdr: orders.creditsIdr,
      balanceIdr: orders.balanceIdr,
      balanceDueDate: orders.balanceDueDate,
      money,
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
  await countUse(db, EXPORTS, admin.id);
  const where = onDays(orders.createdAt, { from, to });
  return workshop.tabulate('ordersSheet', `${words[language].admin.orderSheet.title} ${from} ${to}`, async () => {
    const ids = (await filterOrders(db, filters, { where, limit: MAX_EXPORTED_ORDERS + 1 })).map(({ id }) => id);
    if (ids.length > MAX_EXPORTED_ORDERS) throw new Refusal('too_many_rows', { limit: MAX_EXPORTED_ORDERS });
    await recordRead(services, admin, 'exportOrders', { aboutId: filters.userId, rows: ids.length });
    const batches = [];
    while (ids.length > 0) batches.push(pack(await readRows(db, ids.splice(-ROWS_AT_ONCE))));
    return { batches, language };
  });
}
