import { expect, test } from 'vitest';
import type { Input, Paged } from '@sesafar/contract';
import { openAccount } from '../../dev/accounts';
import { bankAccount } from '../support/admin-cases';
import { newEmail, type Person } from '../support/given';
import { outcomeOf, testStack } from './test-stack';

const { stack, given } = await testStack();
const admin = await given.admin();

/** Two at a time, so that every cursor is used. */
async function everyPage<Item>(
  list: (page: { cursor?: string; limit: number }) => Promise<Paged<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await list({ cursor, limit: 2 });
  return nextCursor ? [...items, ...(await everyPage(list, nextCursor))] : items;
}

test('the tables sort across pages, and keep to their days', async () => {
  const partner = await given.partner({ companyName: 'Zamrud' });
  for (const [name, priceIdr] of [
    ['Citra', 300],
    ['Aminah', 100],
    ['Dewi', 300],
    ['Budi', 200],
  ] as const) {
    const { order } = await given.confirmedOrder({
      partner,
      priceIdr,
      pilgrim: await given.pilgrim({ name: `${name} Lubis` }),
    });
    await admin.refundOrder({ id: order.id, amountIdr: priceIdr / 100, note: name });
    await stack.advanceClock(24 * 60);
  }
  const middle = { from: given.inDays(-3), to: given.inDays(-2) };
  const totals = async (query: Input<'findOrders'>) =>
    (await everyPage((page) => admin.findOrders({ ...query, ...page }))).map(({ totalIdr }) => totalIdr);
  expect(await totals({ sort: 'totalIdr', descending: true })).toEqual([300, 300, 200, 100]);
  expect(await totals({ sort: 'totalIdr', q: 'lubis' })).toEqual([100, 200, 300, 300]);
  expect(await totals({ sort: 'date' })).toEqual([300, 100, 300, 200]);
  expect(await totals(middle)).toEqual([300, 100]);
  expect(await totals({ ...middle, sort: 'date', status: 'confirmed' })).toEqual([100, 300]);
  expect(await totals({ from: middle.from })).toEqual([200, 300, 100]);
  expect(await outcomeOf(admin.findOrders({ from: middle.to, to: middle.from }))).toBe('400 invalid_request');

  const people = await everyPage((page) => admin.listAccounts({ ...page, view: 'pilgrim', sort: 'name' }));
  expect(people.map(({ name }) => name[0])).toEqual(['A', 'B', 'C', 'D']);
  const refunds = await everyPage((page) => admin.listOwedRefunds({ ...page, view: 'all', sort: 'name' }));
  expect(refunds.map(({ amountIdr }) => amountIdr)).toEqual([1, 2, 3, 3]);
  expect((await admin.listAuditEntries({ ...middle, sort: 'date' })).items).toMatchObject([
    { note: 'Aminah' },
    { note: 'Dewi' },
  ]);
  await given.partner({ companyName: 'Kafilah' });
  expect((await admin.listPartners({ sort: 'companyName', descending: true })).items).toMatchObject([
    { companyName: 'Zamrud' },
    { companyName: 'Kafilah' },
  ]);
  expect((await admin.listPartners({ from: given.inDays(0) })).items).toMatchObject([{ companyName: 'Kafilah' }]);
});

test('sorted orders of different statuses come in one order across pages', async () => {
  const partner = await given.partner();
  await given.order({ partner, priceIdr: 9_000_001 });
  await given.completedOrder({ partner, priceIdr: 9_000_002 });
  await given.paidOrder({ partner, priceIdr: 9_000_003 });
  await given.order({ partner, priceIdr: 9_000_004 });
  const dearest = async (query?: Input<'findOrders'>) =>
    (await everyPage((page) => admin.findOrders({ sort: 'totalIdr', descending: true, ...query, ...page })))
      .map(({ totalIdr }) => totalIdr - 9_000_000)
      .filter((over) => over > 0);
  expect(await dearest()).toEqual([4, 3, 2, 1]);
  expect(await dearest({ status: 'active' })).toEqual([4, 3, 1]);
});

