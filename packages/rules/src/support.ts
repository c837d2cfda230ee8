import type { Role } from './vocabulary';

/** `open` waits for the team, and `answered` for the user. */
export const ticketStates = ['open', 'answered', 'closed'] as const;
export type TicketState = (typeof ticketStates)[number];

/** A chat moves through a ticket's states from its first message on. */
export const threadStates = ['empty', ...ticketStates] as const;
export type ThreadState = (typeof threadStates)[number];

/** The tabs of the team's inboxes. `mine` is what is assigned to the viewer and not closed. */
export const inboxViews = ['open', 'mine', 'answered', 'closed'] as const;
export type InboxView = (typeof inboxViews)[number];

/** Whom a user's chat is with. */
export const chatParties = ['team', 'partner'] as const;
export type ChatParty = (typeof chatParties)[number];

/** `partners` lists the chats between pilgrims and partners, which the team only reads. */
export const chatViews = [...inboxViews, 'partners'] as const;
export type ChatView = (typeof chatViews)[number];

export const faqTopics = ['booking', 'payment', 'refunds', 'documents', 'family', 'trip', 'account'] as const;
export type FaqTopic = (typeof faqTopics)[number];

export const broadcastAudiences = ['everyone', 'travelling', 'pilgrim', 'family', 'partner', 'admin'] as const;
export type BroadcastAudience = (typeof broadcastAudiences)[number];

/** The pages that a broadcast can open. A free address would let a stolen admin session send everyone to a false site. */
export const broadcastTargets = ['/notifications', '/services', '/orders', '/documents', '/help'] as const;

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_BROADCAST_LENGTH = 1000;
export const MAX_WAITING_TICKETS = 10;
export const MAX_TICKET_REPLIES = 200;
export const MAX_FAQ_ENTRIES = 100;

/** Where in the app a user finds their chat about an order, or their general one. */
export function chatPath(orderId?: string | null, party: ChatParty = 'team'): string {
  return orderId ? `/help/chat?order=${orderId}${party === 'partner' ? '&with=partner' : ''}` : '/help/chat';
}

export const partnerChatPath = (threadId: string): string => `/partner/chats?id=${threadId}`;

/** Its user asks. The team answers, unless the chat is with a partner: then the partner does, and the team looks on. */
export type ChatSide = 'asker' | 'answerer' | 'onlooker';

/** For someone who may see the chat or the ticket. */
export function sideOf(
  viewer: { id: string; role: Role },
  { userId, partnerId }: { userId: string; partnerId?: string | null },
): ChatSide {
  if (viewer.id === userId) return 'asker';
  return partnerId && viewer.role === 'admin' ? 'onlooker' : 'answerer';
}
