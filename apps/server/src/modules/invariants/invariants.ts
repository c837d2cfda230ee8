import { sql, type SQL } from 'drizzle-orm';
import { orderSteps, strayReasons, tabStatuses, transitions } from '@sesafar/rules';

const legalSteps = transitions.map(({ from, to }) => `${from}>${to}`);
const addedTo = (account: string): SQL =>
  sql`case ${account} when to_account then amount_idr when from_account then -amount_idr else 0 end`;

/** Each order with what it keeps: what was paid for it, less its refunds. */
const ordersKeeping = sql`(
  select orders.*, coalesce(kept_idr, 0) as kept_idr from orders left join (
    select order_id as id, sum(amount_idr) as kept_idr from (
      select order_id, received_idr from payments where applied
      union all select order_id, -amount_idr from refunds where reason not in ${strayReasons}
    ) as moved(order_id, amount_idr) group by 1
  ) as kept using (id))`;

/** Who takes how many seats of which slot. */
const seatsTaken = sql`
  select slot_id, quantity from orders where status in ${orderSteps}
  union all select slot_id, 1 from roster_entries where order_id is null`;

/** The transfers that the payments and refunds on record call for. */
const transfersDue = sql`
  select id, case when applied and order_id is null then 'topup' else 'payment' end, method,
    case when not applied then 'refunds' when order_id is null then 'wallet' else 'order' end, received_idr,
    case when applied then order_id end, case when method = 'wallet' or applied and order_id is null then payer_id end
  from payments where received_idr > 0
  union all
  select id, 'refund', 'order', case method when 'wallet' then 'wallet' else 'refunds' end, amount_idr,
    order_id, case method when 'wallet' then payer_id end
  from refunds where reason not in ${strayReasons}
  union all
  select id, 'refund_sent', 'refunds', case when transfer_ref is null then 'gateway' else 'bank' end, amount_idr, null, null
  from refunds where state = 'sent' and method = 'gateway'`;

/** A wallet's payout has no record but the ledger. */
const transfersMade = sql`
  select cause_id, kind, from_account, to_account, amount_idr, order_id, user_id from ledger
  where 'partner' not in (from_account, to_account) and (from_account, to_account) <> ('wallet', 'bank')`;

