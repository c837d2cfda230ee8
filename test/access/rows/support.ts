import type { Caller } from '../cast';
import { once } from '../once';
import { admin, except, family, idOf, row, users } from '../row';

const bothSides: Caller[] = ['owner', 'admin'];
const askers = except(users, 'admin');
const question = { subject: 'Jadwal', body: 'Kapan berangkat?' };

const ticketFile = once(async (s) => {
  const [{ id }, key] = [s.ticket, await s.given.file(s.owner)];
  await s.owner.replyToTicket({ id, attachmentKey: key });
  return { id, key };
});

export const supportRows = [
  row('listThreads', users),
  row('getThread', bothSides, (s) => idOf(s.thread)),
  row('listMessages', bothSides, (s) => idOf(s.thread)),
  row('getChatAttachment', bothSides, (s) => ({ id: s.thread.id, key: s.message.attachmentKey })),
  row('openThread', askers),
  row('openThread', [...family, 'partner'], (s) => ({ orderId: s.order.id }), { of: 'about the order' }),
  row('thread:join', bothSides, (s) => ({ threadId: s.thread.id })),
  row('thread:read', bothSides, (s) => ({ threadId: s.thread.id, seq: 1 })),
  row('message:send', bothSides, (s) => ({ threadId: s.thread.id, text: 'Halo' })),
  row('message:send', ['owner'], async (s) => ({ threadId: s.thread.id, attachmentKey: await s.given.file(s.owner) }), {
    of: "with the owner's file",
  }),
  row('postMessage', bothSides, (s) => ({ id: s.thread.id, text: 'Halo' })),
  row('markThreadRead', bothSides, (s) => ({ id: s.thread.id, seq: 1 })),
  row('countUnreadSupport', users),
  row('listInboxThreads', admin),
  row('openThreadWithUser', admin, (s) => ({ userId: s.owner.id, orderId: s.order.id })),
  row('assignThread', admin, async (s) => ({ id: s.thread.id, assigneeId: (await s.given.admin()).id })),
  row('closeThread', admin, (s) => idOf(s.thread)),
  row('listTeam', admin),

  row('listTickets', users),
  row('getTicket', bothSides, (s) => idOf(s.ticket)),
  row('replyToTicket', bothSides, (s) => ({ id: s.ticket.id, text: 'Terima kasih' })),
  row('getTicketAttachment', bothSides, ticketFile),
  row('markTicketRead', bothSides, (s) => idOf(s.ticket)),
  row('closeTicket', bothSides, (s) => idOf(s.fresh.ticket())),
  row('openTicket', askers, () => question),
  row('openTicket', [...family, 'partner'], (s) => ({ ...question, orderId: s.order.id }), { of: 'about the order' }),
  row('listInboxTickets', admin),
  row('assignTicket', admin, async (s) => ({ id: s.ticket.id, assigneeId: (await s.given.admin()).id })),

  row('sendBroadcast', admin, () => ({ title: 'Kabar', body: 'Cuaca panas', audience: 'travelling' })),
  row('listBroadcasts', admin),
  row('countAudience', admin),
];
