import { z } from 'zod';
import { chatParties, chatViews } from '@sesafar/rules';
import { searchWords } from '../admin';
import { byId, flag, id, pageOf, pageQuery, text } from '../fields';
import { download, type RouteTable } from '../route';
import { chatMessage, chatThread, postedMessage } from '../support';

export const chatRoutes = {
  openThread: {
    method: 'POST',
    path: '/threads',
    summary:
      "The open chat with the team, or between an order's pilgrim and its partner, made if need be. Not for admins",
    access: 'user',
    changes: ['threads'],
    input: z.object({ orderId: id.nullish(), with: z.enum(chatParties).default('team') }),
    output: chatThread,
    creates: true,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: "The user's chats that hold a message, latest first, or the one `about` an order or `general`",
    access: 'user',
    reads: ['threads'],
    input: pageQuery.extend({
      about: z.union([z.literal('general'), id]).optional(),
      /** Beside `about` it is `team` unless given. An order's partner and admins can also ask for the `partner` one. */
      with: z.enum(chatParties).optional(),
    }),
    output: pageOf(chatThread),
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'A chat, for its user, an admin, or the partner that it is with',
    access: 'user',
    reads: ['threads'],
    input: byId,
    output: chatThread,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A chat's messages, newest first",
    access: 'user',
    reads: [],
    input: pageQuery.extend({ id }),
    output: pageOf(chatMessage),
  },
  postMessage: {
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'What `message:send` does, for a client that has no socket',
    access: 'user',
    input: postedMessage,
    output: chatMessage,
  },
  markThreadRead: {
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'What `thread:read` does, for a client that has no socket',
    access: 'user',
    input: byId.extend({ seq: z.int().min(1) }),
  },
  getChatAttachment: {
    method: 'GET',
    path: '/threads/:id/attachments/:key',
    summary: 'A file sent in a chat, for those who can read the chat',
    access: 'user',
    input: byId.extend({ key: id }),
    output: download,
  },
  listPartnerThreads: {
    method: 'GET',
    path: '/partner/threads',
    summary:
      "The company's chats with its pilgrims, latest first. `q` is a name, an order's code or words of a message",
    access: 'partner',
    reads: ['threads'],
    confidential: true,
    input: pageQuery.extend({ waiting: flag.optional(), q: searchWords }),
    output: pageOf(chatThread),
  },
  countUnreadPartnerThreads: {
    method: 'GET',
    path: '/partner/threads/unread',
    summary: "How many of the company's chats hold a message that nobody there has read",
    access: 'partner',
    reads: ['threads'],
    output: z.object({ unread: z.number() }),
  },
  listInboxThreads: {
    method: 'GET',
    path: '/admin/threads',
    summary: "The team's chats. Open ones come from abroad first, then longest wait first. `q` searches every chat",
    access: 'admin',
    reads: ['threads'],
    input: pageQuery.extend({ view: z.enum(chatViews).default('open'), q: searchWords }),
    output: pageOf(chatThread),
  },
  openThreadWithUser: {
    method: 'POST',
    path: '/admin/threads',
    summary: 'The open chat with a user, in general or about an order of theirs, made if need be',
    access: 'admin',
    changes: ['threads'],
    input: z.object({ userId: id, orderId: id.nullish() }),
    output: chatThread,
    creates: true,
  },
  assignThread: {
    method: 'POST',
    path: '/admin/threads/:id/assign',
    summary: 'Gives a chat to an admin, or to nobody',
    access: 'admin',
    changes: ['threads'],
    input: byId.extend({ assigneeId: id.nullable() }),
    output: chatThread,
  },
  removeMessage: {
    method: 'POST',
    path: '/admin/threads/:id/remove-message',
    summary: "Takes a partner's message out of a chat, and tells its writer why",
    access: 'admin',
    changes: ['threads', 'reports'],
    input: byId.extend({ seq: z.int32().min(1), note: text(500) }),
  },
  closeThread: {
    method: 'POST',
    path: '/admin/threads/:id/close',
    summary: 'Closes a chat, unless it has gone past the given `lastSeq`',
    access: 'admin',
    changes: ['threads'],
    input: byId.extend({ lastSeq: z.int().min(0).optional() }),
    output: chatThread,
  },
} as const satisfies RouteTable;
