import { and, asc, count, eq, getTableColumns, isNotNull, sql, sum, type Column, type SQL } from 'drizzle-orm';
import { type Parsed, type PartnerRecord } from '@sesafar/contract';
import { companyChanges, hasWords, onlyRow, orders, partners, users, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import { onDays, sortedAs } from '../../http/table-query';
import type { Services } from '../../services';
import { contactOf } from './contact';
import { isUnfinished } from './order-views';

const ORDERS_NAMED = 3;

/** "U.123/2020" and "No. u 123 tahun 2020" are one licence. */
const bareLicence = (licenseNo: Column | SQL): SQL =>
  sql`regexp_replace(upper(${licenseNo}), '\\m(PPIU|SK|IZIN|NO|NOMOR|TAHUN|THN|TH)\\M|[^[:alnum:]]', '', 'g')`;

const sameLicence = sql<PartnerRecord['sameLicence']>`(
  with licensed as materialized (
    select id, company_name as "companyName", state, ${bareLicence(sql`license_no`)} as licence
    from partners where state in ('pending', 'approved', 'suspended'))
  select coalesce(json_agg(licensed order by id), '[]') from licensed where licensed.id <> partners.id
    and licence in (select unnest(array[${bareLicence(partners.licenseNo)}, ${bareLicence(companyChanges.licenseNo)}])))`;

function selectPartners(db: Database) {
  return db
    .select({ ...getTableColumns(partners), owner: contactOf(users), change: companyChanges, sameLicence })
    .from(partners)
    .innerJoin(users, eq(users.id, partners.userId))
    .leftJoin(companyChanges, eq(companyChanges.partnerId, partners.id));
}

export function listPartners(
  { db }: Services,
  _admin: Viewer,
  { state, changing, q, ...page }: Parsed<'listPartners'>,
): Promise<Answer<'listPartners'>> {
  const where = and(
    state && eq(partners.state, state),
    changing ? isNotNull(companyChanges.partnerId) : undefined,
    onDays(partners.appliedAt, page),
    q ? hasWords(sql`${partners.companyName} || ' ' || ${partners.licenseNo}`, q) : undefined,
  );
  const { id, appliedAt: date, companyName, category } = partners;
  const order = sortedAs(page, id, { date, companyName, category, state: partners.state });
  return selectPage(selectPartners(db), { oldestFirst: state === 'pending', ...order, where }, page);
}

export async function readPartnerRecord(db: Database, id: string): Promise<Answer<'getPartnerRecord'>> {
  return found(await selectPartners(db).where(eq(partners.id, id)));
}

export async function previewSuspension(db: Database, partnerId: string): Promise<Answer<'previewSuspension'>> {
  await readPartnerRecord(db, partnerId);

  async function batchOf(inStatus: SQL, amountIdr = sql`total_idr`): Promise<Answer<'previewSuspension'>['refunded']> {
    const which = and(eq(orders.partnerId, partnerId), inStatus);
    const all = onlyRow(
      await db
        .select({ count: count(), totalIdr: sum(amountIdr) })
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
    refunded: await batchOf(eq(orders.status, 'paid'), sql`total_idr + fees_idr - credits_idr - balance_idr`),
    takenOver: await batchOf(isUnfinished),
  };
}
