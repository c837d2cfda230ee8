import { hasAccess, Refusal, routes, type Route, type RouteName, type User } from '@sesafar/contract';
import { ConnectionError } from '@/lib/connection-error';
import type { Network } from '@/platform/types/network';
import type { ServerLink } from '@/platform/types/server-link';
import { accountHandlers } from './fake-accounts';
import { createFakeChat, type FakeChat } from './fake-chat';
import { emptyData, onePage, type FakeData, type FakeHandlers } from './fake-data';
import { orderHandlers } from './fake-orders';
import { createFakeSocket, type FakeSocket } from './fake-socket';

export const storeLinks = { android: 'https://play.sesafar.test', ios: 'https://apps.sesafar.test' };

interface ReceivedCall {
  name: RouteName;
  input: unknown;
  idempotencyKey?: string;
}

/** The specification's routes in memory, with the network between them and the app. */
export interface FakeServer {
  data: FakeData;
  link: ServerLink;
  network: Network;
  socket: FakeSocket;
  chat: FakeChat;
  /** Adds handlers for other routes, or replaces built-in ones. A list with no handler is empty. */
  handle: (handlers: FakeHandlers) => void;
  callsTo: (name: RouteName) => ReceivedCall[];
  setOnline: (online: boolean) => void;
  /** Refuses whichever version the app names. */
  setOutdated: (outdated: boolean) => void;
  /** The next call to this route takes effect, and its answer never arrives. */
  loseNextReply: (name: RouteName) => void;
}

export function createFakeServer(records: Partial<FakeData> = {}): FakeServer {
  const data = { ...emptyData(), ...records };
  const handlers: FakeHandlers = {
    ...accountHandlers(data),
    ...orderHandlers(data),
    getRecitation: () => ({ url: null, reciter: null }),
    reportCrash: () => undefined,
  };
  const calls: ReceivedCall[] = [];
  const repliesToLose = new Set<RouteName>();
  let online = true;
  let outdated = false;
  let onNetworkChange: ((online: boolean) => void) | undefined;
  let readSocketToken: (() => Promise<string | undefined>) | undefined;

  const viewerOf = (token = ''): User | undefined => data.users.find(({ id }) => id === data.accessTokens.get(token));
  let socketUser: User | undefined;
  async function handshake(): Promise<boolean> {
    socketUser = viewerOf(await readSocketToken?.());
    return online && !outdated && socketUser !== undefined;
  }
  const socket = createFakeSocket(handshake, (name, input) => chat.answer(name, input, socketUser!));
  const chat: FakeChat = createFakeChat(socket);
  Object.assign(handlers, chat.handlers);

  function answer(name: RouteName, input: unknown, viewer: User | undefined, appVersion?: string): unknown {
    const route: Route = routes[name];
    if (!viewer && route.access !== 'public') throw new Refusal('unauthorized');
    if (viewer && !hasAccess(route.access, viewer)) throw new Refusal('forbidden');
    if (outdated && appVersion && !route.whileOutdated) throw new Refusal('app_outdated', { stores: storeLinks });
    const parsed = route.input?.safeParse(input ?? {});
    if (parsed?.error) throw new Refusal('invalid_request', { field: parsed.error.issues[0]?.path.join('.') });

    const handler = handlers[name] as ((input: unknown, viewer?: User) => unknown) | undefined;
    if (handler) return handler(parsed?.data, viewer);
    if (route.output?.safeParse(onePage([])).success) return onePage([]);
    throw new Error(`The fake server has no handler for ${name}: add one with server.handle()`);
  }

  const request: ServerLink['request'] = async (name, input, { token, idempotencyKey, appVersion }) => {
    if (!online) throw new ConnectionError('offline');
    calls.push({ name, input, idempotencyKey });
    const output = await answer(name, input, viewerOf(token), appVersion);
    if (repliesToLose.delete(name)) throw new ConnectionError('timeout');
    // A copy, as from a real wire, so that the app never holds the fake's own records.
    return (output && JSON.parse(JSON.stringify(output))) as never;
  };

  return {
    data,
    socket,
    chat,
    link: {
      request,
      upload: ({ uri, name, mimeType }, options) =>
        request('uploadFile', { file: { uri, name, type: mimeType } }, options),
      createSocket(readToken) {
        readSocketToken = readToken;
        return socket;
      },
    },
    network: {
      watch(onChange) {
        onNetworkChange = onChange;
        onChange(online);
        return () => (onNetworkChange = undefined);
      },
    },
    handle: (more) => void Object.assign(handlers, more),
    callsTo: (name) => calls.filter((call) => call.name === name),
    setOnline(next) {
      online = next;
      onNetworkChange?.(next);
    },
    setOutdated: (next) => void (outdated = next),
    loseNextReply: (name) => void repliesToLose.add(name),
  };
}
