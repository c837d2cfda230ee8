import type { ClientEventName } from '@sesafar/contract';
import type { AppSocket, SocketEvents } from '@/platform/types/server-link';

type Listener = (...payload: unknown[]) => void;

export interface FakeSocket extends AppSocket {
  /** Sends an event as the server would. It is lost while the socket is down. */
  push: <Name extends keyof SocketEvents>(name: Name, ...payload: Parameters<SocketEvents[Name]>) => void;
  /** The next event of this name takes effect, and the socket drops before it is acknowledged. */
  dropAfterNext: (name: ClientEventName) => void;
}

/** An in-process event emitter. Like Socket.IO once the server has dropped or refused it, it never reconnects by itself. */
export function createFakeSocket(
  handshake: () => Promise<boolean>,
  answer: (name: ClientEventName, input: unknown) => object,
): FakeSocket {
  let listeners: { name: string; listener: unknown }[] = [];
  const dropsAfter = new Set<ClientEventName>();

  function raise(name: string, ...payload: unknown[]): void {
    for (const entry of listeners) if (entry.name === name) (entry.listener as Listener)(...payload);
  }

  const socket = {
    connected: false,
    active: false,
    connect(): void {
      if (socket.active) return;
      socket.active = true;
      void handshake().then((admitted) => {
        if (!socket.active) return;
        socket.active = socket.connected = admitted;
        raise(admitted ? 'connect' : 'connect_error');
      });
    },
    disconnect(): void {
      socket.active = socket.connected = false;
      raise('disconnect');
    },
    async emitWithAck(name: ClientEventName, input: unknown): Promise<never> {
      if (dropsAfter.delete(name)) socket.disconnect();
      const output = answer(name, input);
      if (!socket.connected) throw new Error('The socket dropped');
      return JSON.parse(JSON.stringify({ ok: true, ...output })) as never;
    },
    dropAfterNext: (name: ClientEventName): void => void dropsAfter.add(name),
    on(name: string, listener: unknown): void {
      listeners = [...listeners, { name, listener }];
    },
    off(name: string, listener: unknown): void {
      listeners = listeners.filter((entry) => entry.name !== name || entry.listener !== listener);
    },
    push(name: string, ...payload: unknown[]): void {
      if (socket.connected) raise(name, ...payload);
    },
  };
  return socket;
}
