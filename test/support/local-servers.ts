import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo, Server, Socket } from 'node:net';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '../../dev/environment';

/** Listens on a free loopback port until the test ends. */
export async function addressOf(server: Server) {
  const connections: Socket[] = [];
  await once(
    server.listen(0, LOOPBACK).on('connection', (connection) => connections.push(connection)),
    'listening',
  );
  onTestFinished(() => {
    for (const connection of connections) connection.destroy();
    server.close();
  });
  return `${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

export const serve = async (answer: http.RequestListener) => `http://${await addressOf(http.createServer(answer))}`;

/** For a program that must be told its port. */
export async function unusedPort() {
  const server = http.createServer().listen(0, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
