import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import { createClient, isRefusal, sendOverHttp, type Order } from '@sesafar/contract';
import { MAX_TOPUP_IDR, type OrderStatus } from '@sesafar/rules';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { checkoutOf, type Person } from '../support/given';
import { backdate } from '../support/holds';
import type { Cluster } from './cluster';

const BUYERS = 8;
const RETRY_MS = 50;
const PAUSE_MS = 100;

/** Books, pays, accepts, rejects and cancels on one slot until it is stopped, and remembers all that was acknowledged. */
export async function startBookingLoad({ given, copies, db }: Cluster) {
  const { partner, offering } = await given.offering({ category: 'extra', priceIdr: 10_000, quota: 1_000_000 });
  const buyers = await Promise.all(Array.from({ length: BUYERS }, () => given.pilgrim({ toppedUpIdr: MAX_TOPUP_IDR })));
  const acknowledged = new Map<string, Set<OrderStatus>>();
  let calls = 0;
  let stopped = false;

  /** Like an app behind a load balancer, it repeats a call under one key until the answer is definite. */
  const insisting = ({ session }: Person) =>
    createClient(async (name, input) => {
      const options = { token: session.accessToken, idempotencyKey: randomUUID() };
      for (;;) {
        try {
          return await sendOverHttp(copies[calls++ % copies.length]!.url, name, input, options);
        } catch (error) {
          if (isRefusal(error) && error.code !== 'server_error') throw error;
          await sleep(RETRY_MS);
        }
      }
    });

  function note({ id, status }: Order) {
    acknowledged.set(id, (acknowledged.get(id) ?? new Set<OrderStatus>()).add(status));
    return { id };
  }

  async function book(person: Person, turn: number) {
    const [buyer, seller] = [insisting(person), insisting(partner)];
    const paymentMethod = turn % 2 ? 'wallet' : 'gateway';
    const order = note(await buyer.placeOrder(checkoutOf(offering, person, { paymentMethod })));
    try {
      if (paymentMethod === 'gateway')
        await payInSandbox((await buyer.payOrder({ ...order, paymentMethod })).paymentUrl);
      note(await [seller.acceptOrder, seller.rejectOrder, buyer.cancelOrder][turn % 3]!({ ...order, note: 'Load' }));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // The gateway is away, or its callback was lost. In the second case the money must find its way back.
      note(await buyer.cancelOrder(order));
    }
    await backdate(db, order.id);
  }

  const running = Promise.all(
    buyers.map(async (buyer, first) => {
      for (let turn = first; !stopped; turn++) await Promise.all([book(buyer, turn), sleep(PAUSE_MS)]);
    }),
  );

  return {
    /** Resolves once this many more orders have been placed. */
    async more(orders: number) {
      const goal = acknowledged.size + orders;
      await Promise.race([running, expect.poll(() => acknowledged.size, { timeout: 120_000 }).toBeGreaterThan(goal)]);
    },
    async stop() {
      stopped = true;
      await running;
      return { offeringId: offering.id, acknowledged };
    },
  };
}

export type BookingLoad = Awaited<ReturnType<typeof startBookingLoad>>;
