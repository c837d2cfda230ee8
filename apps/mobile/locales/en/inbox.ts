export const inbox = {
  chats: { title: 'Chats', one: 'Chat', choose: 'Choose a chat' },
  tickets: { title: 'Tickets', one: 'Ticket', choose: 'Choose a ticket' },
  chooseHint: 'Under Waiting, whoever has waited longest is at the top.',

  views: { open: 'Waiting', mine: 'Mine', answered: 'Answered', closed: 'Closed' },
  empty: {
    open: { title: 'Nobody is waiting', body: 'New questions appear here by themselves.' },
    mine: { title: 'Nothing is assigned to you', body: 'What you are first to answer becomes yours.' },
    answered: { title: 'Nothing waits for a user', body: 'What the team has answered stays here until it is closed.' },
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
