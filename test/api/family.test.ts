import { expect, test } from 'vitest';
import { openAccount } from '../../dev/accounts';
import { checkoutOf } from '../support/given';
import { nextEvent, outcomeOf, tally, testStack, times } from './test-stack';

const { stack, given, socketOf } = await testStack();

test('an invitation is for whoever signs in with its phone, who is family until their first own order', async () => {
  const [pilgrim, stranger] = [await given.pilgrim(), await given.pilgrim()];
  const { id } = await pilgrim.inviteFamily({ target: '0812-0000-0042', canBook: false });
  await expect.poll(() => stack.inbox.list('+6281200000042')[0]?.text).toContain('Siti Rahmawati invites you');
  expect(await outcomeOf(stranger.acceptFamilyLink({ id }))).toBe('403 forbidden');

  const son = await openAccount(stack, '+6281200000042');
  expect((await son.listFamilyLinks()).items).toMatchObject([{ id, state: 'invited', pilgrimName: 'Siti Rahmawati' }]);
  expect(await son.acceptFamilyLink({ id })).toMatchObject({ state: 'accepted', memberId: son.id });
  expect((await son.getMe()).role).toBe('family');
  await son.placeOrder(checkoutOf((await given.offering()).offering, son));
  expect((await son.getMe()).role).toBe('pilgrim');
});

test('an invitation sent again with its key counts once, also when it was the last of the day', async () => {
  const pilgrim = await given.pilgrim();
  const invite = (n: number) => pilgrim.inviteFamily({ target: `anak${n}@example.test` }, { idempotencyKey: `${n}` });
  expect(await tally(times(60, (n) => invite(n % 30)))).toEqual({ ok: 60 });
  expect([await outcomeOf(invite(29)), await outcomeOf(invite(30))]).toEqual(['ok', '429 rate_limited']);
});

test('an invitation lapses after 7 days', async () => {
  const [pilgrim, invited] = [await given.pilgrim(), await given.pilgrim()];
  const { id } = await pilgrim.inviteFamily({ target: invited.email });
  await stack.advanceClock(7 * 24 * 60);
  expect(await outcomeOf(invited.acceptFamilyLink({ id }))).toBe('409 invitation_ended');
});

test("a member reads the pilgrim's orders, and neither acts on them nor sees money or documents", async () => {
  const pilgrim = await given.pilgrim();
  const passport = await given.document(pilgrim);
  const [{ order, offering }, { member }] = [
    await given.paidOrder({ pilgrim, requiredDocs: ['passport'] }),
    await given.member(pilgrim),
  ];
  expect(await outcomeOf(member.getFile({ key: passport.fileKey }))).toBe('403 forbidden');
  await pilgrim.deleteDocument({ id: passport.id });

  const [seen] = (await member.listOrders({ tab: 'active' })).items;
  expect(seen).toMatchObject({ id: order.id, relation: 'family', allowedActions: [], payments: [] });
  expect(seen!.documentProblems).toEqual([
    { travellerId: pilgrim.id, travellerName: 'Siti Rahmawati', reason: 'not_ready' },
  ]);
  const attempts = [
    member.cancelOrder({ id: order.id }),
    member.payOrder({ id: order.id, paymentMethod: 'gateway' }),
    member.placeOrder(checkoutOf(offering, pilgrim, { pilgrimId: pilgrim.id })),
    member.placeOrder(checkoutOf(offering, pilgrim)),
  ];
  expect(await tally(attempts)).toEqual({ '403 forbidden': 4 });
});

test("with canBook a member books for those in the pilgrim's care, and their own money comes back to them", async () => {
  const [pilgrim, { offering }] = [await given.pilgrim(), await given.offering()];
  const mother = await pilgrim.addTraveller({ name: 'Sumarni' });
  const { member, link } = await given.member(pilgrim, { canBook: true, toppedUpIdr: 3_000_000 });
  const book = () =>
    member.placeOrder(checkoutOf(offering, mother, { pilgrimId: pilgrim.id, paymentMethod: 'wallet' }));

  const order = await book();
  expect(order).toMatchObject({ userId: pilgrim.id, relation: 'booker', allowedActions: ['cancel'] });
  await pilgrim.cancelOrder({ id: order.id });
  expect(await member.getWallet()).toEqual({ balanceIdr: 3_000_000 });
  await pilgrim.updateFamilyLink({ id: link.id, canBook: false });
  expect(await outcomeOf(book())).toBe('403 forbidden');
});

test('a pilgrim takes a linked member along, and learns only whether their documents pass', async () => {
  const [pilgrim, { offering, slot }] = [await given.pilgrim(), await given.offering({ requiredDocs: ['passport'] })];
  const { member } = await given.member(pilgrim);
  const { travellers } = await pilgrim.prepareCheckout({ offeringId: offering.id, slotId: slot.id });
  expect(travellers.map(({ tie, problems }) => [tie, problems.map(({ reason, type }) => type ?? reason)])).toEqual([
    ['self', ['passport']],
    ['family', ['not_ready']],
  ]);
  await given.document(member);
  expect((await pilgrim.placeOrder(checkoutOf(offering, member))).travellers).toEqual([
    { id: member.id, name: 'Ahmad Fauzi' },
  ]);
});

test('ending a link holds from the next request, and on a socket that is open', async () => {
  const { pilgrim, partner, order } = await given.paidOrder();
  const { member, link } = await given.member(pilgrim);
  const socket = await socketOf(member);
  const firstHeard = nextEvent(socket, 'order:status');
  await pilgrim.revokeFamilyLink({ id: link.id });
  await partner.acceptOrder({ id: order.id });
  expect(await outcomeOf(member.getOrder({ id: order.id }))).toBe('403 forbidden');
  const own = await given.order({ pilgrim: member });
  expect(await firstHeard).toMatchObject({ orderId: own.order.id });
});

test('a member who has turned partner can still end the link', async () => {
  const { member, link } = await given.member(await given.pilgrim());
  await member.applyAsPartner({ companyName: 'Griya Safa', licenseNo: 'CR 4031', category: 'hotel' });
  expect(await member.revokeFamilyLink({ id: link.id })).toMatchObject({ state: 'revoked' });
});
