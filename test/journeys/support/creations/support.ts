import { aboutSomeone, asPilgrim, form, type Creations } from '../approaches';

export const supportCreations: Creations = {
  createGroup: [
    'companion_groups',
    form(asPilgrim('/groups'), 'Start a group', { 'Group name': 'Al-Ikhlas' }, 'Create group'),
  ],
  openTicket: [
    'tickets',
    form(asPilgrim('/help'), 'Send a ticket', { Subject: 'Luggage', 'What happened?': 'How much?' }, 'Send ticket'),
  ],
  replyToTicket: [
    'ticket_replies',
    form(
      async (given) => {
        const pilgrim = await given.pilgrim();
        return [`/help/tickets/${(await pilgrim.openTicket({ subject: 'Koper', body: 'Berapa kilo?' })).id}`, pilgrim];
      },
      '',
      { Reply: 'And hand luggage?' },
      'Send',
    ),
  ],
  openThread: [
    'chat_threads',
    async ({ given, open }) => void (await open('/help/chat', await given.pilgrim())),
    'Message',
  ],
  openThreadWithUser: ['chat_threads', form(aboutSomeone('/admin/people'), '', {}, 'Chat')],
};
