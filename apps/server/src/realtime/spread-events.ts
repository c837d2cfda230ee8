import type { Server } from 'socket.io';
import { routes, routesReading, type Topic } from '@sesafar/contract';
import type { Realtime } from './rooms';

const BATCH = 'batch';
const GATHER_MS = 20;

type Deed = { name: string; event: unknown } | { stale: readonly Topic[] } | { disconnect: true };
type Instruction = Deed & { rooms: string[] };

/** Reaches this server's sockets at once, and the other servers' in batches, since each message to them is a query. */
export function spreadEvents(io: Server): Realtime {
  const gathered: Instruction[] = [];

  function carryOut(instruction: Instruction): void {
    const occupied = instruction.rooms.filter((room) => io.sockets.adapter.rooms.has(room));
    // To Socket.IO, no rooms means everybody.
    if (occupied.length === 0) return;
    const sockets = io.local.to(occupied);
    if ('disconnect' in instruction) sockets.disconnectSockets(true);
    else if ('name' in instruction) sockets.emit(instruction.name, instruction.event);
    else
      sockets.emit('stale', {
        routes: routesReading(instruction.stale).filter((name) => routes[name].access !== 'public'),
      });
  }

  function spread(instruction: Instruction): void {
    if (instruction.rooms.length === 0) return;
    carryOut(instruction);
    if (gathered.push(instruction) === 1) setTimeout(() => io.serverSideEmit(BATCH, gathered.splice(0)), GATHER_MS);
  }

  io.on(BATCH, (batch: Instruction[]) => batch.forEach(carryOut));
  return {
    emit: (rooms, name, event) => spread({ rooms, name, event }),
    stale: (rooms, stale) => spread({ rooms, stale }),
    disconnect: (room) => spread({ rooms: [room], disconnect: true }),
  };
}
