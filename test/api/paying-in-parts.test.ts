import { describe, expect, test } from 'vitest';
import { addDays } from '@sesafar/rules';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { checkoutOf, type Person } from '../support/given';
import { JT, parentsTrip } from '../support/parents-trip';
import { textOfPdf } from '../support/pdf-text';
import { orderRow, racing } from './race';
import { outcomeOf, testStack } from './test-stack';

const { stack, services, given } = await testStack();
const [partner, admin, race] = [await given.partner(), await given.admin(), racing(services)];
const passDays = (days: number) => stack.advanceClock(days * 24 * 60);
const titlesOf = async (person: Person) =>
  (await person.listNotifications({ limit: 100 })).items.map(({ title }) => title);

describe('a deposit', () => {
  test('makes the order paid, and the rest is paid in parts before it can start', async () => {
    const { id, order, slot, daughter, payPart } = await parentsTrip(given, partner, { confirmed: true });
    const balanceDueDate = addDays(slot.startDate, -30);
    expect(order).toMatchObject({
      status: 'paid',
      totalIdr: 64 * JT,
      paidIdr: 10 * JT,
      balanceIdr: 54 * JT,
      balanceDueDate,
    });
    expect(await titlesOf(daughter)).toContain('Deposit paid');
    expect((await daughter.listNotifications()).items.map(({ body }) => body).join()).toContain(
      'The deposit is Rp 10.000.000.',
    );
    const papers = [await daughter.getReceiptPdf({ id }), await daughter.getVoucherPdf({ id })];
    for (const text of await Promise.all(papers.map(textOfPdf))) {
      expect(text).toContain('Left to pay Rp 54.000.000');
      expect(text).not.toContain('Paid in full');
    }

    expect(await outcomeOf(admin.startOrder({ id }))).toBe('409 balance_due');
    for (const amountIdr of [99_999, 54 * JT + 1])
      expect(await outcomeOf(payPart(amountIdr))).toBe('400 invalid_request');
    await payPart(54 * JT - 50_000);
    const { order: paid } = await payPart(50_000);
    expect(paid).toMatchObject({
      paidIdr: 64 * JT,
      balanceIdr: 0,
      history: [{ amountIdr: 53_950_000 }, { amountIdr: 50_000 }],
    });
    expect(paid.timeline.map(({ status }) => status)).toEqual(['awaiting_payment', 'paid', 'confirmed']);
    expect(await outcomeOf(payPart(100_000))).toBe('409 invalid_transition');
    expect(await outcomeOf(admin.startOrder({ id }))).toBe('ok');
  });

  test.each([
    [33, 'ok'],
    [32, '409 deposit_unavailable'],
  ])('%i days before the start is %s', async (startsInDays, outcome) => {
    expect(await outcomeOf(parentsTrip(given, partner, { startsInDays }))).toBe(outcome);
  });

  test('is all that its hold asks, and a repeated request never pays the balance too', async () => {
    const { id, daughter, payPart, read } = await parentsTrip(given, partner, {
      checkout: { paymentMethod: 'gateway' },
    });
    expect(await outcomeOf(payPart(11 * JT))).toBe('400 invalid_request');
    expect(await outcomeOf(daughter.sendPaymentLink({ id, amountIdr: 5 * JT }))).toBe('400 invalid_request');
    const pay = () => daughter.payOrder({ id, paymentMethod: 'gateway' }, { idempotencyKey: 'deposit' });
    await payInSandbox((await pay()).paymentUrl);
    expect((await pay()).paymentUrl).toBeUndefined();
    const part = () =>
      daughter.payOrder({ id, paymentMethod: 'wallet', amountIdr: '4.000.000' }, { idempotencyKey: 'part' });
    await Promise.all([part(), part()]);
    expect(await read()).toMatchObject({ status: 'paid', paidIdr: 14 * JT });

    const open = async (amountIdr: number) =>
      (await daughter.payOrder({ id, paymentMethod: 'gateway', amountIdr })).paymentUrl;
    expect(new Set([await open(JT), await open(2 * JT), await open(JT)]).size).toBe(2);
  });
});

