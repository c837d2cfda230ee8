import { and, asc, count, eq, getTableColumns, sql, sum, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { hasWords, onlyRow, orders, partners, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { contactOf } from './contact';
import { isUnfinished } from './order-views';

const ORDERS_NAMED = 3;

function selectPartners(db: Database) {
  return db
    .select({ ...getTableColumns(partners), owner: contactOf(users) })
    .from(partners)
    .innerJoin(users, eq(users.id, partners.userId));
}

export function listPartners(
  { db }: Services,
  _admin: Viewer,
  { state, q, ...page }: Parsed<'listPartners'>,
): Promise<Answer<'listPartners'>> {
  const where = and(
    state && eq(partners.state, state),
    q ? hasWords(sql`${partners.companyName} || ' ' || ${partners.licenseNo}`, q) : undefined,
  );
  return selectPage(selectPartners(db), { by: [partners.id], where, oldestFirst: state === 'pending' }, page);
}

export async function readPartnerRecord(db: Database, id: string): Promise<Answer<'getPartnerRecord'>> {
  return found(await selectPartners(db).where(eq(partners.id, id)));
}

export async function previewSuspension(db: Database, partnerId: string): Promise<Answer<'previewSuspension'>> {
  await readPartnerRecord(db, partnerId);

  async function batchOf(inStatus: SQL): Promise<Answer<'previewSuspension'>['refunded']> {
    const which = and(eq(orders.partnerId, partnerId), inStatus);
    const all = onlyRow(
      await db
        .select({ count: count(), totalIdr: sum(orders.totalIdr) })
        .from(orders)
        .where(which),
    );
    const first = await db
      .select({ id: orders.id, code: orders.code, startDate: orders.startDate, pilgrimName: users.name })
      .from(orders)
      .innerJoin(users, eq(users.id, orders.userId))
      .where(which)
      .orderBy(asc(orders.startDate), asc(orders.id))
      .limit(ORDERS_NAMED);
    return { count: all.count, totalIdr: Number(all.totalIdr), first };
  }

  return {
    cancelled: await batchOf(eq(orders.status, 'awaiting_payment')),
    refunded: await batchOf(eq(orders.status, 'paid')),
    takenOver: await batchOf(isUnfinished),
  };
}
