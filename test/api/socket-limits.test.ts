import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK } from '../../dev/environment';
import { testStack } from './test-stack';

const { stack, given, guest, socketOf } = await testStack();

const [TEXT, PING] = [0x81, 0x89];
/** Far more than the limits and the system's buffers let through, and far less than would exhaust the server. */
const GIVE_UP_BYTES = 64 * 1024 ** 2;

/** With a mask of zeros, which leaves the payload as it is. */
function frame(payload: string, opcode = TEXT) {
  const { length } = Buffer.from(payload);
  const size = length < 126 ? [0x80 | length] : [0x80 | 126, length >> 8, length & 0xff];
  return Buffer.concat([Buffer.from([opcode, ...size, 0, 0, 0, 0]), Buffer.from(payload)]);
}

/** A WebSocket by hand, since no library's can be made to stop reading. */
async function openWire(token?: string) {
  const wire = net.connect(stack.server.port, LOOPBACK).on('error', () => undefined);
  onTestFinished(() => void wire.destroy());
  let heard = '';
  wire.on('data', (bytes) => (heard += bytes));
  const headers = ['Host: localhost', 'Connection: Upgrade', 'Upgrade: websocket', 'Sec-WebSocket-Version: 13'];
  const key = `Sec-WebSocket-Key: ${randomBytes(16).toString('base64')}`;
  wire.write(['GET /socket.io/?EIO=4&transport=websocket HTTP/1.1', ...headers, key, '', ''].join('\r\n'));
  await expect.poll(() => heard).toContain('pingInterval');
  if (token) {
    wire.write(frame(`40${JSON.stringify({ token })}`));
    await expect.poll(() => heard).toContain('40{"sid"');
  }
  return wire;
}

/** Sends without reading, and tells whether the server put an end to it. */
async function isCutOff(wire: net.Socket, each: Buffer) {
  const burst = Buffer.concat(Array.from({ length: Math.ceil(60_000 / each.length) }, () => each));
  wire.pause();
  while (wire.bytesWritten < GIVE_UP_BYTES) if (await new Promise((sent) => wire.write(burst, sent))) return true;
  return false;
}

test.each([
  ['30 KB frames with no token', false, frame(`40/${'x'.repeat(30_000)},`)],
  ['pings with no token', false, frame('x'.repeat(125), PING)],
  ['unknown events once signed in', true, frame(`421["${'x'.repeat(200)}"]`)],
])('a socket that sends %s and never reads is closed', async (_what, signedIn, each) => {
  const wire = await openWire(signedIn ? (await given.pilgrim()).session.accessToken : undefined);
  expect(await isCutOff(wire, each)).toBe(true);
  expect(await guest.getLiveness()).toEqual({ status: 'alive' });
});

test('a socket that does not sign in is closed, and one that did stays', async () => {
  const [socket, wire] = [await socketOf(await given.pilgrim()), await openWire()];
  await once(wire, 'close', { signal: AbortSignal.timeout(20_000) });
  expect(socket.connected).toBe(true);
});
