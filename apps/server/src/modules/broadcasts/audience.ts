import { and, eq, isNull, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { users } from '@sesafar/database';
import {
  categories,
  committedStatuses,
  dayInRiyadh,
  slotIsWindow,
  type BroadcastAudience,
  type broadcastTargets,
} from '@sesafar/rules';

/** The dates of a visa or an extra say when it is sold, and not that anyone is away. */
export const tripCategories = categories.filter((category) => !slotIsWindow(category));

/** Whoever owns one of these orders, or the account of anyone who travels on it. */
function onOrders(which: SQL): SQL {
  return sql`${users.id} in (
    select unnest(array[orders.user_id, travellers.user_id])
    from orders
      join order_travellers on order_travellers.order_id = orders.id and order_travellers.state = 'going'
      join travellers on travellers.id = order_travellers.traveller_id
    where ${which})`;
}

function inGroup(audience: BroadcastAudience, day: string): SQL | undefined {
  if (audience === 'everyone') return undefined;
  if (audience === 'partner')
    return or(
      eq(users.role, audience),
      sql`${users.id} in (select member_id from partner_staff where state = 'active')`,
    );
  if (audience !== 'travelling') return eq(users.role, audience);
  return onOrders(sql`orders.status in ${committedStatuses} and orders.category in ${tripCategories}
    and orders.start_date <= ${day} and orders.end_date >= ${day}`);
}

/** A condition on users: those in the audience of a broadcast sent at that moment. */
export function inAudience(
  { audience, slotId }: { audience: BroadcastAudience; slotId?: string | null },
  sentAt: Date,
): SQL | undefined {
  return and(
    isNull(users.deletedAt),
    ne(users.status, 'suspended'),
    lte(users.createdAt, sentAt),
    inGroup(audience, dayInRiyadh(sentAt)),
    slotId
      ? onOrders(sql`orders.slot_id = ${slotId} and orders.status in ${['paid', ...committedStatuses]}`)
      : undefined,
  );
}

/** Of a row of `users`: the page that their notification opens. Only those who book have documents. */
export function targetFor(target: (typeof broadcastTargets)[number]): SQL {
  return target === '/documents'
    ? sql`case when role in ('pilgrim', 'family') then ${target} else '/notifications' end`
    : sql`${target}`;
}
