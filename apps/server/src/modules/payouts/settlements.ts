import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { ledger, onlyRow, orders, payouts, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { addedTo, changesPayable, partnerBalances, within } from '../ledger/sums';
import { requireTreasurer } from './payees';

function selectPayouts(db: Database) {
  const { seq, at, amountIdr } = ledger;
  return db
    .select({ ...getTableColumns(payouts), seq, at, amountIdr })
    .from(payouts)
    .innerJoin(ledger, and(eq(ledger.causeId, payouts.id), eq(ledger.kind, 'payout')));
}

type Payout = Awaited<ReturnType<typeof selectPayouts>>[number];

export async function readPayout(db: Database, partnerId: string, id: string): Promise<Payout> {
  return found(await selectPayouts(db).where(and(eq(payouts.id, id), eq(payouts.partnerId, partnerId))));
}

export function listPayouts(
  { db }: Services,
  viewer: Viewer,
  { id, ...page }: Parsed<'listPayouts'>,
): Promise<Answer<'listPayouts'>> {
  requireTreasurer(viewer, id);
  return selectPage(selectPayouts(db), { by: [ledger.seq], where: eq(payouts.partnerId, id) }, page);
}

const fromAccountOf = (partnerId: string): SQL =>
  sql`from ledger where partner_id = ${partnerId} and ${changesPayable}`;

/** What each order added to a partner's account between the payout before this `seq` and it. */
function earnedUpTo(partnerId: string, upTo: number): SQL {
  const after = sql`(
    select coalesce(max(seq) filter (where seq < ${upTo}), 0)
    from payouts join ledger on cause_id = payouts.id and kind = 'payout' where payouts.partner_id = ${partnerId})`;
  // A share's cause is the payment that it is what was left of.
  return sql`(
    select order_id, sum(${addedTo('partner')}) as net_idr, sum(${addedTo('commission')}) as commission_idr,
      coalesce(sum((select received_idr from payments where id = cause_id)) filter (where kind = 'share'), 0) as paid_idr
    ${fromAccountOf(partnerId)} and ${within({ after, upTo })} and order_id is not null group by 1) as earned`;
}

const figures = (each: (amount: SQL) => SQL) => ({
  paidIdr: each(sql`paid_idr`).mapWith(Number),
  refundedIdr: each(sql`paid_idr - commission_idr - net_idr`).mapWith(Number),
  commissionIdr: each(sql`commission_idr`).mapWith(Number),
  netIdr: each(sql`net_idr`).mapWith(Number),
});

async function findEnd(
  db: Database,
  viewer: Viewer,
  { id, payoutId }: Parsed<'getSettlement'>,
): Promise<{ payout: Payout | null; seq: number }> {
  requireTreasurer(viewer, id);
  const payout = payoutId ? await readPayout(db, id, payoutId) : null;
  return { payout, seq: payout?.seq ?? Number.MAX_SAFE_INTEGER };
}

export async function getSettlement(
  { db }: Services,
  viewer: Viewer,
  which: Parsed<'getSettlement'>,
): Promise<Answer<'getSettlement'>> {
  const { payout, seq } = await findEnd(db, viewer, which);
  // Counted back from today's balance, so that it does not cost the partner's whole history.
  const carriedForwardIdr = sql`
    coalesce((select payable_idr from (${partnerBalances(which.id)}) as balance), 0)
      - (select coalesce(sum(${addedTo('partner')}), 0) ${fromAccountOf(which.id)} and seq > ${seq})`.mapWith(Number);
  const sums = onlyRow(
    await db
      .select({
        ...figures((amount) => sql`coalesce(sum(${amount}), 0)`),
        orders: sql`count(*)`.mapWith(Number),
        carriedForwardIdr,
      })
      .from(earnedUpTo(which.id, seq)),
  );
  return { ...sums, payout, broughtForwardIdr: sums.carriedForwardIdr + (payout?.amountIdr ?? 0) - sums.netIdr };
}

export async function listSettledOrders(
  { db }: Services,
  viewer: Viewer,
  query: Parsed<'listSettledOrders'>,
): Promise<Answer<'listSettledOrders'>> {
  const { seq } = await findEnd(db, viewer, query);
  const { id, code, title, startDate } = orders;
  const settled = db
    .select({ id, code, title, startDate, ...figures((amount) => amount) })
    .from(orders)
    .innerJoin(earnedUpTo(query.id, seq), sql`order_id = ${id}`);
  return selectPage(settled, { by: [id] }, query);
}