test("a passport's number finds its account, its orders and its document, and a name searches the queue", async () => {
  const pilgrim = await given.pilgrim();
  const { id: travellerId } = await pilgrim.addTraveller({ name: 'Sumarni Karto' });
  const { id } = await given.document(pilgrim, 'passport', { travellerId, passportNo: 'X9780412' });
  await given.document(pilgrim);
  const { order } = await given.paidOrder({ pilgrim, checkout: { travellerIds: [travellerId] } });
  const q = 'x 978-0412';
  expect((await admin.listAccounts({ q })).items).toMatchObject([{ id: pilgrim.id }]);
  expect((await admin.findOrders({ q })).items).toMatchObject([{ id: order.id }]);
  expect((await admin.listQueuedDocuments({ q })).items).toMatchObject([{ id }]);
  await admin.verifyDocument({ id });
  expect((await admin.listQueuedDocuments({ q: 'sumarni' })).items).toEqual([]);
  expect((await admin.listQueuedDocuments({ q: 'sumarni', state: 'verified' })).items).toMatchObject([{ id }]);
});

test('replacing a lost phone tells the old contacts, ends the old sessions and keeps the reason', async () => {
  const [email, lost] = [newEmail(), '+6281200000071'];
  const pilgrim = await openAccount(stack, email, { phone: lost, language: 'en' });
  const replace = (id: string) => admin.replacePhone({ id, phone: '0812-0000-0072', note: 'Lost in Makkah' });
  await replace(pilgrim.id);
  expect(await outcomeOf(pilgrim.getMe())).toBe('401 unauthorized');
  expect((await openAccount(stack, '+6281200000072')).id).toBe(pilgrim.id);
  for (const to of [email, lost])
    await expect.poll(() => stack.inbox.list(to)[0]?.text, { timeout: 5000 }).toContain('0072');
  expect((await admin.listAuditEntries({ aboutId: pilgrim.id })).items[0]?.note).toContain('Lost in Makkah');
  expect(await outcomeOf(replace((await given.pilgrim()).id))).toBe('409 contact_taken');
  expect(await outcomeOf(replace((await given.admin()).id))).toBe('403 forbidden');
});

test("a broadcast can go to one departure, and never sends a partner to a pilgrim's page", async () => {
  const { pilgrim, slot, partner, offering } = await given.paidOrder({ title: 'Umrah Nuzulul Quran' });
  const [holding, elsewhere] = [await given.order({ partner, offering }), await given.paidOrder({ partner })];
  const got = async (who: Person, title: string) =>
    (await who.listNotifications()).items.find((each) => each.title === title)?.target;
  expect((await admin.listBookedDepartures({ q: 'nuzulul' })).items).toMatchObject([{ id: slot.id }]);
  expect(await admin.sendBroadcast({ title: 'Gate', body: 'Gate 7', slotId: slot.id })).toMatchObject({
    recipientCount: 1,
    departure: { title: offering.title },
  });
  await stack.advanceClock(0);
  await admin.sendBroadcast({ title: 'Vaccine', body: 'Upload it', target: '/documents' });
  await stack.advanceClock(0);
  expect(await Promise.all([pilgrim, holding.pilgrim, elsewhere.pilgrim].map((who) => got(who, 'Gate')))).toEqual([
    '/notifications',
    undefined,
    undefined,
  ]);
  expect([await got(pilgrim, 'Vaccine'), await got(partner, 'Vaccine')]).toEqual(['/documents', '/notifications']);
});

test('a second wallet payout with the same reference and amount, to another bank, is refused', async () => {
  const { id } = await given.pilgrim({ toppedUpIdr: 500_000 });
  const transfer = { id, ...bankAccount, amountIdr: 100_000, transferRef: 'TRF-9' };
  await admin.payOutWallet(transfer);
  expect(await outcomeOf(admin.payOutWallet({ ...transfer, bankName: 'BCA' }))).toBe('409 reference_used');
  expect(await admin.payOutWallet(transfer)).toMatchObject({ balanceIdr: 400_000 });
});

test("the admin sees an approved partner's licence on an application, and why a suspended applicant must wait", async () => {
  const apply = async (licenseNo: string) =>
    (await given.pilgrim()).applyAsPartner({ companyName: 'Safar', category: 'package', licenseNo });
  const first = await admin.approvePartner({ id: (await apply('PPIU U.412/2021')).id });
  const { id, userId } = await apply('No. u 412 Tahun 2021');
  expect((await admin.getPartnerRecord({ id })).sameLicence).toEqual([
    { id: first.id, companyName: 'Safar', state: 'approved' },
  ]);
  expect((await admin.getPartnerRecord({ id: (await apply('U.413/2021')).id })).sameLicence).toEqual([]);
  await admin.updateUser({ id: userId, status: 'suspended' });
  expect(await outcomeOf(admin.approvePartner({ id }))).toBe('409 applicant_suspended');
});
