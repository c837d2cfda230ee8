import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { later, MINUTE_MS } from '@sesafar/rules';
import { createHttpGateway } from './adapters/http-gateway';
import type { Charge, PaymentGateway } from './outside';
import type { Settings } from './settings';

const AMOUNT_IDR = 30_000;
const PART_IDR = 10_000;
const PAYING_MS = 15 * MINUTE_MS;
const SETTLING_MS = 2 * MINUTE_MS;
const ASK_EVERY_MS = 500;

interface Checking {
  settings: Settings['gateway'];
  /** Has a person pay on this page. */
  askToPay: (paymentUrl: string) => void;
  /** The well-signed callbacks so far. Without it, callbacks are not checked. */
  callbacks?: Charge[];
}

type Case = [name: string, run: () => Promise<unknown>];

function expectSame(got: unknown, wanted: unknown): void {
  if (!isDeepStrictEqual(got, wanted))
    throw new Error(`got ${JSON.stringify(got)}, expected ${JSON.stringify(wanted)}`);
}

/** The first answer that is not `waiting`, or that one once the time is up. */
async function settled<Answer>(
  ask: () => Promise<Answer> | Answer,
  waiting: Answer,
  withinMs: number,
): Promise<Answer> {
  const until = Date.now() + withinMs;
  for (;;) {
    const answer = await ask();
    if (answer !== waiting || Date.now() > until) return answer;
    await sleep(ASK_EVERY_MS);
  }
}

const newCharge = (): Parameters<PaymentGateway['createCharge']>[0] => ({
  reference: randomUUID(),
  amountIdr: AMOUNT_IDR,
  description: 'Sesafar gateway check',
  expiresAt: later(new Date(), PAYING_MS),
  returnUrl: 'https://example.com/',
});

function refundOf(gateway: PaymentGateway, reference: string, amountIdr: number): () => Promise<string> {
  const refund = { key: randomUUID(), reference, amountIdr };
  return () => settled(() => gateway.refund(refund), 'pending', SETTLING_MS);
}

function unpaidCases(gateway: PaymentGateway, { settings }: Checking): Case[] {
  const asked = newCharge();
  const { reference } = asked;
  const stranger = createHttpGateway({ ...settings, key: randomUUID() });
  return [
    [
      'A wrong key is refused',
      async () => expectSame(await stranger.createCharge(newCharge()).catch(() => 'refused'), 'refused'),
    ],
    ['An unknown charge is `unknown_charge`', async () => expectSame(await gateway.readCharge(reference), undefined)],
    [
      'A new charge is open',
      async () => {
        const charge = await gateway.createCharge(asked);
        expectSame([charge.reference, charge.state, charge.amountIdr], [reference, 'open', AMOUNT_IDR]);
      },
    ],
    [
      'A repeated request returns the same charge',
      async () => expectSame(await gateway.createCharge(asked), await gateway.readCharge(reference)),
    ],
    [
      'An unpaid charge is not refunded',
      async () => expectSame(await refundOf(gateway, reference, PART_IDR)(), 'refused'),
    ],
    [
      'An expired charge stays expired',
      async () => {
        const charges = [
          await gateway.expireCharge(reference),
          await gateway.expireCharge(reference),
          await gateway.createCharge(asked),
        ];
        expectSame(
          charges.map((charge) => charge?.state),
          ['expired', 'expired', 'expired'],
        );
      },
    ],
  ];
}

function paidCases(gateway: PaymentGateway, { askToPay, callbacks }: Checking): Case[] {
  const asked = newCharge();
  const { reference } = asked;
  const refundPart = refundOf(gateway, reference, PART_IDR);
  const isCalledBack = (): boolean | undefined =>
    callbacks?.some((each) => each.reference === reference && each.state === 'succeeded');
  const calledBack: Case = [
    'Its signed webhook arrives',
    async () => expectSame(await settled(isCalledBack, false, SETTLING_MS), true),
  ];
  return [
    [
      'A paid charge has succeeded, for the amount that was asked',
      async () => {
        askToPay((await gateway.createCharge(asked)).paymentUrl);
        const state = await settled(async () => (await gateway.readCharge(reference))?.state, 'open', PAYING_MS);
        expectSame([state, (await gateway.readCharge(reference))?.amountIdr], ['succeeded', AMOUNT_IDR]);
      },
    ],
    ...(callbacks ? [calledBack] : []),
    ['Expiring leaves it paid', async () => expectSame((await gateway.expireCharge(reference))?.state, 'succeeded')],
    ['A part of it is refunded', async () => expectSame(await refundPart(), 'sent')],
    ['A repeated refund key returns the same state', async () => expectSame(await refundPart(), 'sent')],
    [
      'A refund above the remaining amount is refused',
      async () => expectSame(await refundOf(gateway, reference, AMOUNT_IDR)(), 'refused'),
    ],
    [
      'The rest is refunded, so the repeated key paid once',
      async () => expectSame(await refundOf(gateway, reference, AMOUNT_IDR - PART_IDR)(), 'sent'),
    ],
    ['Nothing more is refunded', async () => expectSame(await refundOf(gateway, reference, PART_IDR)(), 'refused')],
  ];
}

/** The protocol's cases, to be run in turn. Each throws if the gateway fails it. */
export function gatewayCases(checking: Checking): Case[] {
  const gateway = createHttpGateway(checking.settings);
  return [...unpaidCases(gateway, checking), ...paidCases(gateway, checking)];
}
