import { expect, test } from 'vitest';
import type { Input } from '@sesafar/contract';
import { openAccount } from '../../dev/accounts';
import { bankAccount } from '../support/admin-cases';
import { sheetsOf } from '../support/spreadsheets';
import { outcomeOf, tally, testStack } from './test-stack';

const { stack, db, given, guest } = await testStack({ env: { LOG_LEVEL: 'silent' } });
const [admin, colleague] = [await given.admin(), await given.admin()];

const idsOf = async (list: Promise<{ items: { id: string }[] }>) => (await list).items.map(({ id }) => id);

test('the charts add up what was paid and what went back', async () => {
  const [{ order }] = [
    await given.confirmedOrder({ priceIdr: 3_000_000_000 }),
    await given.paidOrder(),
    await given.order(),
  ];
  await admin.cancelOrder({ id: order.id, note: 'By the policy', refundIdr: 400_000 });
  for (const by of ['day', 'week'] as const) {
    const { periods } = await admin.getSalesTrend({ by });
    const sums = (['orders', 'paidIdr', 'refundedIdr'] as const).map((figure) =>
      periods.reduce((sum, period) => sum + period[figure], 0),
    );
    expect(sums).toEqual([2, 3_001_000_000, 400_000]);
  }
});

test('an order and its account are found by code, name, phone or e-mail, however they are typed', async () => {
  const email = 'ratna.dewi77@example.test';
  const pilgrim = { ...(await openAccount(stack, email, { phone: '+6281277001234' })), email };
  await pilgrim.updateMe({ name: 'Ratna Dewi' });
  const { order } = await given.paidOrder({ pilgrim });

  const byPerson = [
    'dewi  RATNA',
    ' Ratna.Dewi77@Example.test ',
    'dewi77@',
    '0812-7700-1234',
    '+62 812 7700 1234',
    '6281277001234',
    '0812 7700',
  ];
  for (const q of byPerson) expect(await idsOf(admin.listAccounts({ q })), q).toEqual([pilgrim.id]);
  for (const q of [...byPerson, order.code, order.code.toLowerCase().replaceAll('-', ' '), order.code.slice(0, 9)])
    expect(await idsOf(admin.findOrders({ q })), q).toEqual([order.id]);

  for (const q of ['%', '_', '\\', "' or 1=1 --", 'nobody@example.test'])
    expect([await idsOf(admin.findOrders({ q })), await idsOf(admin.listAccounts({ q }))], q).toEqual([[], []]);
  expect(await idsOf(admin.findOrders({ q: email, status: 'confirmed' }))).toEqual([]);
  expect(await idsOf(admin.findOrders({ userId: pilgrim.id, status: 'paid' }))).toEqual([order.id]);
  expect((await idsOf(admin.findOrders({ status: 'active' })))[0]).toBe(order.id);
});

test('an export holds the filtered orders, keeps names as text, and is audited', async () => {
  const { partner, order } = await given.confirmedOrder({ pilgrim: await given.pilgrim({ name: '=SUM(A1)' }) });
  await admin.cancelOrder({ id: order.id, note: 'By the policy', refundIdr: 250_000 });
  const exported = async (from: number, to: number) =>
    (
      await sheetsOf(
        await admin.exportOrders({ partnerId: partner.partnerId, from: given.inDays(from), to: given.inDays(to) }),
      )
    )[0];

  expect(await exported(-9, -2)).toEqual([]);
  expect(await exported(-1, 1)).toMatchObject([
    { 'Order code': order.code, 'Booked for': '=SUM(A1)', 'Paid (Rp)': 1_000_000, 'Refunded (Rp)': 250_000 },
  ]);
  expect((await admin.listAuditEntries()).items[0]).toMatchObject({ action: 'exportOrders', details: { rows: 1 } });
});

test('an offering that was taken down stays down until an admin allows it, and its partner knows why', async () => {
  const {
    partner,
    offering: { id },
    order,
    pilgrim,
  } = await given.confirmedOrder();
  const inCatalog = () => idsOf(guest.listOfferings({ partnerId: partner.partnerId }));
  await Promise.all([admin, colleague].map((each) => each.takeDownOffering({ id, note: 'The hotel does not exist' })));

  expect(await inCatalog()).toEqual([]);
  expect(await idsOf(admin.listModeratedOfferings({ view: 'taken_down' }))).toEqual([id]);
  expect(
    (await partner.listNotifications()).items.filter(({ body }) => body.includes('The hotel does not exist')),
  ).toHaveLength(1);
  expect(await partner.getOwnOffering({ id })).toMatchObject({ takedownReason: 'The hotel does not exist' });
  expect(await guest.getOffering({ id })).not.toHaveProperty('takedownReason');
  expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({ status: 'confirmed' });
  await partner.updateOffering({ id, description: 'Put right' });
  expect(await outcomeOf(partner.publishOffering({ id }))).toBe('409 offering_taken_down');
  expect(await outcomeOf(partner.duplicateOffering({ id, title: 'The same again' }))).toBe('409 offering_taken_down');

  await admin.allowOffering({ id });
  await partner.publishOffering({ id });
  await colleague.allowOffering({ id });
  expect(await inCatalog()).toEqual([id]);
});

