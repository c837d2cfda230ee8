import { z } from 'zod';
import { inboxViews, MAX_MESSAGE_LENGTH } from '@sesafar/rules';
import { byId, id, pageOf, pageQuery, text } from '../fields';
import type { RouteTable } from '../route';
import { ticket, ticketDetails, ticketSummary } from '../support';

export const ticketsRoutes = {
  openTicket: {
    method: 'POST',
    path: '/tickets',
    summary: 'Puts a question to the team. Not for admins',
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
  replyToTicket: {
    method: 'POST',
    path: '/tickets/:id/replies',
    summary: "Adds a reply. The user's makes the ticket open, and an admin's answered",
    access: 'user',
    changes: ['tickets'],
    input: byId.extend({ text: text(MAX_MESSAGE_LENGTH) }),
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
    summary: 'Closes a ticket, as its user or an admin, unless it has gone past the given `replyCount`',
    access: 'user',
    changes: ['tickets'],
    input: byId.extend({ replyCount: z.int().min(0).optional() }),
    output: ticket,
  },
  listInboxTickets: {
    method: 'GET',
    path: '/admin/tickets',
    summary: "The team's tickets. Open ones come longest wait first",
    access: 'admin',
    reads: ['tickets'],
    input: pageQuery.extend({ view: z.enum(inboxViews).default('open') }),
    output: pageOf(ticketSummary),
  },
  assignTicket: {
    method: 'POST',
    path: '/admin/tickets/:id/assign',
    summary: 'Gives a ticket to an admin, or to nobody',
    access: 'admin',
    changes: ['tickets'],
    input: byId.extend({ assigneeId: id.nullable() }),
    output: ticket,
  },
} as const satisfies RouteTable;
