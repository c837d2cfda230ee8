import { z } from 'zod';
import { inboxViews } from '@sesafar/rules';
import { byId, id, pageOf, pageQuery } from '../fields';
import { download, type RouteTable } from '../route';
import { chatMessage, chatThread } from '../support';

export const chatRoutes = {
  openThread: {
    method: 'POST',
    path: '/threads',
    summary: 'The open chat with the team, in general or about an order, made if need be. Not for admins',
    access: 'user',
    input: z.object({ orderId: id.nullish() }),
    output: chatThread,
    creates: true,
  },
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: "The user's chats that hold a message, latest first, or the one `about` an order or `general`",
    access: 'user',
    input: pageQuery.extend({ about: z.union([z.literal('general'), id]).optional() }),
    output: pageOf(chatThread),
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: 'A chat, for its user or an admin',
    access: 'user',
    input: byId,
    output: chatThread,
  },
  listMessages: {
    method: 'GET',
    path: '/threads/:id/messages',
    summary: "A chat's messages, newest first",
    access: 'user',
    input: pageQuery.extend({ id }),
    output: pageOf(chatMessage),
  },
  getChatAttachment: {
    method: 'GET',
    path: '/threads/:id/attachments/:key',
    summary: 'A file sent in a chat, for its user or an admin',
    access: 'user',
    input: byId.extend({ key: id }),
    output: download,
  },
  listInboxThreads: {
    method: 'GET',
    path: '/admin/threads',
    summary: "The team's chats. Open ones come longest wait first",
    access: 'admin',
    input: pageQuery.extend({ view: z.enum(inboxViews).default('open') }),
    output: pageOf(chatThread),
  },
  openThreadWithUser: {
    method: 'POST',
    path: '/admin/threads',
    summary: 'The open chat with a user, in general or about an order of theirs, made if need be',
    access: 'admin',
    input: z.object({ userId: id, orderId: id.nullish() }),
    output: chatThread,
    creates: true,
  },
  assignThread: {
    method: 'POST',
    path: '/admin/threads/:id/assign',
    summary: 'Gives a chat to an admin, or to nobody',
    access: 'admin',
    input: byId.extend({ assigneeId: id.nullable() }),
    output: chatThread,
  },
  closeThread: {
    method: 'POST',
    path: '/admin/threads/:id/close',
    summary: 'Closes a chat, unless it has gone past the given `lastSeq`',
    access: 'admin',
    input: byId.extend({ lastSeq: z.int().min(0).optional() }),
    output: chatThread,
  },
} as const satisfies RouteTable;
