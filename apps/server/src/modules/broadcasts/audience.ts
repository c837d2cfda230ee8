import { and, eq, isNull, lte, ne, sql, type SQL } from 'drizzle-orm';
import { users } from '@sesafar/database';
import { categories, committedStatuses, dayInRiyadh, slotIsWindow, type BroadcastAudience } from '@sesafar/rules';

/** The dates of a visa or an extra say when it is sold, and not that anyone is away. */
const tripCategories = categories.filter((category) => !slotIsWindow(category));

/** Whoever owns an order that runs on this day, or the account of anyone who travels on it. */
function travellingOn(day: string): SQL {
  return sql`${users.id} in (
    select unnest(array[orders.user_id, travellers.user_id])
    from orders
      join order_travellers on order_travellers.order_id = orders.id and order_travellers.state = 'going'
      join travellers on travellers.id = order_travellers.traveller_id
    where orders.status in ${committedStatuses} and orders.category in ${tripCategories}
      and orders.start_date <= ${day} and orders.end_date >= ${day})`;
}

/** A condition on users: those in the audience of a broadcast sent at that moment. */
export function inAudience(audience: BroadcastAudience, sentAt: Date): SQL | undefined {
  const reachable = and(isNull(users.deletedAt), ne(users.status, 'suspended'), lte(users.createdAt, sentAt));
  if (audience === 'everyone') return reachable;
  return and(reachable, audience === 'travelling' ? travellingOn(dayInRiyadh(sentAt)) : eq(users.role, audience));
}
