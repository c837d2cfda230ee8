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
// A traveller has one seat on a slot, and a long load needs more of them than an account may add.
const NEW_PARTY =
  "insert into travellers (id, user_id, name) select gen_random_uuid(), $1, 'Sumarni' from generate_series(1, 2) returning id";

/** Books, pays whole or in parts, withdraws, refunds, accepts, rejects and cancels on one slot until it is stopped, and remembers all that was acknowledged. */
export async function startBookingLoad({ given, copies, db }: Cluster) {
  const { partner, offering } = await given.offering({
    category: 'visa',
    priceIdr: 120_000,
    depositIdr: 10_000,
    quota: 1_000_000,
  });
  const admin = await given.admin();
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

  /** Whatever is repeated on the way, each of these moves its money once. */
  async function payInParts(person: Person, { id }: { id: string }, leaverId: string) {
    const [buyer, uncle] = [insisting(person), insisting(buyers.find((other) => other !== person)!)];
    await buyer.payOrder({ id, paymentMethod: 'wallet', amountIdr: 100_000 });
    await uncle.payByLink({
      id: (await buyer.sendPaymentLink({ id, amountIdr: 100_000 })).id,
      paymentMethod: 'wallet',
    });
    await buyer.withdrawTravellers({ id, travellerIds: [leaverId] });
    const order = await insisting(admin).refundOrder({ id, amountIdr: 1000, note: 'Load' });
    expect(order).toMatchObject({ paidIdr: 109_000, refundedIdr: 111_000, balanceIdr: 10_000 });
  }

  async function book(person: Person, turn: number) {
    const [buyer, seller] = [insisting(person), insisting(partner)];
    const paymentMethod = turn % 2 ? 'wallet' : 'gateway';
    const plan = turn % 4 === 1 ? 'deposit' : 'full';
    const { rows } = await db.$client.query(NEW_PARTY, [person.id]);
    const travellerIds = rows.map(({ id }) => id);
    const order = note(await buyer.placeOrder(checkoutOf(offering, person, { paymentMethod, plan, travellerIds })));
    if (plan === 'deposit') await payInParts(person, order, travellerIds[0]);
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
