import type { Logger } from 'pino';
import { Server, type DefaultEventsMap } from 'socket.io';
import { isRefusal } from '@sesafar/contract';
import type { PooledDatabase } from '@sesafar/database';
import { authenticate, type Bearer } from '../modules/auth/authenticate';
import type { Services } from '../services';
import { createRelay } from './relay';
import { ADMINS_ROOM, sessionRoom, userRoom } from './rooms';
import { serveEvents } from './serve-events';

const MAX_EVENT_BYTES = 32 * 1024;

type Sockets = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Bearer>;

export function createSockets(db: PooledDatabase, log: Logger): Sockets {
  // A client whose connection is cut comes back by itself, is authorised anew, and fetches what it missed.
  const reconnectAll = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());
  const io: Sockets = new Server({
    adapter: createRelay(db.$client, log, reconnectAll),
    cors: { origin: '*' },
    maxHttpBufferSize: MAX_EVENT_BYTES,
    serveClient: false,
  });
  return io;
}

export function admitSockets(io: Sockets, services: Services): void {
  io.use((socket, next) => {
    authenticate(services, socket.handshake.auth.token).then(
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
