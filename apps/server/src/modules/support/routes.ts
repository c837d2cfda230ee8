import type { Handlers } from '../../http/handler';
import { eventsOverHttp } from './events';
import { removeMessage } from './messages';
import { countUnreadSupport } from './queues';
import { getChatAttachment, listMessages } from './read-messages';
import {
  countUnreadPartnerThreads,
  getThread,
  listInboxThreads,
  listPartnerThreads,
  listThreads,
} from './read-threads';
import { getTicket, getTicketAttachment, listInboxTickets, listTickets } from './read-tickets';
import { listTeam } from './team';
import { assignThread, closeThread, openThread, openThreadWithUser } from './threads';
import { assignTicket, closeTicket, markTicketRead, openTicket, replyToTicket } from './tickets';

export const supportHandlers = {
  ...eventsOverHttp,
  removeMessage,
  listPartnerThreads,
  countUnreadPartnerThreads,
  getTicketAttachment,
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