describe('a payment link', () => {
  test('pays once, and tells its holder four things, on the receipt too', async () => {
    const { id, order, daughter, read } = await parentsTrip(given, partner);
    const [uncle, aunt, { member }] = [
      await given.pilgrim({ name: 'Rizky Pratama' }),
      await given.pilgrim(),
      await given.member(daughter),
    ];
    const link = await daughter.sendPaymentLink({ id, amountIdr: 20 * JT });
    expect(await uncle.getPaymentLink({ id: link.id })).toEqual({
      ...{ id: link.id, state: 'open', expiresAt: link.expiresAt, payment: null },
      ...{ title: order.title, partnerName: 'Cahaya Zaitun', pilgrimFirstName: 'Siti', amountIdr: 20 * JT },
    });
    const pay = (payer: Person) => payer.payByLink({ id: link.id, paymentMethod: 'gateway' });
    for (const { paymentUrl } of [await pay(uncle), await pay(aunt)]) await payInSandbox(paymentUrl);
    expect((await aunt.listRefunds()).items).toMatchObject([{ reason: 'duplicate', amountIdr: 20 * JT }]);
    expect(await outcomeOf(pay(aunt))).toBe('409 link_ended');
    expect(await read()).toMatchObject({ paidIdr: 30 * JT, history: [{ by: 'payer', byName: 'Rizky Pratama' }] });
    for (const other of [member, partner]) expect(JSON.stringify(await other.getOrder({ id }))).not.toContain('Rizky');

    expect(await outcomeOf(uncle.getOrder({ id }))).toBe('403 forbidden');
    const [receipt] = (await uncle.listReceipts()).items;
    const text = await textOfPdf(await uncle.getPaymentReceiptPdf({ id: receipt!.id }));
    expect(text).toContain('Rp 20.000.000');
    const allHeKnows = JSON.stringify([text, receipt, await uncle.listNotifications()]);
    for (const secret of [order.code, 'Rahmawati', '64.000.000']) expect(allHeKnows).not.toContain(secret);

    await daughter.cancelOrder({ id });
    await stack.advanceClock(0);
    expect(await titlesOf(uncle)).toContain('Refund sent');
  });

  test('ends when it is withdrawn or a week old, and never asks for more than is left', async () => {
    const { id, daughter, payPart, read } = await parentsTrip(given, partner, { confirmed: true });
    const uncle = await given.pilgrim({ toppedUpIdr: 20 * JT });
    const send = () => daughter.sendPaymentLink({ id, amountIdr: 20 * JT });
    const [withdrawn, old] = [await send(), await send()];
    const { paymentUrl } = await uncle.payByLink({ id: withdrawn.id, paymentMethod: 'gateway' });
    await daughter.withdrawPaymentLink({ id: withdrawn.id });
    await payInSandbox(paymentUrl, 'success_late');
    await passDays(7);
    expect(await outcomeOf(uncle.payByLink({ id: old.id, paymentMethod: 'wallet' }))).toBe('409 link_ended');
    expect((await read()).paidIdr).toBe(10 * JT);

    const last = await send();
    await payPart(50 * JT);
    expect((await daughter.listPaymentLinks({ id })).items).toMatchObject([{ id: last.id, amountIdr: 4 * JT }]);
    await uncle.payByLink({ id: last.id, paymentMethod: 'wallet' });
    expect([(await read()).balanceIdr, await uncle.getWallet()]).toEqual([0, { balanceIdr: 16 * JT }]);
  });
});

test('the balance and later documents are recalled 7 days and 1 day before and on the day, then overdue until more time is given', async () => {
  const { id, daughter, mother, father, order, read } = await parentsTrip(given, partner, {
    laterDocs: ['passport'],
    confirmed: true,
  });
  expect(order).toMatchObject({ documentProblems: [], documentTasks: [{ reason: 'missing' }, { reason: 'missing' }] });
  const counts = [];
  for (const days of [22, 1, 5, 1, 1]) {
    await passDays(days);
    const titles = await titlesOf(daughter);
    counts.push(
      ['Your balance is due', 'Documents are due'].map((due) => titles.filter((title) => title === due).length).join(),
    );
  }
  expect(counts).toEqual(['0,0', '1,1', '1,1', '2,2', '3,3']);

  await given.document(daughter, 'passport', { travellerId: mother.id });
  await passDays(1);
  const isFlagged = async () =>
    (await admin.findOrders({ view: 'document_trouble' })).items.some((each) => each.id === id);
  expect(await read()).toMatchObject({
    status: 'confirmed',
    documentTasks: [],
    documentProblems: [{ travellerId: father.id }],
  });
  expect(await isFlagged()).toBe(true);
  expect(await titlesOf(partner)).toEqual(expect.arrayContaining(['A balance is overdue', 'Documents are overdue']));
  expect([await outcomeOf(partner.remindOrder({ id })), await outcomeOf(partner.remindOrder({ id }))]).toEqual([
    'ok',
    '429 rate_limited',
  ]);

  const extend = (days: number) =>
    outcomeOf(partner.extendOrder({ id, matter: 'documents', dueDate: given.inDays(days) }));
  expect([await extend(30), await extend(10), await isFlagged()]).toEqual(['400 invalid_request', 'ok', false]);
});

