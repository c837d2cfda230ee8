import fc from 'fast-check';
import { expect, vi } from 'vitest';
import { isRefusal } from '@sesafar/contract';
import { payments, refunds, orderEvents } from '@sesafar/database';
import { findBreaches } from '../../apps/server/src/modules/invariants/find-breaches';
import { channels, type ChargeReport } from '../../dev/tools/gateway/charges';
import { applyOutcome, outcomes } from '../../dev/tools/gateway/outcomes';
import type { testStack } from '../api/test-stack';
import { postCallback } from './callbacks';
import { checkoutOf } from './given';

type World = Awaited<ReturnType<typeof testStack>>;
type Pick = <Item>(items: readonly Item[]) => Item;

export function seededPicker(seed: number, count: number): Pick {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: count });
  let drawn = 0;
  return (items) => items[numbers[drawn++ % count]! % items.length]!;
}

/** One call in three to the gateway is lost: half on the way there, half on the way back. */
function makeGatewayFlaky({ services: { gateway } }: World, pick: Pick) {
  for (const name of ['createCharge', 'readCharge', 'expireCharge', 'refund'] as const) {
    const call = gateway[name] as (input: unknown) => Promise<never>;
    vi.spyOn(gateway, name).mockImplementation(async (input: unknown) => {
      const lost = pick(['request', 'reply', '', '', '', '']);
      const answer = lost === 'request' ? undefined : await call(input);
      if (lost) throw new Error(`The ${lost} was lost`);
      return answer as never;
    });
  }
}

async function createCommands({ stack, given }: World, pick: Pick) {
  const admin = await given.admin();
  const pilgrims = await Promise.all([1, 2, 3].map(() => given.pilgrim({ toppedUpIdr: 6_000_000 })));
  const { member } = await given.member(pilgrims[0]!, { canBook: true, toppedUpIdr: 6_000_000 });
  const buyers = [...pilgrims, member];
  const slots = [{ startDate: given.inDays(600), endDate: given.inDays(900), quota: 6 }];
  const terms = { slots, depositIdr: 300_000, cancelFees: [{ daysBefore: 365, percent: 33 }] };
  const sales = [
    await given.offering({ category: 'extra', ...terms }),
    await given.offering({ category: 'visa', ...terms }),
  ];
  const parents = await Promise.all(pilgrims.map((pilgrim) => pilgrim.addTraveller({ name: 'Sumarni' })));
  const links: string[] = [];
  /** Callbacks that the gateway has made and not yet delivered. */
  const delayed: ChargeReport[] = [];

  type Act = (order: Awaited<ReturnType<typeof admin.getOrder>>) => Promise<unknown>;
  const onAnOrderOf = async (actor: typeof admin, act: Act) => {
    const order = pick(
      (await actor.listOrders({ tab: pick(['active', 'active', 'active', undefined] as const), limit: 5 })).items,
    );
    return order && act(order);
  };

  const method = () => pick(['gateway', 'gateway', 'wallet'] as const);
  const someOf = ({ paidIdr }: { paidIdr: number }) =>
    paidIdr > 0 ? pick([undefined, undefined, 150_001, 400_000]) : undefined;

  function book() {
    const [buyer, { offering }] = [pick(buyers), pick(sales)];
    const pilgrim = buyer === member ? pilgrims[0]! : buyer;
    const travellerIds = [pilgrim.id, parents[pilgrims.indexOf(pilgrim)]!.id];
    const quantity = offering.category === 'extra' ? pick([1, 2, 3]) : 2;
    return buyer.placeOrder(
      checkoutOf(offering, pilgrim, {
        pilgrimId: pilgrim.id,
        travellerIds,
        quantity,
        plan: pick(['full', 'deposit'] as const),
        paymentMethod: pick(['gateway', 'gateway', 'wallet'] as const),
      }),
    );
  }
  function pay() {
    const buyer = pick(buyers);
    return onAnOrderOf(buyer, (order) =>
      buyer.payOrder({ id: order.id, amountIdr: someOf(order), paymentMethod: method() }),
    );
  }
  function sendLink() {
    const buyer = pick(buyers);
    return onAnOrderOf(buyer, async (order) =>
      links.push((await buyer.sendPaymentLink({ id: order.id, amountIdr: someOf(order) ?? order.balanceIdr })).id),
    );
  }
  async function useLink() {
    const [id, holder] = [pick(links.slice(-3)), pick(buyers)];
    if (id)
      await (pick([0, 0, 0, 1])
        ? holder.withdrawPaymentLink({ id })
        : holder.payByLink({ id, paymentMethod: method() }));
  }
  function withdraw() {
    const actor = pick([...buyers, admin, admin]);
    return onAnOrderOf(actor, ({ id, travellerIds }) =>
      actor.withdrawTravellers({
        id,
        travellerIds: [pick(travellerIds)],
        feeIdr: pick([undefined, undefined, 123_457]),
      }),
    );
  }
  const refundPart = () =>
    onAnOrderOf(admin, ({ id, paidIdr }) =>
      admin.refundOrder({ id, amountIdr: pick([77_777, 450_000, paidIdr]), note: 'Owed' }),
    );
  function advance() {
    const { partner } = pick(sales);
    return onAnOrderOf(partner, ({ id, allowedActions }) =>
      partner[`${pick([...allowedActions, ...allowedActions, 'accept']) as 'accept'}Order`]({ id }),
    );
  }
  function cancel() {
    const actor = pick([...buyers, admin]);
    return onAnOrderOf(actor, ({ id, totalIdr }) =>
      actor.cancelOrder({ id, note: 'Asked for', refundIdr: pick([undefined, undefined, 0, totalIdr / 2]) }),
    );
  }
  async function usePaymentPage() {
    const charge = pick((await stack.charges.list()).slice(-3));
    const made =
      charge &&
      (await stack.charges.edit(charge.reference, (held) => applyOutcome(held, pick(outcomes), pick(channels))));
    delayed.push(...(made ?? []).map(({ report }) => report));
  }
  async function deliverCallback() {
    const report = pick(delayed);
    if (!report) return;
    const fate = pick(['delivered', 'delivered', 'repeated', 'dropped']);
    if (fate !== 'repeated') delayed.splice(delayed.indexOf(report), 1);
    if (fate !== 'dropped') expect(await postCallback(stack.apiUrl, report)).toBe(204);
  }
  async function refundByHand() {
    const payer = pick(buyers);
    const refund = (await payer.listRefunds()).items.find(({ state }) => state === 'needs_account');
    if (!refund) return;
    await payer.setRefundAccount({ id: refund.id, bankName: 'BSI', accountNo: '0071234567', accountName: 'Siti' });
    await admin.recordRefundTransfer({ id: refund.id, transferRef: 'TRF' });
  }
  async function changeQuota() {
    const { partner, offering, slot } = pick(sales);
    const { booked } = (await partner.getOffering({ id: offering.id })).slots[0]!;
    return partner.updateSlot({ id: slot.id, quota: Math.max(0, booked + pick([-1, 0, 4, 6, 8])) });
  }
  const topUp = () => pick(buyers).topUpWallet({ amountIdr: 4_000_000 });
  const passTime = () => stack.advanceClock(pick([1, 1, 2, 5, 20, 20, 61, 1500]));

  // A command that is listed more than once is picked more often.
  return [
    book,
    book,
    book,
    pay,
    pay,
    pay,
    advance,
    advance,
    advance,
    cancel,
    sendLink,
    useLink,
    withdraw,
    refundPart,
    usePaymentPage,
    usePaymentPage,
    usePaymentPage,
    deliverCallback,
    deliverCallback,
    refundByHand,
    changeQuota,
    topUp,
    passTime,
  ];
}

