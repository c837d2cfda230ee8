import { expect, test } from 'vitest';
import type { OrderView, Paged } from '@sesafar/contract';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { bankAccount, refundToTransfer } from '../support/admin-cases';
import { nextEvent, outcomeOf, tally, testStack } from './test-stack';

const { stack, given, socketOf } = await testStack();
const [admin, colleague] = [await given.admin(), await given.admin()];

/** Reads one at a time, so that every cursor is used. */
async function idsIn(
  list: (page: { cursor?: string; limit: number }) => Promise<Paged<{ id: string }>>,
  cursor?: string,
): Promise<string[]> {
  const { items, nextCursor } = await list({ cursor, limit: 1 });
  return [...items.map(({ id }) => id), ...(nextCursor ? await idsIn(list, nextCursor) : [])];
}

/** The orders in a view, which its count must agree with. */
async function inView(view: OrderView) {
  const ids = await idsIn((page) => admin.findOrders({ view, ...page }));
  expect((await admin.getQueues())[view].count).toBe(ids.length);
  return ids;
}

test('documents wait in order of departure, and those with no order come last', async () => {
  const filed = [];
  for (const startsInDays of [undefined, 40, 6, undefined]) {
    const pilgrim = await given.pilgrim();
    filed.push(await given.document(pilgrim));
    if (startsInDays) await given.paidOrder({ pilgrim, startsInDays });
  }
  await stack.advanceClock(0);

  expect(await idsIn(admin.listQueuedDocuments)).toEqual([filed[2]!.id, filed[1]!.id, filed[0]!.id, filed[3]!.id]);
  expect((await admin.listQueuedDocuments()).items[0]).toMatchObject({
    traveller: { name: 'Siti Rahmawati' },
    trip: { startDate: given.inDays(6), endDate: given.inDays(14) },
  });
  expect((await admin.getQueues()).documents).toEqual({ count: 4, oldestAt: filed[0]!.createdAt });
});

test('an open console hears of an upload', async () => {
  const pilgrim = await given.pilgrim();
  const heard = nextEvent(await socketOf(admin), 'stale');
  await given.document(pilgrim);
  expect(await heard).toEqual({ routes: expect.arrayContaining(['getQueues', 'listQueuedDocuments']) });
});

test('two admins deciding one document at once have one effect', async () => {
  const pilgrim = await given.pilgrim();
  const seen = { id: (await given.document(pilgrim)).id, seenState: 'uploaded' } as const;
  const decisions = [admin.verifyDocument(seen), colleague.rejectDocument({ ...seen, rejectReason: 'Blurred' })];
  expect(await tally(decisions)).toEqual({ ok: 1, '409 already_decided': 1 });
  expect((await pilgrim.listNotifications()).items).toHaveLength(1);
});

test('a file replaced during review is not approved unseen', async () => {
  const pilgrim = await given.pilgrim();
  const [seen, replacement] = [await given.document(pilgrim), await given.document(pilgrim)];
  expect(await outcomeOf(admin.verifyDocument({ id: seen.id }))).toBe('409 document_replaced');
  expect(await idsIn(admin.listQueuedDocuments)).toContain(replacement.id);
});

test('an order is flagged until every failed document is replaced, or it ends', async () => {
  const pilgrim = await given.pilgrim();
  const [passport, photo] = [await given.document(pilgrim), await given.document(pilgrim, 'photo')];
  const { order } = await given.paidOrder({ pilgrim, requiredDocs: ['passport', 'photo'] });
  await admin.rejectDocument({ id: passport.id, rejectReason: 'Blurred' });
  await pilgrim.deleteDocument({ id: photo.id });
  expect(await inView('document_trouble')).toEqual([order.id]);

  await given.document(pilgrim);
  expect(await inView('document_trouble')).toEqual([order.id]);
  const { id } = await given.document(pilgrim, 'photo');
  expect(await inView('document_trouble')).toEqual([]);

  await pilgrim.deleteDocument({ id });
  await pilgrim.cancelOrder({ id: order.id });
  expect(await inView('document_trouble')).toEqual([]);
});

