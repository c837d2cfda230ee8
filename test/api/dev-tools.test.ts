import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { expect, test } from 'vitest';
import { HOUR_MS, later, SECOND_MS } from '@sesafar/rules';
import { LOOPBACK } from '../../dev/environment';
import { startDevTools } from '../../dev/tools';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { testStack } from './test-stack';

const { stack, services, given, guest } = await testStack();
const { gateway } = services;

const moveClock = (advanceMinutes: unknown) =>
  fetch(`${stack.toolsUrl}/clock`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ advanceMinutes }),
  });

const openCharge = (description = 'Umrah') =>
  gateway.createCharge({
    reference: randomUUID(),
    amountIdr: 50_000,
    description,
    expiresAt: later(stack.clock.now(), HOUR_MS),
    returnUrl: 'sesafar://orders',
  });

test('an SMS is in the inbox however its number is written', async () => {
  await guest.requestCode({ phone: '0812-3456-7890' });
  for (const to of ['%2B6281234567890', '+6281234567890', '0812-3456-7890']) {
    const messages = await (await fetch(`${stack.toolsUrl}/inbox?to=${to}`)).json();
    expect(messages).toMatchObject([{ to: '+6281234567890', text: expect.stringMatching(/\b\d{6}\b/) }]);
  }
});

// Only Linux has a second loopback address from which to play another machine.
test.runIf(process.platform === 'linux')('another machine gets the test logins, and not the inbox', async () => {
  const options = { host: LOOPBACK, port: new URL(stack.toolsUrl).port, localAddress: '127.0.0.2', agent: false };
  const statusOf = (path: string) =>
    new Promise((resolve) => http.get({ ...options, path }, (response) => resolve(response.resume().statusCode)));
  expect(await Promise.all(['/', '/inbox', '/logins'].map(statusOf))).toEqual([403, 403, 200]);
});

test('the clock answers only when what fell due is done, and does not go back', async () => {
  const { pilgrim, order } = await given.order();
  await moveClock(61);
  expect((await pilgrim.getOrder({ id: order.id })).status).toBe('cancelled');
  expect([(await moveClock(-1)).status, (await moveClock('soon')).status]).toEqual([400, 400]);
});

test('the clock and the charges outlive a restart', async () => {
  await moveClock(600);
  const { reference } = await openCharge();
  const restarted = await startDevTools({ databaseUrl: stack.databaseUrl, server: () => undefined });
  const [apartMs, charge] = [
    stack.clock.now().getTime() - restarted.clock.now().getTime(),
    await restarted.charges.read(reference),
  ];
  await restarted.close();

  expect(Math.abs(apartMs)).toBeLessThan(SECOND_MS);
  expect(charge?.state).toBe('open');
});

test('a charge past its deadline takes money only as `success_late`', async () => {
  const { reference, paymentUrl } = await openCharge();
  await moveClock(61);
  await payInSandbox(paymentUrl, 'success');
  expect((await gateway.readCharge(reference))?.state).toBe('expired');
  await payInSandbox(paymentUrl, 'success_late');
  expect((await gateway.expireCharge(reference))?.state).toBe('succeeded');
});

test('the sandbox refunds once for a key, and never more than it took', async () => {
  const { reference, paymentUrl } = await openCharge();
  await payInSandbox(paymentUrl);
  const refund = (key: string) => gateway.refund({ key, reference, amountIdr: 30_000 });
  expect(await Promise.all([refund('a'), refund('a')])).toEqual(['sent', 'sent']);
  expect(await refund('b')).toBe('refused');
});

test("a partner's title stays text on the payment page, whose buttons lead back to the app", async () => {
  const { paymentUrl } = await openCharge('<b>Umrah</b>');
  expect(await (await fetch(paymentUrl)).text()).toContain('&lt;b&gt;Umrah&lt;/b&gt;');
  const paid = await fetch(paymentUrl, {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'success' }),
    redirect: 'manual',
  });
  expect(paid.headers.get('Location')).toBe('sesafar://orders');
});
