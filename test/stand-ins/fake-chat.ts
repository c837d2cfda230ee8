import {
  clientEvents,
  type ChatMessage,
  type ChatThread,
  type ClientEventName,
  type EventOutput,
  type ParsedEvent,
  type User,
} from '@sesafar/contract';
import { findById, onePage, ownedBy, type FakeHandlers } from './fake-data';
import type { FakeSocket } from './fake-socket';
import { newId } from './records';

type EventHandlers = { [Name in ClientEventName]: (input: ParsedEvent<Name>, viewer: User) => EventOutput<Name> };

export interface FakeChat {
  threads: ChatThread[];
  /** Oldest first. */
  messages: ChatMessage[];
  handlers: FakeHandlers;
  answer: (name: ClientEventName, input: unknown, viewer: User) => object;
  /** The team reads the latest thread and writes in it. With `unannounced`, no event tells of that. */
  reply: (text: string, options?: { unannounced: boolean }) => ChatMessage;
}

const now = (): string => new Date().toISOString();

function aThread(user: User): ChatThread {
  const counts = { unread: 0, lastSeq: 0, userReadSeq: 0, teamReadSeq: 0 };
  return {
    ...counts,
    id: newId(),
    userId: user.id,
    user,
    orderId: null,
    order: null,
    with: 'team',
    partnerId: null,
    partnerName: null,
    abroad: false,
    assigneeId: null,
    state: 'empty',
    open: true,
    since: now(),
    lastMessage: null,
  };
}

/** Each user's general chat, over the event emitter. */
export function createFakeChat(socket: FakeSocket): FakeChat {
  const threads: ChatThread[] = [];
  const messages: ChatMessage[] = [];
  const joined = new Set<string>();
  socket.on('disconnect', () => joined.clear());

  function add(thread: ChatThread, contents: Pick<ChatMessage, 'text' | 'senderId' | 'clientId'>): ChatMessage {
    const fromTeam = contents.senderId !== thread.userId;
    thread.lastMessage = {
      ...contents,
      id: newId(),
      threadId: thread.id,
      seq: ++thread.lastSeq,
      fromTeam,
      attachmentKey: null,
      attachmentType: null,
      sentAt: now(),
    };
    messages.push(thread.lastMessage);
    return thread.lastMessage;
  }

  function announce(message: ChatMessage): ChatMessage {
    if (joined.has(message.threadId)) socket.push('message:new', message);
    socket.push('stale', { routes: ['listThreads', 'countUnreadSupport'] });
    return message;
  }

  const events: EventHandlers = {
    'thread:join'({ threadId }) {
      joined.add(threadId);
      return findById(threads, threadId);
    },
    'message:send': ({ threadId, text, clientId = null }, { id: senderId }) =>
      messages.find((earlier) => clientId && earlier.clientId === clientId) ??
      announce(add(findById(threads, threadId), { text, senderId, clientId })),
    'thread:read'({ threadId, seq }) {
      Object.assign(findById(threads, threadId), { userReadSeq: seq, unread: 0 });
      return {};
    },
  };

  return {
    threads,
    messages,
    handlers: {
      openThread(_input, viewer) {
        threads.push(aThread(viewer));
        return threads.at(-1)!;
      },
      listThreads: (_input, viewer) => onePage(ownedBy(viewer, threads)),
      listMessages: ({ id }) => onePage(messages.filter(({ threadId }) => threadId === id).reverse()),
      postMessage: ({ id: threadId, ...message }, viewer) => events['message:send']({ threadId, ...message }, viewer),
      markThreadRead: ({ id: threadId, seq }, viewer) => void events['thread:read']({ threadId, seq }, viewer),
      countUnreadSupport: (_input, viewer) => ({ chats: ownedBy(viewer, threads)[0]?.unread ?? 0, tickets: 0 }),
    },
    answer: (name, input, viewer) => events[name](clientEvents[name].input.parse(input) as never, viewer),
    reply(text, options) {
      const thread = threads.at(-1)!;
      Object.assign(thread, { teamReadSeq: thread.lastSeq, unread: thread.unread + 1 });
      const message = add(thread, { text, senderId: newId(), clientId: null });
      return options?.unannounced ? message : announce(message);
    },
  };
}