test('requests to cancel wait oldest first until they are decided', async () => {
  const [later, sooner] = [await given.confirmedOrder(), await given.confirmedOrder()];
  for (const { pilgrim, order } of [sooner, later]) await pilgrim.requestCancellation({ id: order.id, reason: 'Ill' });
  expect(await inView('cancel_requests')).toEqual([sooner.order.id, later.order.id]);
  await admin.cancelOrder({ id: sooner.order.id, note: 'By the policy', refundIdr: 500_000 });
  await admin.declineCancellation({ id: later.order.id, note: 'Tickets are issued' });
  expect(await inView('cancel_requests')).toEqual([]);
});

test('two admins recording one refund at once have one effect', async () => {
  const {
    pilgrim,
    order,
    refund: { id },
  } = await refundToTransfer(stack, given);
  expect((await admin.listOwedRefunds()).items).toMatchObject([
    { id, bankAccount, orderCode: order.code, payer: { id: pilgrim.id } },
  ]);

  const records = [
    admin.recordRefundTransfer({ id, transferRef: 'A' }),
    colleague.recordRefundTransfer({ id, transferRef: 'B' }),
  ];
  expect(await tally(records)).toEqual({ ok: 1, '409 already_decided': 1 });
  const { timeline } = await pilgrim.getOrder({ id: order.id });
  expect(timeline.filter(({ status }) => status === 'refunded')).toHaveLength(1);
  expect((await admin.getQueues()).to_transfer.count).toBe(0);
});

test('a transfer is refused if the payer changed the account since the admin saw it', async () => {
  const {
    pilgrim,
    refund: { id },
  } = await refundToTransfer(stack, given);
  const other = { ...bankAccount, accountNo: '999888777' };
  await pilgrim.setRefundAccount({ id, ...other });
  expect(await outcomeOf(admin.recordRefundTransfer({ id, transferRef: 'A', seenAccount: bankAccount }))).toBe(
    '409 bank_account_changed',
  );
  expect(await admin.recordRefundTransfer({ id, transferRef: 'A', seenAccount: other })).toMatchObject({
    state: 'sent',
  });
});

test('stray money counts until it is back, and stays listed', async () => {
  const pilgrim = await given.pilgrim({ toppedUpIdr: 0 });
  await payInSandbox((await pilgrim.topUpWallet({ amountIdr: 50_000 })).paymentUrl, 'wrong_amount', 'bank_transfer');
  await stack.advanceClock(0);
  const { id } = (await admin.listOwedRefunds({ view: 'needs_account' })).items[0]!;
  expect((await admin.getQueues()).stray.count).toBe(1);

  await pilgrim.setRefundAccount({ id, ...bankAccount });
  await admin.recordRefundTransfer({ id, transferRef: 'A' });
  expect((await admin.getQueues()).stray.count).toBe(0);
  expect((await admin.listOwedRefunds({ view: 'stray' })).items).toMatchObject([
    { id, reason: 'wrong_amount', orderCode: null },
  ]);
});

test('a suspension does what its preview said, and leaves confirmed orders to the admins', async () => {
  const { partner, offering, order: confirmed } = await given.confirmedOrder();
  const [paid, held] = [await given.paidOrder({ partner, offering }), await given.order({ partner, offering })];
  const only = ({ id }: { id: string }) => ({ count: 1, totalIdr: 1_000_000, first: [{ id }] });
  expect(await admin.previewSuspension({ id: partner.partnerId })).toMatchObject({
    cancelled: only(held.order),
    refunded: only(paid.order),
    takenOver: only(confirmed),
  });

  await admin.suspendPartner({ id: partner.partnerId });
  expect((await admin.findOrders({ partnerId: partner.partnerId, status: 'active' })).items).toMatchObject([
    { id: confirmed.id },
  ]);
  expect(await inView('suspended_partner')).toEqual([confirmed.id]);
  await admin.updateUser({ id: partner.id, status: 'active' });
  expect(await inView('suspended_partner')).toEqual([]);
});

test('an order is overdue from the day after its last until it is completed', async () => {
  const [later, sooner] = [
    await given.confirmedOrder({ startsInDays: 5 }),
    await given.confirmedOrder({ startsInDays: 4 }),
  ];
  await stack.advanceClock(13 * 24 * 60);
  expect(await inView('overdue')).toEqual([sooner.order.id]);
  await stack.advanceClock(24 * 60);
  expect(await inView('overdue')).toEqual([sooner.order.id, later.order.id]);
  await admin.startOrder({ id: sooner.order.id });
  await admin.completeOrder({ id: sooner.order.id });
  expect(await inView('overdue')).toEqual([later.order.id]);
});
