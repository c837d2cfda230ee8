import net from 'node:net';
import { pipeline } from 'node:stream';
import { listen } from '../../apps/server/src/http/listen';
import { LOOPBACK } from '../../dev/environment';

/** A loopback port that leads to another of the test's own, and that can be cut. */
export async function openLink(toPort: () => number) {
  const open = new Set<net.Socket>();
  let isCut = false;
  const server = net.createServer({ noDelay: true }, (near) => {
    if (isCut) return void near.destroy();
    open.add(near.once('close', () => open.delete(near)));
    pipeline(near, net.connect({ host: LOOPBACK, port: toPort(), noDelay: true }), near, () => near.destroy());
  });
  const port = await listen(server, { host: LOOPBACK, port: 0 });

  function cut() {
    isCut = true;
    for (const socket of open) socket.destroy();
  }

  return {
    port,
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      server.close();
    },
  };
}