test('a cheap package is flagged until its price is accepted, and again when it drops', async () => {
  const {
    partner,
    offering: { id },
  } = await given.offering({ priceIdr: 20_000_000 });
  await given.offering({ partner, priceIdr: 23_000_000 });
  const flagged = () => idsOf(admin.listModeratedOfferings({ view: 'flagged', partnerId: partner.partnerId }));
  expect(await flagged()).toEqual([id]);
  await admin.acceptOfferingPrice({ id, priceIdr: 20_000_000 });
  expect(await flagged()).toEqual([]);
  await partner.updateOffering({ id, priceIdr: 19_000_000 });
  expect(await flagged()).toEqual([id]);
});

test('a hidden review leaves the rating until it is shown again', async () => {
  const { pilgrim, order, offering } = await given.completedOrder();
  await pilgrim.reviewOrder({ id: order.id, stars: 1, text: 'Call me for a cheaper trip' });
  const { id } = (await admin.listModeratedReviews({ view: 'low' })).items[0]!;
  await admin.hideReview({ id, note: 'Advertising' });
  expect(await guest.getOffering({ id: offering.id })).toMatchObject({ reviewCount: 0 });
  expect(await idsOf(admin.listModeratedReviews({ view: 'hidden' }))).toEqual([id]);
  await admin.restoreReview({ id });
  expect(await guest.getOffering({ id: offering.id })).toMatchObject({ reviewCount: 1, rating: 1 });
});

test('a disabled wallet is listed while it holds money, and one transfer is paid out once', async () => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 500_000 });
  const { id } = pilgrim;
  const payout = (amountIdr: number | string, transferRef: string): Input<'payOutWallet'> => ({
    id,
    ...bankAccount,
    amountIdr,
    transferRef,
  });
  expect(await idsOf(admin.listAccounts({ view: 'stranded' }))).toEqual([]);
  await admin.updateUser({ id, walletEnabled: false });
  expect((await admin.listAccounts({ view: 'stranded' })).items).toMatchObject([{ id, balanceIdr: 500_000 }]);

  await Promise.all([
    admin.payOutWallet(payout('200.000', 'TRX-1')),
    colleague.payOutWallet(payout(200_000, ' trx-1')),
  ]);
  expect(await outcomeOf(admin.payOutWallet(payout(100_000, 'TRX-1')))).toBe('409 reference_used');
  const rest = [admin.payOutWallet(payout(300_000, 'TRX-2')), colleague.payOutWallet(payout(300_000, 'TRX-3'))];
  expect(await tally(rest)).toEqual({ ok: 1, '422 insufficient_balance': 1 });

  expect((await admin.listAccountWalletTx({ id })).items).toMatchObject([
    { type: 'payment', orderId: null, amountIdr: 300_000, balanceAfter: 0 },
    { type: 'payment', orderId: null, amountIdr: 200_000 },
    { type: 'topup' },
  ]);
  expect((await pilgrim.listNotifications()).items.filter(({ body }) => body.includes('ending in 4567'))).toHaveLength(
    2,
  );
  expect((await admin.getQueues()).stranded.count).toBe(0);
});

test('the audit trail says who did what to whom, also once the document is gone', async () => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 0 });
  const { id, fileKey } = await given.document(pilgrim);
  await admin.getFile({ key: fileKey });
  await admin.verifyDocument({ id, expiryDate: '2034-08-12' });
  await given.document(pilgrim);
  await colleague.updateUser({ id: pilgrim.id, walletEnabled: false });
  await colleague.updateUser({ id: pilgrim.id, status: 'suspended', note: 'Stolen phone' });

  expect((await admin.listAuditEntries({ aboutId: pilgrim.id })).items).toMatchObject([
    { actor: { id: colleague.id }, details: { status: 'suspended' }, note: 'Stolen phone' },
    { actor: { id: colleague.id }, details: { walletEnabled: false } },
    { action: 'verifyDocument', details: { documentType: 'passport', expiryDate: '2034-08-12' } },
    {
      action: 'getFile',
      actor: { id: admin.id },
      about: { name: 'Siti Rahmawati' },
      details: { documentType: 'passport' },
    },
  ]);
  expect((await admin.listAuditEntries({ aboutId: pilgrim.id, actorId: admin.id })).items).toHaveLength(2);
});

test('a change commits with its audit entry or not at all, and a repeat adds no second entry', async () => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 500_000 });
  const payout = { id: pilgrim.id, ...bankAccount, amountIdr: 200_000, transferRef: 'TRX-9' };
  const payOut = () => admin.payOutWallet(payout, { idempotencyKey: 'payout' });

  await db.$client.query('alter table audit_entries add constraint out_of_order check (false) not valid');
  expect(await outcomeOf(payOut())).toBe('500 server_error');
  await db.$client.query('alter table audit_entries drop constraint out_of_order');
  expect(await pilgrim.getWallet()).toEqual({ balanceIdr: 500_000 });

  await Promise.all([payOut(), payOut()]);
  expect((await admin.listAuditEntries({ aboutId: pilgrim.id })).items).toMatchObject([
    { action: 'payOutWallet', details: { amountIdr: 200_000 } },
  ]);
});
