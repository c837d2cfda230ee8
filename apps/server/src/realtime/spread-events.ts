import type { Server } from 'socket.io';
import type { Realtime } from './rooms';

const BATCH = 'batch';
const GATHER_MS = 20;

type Instruction = { rooms: string[]; name: string; event: unknown } | { disconnect: string };

/** Reaches this server's sockets at once, and the other servers' in batches, since each message to them is a query. */
export function spreadEvents(io: Server): Realtime {
  const gathered: Instruction[] = [];

  function carryOut(instruction: Instruction): void {
    if ('disconnect' in instruction) io.local.in(instruction.disconnect).disconnectSockets(true);
    else io.local.to(instruction.rooms).emit(instruction.name, instruction.event);
  }

  function spread(instruction: Instruction): void {
    carryOut(instruction);
    if (gathered.push(instruction) === 1) setTimeout(() => io.serverSideEmit(BATCH, gathered.splice(0)), GATHER_MS);
  }

  io.on(BATCH, (batch: Instruction[]) => batch.forEach(carryOut));
  return {
    emit(rooms, name, event) {
      // To Socket.IO, no rooms means everybody.
      if (rooms.length > 0) spread({ rooms, name, event });
    },
    disconnect: (room) => spread({ disconnect: room }),
  };
}
