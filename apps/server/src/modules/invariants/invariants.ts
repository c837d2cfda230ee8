import { sql, type SQL } from 'drizzle-orm';
import { orderSteps, tabStatuses, transitions } from '@sesafar/rules';

const legalSteps = transitions.map(({ from, to }) => `${from}>${to}`);
const addedTo = (account: string): SQL => sql`case to_account when ${account} then amount_idr else -amount_idr end`;

/** The transfers that the payments and refunds on record call for. */
const transfersDue = sql`
  select id, case when applied and order_id is null then 'topup' else 'payment' end, method,
    case when not applied then 'refunds' when order_id is null then 'wallet' else 'order' end, received_idr,
    case when applied then order_id end, case when method = 'wallet' or applied and order_id is null then payer_id end
  from payments where received_idr > 0
  union all
  select id, 'refund', 'order', case method when 'wallet' then 'wallet' else 'refunds' end, amount_idr,
    order_id, case method when 'wallet' then payer_id end
  from refunds where reason = 'order_ended'
  union all
  select id, 'refund_sent', 'refunds', case when transfer_ref is null then 'gateway' else 'bank' end, amount_idr, null, null
  from refunds where state = 'sent' and method = 'gateway'`;

/** A partner's share and a wallet's payout have no record but the ledger. */
const transfersMade = sql`
  select cause_id, kind, from_account, to_account, amount_idr, order_id, user_id from ledger
  where kind <> 'share' and (from_account, to_account) <> ('wallet', 'bank')`;

/** Each query finds the records that break its invariant. Being one statement, it is right on a database in use. */
export const invariants: Record<string, SQL> = {
  "A slot's booked is what its active and completed orders hold, within its quota": sql`
    select slots.id from slots left join orders on slot_id = slots.id and status in ${orderSteps}
    group by slots.id having booked <> coalesce(sum(quantity), 0) or booked not between 0 and quota`,

  'Every payment and refund is in the ledger once, and nothing else is': sql`
    select id from (
      ((${transfersDue}) except all (${transfersMade})) union all ((${transfersMade}) except all (${transfersDue}))
    ) as unmatched(id)`,

  "A wallet's balance is its account's in the ledger, and is not negative": sql`
    select user_id as id from wallets full join (select * from ledger where user_id is not null) as entry using (user_id)
    group by user_id, balance_idr having coalesce(balance_idr, 0) <> coalesce(sum(${addedTo('wallet')}), 0) or balance_idr < 0`,

  'Each balanceAfter is the sum up to that transfer': sql`
    select id from (
      select id, balance_after, sum(${addedTo('wallet')}) over (partition by user_id order by seq) as running
      from ledger where user_id is not null
    ) as entry where balance_after <> running or running < 0`,

  'An active order holds its total from paid on and nothing before, and an ended one has passed on all that came in': sql`
    select orders.id from orders left join ledger on order_id = orders.id group by orders.id
    having coalesce(sum(${addedTo('order')}), 0)
      <> case when status in ${tabStatuses.active} and status <> 'awaiting_payment' then total_idr else 0 end`,

  'An order that reached paid took exactly its total, and any other took nothing': sql`
    select orders.id from orders left join payments on order_id = orders.id and applied group by orders.id
    having coalesce(sum(received_idr), 0) <> case when paid_at is null then 0 else total_idr end
      or (paid_at is not null) <> exists (select from order_events where order_id = orders.id and order_events.status = 'paid')`,

  'An order that ended before confirmation leaves its partner nothing': sql`
    select order_id as id from ledger
    where kind = 'share' and not exists (select from order_events where order_id = ledger.order_id and status = 'confirmed')`,

  'An order is refunded exactly when all its refunds are sent, and a live or completed one has none': sql`
    select orders.id from orders left join refunds on order_id = orders.id and reason = 'order_ended' group by orders.id
    having (status = 'refunded') <> coalesce(bool_and(state = 'sent'), false) or (status in ${orderSteps} and count(state) > 0)`,

  'Refunds go to their payer, the way that they paid, and never exceed the payment. Stray money goes back in full': sql`
    select payments.id from payments left join refunds on payment_id = payments.id group by payments.id
    having sum(refunds.amount_idr) > received_idr or (not applied and coalesce(sum(refunds.amount_idr), 0) <> received_idr)
      or bool_or(refunds.payer_id <> payments.payer_id or refunds.method <> payments.method)`,

  'A timeline is a path through the table of transitions': sql`
    select order_id as id from (
      select order_id, lag(status, 1, 'draft') over (partition by order_id order by seq) || '>' || status as step
      from order_events where status is not null
    ) as entry where step not in ${legalSteps}`,

  "A timeline ends at its order's status": sql`
    select id from orders where status is distinct from (
      select status from order_events where order_id = orders.id and status is not null order by seq desc limit 1)`,
};
