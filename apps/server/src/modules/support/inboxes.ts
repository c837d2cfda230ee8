import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import {
  chatMessages,
  chatThreads,
  findableText,
  hasWords,
  tickets,
  ticketText,
  users,
  type Database,
} from '@sesafar/database';
import { parseOrderCode, readPhones, type InboxView } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { type List, type PageWindow } from '../../http/paging';
import type { ConversationTable } from './conversations';

export type Selection = List<ConversationTable['lane' | 'since' | 'id']>;

export function latestFirst(table: ConversationTable, ...where: (SQL | undefined)[]): Selection {
  return { by: [table.since, table.id], where: and(...where) };
}

const isWithTeam = (table: ConversationTable): SQL | undefined =>
  table === chatThreads ? sql`${chatThreads.partnerId} is null` : undefined;

// A literal, since a parameter would not let PostgreSQL use the partial index.
export const waitsForTeam = (table: ConversationTable): SQL | undefined =>
  and(sql`${table.state} = 'open'`, isWithTeam(table));

export function inInbox(table: ConversationTable, admin: Viewer, view: InboxView): Selection {
  if (view === 'open')
    return { by: [table.lane, table.since, table.id], where: waitsForTeam(table), oldestFirst: true };
  if (view === 'mine') return latestFirst(table, eq(table.assigneeId, admin.id), sql`${table.state} <> 'closed'`);
  return latestFirst(table, eq(table.state, view), isWithTeam(table));
}

/** Found by its user, its order's code or what was written. Only an admin finds a user by their e-mail or phone. */
export function isFoundBy(table: ConversationTable, searcher: Viewer, typed: string): SQL {
  const user = searcher.role === 'admin' ? findableText(users) : users.name;
  const written =
    table === chatThreads
      ? sql`select thread_id from ${chatMessages} where ${hasWords(chatMessages.text, typed)}`
      : sql`select id from ${tickets} where ${hasWords(ticketText(tickets), typed)}`;
  const [number = typed] = readPhones(typed);
  const code = parseOrderCode(typed);
  const onOrder = sql`union select id from ${table} where order_id = (select id from orders where code = ${code})`;
  return sql`${table.id} in (
    select id from ${table} where user_id in (select id from ${users} where ${hasWords(user, number)})
    union ${written} ${onOrder.if(code)})`;
}

/** Picks a page's rows first, so that users, orders and last messages are joined to those alone. */
export function onlyThePage(
  db: Database,
  table: ConversationTable,
  { where, orderBy, limit }: PageWindow,
): Partial<PageWindow> {
  const ids = db
    .select({ id: table.id })
    .from(table)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit);
  return { where: inArray(table.id, ids), orderBy };
}
