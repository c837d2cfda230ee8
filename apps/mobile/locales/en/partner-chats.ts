export const partnerChats = {
  title: 'Chats',
  one: 'Chat',
  search: 'Name, order code or words',
  waiting: 'Not answered',
  none: {
    title: 'No chats yet',
    body: 'Pilgrims can write to you once they have paid. To write first, open their order.',
  },
  noneWaiting: { title: 'Everyone has an answer', body: 'A chat shows here while its last message is the pilgrim’s.' },
  choose: {
    title: 'Choose a chat',
    body: 'Everyone in your company sees the same chats, and each reply carries its writer’s name.',
  },
};
