import { clientEvents, type ClientEventName } from '@sesafar/contract';
import type { Handlers, Viewer } from '../../http/handler';
import { countUse } from '../../rate-limit';
import type { EventHandlers } from '../../realtime/event-handler';
import { threadRoom } from '../../realtime/rooms';
import type { Services } from '../../services';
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

/** An event and the route that does the same share one limit. */
export function countEvent({ db }: Services, name: ClientEventName, sender: Viewer): Promise<void> {
  return countUse(db, { name, ...clientEvents[name].limit }, sender.id);
}

/** Socket.IO's own long polling would need all of a client's requests to reach one copy of the server. These do not. */
export const eventsOverHttp = {
  async postMessage(services, sender, { id: threadId, ...message }) {
    await countEvent(services, 'message:send', sender);
    return sendChatMessage(services, sender, { threadId, ...message });
  },
  async markThreadRead(services, reader, { id: threadId, seq }) {
    await countEvent(services, 'thread:read', reader);
    return markThreadRead(services, reader, { threadId, seq });
  },
} satisfies Partial<Handlers>;
