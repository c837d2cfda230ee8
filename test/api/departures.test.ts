import { expect, test } from 'vitest';
import { sheetsOf } from '../support/spreadsheets';
import { outcomeOf, testStack } from './test-stack';

const { stack, given } = await testStack();
const DAY_MINUTES = 24 * 60;

test('a slot tells held seats from paid ones', async () => {
  const sale = await given.offering({ category: 'hotel', quota: 10 });
  await given.order({ ...sale, checkout: { quantity: 2 } });
  await given.paidOrder({ ...sale, checkout: { quantity: 3 } });
  expect((await sale.partner.listDepartures({})).items).toMatchObject([
    { quota: 10, booked: 5, held: 2, onSale: true },
  ]);
});

test('a manifest holds typed details as text and no file, from payment until the order ends', async () => {
  const pilgrim = await given.pilgrim({ name: '=HYPERLINK("x") & <b>' });
  await pilgrim.updateMe({ birthDate: '1958-08-17', gender: 'female' });
  const passport = await given.document(pilgrim, 'passport', { passportNo: '00012345', expiryDate: '2099-02-28' });
  const photo = await given.document(pilgrim, 'photo');
  const {
    partner,
    order,
    slot: { id },
  } = await given.order({ pilgrim, requiredDocs: ['passport', 'photo'], checkout: { notes: '+62 812' } });
  expect((await partner.listManifest({ id })).items).toEqual([]);

  await given.pay(pilgrim, order);
  const admin = await given.admin();
  await admin.verifyDocument({ id: passport.id });
  await admin.rejectDocument({ id: photo.id, rejectReason: 'Blurred' });
  const [rows] = await sheetsOf(await partner.getManifest({ id }));
  expect(rows).toMatchObject([
    {
      Name: '=HYPERLINK("x") & <b>',
      'Birth date': new Date('1958-08-17'),
      'Passport number': '00012345',
      'Passport expiry': new Date('2099-02-28'),
      Passport: 'Verified',
      Photo: 'Rejected',
      Order: order.code,
      'Pilgrim’s notes': '+62 812',
    },
  ]);
  const onScreen = await partner.listManifest({ id });
  expect(onScreen.items).toMatchObject([{ travellers: [{ passportNo: '00012345' }] }]);
  expect(JSON.stringify(onScreen)).not.toContain(passport.fileKey);
  expect(await outcomeOf(partner.getOwnPhoto({ key: passport.fileKey }))).toBe('403 forbidden');

  await partner.rejectOrder({ id: order.id });
  expect(await sheetsOf(await partner.getManifest({ id }))).toEqual([[]]);
});

test('passport details stay out of a manifest when checkout asked for no documents', async () => {
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim, 'passport', { passportNo: 'X1234567' });
  const { partner, slot } = await given.paidOrder({ pilgrim, category: 'extra' });
  expect((await partner.listManifest({ id: slot.id })).items).toMatchObject([
    { travellers: [{ name: 'Siti Rahmawati', passportNo: null, passportExpiry: null }] },
  ]);
});

test('an announcement reaches each person on the departure once, and nobody else', async () => {
  const sale = await given.offering({ category: 'hotel' });
  const { pilgrim, order } = await given.confirmedOrder(sale);
  const { member: companion } = await given.member(pilgrim);
  const { member: atHome } = await given.member(pilgrim);
  await given.paidOrder({ ...sale, pilgrim, checkout: { travellerIds: [companion.id] } });
  const unpaid = await given.order(sale);

  const announcement = { id: sale.slot.id, text: 'We meet in the lobby' };
  const once = { idempotencyKey: 'lobby-announcement' };
  expect(await sale.partner.sendAnnouncement(announcement, once)).toMatchObject({ recipients: 2 });
  await sale.partner.sendAnnouncement(announcement, once);

  const heard = [];
  for (const person of [pilgrim, companion, atHome, unpaid.pilgrim])
    heard.push((await person.listNotifications({})).items.filter(({ body }) => body.includes('lobby')).length);
  expect(heard).toEqual([1, 1, 0, 0]);
  expect((await pilgrim.listOrderAnnouncements({ id: order.id })).items).toMatchObject([{ text: announcement.text }]);
  expect((await unpaid.pilgrim.listOrderAnnouncements({ id: unpaid.order.id })).items).toEqual([]);
  await expect.poll(() => JSON.stringify(stack.inbox.list(companion.email)), { timeout: 15_000 }).toContain('lobby');
});

test('a step for a whole departure moves the orders that it can and reports each of the rest', async () => {
  const sale = await given.offering({ category: 'visa' });
  const {
    partner,
    slot: { id },
  } = sale;
  const [cancelled, ready, unanswered] = [
    await given.confirmedOrder(sale),
    await given.confirmedOrder(sale),
    await given.paidOrder(sale),
  ];
  const { steps } = await partner.getDeparture({ id });
  expect(steps.map(({ step, orderIds }) => [step, orderIds.length])).toEqual([
    ['reject', 1],
    ['accept', 1],
    ['start', 3],
  ]);

  await (await given.admin()).cancelOrder({ id: cancelled.order.id, note: 'Fell ill', refundIdr: 0 });
  expect(await partner.moveOrders(steps[2]!)).toMatchObject({
    moved: [ready.order.id],
    failed: [
      { refusal: 'invalid_transition', order: { code: cancelled.order.code, status: 'cancelled' } },
      { refusal: 'invalid_transition', order: { code: unanswered.order.code, status: 'paid' } },
    ],
  });
  expect((await ready.pilgrim.getOrder({ id: ready.order.id })).status).toBe('in_progress');
  await expect(partner.moveOrders(steps[0]!)).rejects.toMatchObject({ details: { field: 'note' } });
});

test('a departure is started and completed only on its dates, and stays current until everyone is home', async () => {
  const {
    partner,
    slot: { id },
  } = await given.confirmedOrder({ startsInDays: 5 });
  const takeNextStep = async () => partner.moveOrders((await partner.getDeparture({ id })).steps[0]!);
  const counts = async () => [
    (await partner.listDepartures({})).items.length,
    (await partner.listDepartures({ past: true })).items.length,
  ];

  expect((await partner.getDeparture({ id })).steps).toEqual([]);
  await stack.advanceClock(5 * DAY_MINUTES);
  await takeNextStep();
  expect((await partner.getDeparture({ id })).steps).toEqual([]);
  await stack.advanceClock(10 * DAY_MINUTES);
  expect(await counts()).toEqual([1, 0]);
  await takeNextStep();
  expect(await counts()).toEqual([0, 1]);
});
