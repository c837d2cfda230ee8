import { mkdtemp, readdir, rm } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { Webhook } from 'standardwebhooks';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDiskFileStore } from '../../apps/server/src/adapters/disk-file-store';
import { createHttpGateway } from '../../apps/server/src/adapters/http-gateway';
import { createKannelSms } from '../../apps/server/src/adapters/kannel-sms';
import { createSmtpMailer } from '../../apps/server/src/adapters/smtp-mailer';
import { devSecrets } from '../../dev/environment';
import { expectToKeepFiles } from '../support/file-stores';
import { addressOf, serve } from '../support/local-servers';

const failureOf = (call: Promise<unknown>) =>
  call.then(
    () => 'no failure',
    (error) => inspect(error, { depth: null }),
  );
const gatewayAt = (url: string) =>
  createHttpGateway({ url, key: devSecrets.GATEWAY_KEY, webhookSecret: devSecrets.GATEWAY_WEBHOOK_SECRET });

test('a mail server that quotes the message in its refusal does not get the code into the error', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, done) => void text(stream).then(() => done(new Error('Spam: "Code 481516"'))),
  });
  const mailer = createSmtpMailer({ url: `smtp://${await addressOf(smtp.server)}`, from: 'a@example.test' });
  onTestFinished(mailer.close);

  const failure = await failureOf(
    mailer.send({ to: 'b@example.test', subject: 'Code 481516', text: '481516', html: '' }),
  );
  expect(failure).toContain('SMTP delivery failed (EMESSAGE 450)');
  expect(failure).not.toContain('481516');
});

describe('Kannel', () => {
  test('gets its login and the text as written, in UCS-2 only where the text needs it', async () => {
    const calls: object[] = [];
    const url = await serve((request, response) => {
      calls.push(Object.fromEntries(new URL(request.url!, url).searchParams));
      response.writeHead(202).end();
    });
    const sms = createKannelSms(`${url}/cgi-bin/sendsms?username=sesafar`);
    await sms.send({ to: '+6281234567890', text: 'a&to=+1 100%' });
    await sms.send({ to: '+966501234567', text: 'مكة' });

    expect(calls).toEqual([
      { username: 'sesafar', charset: 'UTF-8', to: '+6281234567890', text: 'a&to=+1 100%', coding: '0' },
      { username: 'sesafar', charset: 'UTF-8', to: '+966501234567', text: 'مكة', coding: '2' },
    ]);
  });

  test('gets a long notice as numbered parts of one SMS each, with the link whole in the last', async () => {
    const parts: URLSearchParams[] = [];
    const url = await serve((request, response) => {
      parts.push(new URL(request.url!, url).searchParams);
      response.writeHead(202).end();
    });
    const link = 'https://sesafar.example/orders/01a2f33c-6b87-71ea-99e0-e3ad3e593f5a';
    const text = `${'Pesanan Anda dikonfirmasi. '.repeat(5)}\n${link}`;
    await createKannelSms(url).send({ to: '+6281234567890', text });

    expect(parts.map((part) => part.get('text')).join('')).toBe(text);
    expect(parts.map((part) => part.get('udh')?.slice(-2))).toEqual(['\x02\x01', '\x02\x02']);
    expect(parts[1]!.get('text')).toContain(link);
  });

  test.each<[string, http.RequestListener]>([
    ['returned HTTP 403', (request, response) => response.writeHead(403).end(request.url)],
    ['did not respond', (request) => request.socket.destroy()],
  ])('that %s leaves neither password nor code in the error', async (reason, answer) => {
    const sms = createKannelSms(`${await serve(answer)}/?password=rahasia`);
    const failure = await failureOf(sms.send({ to: '+6281234567890', text: '481516' }));
    expect(failure).toContain(reason);
    expect(failure).not.toMatch(/rahasia|481516/);
  });
});

describe('the payment gateway', () => {
  const charge = {
    reference: 'r1',
    state: 'succeeded',
    amountIdr: 5000,
    channel: 'card',
    paymentUrl: 'https://pay.example.test/r1',
  };
  const answering = async (status: number, body: unknown) =>
    gatewayAt(await serve((_request, response) => response.writeHead(status).end(JSON.stringify(body))));

  test('is believed when it says that it does not know a charge', async () => {
    expect(await (await answering(404, { code: 'unknown_charge' })).readCharge('r1')).toBeUndefined();
  });

  test.each([
    ["a proxy's 404", 404, 'Not Found'],
    ['a server error', 500, charge],
    ['a fraction of a rupiah', 200, { ...charge, amountIdr: 0.5 }],
    ['a payment page that is a script', 200, { ...charge, paymentUrl: 'javascript:void 0' }],
  ])('leaves the outcome unknown after %s', async (_name, status, body) => {
    await expect((await answering(status, body)).readCharge('r1')).rejects.toThrow('unexpected response');
  });

  test('is given up on when it stalls in mid-answer', async () => {
    const gateway = gatewayAt(await serve((_request, response) => response.write('{')));
    await expect(gateway.readCharge('r1')).rejects.toThrow('did not respond (TimeoutError)');
  });

  test('has a callback taken only if it is fresh and unchanged', async () => {
    const { verifyCallback } = await answering(200, {});
    const body = JSON.stringify({ type: 'charge.updated', data: charge });
    const signedAt = (ms: number) => ({
      'webhook-id': 'm1',
      'webhook-timestamp': String(Math.floor(ms / 1000)),
      'webhook-signature': new Webhook(devSecrets.GATEWAY_WEBHOOK_SECRET).sign('m1', new Date(ms), body),
    });

    expect(verifyCallback(body, signedAt(Date.now()))).toEqual(charge);
    expect(verifyCallback(body.replace('5000', '9000'), signedAt(Date.now()))).toBeUndefined();
    expect(verifyCallback(body, signedAt(Date.now() - 6 * 60_000))).toBeUndefined();
    expect(verifyCallback(body, {})).toBeUndefined();
  });
});

test('the disk store keeps, replaces and removes a file, and stays inside its folder', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'sesafar-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const store = createDiskFileStore(path.join(folder, 'files'));

  await expectToKeepFiles(store);
  await expect(store.put('../b', Buffer.from('x'))).rejects.toThrow('outside FILES_DIR');
  expect(await readdir(folder, { recursive: true })).toEqual(['files']);
});
