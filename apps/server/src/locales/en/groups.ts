import type { Message } from '..';

export const groups = {
  meeting: (group: string, place: string, day: string, time: string): Message => ({
    title: `${group}: meet at ${time}`,
    body: `${place}, ${day} at ${time} local time.`,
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
  removed: (group: string): Message => ({
    title: `You are no longer in ${group}`,
    body: 'The leader removed you. If that was a mistake, ask them for the new code.',
  }),
  cardFootnote: 'Keep this with you whenever you leave the hotel. Emergency: 911.',
};
