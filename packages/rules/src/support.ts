/** `open` waits for the team, and `answered` for the user. */
export const ticketStates = ['open', 'answered', 'closed'] as const;
export type TicketState = (typeof ticketStates)[number];

/** A chat moves through a ticket's states from its first message on. */
export const threadStates = ['empty', ...ticketStates] as const;
export type ThreadState = (typeof threadStates)[number];

/** The tabs of the team's inboxes. `mine` is what is assigned to the viewer and not closed. */
export const inboxViews = ['open', 'mine', 'answered', 'closed'] as const;
export type InboxView = (typeof inboxViews)[number];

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
export function chatPath(orderId?: string | null): string {
  return orderId ? `/help/chat?order=${orderId}` : '/help/chat';
}
