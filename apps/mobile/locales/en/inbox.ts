export const inbox = {
  chats: { title: 'Chats', one: 'Chat', choose: 'Choose a chat', search: 'Name, order code or words' },
  tickets: { title: 'Tickets', one: 'Ticket', choose: 'Choose a ticket', search: 'Name, number or words' },
  chooseHint: 'Under Waiting, pilgrims who are on their trip come first, and then the longest wait.',
  abroad: 'On the trip',

  views: { open: 'Waiting', mine: 'Mine', answered: 'Answered', closed: 'Closed', partners: 'With partners' },
  empty: {
    partners: {
      title: 'No chats with partners yet',
      body: 'What pilgrims and partners write to each other appears here.',
    },
    open: { title: 'Nobody is waiting', body: 'New questions appear here as they come in.' },
    mine: {
      title: 'Nothing is assigned to you',
      body: 'A conversation becomes yours when you are the first to reply.',
    },
    answered: { title: 'No answered conversations', body: 'Answered conversations stay here until they are closed.' },
    closed: { title: 'Nothing closed yet', body: 'Close a conversation once it is settled.' },
  },
  waiting: 'Waiting {{time}}',
  roles: { pilgrim: 'Pilgrim', family: 'Family', partner: 'Partner', admin: 'Admin' },
  latestOrder: 'Latest order: {{title}}',
  assign: 'Assign',
  assignTo: 'Assign to',
  assignedTo: 'Assigned to {{assignee}}',
  nobody: 'Nobody',
  close: 'Mark closed',
  insertAnswer: 'Insert an answer',
};
