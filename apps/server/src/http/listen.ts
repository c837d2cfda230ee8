import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { MINUTE_MS, SECOND_MS } from '@sesafar/rules';

const SILENCE_TIMEOUT_MS = 2 * MINUTE_MS;
const timeouts: http.ServerOptions = {
  headersTimeout: 30 * SECOND_MS,
  // Enough for a 10 MB file at 150 kbit/s.
  requestTimeout: 10 * MINUTE_MS,
  // Longer than the minute for which proxies keep a connection, so that none is closed just as it is reused.
  keepAliveTimeout: 75 * SECOND_MS,
};

export function createHttpServer(app: http.RequestListener): http.Server {
  return http.createServer(timeouts, app).setTimeout(SILENCE_TIMEOUT_MS);
}

/** Gives the port, which the system chooses where it is 0. */
export async function listen(server: Server, address: { host: string; port: number }): Promise<number> {
  await once(server.listen(address.port, address.host), 'listening');
  return (server.address() as AddressInfo).port;
}
