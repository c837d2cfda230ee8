import pLimit from 'p-limit';
import type { Socket } from 'socket.io';
import {
  clientEventNames,
  clientEvents,
  hasAccess,
  isRefusal,
  Refusal,
  type ClientEvent,
  type ClientEventName,
} from '@sesafar/contract';
import { SECOND_MS } from '@sesafar/rules';
import { found, permit } from '../http/records';
import { parseInput } from '../http/read-input';
import { authenticate } from '../modules/auth/authenticate';
import { countEvent, supportEvents } from '../modules/support/events';
import { tooSoon } from '../rate-limit';
import type { Services } from '../services';

const MAX_WAITING_EVENTS = 300;

async function handle(services: Services, socket: Socket, name: ClientEventName, input: object): Promise<object> {
  const { access, output }: ClientEvent = clientEvents[name];
  // The handshake only admitted the socket. Word of a sign-out or a suspension may still be on its way to this server.
  const viewer = await authenticate(services, socket.handshake.auth.token);
  permit(hasAccess(access, viewer));
  await countEvent(services, name, viewer);
  const sender = { ...viewer, join: (room: string) => socket.join(room) };
  return output.parse(await supportEvents[name](services, sender, input as never));
}

/** Answers a socket's events one at a time, so that they take effect in the order in which they were emitted. */
export function serveEvents(services: Services, socket: Socket): void {
  const inTurn = pLimit(1);

  async function answer(emitted: unknown, payload: unknown): Promise<object> {
    try {
      const name = found(clientEventNames.filter((known) => known === emitted));
      const input = parseInput(clientEvents[name].input, payload);
      if (inTurn.pendingCount >= MAX_WAITING_EVENTS) throw tooSoon(SECOND_MS);
      return { ok: true, ...(await inTurn(handle, services, socket, name, input)) };
    } catch (error) {
      if (!isRefusal(error)) services.log.error({ error, event: emitted }, 'A socket event failed');
      return { ok: false, ...(isRefusal(error) ? error : new Refusal('server_error')).toJSON() };
    }
  }

  socket.onAny(async (name: unknown, ...parts: unknown[]) => {
    const acknowledge = parts.at(-1);
    const acknowledgement = await answer(name, parts[0]);
    if (typeof acknowledge === 'function') acknowledge(acknowledgement);
  });
}
