import type { Server, Socket } from 'socket.io';
import { SECOND_MS } from '@sesafar/rules';

const MAX_UNSENT_BYTES = 1024 ** 2;
/** What a queued packet costs beside its text. */
const PACKET_BYTES = 100;
/** Signing in takes one. */
const PACKETS_BEFORE_SIGN_IN = 5;
const PACKETS_SIGNED_IN = 2000;
const PACKETS_PER_MS = 10 * SECOND_MS;
/** How long a peer gets to agree to a close. */
const GOODBYE_MS = 2 * SECOND_MS;

type Connection = Socket['conn'];

function bound(connection: Connection, isSignedIn: () => boolean): void {
  // A polling request's wire may be a proxy's, which carries other people's requests too.
  const wire = connection.transport.name === 'websocket' ? connection.request.socket : undefined;
  let unsentBytes = 0;
  let received = { since: 0, packets: 0 };

  // An orderly close would wait for a peer that does not read.
  function cut(): void {
    connection.close(true);
    wire?.destroy();
  }

  connection.on('packetCreate', ({ data = '' }: { data?: string | Buffer }) => {
    unsentBytes += PACKET_BYTES + data.length;
    if (unsentBytes > MAX_UNSENT_BYTES) cut();
  });
  connection.once('close', () => setTimeout(() => wire?.destroy(), GOODBYE_MS).unref());
  connection.on('drain', () => (unsentBytes = 0));
  connection.on('packet', () => {
    if (Date.now() - received.since > PACKETS_PER_MS) received = { since: Date.now(), packets: 0 };
    if (++received.packets > (isSignedIn() ? PACKETS_SIGNED_IN : PACKETS_BEFORE_SIGN_IN)) cut();
  });
}

/** Socket.IO queues answers without end for a peer that sends and never reads. Such a connection is cut. */
export function boundSockets(io: Server): void {
  const signedIn = new WeakSet<Connection>();
  io.engine.on('connection', (connection: Connection) => bound(connection, () => signedIn.has(connection)));
  io.on('connection', (socket) => {
    signedIn.add(socket.conn);
    // A connection whose socket has left would otherwise stay open with nobody signed in on it.
    socket.on('disconnect', (reason) => reason === 'client namespace disconnect' && socket.conn.close());
  });
}
