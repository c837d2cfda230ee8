import { sql, type SQL } from 'drizzle-orm';

/** The transfers whose `seq` is above `after`, and at most `upTo`. */
export interface Stretch {
  after: SQL | number;
  upTo: SQL | number;
}

/** With both bounds the planner expects few rows, and reads them by the index. */
export const unsummed: Stretch = {
  after: sql`(select summed_seq from books)`,
  upTo: sql`(select max(seq) from ledger)`,
};

export const within = ({ after, upTo }: Stretch): SQL => sql`seq > ${after} and seq <= ${upTo}`;

/** Of a row of `ledger`: what it adds to this account. */
export const addedTo = (account: 'order' | 'partner' | 'commission'): SQL =>
  sql.raw(`case '${account}' when to_account then amount_idr when from_account then -amount_idr else 0 end`);

/** Of a row of `ledger`: it changes what its partner is owed. */
export const changesPayable = sql`(from_account = 'partner' or to_account = 'partner') and not settled_outside`;

/** What a row of `orders` leaves its partner of an amount that it keeps. */
export const afterCommission = (keptIdr: SQL): SQL => sql`(${keptIdr} - div(${keptIdr} * commission_bp, 10000))`;

/** What a stretch adds to `month_sums`, in that table's columns. */
export const monthChanges = (stretch: Stretch): SQL => sql`
  select to_char(at at time zone 'Asia/Jakarta', 'YYYY-MM'), kind, from_account, to_account, settled_outside, sum(amount_idr)
  from ledger where ${within(stretch)} group by 1, 2, 3, 4, 5`;

/** Commission is rounded for each order, so what an order holds is worked out before the stretch and after it. */
const heldChange = ({ after }: Stretch): SQL => sql`(
  select ${afterCommission(sql`(kept_idr + added_idr)`)} - ${afterCommission(sql`kept_idr`)}
  from orders, lateral (
    select coalesce(sum(${addedTo('order')}) filter (where seq <= ${after} and not settled_outside), 0) as kept_idr
    from ledger where order_id = orders.id
  ) as earlier where orders.id = moved.order_id)`;

/** What a stretch adds to `partner_sums`, in that table's columns. */
export const partnerChanges = (stretch: Stretch, which: SQL = sql`true`): SQL => sql`
  with stretch as materialized (select * from ledger where ${within(stretch)} and not settled_outside)
  select partner_id, coalesce(sum(${heldChange(stretch)}) filter (where added_idr <> 0), 0), sum(payable_idr), sum(paid_out_idr)
  from (
    select partner_id, order_id, sum(${addedTo('order')}) as added_idr, sum(${addedTo('partner')}) as payable_idr,
      coalesce(sum(amount_idr) filter (where kind = 'payout'), 0) as paid_out_idr
    from stretch where partner_id is not null and ${which} group by 1, 2
  ) as moved group by 1`;

/** The balance of each partner that has one, or of this one. Being one statement, it counts every transfer once. */
export function partnerBalances(partnerId?: string): SQL {
  const which = partnerId ? sql`partner_id = ${partnerId}` : sql`true`;
  return sql`
    select partner_id, sum(held_idr) as held_idr, sum(payable_idr) as payable_idr, sum(paid_out_idr) as paid_out_idr
    from (select * from partner_sums where ${which} union all (${partnerChanges(unsummed, which)})) as sums group by 1`;
}