/** Every rupiah in the gateway's books is in ours, and every refund that we call sent was sent. */
async function expectBooksToAgree({ stack, db }: World) {
  const received = new Map((await db.select().from(payments)).map(({ id, receivedIdr }) => [id, receivedIdr]));
  const owed = await db.select().from(refunds);
  for (const { reference, state, amountIdr, refunds: asked } of await stack.charges.list()) {
    expect(received.get(reference)).toBe(state === 'succeeded' ? amountIdr : 0);
    const ours = owed.filter(
      (refund) => refund.paymentId === reference && refund.state === 'sent' && !refund.transferRef,
    );
    expect(ours.map((refund) => refund.amountIdr).sort()).toEqual(
      asked
        .filter((refund) => refund.state === 'sent')
        .map((refund) => refund.amountIdr)
        .sort(),
    );
  }
  expect(owed.filter(({ state }) => state === 'pending')).toEqual([]);
}

/** Runs random commands, two at a time now and then, and checks the invariants after each. Gives the statuses and other events that it met. */
export async function runOrderModel(world: World, { seed, length }: { seed: number; length: number }) {
  const { stack, db } = world;
  const pick = seededPicker(seed, length * 8);
  const commands = await createCommands(world, pick);
  makeGatewayFlaky(world, seededPicker(seed + 1, length));

  for (let done = 0; done < length;) {
    const step = pick([1, 1, 2]) === 1 ? [pick(commands)] : [pick(commands), pick(commands)];
    await Promise.all(
      step.map((command) =>
        command().catch((error) =>
          isRefusal(error) && error.code !== 'server_error' ? undefined : Promise.reject(error),
        ),
      ),
    );
    done += step.length;
    expect(await findBreaches(db), `after command ${done}: ${step.map(({ name }) => name)}`).toEqual([]);
  }

  // The gateway comes back, and sends again what it could not deliver, as providers do.
  vi.restoreAllMocks();
  for (const { callbacks } of await stack.charges.list())
    for (const { report } of callbacks.toReversed()) await postCallback(stack.apiUrl, report);
  await stack.advanceClock(2 * 24 * 60);
  await expectBooksToAgree(world);
  const met = await db.selectDistinct({ status: orderEvents.status, kind: orderEvents.kind }).from(orderEvents);
  return met.map(({ status, kind }) => status ?? kind);
}
