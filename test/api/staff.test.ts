import { expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { hire } from '../support/staff';
import { nextEvent, outcomeOf, testStack } from './test-stack';

const { stack, given, guest, socketOf } = await testStack();
const admin = await given.admin();
const sale = await given.offering({ depositIdr: 200_000 });
const { partner: owner } = sale;

test('a clerk hears of an order and accepts it in her own name, sees no sales, and is out once removed', async () => {
  const clerk = await hire(owner, await given.pilgrim({ name: 'Fitri' }));
  expect(clerk.session.user).toMatchObject({ role: 'partner', staff: true });
  const socket = await socketOf(clerk);
  const heard = nextEvent(socket, 'order:status');
  const {
    order: { id },
    pilgrim,
  } = await given.paidOrder(sale);
  expect(await heard).toEqual({ orderId: id, status: 'paid' });
  const notices = async () => (await clerk.listNotifications()).items.filter(({ target }) => target.includes(id));
  expect(await notices()).toHaveLength(1);

  await clerk.acceptOrder({ id });
  await clerk.sendAnnouncement({ id: sale.slot.id, text: 'Kumpul pukul enam' });
  expect((await owner.getOrder({ id })).timeline.at(-1)).toMatchObject({ by: 'partner', byName: 'Fitri' });
  expect((await pilgrim.getOrder({ id })).timeline.at(-1)?.byName).toBeUndefined();
  expect((await owner.listCompanyActs()).items[0]).toMatchObject({
    actorName: 'Fitri',
    action: 'sendAnnouncement',
    title: sale.offering.title,
  });
  expect((await clerk.getPartnerOverview()).sales).toBeNull();

  const dropped = nextEvent(socket, 'disconnect');
  await owner.removeStaff({ id: clerk.staffId });
  await dropped;
  expect(await outcomeOf(clerk.getOrder({ id }))).toBe('403 forbidden');
  expect(await clerk.getMe()).toMatchObject({ role: 'pilgrim', staff: false });
  expect(await notices()).toEqual([]);
});

test('staff cannot act for their employer on an order that they placed, paid, follow or travel on', async () => {
  const person = await given.pilgrim({ toppedUpIdr: 5_000_000 });
  const deposit = { ...sale, checkout: { plan: 'deposit' } } as const;
  const placed = await given.paidOrder({ ...deposit, pilgrim: person });
  const paid = await given.paidOrder(deposit);
  const link = await paid.pilgrim.sendPaymentLink({ id: paid.order.id, amountIdr: 100_000 });
  await person.payByLink({ id: link.id, paymentMethod: 'wallet' });
  const follow = async (pilgrim: typeof person) =>
    person.acceptFamilyLink({ id: (await pilgrim.inviteFamily({ target: person.email })).id });
  const followed = await given.paidOrder(sale);
  await follow(followed.pilgrim);
  const mother = await given.pilgrim();
  const tie = await follow(mother);
  const travelled = await given.paidOrder({ partner: owner, pilgrim: mother, checkout: { travellerIds: [person.id] } });
  await mother.revokeFamilyLink({ id: tie.id });
  const unrelated = await given.paidOrder({ partner: owner, pilgrim: paid.pilgrim });

  const clerk = await hire(owner, person);
  const orderIds = [placed, paid, followed, travelled, unrelated].map(({ order }) => order.id);
  const { moved, failed } = await clerk.moveOrders({ step: 'accept', orderIds });
  expect([moved, failed.map(({ refusal }) => refusal)]).toEqual([[unrelated.order.id], Array(4).fill('forbidden')]);

  expect(await clerk.payOrder({ id: placed.order.id, paymentMethod: 'wallet' })).toMatchObject({
    order: { balanceIdr: 0 },
  });
  expect(await outcomeOf(clerk.placeOrder(checkoutOf(unrelated.offering, clerk)))).toBe('403 own_employer');
  expect((await given.order({ pilgrim: clerk })).order.status).toBe('awaiting_payment');
});

test("an invitation lapses, is its addressee's alone, and is not for someone with a company", async () => {
  const [person, rival] = [await given.pilgrim(), await given.partner()];
  const { id } = await owner.inviteStaff({ target: ` ${person.email.toUpperCase()}` });
  expect((await person.listEmployers()).items).toMatchObject([{ id, companyName: 'Cahaya Zaitun', name: null }]);
  expect(await outcomeOf(rival.acceptStaffInvitation({ id }))).toBe('403 forbidden');
  expect(await outcomeOf(hire(owner, rival))).toBe('409 already_employed');
  await stack.advanceClock(7 * 24 * 60);
  expect(await outcomeOf(person.acceptStaffInvitation({ id }))).toBe('409 invitation_ended');

  const clerk = await hire(rival, person);
  expect(await outcomeOf(hire(owner, clerk))).toBe('409 already_employed');
  await admin.suspendPartner({ id: rival.partnerId });
  expect(await outcomeOf(clerk.listOwnOfferings())).toBe('403 forbidden');
  await admin.approvePartner({ id: rival.partnerId });
  expect(await outcomeOf(clerk.listOwnOfferings())).toBe('ok');
});

test('a phone changes at once, and a new name waits for the admin who checked that very name', async () => {
  const { order, pilgrim } = await given.confirmedOrder(sale);
  const id = owner.partnerId;
  const asked = { companyName: 'Pelita Multazam', licenseNo: 'U.001/2026' };
  expect(await owner.updateCompany({ companyName: asked.companyName, phone: '021 555 0142' })).toMatchObject({
    companyName: 'Cahaya Zaitun',
    change: asked,
  });
  expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({
    partnerName: 'Cahaya Zaitun',
    partnerPhone: '+62215550142',
  });
  expect((await admin.listPartners({ changing: true })).items).toMatchObject([{ id, change: asked }]);

  await owner.updateCompany({ licenseNo: 'U.777/2027' });
  expect(await outcomeOf(admin.approveCompanyChange({ id, ...asked }))).toBe('409 edited_meanwhile');
  await admin.approveCompanyChange({ id, ...asked, licenseNo: 'U.777/2027' });
  expect((await guest.listOfferings({ q: 'multazam' })).items[0]).toMatchObject({ partnerName: asked.companyName });
  expect((await admin.getQueues()).company_changes.count).toBe(0);
});