/** Each query finds the records that break its invariant. Being one statement, it is right on a database in use. */
export const invariants: Record<string, SQL> = {
  "A slot's booked count equals its seats in use, and is within its quota": sql`
    select id from slots left join (${seatsTaken}) as taken on slot_id = id where days_version is null
    group by id having booked <> coalesce(sum(quantity), 0) or booked not between 0 and quota`,

  "Each day's booked count equals its seats in use, and is within its quota": sql`
    select slot_id as id from slot_days full join (
      select slot_id, start_date + step as day, sum(quantity) as seats
      from orders, generate_series(0, end_date - start_date - (category = 'hotel')::int) as step
      where daily and status in ${orderSteps} group by 1, 2
    ) as taken using (slot_id, day)
    where booked is distinct from coalesce(seats, 0) or booked not between 0 and quota`,

  'A season has a row for each day, and the booked count of its fullest day': sql`
    select id from slots left join slot_days on slot_id = id where days_version is not null and not removed group by id
    having slots.booked is distinct from max(slot_days.booked) or max(slot_days.quota) > slots.quota
      or (count(day), min(day), max(day)) <> (end_date - start_date + 1, start_date, end_date)`,

  'Every payment and refund is in the ledger once, and nothing else is': sql`
    select id from (
      ((${transfersDue}) except all (${transfersMade})) union all ((${transfersMade}) except all (${transfersDue}))
    ) as unmatched(id)`,

  "A wallet's balance matches the ledger, and is not negative": sql`
    select user_id as id from wallets full join (select * from ledger where user_id is not null) as entry using (user_id)
    group by user_id, balance_idr having coalesce(balance_idr, 0) <> coalesce(sum(${addedTo('wallet')}), 0) or balance_idr < 0`,

  'Each balanceAfter is the sum up to that transfer': sql`
    select id from (
      select id, balance_after, sum(${addedTo('wallet')}) over (partition by user_id order by seq) as running
      from ledger where user_id is not null
    ) as entry where balance_after <> running or running < 0`,

  'Net payments on an order are between 0 and its total plus fees, and its balance is the remainder less credits': sql`
    select id from ${ordersKeeping} as orders
    where kept_idr not between 0 and total_idr + fees_idr or balance_idr <> case when status in ${tabStatuses.active}
      then greatest(0, total_idr + fees_idr - credits_idr - kept_idr) else 0 end`,

  "An active order's ledger balance is its net payments. An ended order's went to the partner and the commission": sql`
    select id from ${ordersKeeping} as orders left join (
      select order_id as id, sum(${addedTo('order')}) as held, sum(${addedTo('partner')}) as shared, sum(${addedTo('commission')}) as earned
      from ledger where order_id is not null group by 1
    ) as accounts using (id), lateral (select div(kept_idr * commission_bp, 10000) as commission) as due
    where array[coalesce(held, 0), coalesce(shared, 0), coalesce(earned, 0)]
      <> case when status in ${tabStatuses.active} then array[kept_idr, 0, 0] else array[0, kept_idr - commission, commission] end`,

  'A paid order received at least its deposit or total, and an unpaid one nothing. None starts with a balance': sql`
    select orders.id from orders left join payments on order_id = orders.id and applied group by orders.id
    having case when paid_at is null then count(received_idr) > 0
        else coalesce(sum(received_idr), 0) < coalesce(deposit_idr, price_idr) * quantity end
      or (paid_at is not null) <> exists (select from order_events where order_id = orders.id and order_events.status = 'paid')
      or (status = 'in_progress' and balance_idr > 0)`,

  'Every payout is in the ledger once, against its partner': sql`
    select coalesce(payouts.id, cause_id) as id from payouts full join (select * from ledger where kind = 'payout') as entry
      on cause_id = payouts.id where payouts.partner_id is distinct from entry.partner_id`,

  'Stored monthly totals match the ledger': sql`
    select month as id from month_sums full join (
      select to_char(at at time zone 'Asia/Jakarta', 'YYYY-MM') as month, kind, from_account, to_account, settled_outside, sum(amount_idr)
      from ledger where seq <= (select summed_seq from books) group by 1, 2, 3, 4, 5
    ) as moved using (month, kind, from_account, to_account, settled_outside) where amount_idr is distinct from sum`,

  'Stored partner balances match the ledger': sql`
    select partner_id as id from partner_sums full join (
      select partner_id, order_id, sum(${addedTo('order')}) as kept, sum(${addedTo('partner')}) as payable,
        sum(amount_idr) filter (where kind = 'payout') as paid_out
      from ledger where seq <= (select summed_seq from books) and partner_id is not null and not settled_outside group by 1, 2
    ) as moved using (partner_id) group by partner_id, held_idr, payable_idr, paid_out_idr
    having (held_idr, payable_idr, paid_out_idr) is distinct from (
      sum(kept - div(kept * coalesce((select commission_bp from orders where id = order_id), 0), 10000)), sum(payable), coalesce(sum(paid_out), 0))`,

  'A payment link pays once': sql`
    select link_id as id from payments where applied and link_id is not null group by 1 having count(*) > 1`,

  'An order that ended before confirmation leaves its partner nothing': sql`
    select order_id as id from ledger
    where kind = 'share' and not exists (select from order_events where order_id = ledger.order_id and status = 'confirmed')`,

  'An order has the status refunded exactly when its cancellation or rejection refunds are sent': sql`
    select orders.id from orders left join refunds on order_id = orders.id and reason not in ${strayReasons} group by orders.id
    having case
      when status = 'refunded' then bool_and(state = 'sent') filter (where reason = 'order_ended') is not true
      else bool_or(reason = 'order_ended') and (status in ${orderSteps} or bool_and(state = 'sent')) end`,

  'Refunds use the original payer and method, and never exceed the payment. Stray payments are refunded in full': sql`
    select payments.id from payments left join refunds on payment_id = payments.id group by payments.id
    having sum(refunds.amount_idr) > received_idr or (not applied and coalesce(sum(refunds.amount_idr), 0) <> received_idr)
      or bool_or(refunds.payer_id <> payments.payer_id or refunds.method <> payments.method)`,

  'A timeline has only valid status transitions': sql`
    select order_id as id from (
      select order_id, lag(status, 1, 'draft') over (partition by order_id order by seq) || '>' || status as step
      from order_events where status is not null
    ) as entry where step not in ${legalSteps}`,

  "A timeline ends at its order's status": sql`
    select id from orders where status is distinct from (
      select status from order_events where order_id = orders.id and status is not null order by seq desc limit 1)`,
};
