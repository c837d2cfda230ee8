import { and, ne, sql, type SQL } from 'drizzle-orm';
import { chatThreads, tickets } from '@sesafar/database';
import { categories, committedStatuses, dayInRiyadh, slotIsWindow } from '@sesafar/rules';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import type { ConversationTable } from './conversations';
import { waitsForTeam } from './inboxes';

const tripCategories = categories.filter((category) => !slotIsWindow(category));

/** Puts those of the waiting whose user, or someone in their care, is on their trip ahead of the rest. */
export async function assignLanes(tx: Transaction, table: ConversationTable, which?: SQL): Promise<boolean> {
  const lane = sql`(not exists (
    select from travellers
      join order_travellers on traveller_id = travellers.id and order_travellers.state = 'going'
      join orders on orders.id = order_travellers.order_id
    where travellers.user_id = ${table.userId} and orders.status in ${committedStatuses}
      and orders.category in ${tripCategories} and ${dayInRiyadh(tx.now)} between start_date and end_date))::int`;
  const { rowCount } = await tx
    .update(table)
    .set({ lane })
    .where(and(which, waitsForTeam(table), ne(table.lane, lane)));
  return Boolean(rowCount);
}

/** People leave and come home while they wait. */
export function reassignLanes({ transact }: Services): Promise<void> {
  return transact(async (tx) => {
    if (await assignLanes(tx, chatThreads)) markStaleForAdmins(tx, 'threads');
    if (await assignLanes(tx, tickets)) markStaleForAdmins(tx, 'tickets');
  });
}
