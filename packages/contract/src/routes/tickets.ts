import { z } from 'zod';
import { inboxViews } from '@sesafar/rules';
import { searchWords } from '../admin';
import { byId, id, pageOf, pageQuery } from '../fields';
import { download, type RouteTable } from '../route';
import { newReply, ticket, ticketDetails, ticketSummary } from '../support';

export const ticketsRoutes = {
  openTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Creates a support ticket. Not for admins',
    access: 'user',
    changes: ['tickets'],
    input: ticketDetails,
    output: ticket,
    creates: true,
  },
  listTickets: {
    method: 'GET',
    path: '/tickets',
    summary: "The user's tickets, latest first",
    access: 'user',
    reads: ['tickets'],
    input: pageQuery,
    output: pageOf(ticketSummary),
  },
  getTicket: {
    method: 'GET',
    path: '/tickets/:id',
    summary: 'A ticket and its replies, for its user or an admin',
    access: 'user',
    reads: ['tickets'],
    input: byId,
    output: ticket,
  },
  getTicketAttachment: {
    method: 'GET',
    path: '/tickets/:id/attachments/:key',
    summary: 'A file sent with a ticket or a reply, for its user or an admin',
    access: 'user',
    input: byId.extend({ key: id }),
    output: download,
  },
  replyToTicket: {
    method: 'POST',
    path: '/tickets/:id/replies',
    summary: "Adds a reply. A user's reply marks the ticket `open`, and an admin's marks it `answered`",
    access: 'user',
    changes: ['tickets'],
    input: newReply,
    output: ticket,
    creates: true,
  },
  markTicketRead: {
    method: 'POST',
    path: '/tickets/:id/read',
    summary: "Records that the viewer's side has read the ticket",
    access: 'user',
    changes: ['tickets'],
    input: byId,
  },
  closeTicket: {
    method: 'POST',
    path: '/tickets/:id/close',
    summary: 'Closes a ticket, as its user or an admin, unless it has more replies than `replyCount`',
    access: 'user',
    changes: ['tickets'],
    input: byId.extend({ replyCount: z.int().min(0).optional() }),
    output: ticket,
  },
  listInboxTickets: {
    method: 'GET',
    path: '/admin/tickets',
    summary: 'Support tickets. Open ones list travelling users first, then the longest wait. `q` searches every ticket',
    access: 'admin',
    reads: ['tickets'],
    input: pageQuery.extend({ view: z.enum(inboxViews).default('open'), q: searchWords }),
    output: pageOf(ticketSummary),
  },
  assignTicket: {
    method: 'POST',
    path: '/admin/tickets/:id/assign',
    summary: 'Assigns a ticket to an admin, or unassigns it',
    access: 'admin',
    changes: ['tickets'],
    input: byId.extend({ assigneeId: id.nullable() }),
    output: ticket,
  },
} as const satisfies RouteTable;
