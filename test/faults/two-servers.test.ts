import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { MAX_MESSAGE_LENGTH, MINUTE_MS } from '@sesafar/rules';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { nextEvent } from '../api/test-stack';
import type { Person } from '../support/given';
import { openSocket } from '../support/sockets';
import { startBookingLoad, type BookingLoad } from './booking-load';
import { startCluster, type Copy } from './cluster';

const KILLS = 6;
// More than a pool holds, so that losing one connection to each cut would stall it.
const CUTS = 13;
const LONGEST_RECONNECT_MS = 3200;
const inTheEnd = { timeout: 5 * MINUTE_MS, interval: 1000 };

const cluster = await startCluster(2);
const { db, given, inbox, charges } = cluster;
const [first, second] = cluster.copies as [Copy, Copy];
afterAll(cluster.close);

const select = async (query: string, ...values: unknown[]) => (await db.$client.query(query, values)).rows;

async function socketAt({ url }: Copy, { session }: Person) {
  const socket = await openSocket(url, session.accessToken, { reconnection: true });
  onTestFinished(() => void socket.close());
  return socket;
}

/** The charges on which the gateway's books and ours differ, in what was taken or in what went back. */
async function unreconciled() {
  const ours = await select(`
    select id, received_idr::int as taken,
      (select coalesce(sum(amount_idr), 0)::int from refunds where payment_id = payments.id) as back
    from payments`);
  const byId = new Map(ours.map((payment) => [payment.id, payment]));
  return (await charges.list()).filter(({ reference, state, amountIdr, refunds }) => {
    const { taken, back } = byId.get(reference);
    return (
      taken !== (state === 'succeeded' ? amountIdr : 0) ||
      back !== refunds.reduce((sum, each) => sum + each.amountIdr, 0)
    );
  });
}

async function expectNothingLost(load: BookingLoad) {
  const { offeringId, acknowledged } = await load.stop();
  await expect.poll(unreconciled, inTheEnd).toEqual([]);
  await expect.poll(() => select('select from outbox'), inTheEnd).toEqual([]);
  await expect.poll(() => select('select attempts, locked_at from graphile_worker.jobs'), inTheEnd).toEqual([]);
  expect(await findBreaches(db)).toEqual([]);

  const orders = await db.query.orders.findMany({
    where: (order, { eq }) => eq(order.offeringId, offeringId),
    with: { events: true },
  });
  expect(orders.map(({ id }) => id).sort()).toEqual([...acknowledged.keys()].sort());
  const mail = inbox.list();
  for (const { id, events } of orders) {
    const steps = events.map(({ status }) => status);
    expect(steps).toEqual(expect.arrayContaining([...acknowledged.get(id)!]));
    const subjects = mail.filter(({ text }) => text.includes(id)).map(({ subject }) => subject);
    if (steps.includes('paid')) expect(subjects).toContainEqual(expect.stringMatching(/Payment received|Deposit paid/));
  }
}

async function expectEventsToCross() {
  const [{ pilgrim, partner, order }, admin] = [await given.paidOrder({ by: 'wallet' }), await given.admin()];
  const { id: threadId } = await pilgrim.openThread();
  const sockets = [await socketAt(second, pilgrim), await socketAt(first, admin)];
  for (const socket of sockets) await socket.emitWithAck('thread:join', { threadId });

  // The second is too long for a PostgreSQL notification, and crosses through a table.
  const texts = ['Assalamualaikum', '漢'.repeat(MAX_MESSAGE_LENGTH)];
  const heard = sockets.map((socket) => {
    const events: unknown[] = [];
    socket.on('message:new', ({ text }) => events.push(text)).on('order:status', (event) => events.push(event));
    return events;
  });
  for (const [index, text] of texts.entries()) await sockets[index]!.emitWithAck('message:send', { threadId, text });
  await partner.acceptOrder({ id: order.id });
  const everything = expect.arrayContaining([...texts, { orderId: order.id, status: 'confirmed' }]);
  await expect.poll(() => heard).toEqual([everything, everything]);
}

test('nothing is lost when either server is killed, again and again', async () => {
  const load = await startBookingLoad(cluster);
  for (let kill = 0; kill < KILLS; kill++) {
    const victim = kill % 2 ? first : second;
    await load.more(15);
    await victim.process().signal('SIGKILL');
    await load.more(5);
    await victim.startAgain();
  }
  await expectNothingLost(load);
  await expectEventsToCross();
});

test('nothing is lost when the database connections are cut, and sockets are made to catch up', async () => {
  const load = await startBookingLoad(cluster);
  const watcher = await given.pilgrim();
  for (let cut = 0; cut < CUTS; cut++) {
    expect(await cluster.cutConnections()).toBeGreaterThan(0);
    await Promise.all([load.more(10), sleep(LONGEST_RECONNECT_MS)]);
  }
  await expectNothingLost(load);

  const sockets = [await socketAt(first, watcher), await socketAt(second, watcher)];
  await Promise.all([...sockets.map((socket) => nextEvent(socket, 'connect')), cluster.cutConnections()]);
  await expectEventsToCross();
});

test('bookings go on while the gateway and mail are away, and refunds and mail follow when they are back', async () => {
  const load = await startBookingLoad(cluster);
  const { pilgrim, order } = await given.paidOrder();
  await load.more(20);
  cluster.gateway.cut();
  cluster.mail.cut();

  await pilgrim.cancelOrder({ id: order.id });
  await expect(pilgrim.requestCode({ email: pilgrim.email })).rejects.toMatchObject({ code: 'delivery_failed' });
  await load.more(100);
  expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'cancelled', refundInProgress: true });

  cluster.gateway.mend();
  cluster.mail.mend();
  await expectNothingLost(load);
  await expect.poll(() => pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'refunded' });
});

test('after all that, each server in turn stops cleanly under load', async () => {
  const load = await startBookingLoad(cluster);
  const logged = cluster.log.length;
  for (const copy of cluster.copies) {
    await load.more(20);
    expect(await copy.process().signal('SIGTERM')).toBe(0);
    await copy.startAgain();
  }
  await expectNothingLost(load);

  const said = cluster.log.slice(logged).map((line) => JSON.parse(line).msg);
  const stopping = ['Shutting down after running requests and jobs finish', 'Stopped'];
  expect(said.filter((message) => message !== 'Request')).toEqual([...stopping, ...stopping]);
});
