import { relations, sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
} from 'drizzle-orm/pg-core';
import { threadStates, ticketStates } from '@sesafar/rules';
import { moment, newId, primaryId } from '../columns';
import { partners } from './catalog';
import { files } from './files';
import { orderRef, orders } from './orders';
import { userRef, users } from './people';

const conversationColumns = () => ({
  id: primaryId(),
  userId: userRef().notNull(),
  orderId: orderRef(),
  assigneeId: userRef(),
  /** While it is open, when the user began to wait. Otherwise when it was last answered or closed. */
  since: moment().notNull(),
  userUnread: integer().notNull().default(0),
  teamUnread: integer().notNull().default(0),
  /** Those that wait for the team are served from the lowest: 0 for a user on their trip, and 1 for the rest. */
  lane: integer().notNull().default(1),
});

const attachmentColumns = () => ({
  attachmentKey: uuid().references(() => files.key, { onDelete: 'set null' }),
  attachmentType: text(),
});

const byAttachment = (table: string, attachmentKey: ExtraConfigColumn) =>
  index(`${table}_by_attachment`)
    .on(attachmentKey)
    .where(sql`attachment_key is not null`);

const replyColumns = () => ({
  ...attachmentColumns(),
  id: uuid().notNull().$defaultFn(newId),
  seq: integer().notNull(),
  senderId: userRef().notNull(),
  fromTeam: boolean().notNull(),
  text: text().notNull(),
  sentAt: moment().notNull(),
});

/** In a chat with a partner, the columns that are named for the team are the partner's. */
export const chatThreads = pgTable(
  'chat_threads',
  {
    ...conversationColumns(),
    partnerId: uuid().references(() => partners.id),
    state: text({ enum: threadStates }).notNull().default('empty'),
    lastSeq: integer().notNull().default(0),
    userReadSeq: integer().notNull().default(0),
    teamReadSeq: integer().notNull().default(0),
    /** When the user is notified of a reply that they have still not read. */
    notifyAt: moment(),
    notifyPartnerAt: moment(),
  },
  (t) => [
    unique('one_thread_a_subject').on(t.userId, t.orderId, t.partnerId).nullsNotDistinct(),
    index('chat_threads_by_order').on(t.orderId),
    index('chat_threads_by_state')
      .on(t.state, t.since, t.id)
      .where(sql`partner_id is null`),
    index('chat_threads_waiting')
      .on(t.lane, t.since, t.id)
      .where(sql`state = 'open' and partner_id is null`),
    index('chat_threads_by_partner')
      .on(t.partnerId, t.since, t.id)
      .where(sql`partner_id is not null`),
    index('partner_threads_by_time')
      .on(t.since, t.id)
      .where(sql`partner_id is not null`),
    index('partner_threads_unread')
      .on(t.partnerId)
      .where(sql`partner_id is not null and team_unread > 0`),
    index('partner_threads_to_notify')
      .on(t.notifyPartnerAt)
      .where(sql`notify_partner_at is not null`),
    index('chat_threads_by_assignee')
      .on(t.assigneeId, t.since, t.id)
      .where(sql`state <> 'closed'`),
    index('chat_threads_to_notify')
      .on(t.notifyAt)
      .where(sql`notify_at is not null`),
  ],
);

export const chatMessages = pgTable(
  'chat_messages',
  {
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: 'cascade' }),
    ...replyColumns(),
    clientId: text(),
    removed: boolean().notNull().default(false),
  },
  (t) => [
    primaryKey({ columns: [t.threadId, t.seq] }),
    uniqueIndex('one_message_a_client_id')
      .on(t.clientId, t.threadId, t.senderId)
      .where(sql`client_id is not null`),
    byAttachment('chat_messages', t.attachmentKey),
    index('chat_messages_by_text').using('gin', t.text.op('gin_trgm_ops')),
  ],
);

/** What an admin finds a ticket by. */
export const ticketText = ({ number, subject, body }: Record<'number' | 'subject' | 'body', Column>): SQL =>
  sql`('#' || ${number}::text || ' ' || ${subject} || ' ' || ${body})`;

export const tickets = pgTable(
  'tickets',
  {
    ...conversationColumns(),
    number: integer().generatedAlwaysAsIdentity({ startWith: 1001 }),
    state: text({ enum: ticketStates }).notNull().default('open'),
    subject: text().notNull(),
    body: text().notNull(),
    ...attachmentColumns(),
    replyCount: integer().notNull().default(0),
    createdAt: moment().notNull(),
  },
  (t) => [
    index('tickets_by_user').on(t.userId, t.since, t.id),
    index('tickets_by_state').on(t.state, t.since, t.id),
    index('tickets_waiting')
      .on(t.lane, t.since, t.id)
      .where(sql`state = 'open'`),
    index('tickets_by_order').on(t.orderId),
    index('tickets_by_text').using('gin', sql`${ticketText(t)} gin_trgm_ops`),
    byAttachment('tickets', t.attachmentKey),
    index('tickets_by_assignee')
      .on(t.assigneeId, t.since, t.id)
      .where(sql`state <> 'closed'`),
  ],
);

export const ticketReplies = pgTable(
  'ticket_replies',
  {
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    ...replyColumns(),
  },
  (t) => [primaryKey({ columns: [t.ticketId, t.seq] }), byAttachment('ticket_replies', t.attachmentKey)],
);

export const chatThreadRelations = relations(chatThreads, ({ one }) => ({
  user: one(users, { fields: [chatThreads.userId], references: [users.id] }),
  order: one(orders, { fields: [chatThreads.orderId], references: [orders.id] }),
  partner: one(partners, { fields: [chatThreads.partnerId], references: [partners.id] }),
  lastMessage: one(chatMessages, {
    fields: [chatThreads.id, chatThreads.lastSeq],
    references: [chatMessages.threadId, chatMessages.seq],
  }),
}));

export const ticketRelations = relations(tickets, ({ one, many }) => ({
  user: one(users, { fields: [tickets.userId], references: [users.id] }),
  order: one(orders, { fields: [tickets.orderId], references: [orders.id] }),
  replies: many(ticketReplies),
}));

export const ticketReplyRelations = relations(ticketReplies, ({ one }) => ({
  ticket: one(tickets, { fields: [ticketReplies.ticketId], references: [tickets.id] }),
}));
