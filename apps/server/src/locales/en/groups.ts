import type { Message } from '..';

export const groups = {
  meeting: (group: string, { place, day, time, note }: Record<'place' | 'day' | 'time' | 'note', string>): Message => ({
    title: `${group}: meet at ${time}`,
    body: `${place}, ${day} at ${time} local time. ${note}`.trim(),
  }),
  meetingCalledOff: (group: string, place: string): Message => ({
    title: `${group}: meeting point removed`,
    body: `Your leader has removed the meeting at ${place}.`,
  }),
  rollCall: (group: string): Message => ({
    title: `${group}: roll call`,
    body: 'Your leader is counting heads. Tap “I’m here” if you are with the group.',
  }),
  nowLeader: (group: string): Message => ({
    title: `You now lead ${group}`,
    body: 'You can set the meeting point, call the roll and remove members.',
  }),
  invitedToLead: (partner: string, days: number): Message => ({
    title: `${partner} asks you to lead a group`,
    body: `Sign in to Sesafar with this address or number within ${days} days, and accept under Umrah > Tools > Group.`,
  }),
  leaderAccepted: (group: string): Message => ({
    title: `${group} has its leader`,
    body: 'The invitation was accepted, and the pilgrims now see the group.',
  }),
  leaderDeclined: (group: string): Message => ({
    title: `${group}: invitation declined`,
    body: 'Invite someone else to lead the group.',
  }),
  leaderLeft: (group: string): Message => ({
    title: `${group} has no leader`,
    body: 'Its leader has stepped down. Invite another, and the pilgrims will see the group again.',
  }),
  noLongerLeader: (group: string): Message => ({
    title: `You no longer lead ${group}`,
    body: 'The agency has changed who leads it.',
  }),
  removed: (group: string): Message => ({
    title: `You are no longer in ${group}`,
    body: 'The leader removed you. If that was a mistake, ask them for the new code.',
  }),
  cardFootnote: 'Keep this with you whenever you leave the hotel. Emergency: 911.',
};
