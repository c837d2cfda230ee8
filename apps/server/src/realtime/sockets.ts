import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';
import { isRefusal } from '@sesafar/contract';
import type { PooledDatabase } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import { refuseIfOutdated } from '../app-version';
import { authenticate, type Bearer } from '../modules/auth/authenticate';
import { tooSoon } from '../rate-limit';
import type { Services } from '../services';
import { openRelay, type Relay } from './relay';
import { ADMINS_ROOM, sessionRoom, userRoom } from './rooms';
import { serveEvents } from './serve-events';

const MAX_EVENT_BYTES = 32 * 1024;
const SIGN_IN_WITHIN_MS = 10 * SECOND_MS;
const MAX_SOCKETS_AN_ACCOUNT = 100;

type Sockets = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Bearer>;

export function createSockets(db: PooledDatabase, log: Logger): { io: Sockets; relay: Relay } {
  // A client whose connection is cut comes back by itself, is authorised anew, and fetches what it missed.
  const reconnectAll = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());
  const relay = openRelay(db.$client.options, log, reconnectAll);
  const io: Sockets = new Server({
    adapter: relay.adapter,
    connectTimeout: SIGN_IN_WITHIN_MS,
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_EVENT_BYTES,
    serveClient: false,
  });
  return { io, relay };
}

export function admitSockets(io: Sockets, services: Services): void {
  async function admit({ token, appVersion }: Record<string, unknown>): Promise<Bearer> {
    refuseIfOutdated(services.settings.updates, appVersion);
    const bearer = await authenticate(services, token);
    const open = io.sockets.adapter.rooms.get(userRoom(bearer.id))?.size ?? 0;
    if (open >= MAX_SOCKETS_AN_ACCOUNT) throw tooSoon(SIGN_IN_WITHIN_MS);
    return bearer;
  }

  io.use((socket, next) => {
    admit(socket.handshake.auth).then(
      (bearer) => {
        socket.data = bearer;
        next();
      },
      (error: unknown) => next(new Error(isRefusal(error) ? error.code : 'server_error')),
    );
  });

  io.on('connection', (socket) => {
    const { id, sessionId, role, tokenExpiresAt } = socket.data;
    void socket.join([userRoom(id), sessionRoom(sessionId), ...(role === 'admin' ? [ADMINS_ROOM] : [])]);
    const expiry = setTimeout(() => socket.disconnect(true), tokenExpiresAt - Date.now());
    socket.on('disconnect', () => clearTimeout(expiry));
    serveEvents(services, socket);
  });
}
