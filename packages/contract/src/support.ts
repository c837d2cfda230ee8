import { z } from 'zod';
import { chatParties, MAX_MESSAGE_LENGTH, threadStates, ticketStates } from '@sesafar/rules';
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
  /** It waits for the team, and its user or someone in their care is on their trip. */
  abroad: z.boolean(),
});
export type Conversation = z.output<typeof conversation>;

const attachment = { attachmentKey: z.string().nullable(), attachmentType: z.string().nullable() };

const reply = z.object({
  ...attachment,
  id: z.string(),
  senderId: z.string(),
  /** From the side that answers, which in a partner's chat is the partner. */
  fromTeam: z.boolean(),
  text: z.string(),
  sentAt: instant,
});

export const chatMessage = reply.extend({
  threadId: z.string(),
  /** Counts from 1 in each thread, without gaps. */
  seq: z.number(),
  clientId: z.string().nullable(),
  /** Who wrote it for a partner. The team speaks as one. */
  senderName: z.string().optional(),
  /** An admin took it down after a report. Only admins still get its text and its file. */
  removed: z.boolean().optional(),
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatThread = conversation.extend({
  with: z.enum(chatParties),
  partnerId: z.string().nullable(),
  partnerName: z.string().nullable(),
  /** A chat with the team opens again at the next message. A partner's closes for good, 14 days after its order ends. */
  open: z.boolean(),
  lastSeq: z.number(),
  userReadSeq: z.number(),
  teamReadSeq: z.number(),
  lastMessage: chatMessage.nullable(),
});
export type ChatThread = z.output<typeof chatThread>;

const contents = z
  .object({ text: optionalText(MAX_MESSAGE_LENGTH).default(''), attachmentKey: id.nullish() })
  .refine(({ text, attachmentKey }) => text || attachmentKey, problem('required', 'text'));

export const newReply = contents.safeExtend({ id });

/** The sender's own name for a message. Sent again under it, the message is stored once. */
const clientId = text(100).nullish();
export const newMessage = contents.safeExtend({ threadId: id, clientId });
export const postedMessage = newReply.safeExtend({ clientId });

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

export const ticket = ticketSummary.extend({ ...attachment, replies: z.array(reply) });
export type Ticket = z.output<typeof ticket>;

export const ticketDetails = z.object({
  subject: line(120),
  body: text(MAX_MESSAGE_LENGTH),
  orderId: id.nullish(),
  attachmentKey: id.nullish(),
});
