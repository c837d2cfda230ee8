import { expect, test } from 'vitest';
import {
  allowedActions,
  cancelQuote,
  decide,
  keptIdr,
  newAttempt,
  orderActions,
  stateOf,
  succeeded,
  type OrderCommand,
  type OrderRecord,
} from '.';
import { orderRelations } from '../transitions';

const now = new Date('2027-01-10T03:00:00Z');
let count = 0;
const newId = () => `id-${++count}`;

const draft: OrderRecord = {
  id: 'order',
  userId: 'siti',
  bookerId: 'siti',
  partnerId: 'zaitun',
  slotId: 'slot',
  category: 'hotel',
  unit: 'room',
  title: 'Hotel Ajyad',
  startDate: '2027-03-17',
  endDate: '2027-03-25',
  requiredDocs: [],
  laterDocs: [],
  docsDueDate: null,
  termsId: 'terms',
  promisedTermsId: null,
  depositIdr: null,
  balanceDueDate: null,
  feesIdr: 0,
  creditsIdr: 0,
  balanceIdr: 10_000_000,
  cancelFees: [],
  freeCancelUntil: null,
  commissionBp: 0,
  chaseAt: null,
  links: [],
  priceIdr: 5_000_000,
  quantity: 2,
  totalIdr: 10_000_000,
  paymentMethod: 'gateway',
  status: 'draft',
  partnerNote: '',
  expiresAt: new Date('2027-01-10T04:00:00Z'),
  paidAt: null,
  answerBy: null,
  remindAt: null,
  travellers: [],
  events: [],
  payments: [],
  refunds: [],
  cancelRequests: [],
  review: null,
};

const facts = { onSale: true, termsVersion: 'a', seatsLeft: 2, seatedIds: [], unpaid: [], walletIdr: 10_000_000 };
const command = (kind: string, by: string, more?: object) =>
  ({
    kind,
    by,
    byUserId: 'siti',
    note: 'Noted',
    facts,
    agreed: {},
    walletIdr: facts.walletIdr,
    ...more,
  }) as OrderCommand;

function run(order: OrderRecord, given: OrderCommand) {
  const before = structuredClone(order);
  const decision = decide(order, given, now, newId);
  expect(order).toEqual(before);
  if ('refusal' in decision) throw new Error(decision.refusal.code);
  return decision;
}

const held = run(draft, command('place', 'pilgrim')).order;
const paid = run(held, command('pay', 'pilgrim')).order;
const confirmed = run(paid, command('accept', 'partner')).order;

test('a wallet checkout takes the seats and the money in one decision', () => {
  expect(run({ ...draft, paymentMethod: 'wallet' }, command('place', 'pilgrim'))).toMatchObject({
    order: { status: 'paid', paidAt: now, answerBy: new Date('2027-01-12T03:00:00Z') },
    events: [{ status: 'awaiting_payment' }, { status: 'paid' }],
    seats: 2,
    transfers: [{ from: 'wallet', to: 'order', amountIdr: 10_000_000, userId: 'siti' }],
  });
});

test('a repeat changes nothing', () => {
  const { order, ...effects } = run(confirmed, command('accept', 'admin'));
  expect(order).toBe(confirmed);
  expect(effects).toEqual({ events: [], seats: 0, transfers: [] });
});

test('an action is offered exactly when deciding it would change the order', () => {
  const asked = run(confirmed, command('request_cancel', 'pilgrim')).order;
  const started = run(asked, command('start', 'admin')).order;
  const ended = ['complete', 'cancel'].map((kind) => run(started, command(kind, 'admin')).order);
  for (const order of [held, { ...held, expiresAt: now }, paid, confirmed, asked, started, ...ended]) {
    for (const by of orderRelations) {
      const effective = orderActions.filter((action) => {
        const decision = decide(order, command(action, by), now, newId);
        return 'events' in decision && decision.events.length > 0;
      });
      expect(allowedActions(stateOf(order), by, now)).toEqual(effective);
    }
  }
});

test('refunds go to the newest payments first, each to its payer by its method, and the last one ends the order', () => {
  const part = (payerId: string, method: 'gateway' | 'wallet', amountIdr: number) => {
    const attempt = newAttempt(payerId, { orderId: 'order', payerId, amountIdr, expiresAt: now }, now);
    return { ...succeeded(attempt, amountIdr, now), method, applied: true };
  };
  const payments = [
    part('siti', 'wallet', 2_000_000),
    part('uncle', 'gateway', 5_000_000),
    part('son', 'wallet', 3_000_000),
  ];
  const { order, transfers, seats } = run(
    { ...confirmed, payments },
    command('cancel', 'admin', { refundIdr: 7_000_000 }),
  );

  expect([order.status, keptIdr(order), seats]).toEqual(['cancelled', 3_000_000, -2]);
  expect(transfers).toMatchObject([
    { to: 'wallet', userId: 'son', amountIdr: 3_000_000 },
    { to: 'refunds', amountIdr: 4_000_000 },
    { to: 'partner', causeId: 'siti', amountIdr: 2_000_000 },
    { to: 'partner', causeId: 'uncle', amountIdr: 1_000_000 },
  ]);
  expect(
    run(order, command('send_refund', 'admin', { refundId: order.refunds[1]!.id, transferRef: 'TRF' })),
  ).toMatchObject({
    order: { status: 'refunded' },
    transfers: [{ from: 'refunds', to: 'bank', amountIdr: 4_000_000, label: 'TRF' }],
  });
});

test('a later refund takes back the commission on it, so that it stays that of what is kept, rounded down', () => {
  const started = run({ ...confirmed, commissionBp: 333 }, command('start', 'admin')).order;
  const ended = run(started, command('complete', 'admin'));
  expect(ended.transfers).toMatchObject([
    { kind: 'share', amountIdr: 10_000_000 },
    { kind: 'commission', amountIdr: 333_000 },
  ]);
  expect(run(ended.order, command('credit', 'admin', { amountIdr: 1001 })).transfers).toMatchObject([
    { kind: 'share_back', amountIdr: 1001 },
    { kind: 'refund', amountIdr: 1001 },
    { kind: 'commission_back', amountIdr: 34 },
  ]);
});

test.each([
  ['2027-03-27', '2027-02-25', '2027-01-17T03:00:00Z'],
  ['2027-01-30', '2027-01-13', '2027-01-17T03:00:00Z'],
  ['2027-01-12', '2027-01-12', '2027-01-11T21:00:00Z'],
])(
  'an order that is moved to %s falls due on %s, and cancels with no fee until %s',
  (startDate, balanceDueDate, until) => {
    const owing = { ...confirmed, balanceDueDate: '2027-02-15' };
    const { order } = run(owing, command('reschedule', 'partner', { to: { startDate, endDate: '2027-04-04' } }));
    expect(order).toMatchObject({ startDate, balanceDueDate, freeCancelUntil: new Date(until) });
    expect([now, new Date(until)].map((at) => cancelQuote(order, 2, at))).toEqual([
      { feeIdr: 0, refundIdr: 10_000_000 },
      undefined,
    ]);
  },
);
