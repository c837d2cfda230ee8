import type { Handlers } from '../../http/handler';
import { getChatAttachment, listMessages } from './messages';
import { countUnreadSupport } from './queues';
import { getThread, listInboxThreads, listThreads } from './read-threads';
import { getTicket, listInboxTickets, listTickets } from './read-tickets';
import { listTeam } from './team';
import { assignThread, closeThread, openThread, openThreadWithUser } from './threads';
import { assignTicket, closeTicket, markTicketRead, openTicket, replyToTicket } from './tickets';

export const supportHandlers = {
  openThread,
  listThreads,
  getThread,
  listMessages,
  getChatAttachment,
  listInboxThreads,
  openThreadWithUser,
  assignThread,
  closeThread,
  openTicket,
  listTickets,
  getTicket,
  replyToTicket,
  markTicketRead,
  closeTicket,
  listInboxTickets,
  assignTicket,
  countUnreadSupport,
  listTeam,
} satisfies Partial<Handlers>;
