import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '@sesafar/database';
import { orderSteps, transitions } from '@sesafar/rules';

export interface Breach {
  invariant: string;
  /** Some of the records that break it. */
  ids: string[];
}

export const IDS_SHOWN = 20;
const legalSteps = transitions.map(({ from, to }) => `${from}>${to}`);
const signedAmount = sql`case type when 'payment' then -amount_idr else amount_idr end`;

/** Each query finds the records that break its invariant. Being one statement, it is right on a database in use. */
const invariants: Record<string, SQL> = {
  "A slot's booked is what its active and completed orders hold, within its quota": sql`
    select slots.id from slots left join orders on slot_id = slots.id and status in ${orderSteps}
    group by slots.id having booked <> coalesce(sum(quantity), 0) or booked not between 0 and quota`,

  "A wallet's balance is the signed sum of its transactions, and is not negative": sql`
    select user_id as id from wallets full join wallet_transactions using (user_id)
    group by user_id, balance_idr having coalesce(balance_idr, 0) <> coalesce(sum(${signedAmount}), 0) or balance_idr < 0`,

  'Each balanceAfter is the sum up to that transaction': sql`
    select id from (
      select id, balance_after, sum(${signedAmount}) over (partition by user_id order by seq) as running from wallet_transactions
    ) as entry where balance_after <> running or running < 0`,

  'Money that paid for nothing is owed back or sent back in full': sql`
    select payments.id from payments left join refunds on payment_id = payments.id
    where not applied and received_idr <> coalesce(refunds.amount_idr, 0)`,

  'A wallet holds exactly the top-ups, payments and refunds that are on record': sql`
    select user_id as id from (
      select user_id, type, coalesce(order_id::text, gateway_ref) as cause, amount_idr from wallet_transactions
        where type <> 'payment' or order_id is not null
      union all select payer_id, 'topup', id::text, -received_idr from payments where applied and order_id is null
      union all select payer_id, 'payment', order_id::text, -received_idr from payments where method = 'wallet'
      union all select payer_id, 'refund', order_id::text, -amount_idr from refunds where method = 'wallet'
    ) as entry group by user_id, type, cause having sum(amount_idr) <> 0`,

  'An order that ended before confirmation owes all its money back': sql`
    select orders.id from orders left join refunds on order_id = orders.id and reason = 'order_ended'
    where status not in ${orderSteps} and coalesce(amount_idr, 0) <> total_idr
      and (select bool_or(status = 'paid') and not bool_or(status = 'confirmed') from timeline_entries where order_id = orders.id)`,

  'An order is refunded exactly when its refund is sent, and a live order has no refund': sql`
    select orders.id from orders left join refunds on order_id = orders.id and reason = 'order_ended'
    where (status = 'refunded') <> coalesce(state = 'sent', false) or (status in ${orderSteps} and state is not null)`,

  'An order that reached paid has one applied payment, equal to its total, and any other has none': sql`
    select orders.id from orders left join payments on order_id = orders.id and applied group by orders.id
    having coalesce(array_agg(received_idr) filter (where applied), '{}')
      <> array(select total_idr from timeline_entries where order_id = orders.id and timeline_entries.status = 'paid')`,

  'A refund goes to its payer, the way that they paid, and never exceeds the payment': sql`
    select refunds.id from refunds join payments on payments.id = payment_id
    where refunds.amount_idr > received_idr or refunds.payer_id <> payments.payer_id or refunds.method <> payments.method`,

  "A partner's statement holds exactly the payments and refunds of their orders": sql`
    select order_id as id from (
      select order_id, amount_idr, 1 as times from sales_entries
      union all select order_id, received_idr, -1 from payments where applied and order_id is not null
      union all select order_id, -amount_idr, -1 from refunds where reason = 'order_ended'
    ) as entry group by order_id, amount_idr having sum(times) <> 0`,

  'A timeline is a path through the table of transitions': sql`
    select order_id as id from (
      select order_id, lag(status, 1, 'draft') over (partition by order_id order by seq) || '>' || status as step from timeline_entries
    ) as entry where step not in ${legalSteps}`,

  "A timeline ends at its order's status": sql`
    select id from orders
    where status is distinct from (select status from timeline_entries where order_id = orders.id order by seq desc limit 1)`,
};

export async function findBreaches(db: Database): Promise<Breach[]> {
  const breaches: Breach[] = [];
  for (const [invariant, offenders] of Object.entries(invariants)) {
    const { rows } = await db.execute<{ id: string }>(
      sql`select distinct id from (${offenders}) as offender limit ${IDS_SHOWN}`,
    );
    if (rows.length > 0) breaches.push({ invariant, ids: rows.map(({ id }) => id) });
  }
  return breaches;
}
