import { io, type Socket } from 'socket.io-client';

/** Resolves once connected. Unless told otherwise, it stays closed once it is dropped. */
export function openSocket(apiUrl: string, token: unknown, options?: Parameters<typeof io>[1]) {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    ...options,
  });
  return new Promise<Socket>((resolve, reject) =>
    socket.once('connect', () => resolve(socket)).once('connect_error', reject),
  );
}

/** Emits one event on a socket of its own. A refused handshake is given like a refused event. */
export function emitOnce(apiUrl: string, token: unknown, name: string, payload: unknown) {
  return openSocket(apiUrl, token).then(
    (socket) => socket.emitWithAck(name, payload).finally(() => socket.close()),
    (error: Error) => ({ ok: false, code: error.message }),
  ) as Promise<{ ok: boolean; code?: string }>;
}