test('a checkout tells whose documents are still to follow', async () => {
  const { offering, slot } = await given.offering({ partner, laterDocs: ['passport'] });
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim);
  await pilgrim.addTraveller({ name: 'Sumarni' });
  expect((await pilgrim.prepareCheckout({ offeringId: offering.id, slotId: slot.id })).travellers).toMatchObject([
    { problems: [], documentsFollow: false },
    { problems: [], documentsFollow: true },
  ]);
});

test('later documents whose day has passed, expired ones, and one passport number twice all block a checkout', async () => {
  const late = parentsTrip(given, partner, { laterDocs: ['passport'], startsInDays: 29, checkout: { plan: 'full' } });
  await expect(late).rejects.toThrow('Passport required');

  const { offering, slot } = await given.offering({ partner, requiredDocs: ['visa', 'vaccination'] });
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim, 'visa', { expiryDate: '2020-05-01' });
  await given.document(pilgrim, 'vaccination', { expiryDate: slot.startDate });
  await expect(pilgrim.placeOrder(checkoutOf(offering, pilgrim))).rejects.toMatchObject({
    details: { problems: [{ type: 'visa', reason: 'expires_too_soon', validUntil: slot.startDate }] },
  });

  const { member } = await given.member(pilgrim);
  for (const each of [pilgrim, member]) await given.document(each, 'passport', { passportNo: 'X1234567' });
  const twice = given.order({
    partner,
    pilgrim,
    requiredDocs: ['passport'],
    checkout: { travellerIds: [pilgrim.id, member.id] },
  });
  await expect(twice).rejects.toMatchObject({
    details: { problems: [{ reason: 'same_number', travellerId: member.id }] },
  });
});

describe('whichever comes first', () => {
  async function withOpenPart(amountIdr: number) {
    const trip = await parentsTrip(given, partner);
    const { paymentUrl } = await trip.daughter.payOrder({ id: trip.id, paymentMethod: 'gateway', amountIdr });
    return { ...trip, pay: () => payInSandbox(paymentUrl) };
  }

  test.each([
    ['pay', 'ok', { reason: 'duplicate', amountIdr: 4 * JT }],
    ['uncle', 'ok', { reason: 'excess', amountIdr: 4 * JT }],
  ])('of two payments for the last rupiah: %s', async (first, uncleOutcome, refund) => {
    const { id, daughter, pay, read } = await withOpenPart(54 * JT);
    const uncle = await given.pilgrim();
    const link = await daughter.sendPaymentLink({ id, amountIdr: 4 * JT });
    const { paymentUrl } = await uncle.payByLink({ id: link.id, paymentMethod: 'gateway' });
    expect(await race(orderRow({ id }), first, { pay, uncle: () => payInSandbox(paymentUrl) })).toMatchObject({
      uncle: uncleOutcome,
    });
    const payerId = first === 'pay' ? uncle.id : daughter.id;
    expect(await read()).toMatchObject({ paidIdr: 64 * JT, balanceIdr: 0, refunds: [{ ...refund, payerId }] });
  });

  test.each([
    ['pay', 25 * JT, ['withdrawal']],
    ['withdraw', 32 * JT, ['withdrawal', 'excess']],
  ])('of a payment and a withdrawal: %s', async (first, paidIdr, reasons) => {
    const { id, daughter, father, pay, read } = await withOpenPart(40 * JT);
    await race(orderRow({ id }), first, {
      pay,
      withdraw: () => daughter.withdrawTravellers({ id, travellerIds: [father.id] }),
    });
    const refunds = reasons.map((reason) => ({ reason }));
    expect(await read()).toMatchObject({ totalIdr: 32 * JT, paidIdr, balanceIdr: 32 * JT - paidIdr, refunds });
  });

  test.each([
    ['pay', ['order_ended', 'order_ended']],
    ['cancel', ['order_ended', 'duplicate']],
  ])('of a payment and a cancellation: %s', async (first, reasons) => {
    const { id, daughter, pay, read } = await withOpenPart(40 * JT);
    await race(orderRow({ id }), first, { pay, cancel: () => daughter.cancelOrder({ id }) });
    await stack.advanceClock(0);
    const { status, refunds } = await read();
    expect([status, refunds.map(({ reason }) => reason)]).toEqual(['refunded', reasons]);
    expect(refunds.reduce((sum, { amountIdr }) => sum + amountIdr, 0)).toBe(50 * JT);
  });
});
