import { z } from 'zod';
import { MAX_MESSAGE_LENGTH, threadStates, ticketStates } from '@sesafar/rules';
import { id, instant, line, optionalText, problem, text } from './fields';
import { user } from './people';

/** What a chat and a ticket have in common. */
const conversation = z.object({
  id: z.string(),
  userId: z.string(),
  user: user.pick({ id: true, name: true, role: true, language: true, email: true, phone: true }),
  orderId: z.string().nullable(),
  order: z.object({ code: z.string(), title: z.string() }).nullable(),
  assigneeId: z.string().nullable(),
  state: z.enum(threadStates),
  /** While it is open, when the user began to wait. Otherwise when it was last answered or closed. */
  since: instant,
  /** How much the viewer's side has not read. */
  unread: z.number(),
});
export type Conversation = z.output<typeof conversation>;

const reply = z.object({
  id: z.string(),
  senderId: z.string(),
  fromTeam: z.boolean(),
  text: z.string(),
  sentAt: instant,
});

export const chatMessage = reply.extend({
  threadId: z.string(),
  /** Counts from 1 in each thread, without gaps. */
  seq: z.number(),
  clientId: z.string().nullable(),
  attachmentKey: z.string().nullable(),
  attachmentType: z.string().nullable(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatThread = conversation.extend({
  open: z.boolean(),
  lastSeq: z.number(),
  userReadSeq: z.number(),
  teamReadSeq: z.number(),
  lastMessage: chatMessage.nullable(),
});
export type ChatThread = z.output<typeof chatThread>;

export const newMessage = z
  .object({
    threadId: id,
    text: optionalText(MAX_MESSAGE_LENGTH).default(''),
    attachmentKey: id.nullish(),
    /** The sender's own name for this message. Sent again under it, the message is stored once. */
    clientId: text(100).nullish(),
  })
  .refine((message) => message.text || message.attachmentKey, problem('required', 'text'));

export const ticketSummary = conversation.extend({
  /** What people call it by. */
  number: z.number(),
  subject: z.string(),
  body: z.string(),
  state: z.enum(ticketStates),
  replyCount: z.number(),
  createdAt: instant,
});
export type TicketSummary = z.output<typeof ticketSummary>;

export const ticket = ticketSummary.extend({ replies: z.array(reply) });
export type Ticket = z.output<typeof ticket>;

export const ticketDetails = z.object({ subject: line(120), body: text(MAX_MESSAGE_LENGTH), orderId: id.nullish() });
