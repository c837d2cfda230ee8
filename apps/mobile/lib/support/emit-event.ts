import { Refusal, type ClientEventName, type EventInput, type EventOutput } from '@sesafar/contract';
import { ConnectionError } from '@/lib/connection-error';
import type { AppSocket } from '@/platform/types/server-link';

/** One attempt. Like a request, it throws a `Refusal` or a `ConnectionError`. */
export async function emitEvent<Name extends ClientEventName>(
  socket: AppSocket,
  name: Name,
  input: EventInput<Name>,
): Promise<EventOutput<Name>> {
  // Socket.IO would hold the event, and send it under whoever connects next.
  if (!socket.connected) throw new ConnectionError('offline');
  const answer = await socket.emitWithAck(name, input).catch((cause: unknown) => {
    throw new ConnectionError('timeout', { cause });
  });
  if (answer.ok === false) throw new Refusal(answer.code, answer.details, answer.message);
  return answer;
}
