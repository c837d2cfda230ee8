import type { EventHandlers } from '../../realtime/event-handler';
import { threadRoom } from '../../realtime/rooms';
import { markThreadRead, sendChatMessage } from './messages';
import { getThread } from './read-threads';

export const supportEvents: EventHandlers = {
  async 'thread:join'(services, sender, { threadId: id }) {
    await getThread(services, sender, { id });
    await sender.join(threadRoom(id));
    // Read again from inside the room, so that every message is either counted in `lastSeq` or arrives as an event.
    return getThread(services, sender, { id });
  },
  'message:send': sendChatMessage,
  'thread:read': (...call) => markThreadRead(...call).then(() => ({})),
};
