import { and, eq, sql, type SQL } from 'drizzle-orm';
import { chatMessages, chatThreads, findableText, hasWords, tickets, ticketText, users } from '@sesafar/database';
import { parseOrderCode, readPhones, type InboxView } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { List } from '../../http/paging';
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
  const ids = sql`
    select id from ${table} where user_id in (select id from ${users} where ${hasWords(user, number)})
    union select id from ${table} where order_id = (select id from orders where code = ${parseOrderCode(typed) ?? ''})
    union ${written}`;
  // As a wrapper, it keeps its columns: a relational query would rename them all to its own table's.
  return sql`${table.id} in ${{ getSQL: () => ids }}`;
}
