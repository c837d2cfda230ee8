import type { CompanionGroup } from '@sesafar/contract';

const noAttachment = { attachmentKey: null, attachmentType: null };

export const upgradeConversation = (conversation: object): object => ({ abroad: false, ...conversation });

export const upgradeThread = (thread: object): object => ({
  with: 'team',
  partnerId: null,
  partnerName: null,
  ...upgradeConversation(thread),
});

export const upgradeTicket = (ticket: { replies: object[] }): object => ({
  ...noAttachment,
  ...upgradeConversation(ticket),
  replies: ticket.replies.map((reply) => ({ ...noAttachment, ...reply })),
});

export const upgradeGroup = (group: Pick<CompanionGroup, 'members'>): object => ({
  departure: null,
  roll: group.members.map(({ id, name, presentAt }) => ({ id, name, presentAt, memberId: id, rooms: [], bus: null })),
  ...group,
});
