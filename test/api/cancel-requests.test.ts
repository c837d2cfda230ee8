import { expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { outcomeOf, testStack } from './test-stack';

const { given } = await testStack();
const admin = await given.admin();

test('a partner cannot end a request to cancel by completing the order, alone or in bulk', async () => {
  const {
    pilgrim,
    partner,
    order: { id },
  } = await given.confirmedOrder({ category: 'extra' });
  await pilgrim.requestCancellation({ id, reason: 'Sakit' });
  expect((await partner.startOrder({ id })).allowedActions).toEqual([]);

  expect(await outcomeOf(partner.completeOrder({ id }))).toBe('409 cancel_requested');
  expect((await partner.moveOrders({ step: 'complete', orderIds: [id] })).failed).toMatchObject([
    { refusal: 'cancel_requested' },
  ]);
  expect(await admin.cancelOrder({ id, note: 'Disetujui' })).toMatchObject({
    cancelRequest: { state: 'approved' },
    refunds: [{ amountIdr: 1_000_000 }],
  });
});

test('once an admin has declined it, the partner completes the order', async () => {
  const {
    pilgrim,
    partner,
    order: { id },
  } = await given.confirmedOrder({ category: 'extra' });
  await pilgrim.requestCancellation({ id, reason: 'Sakit' });
  await partner.startOrder({ id });
  await admin.declineCancellation({ id, note: 'Sudah dikirim' });
  expect((await partner.completeOrder({ id })).status).toBe('completed');
});

test.each([
  ['mother', 'asks', ['mother', 'admin']],
  ['son', 'asks', ['mother', 'son', 'admin']],
  ['mother', 'cancels', ['mother', 'admin']],
  ['son', 'cancels', ['mother', 'son', 'admin']],
] as const)('the reason of a %s who %s is read only by %j', async (writer, deed, readers) => {
  const [mother, { offering, partner }] = [await given.pilgrim(), await given.offering()];
  const [son, daughter] = [(await given.member(mother, { canBook: true })).member, (await given.member(mother)).member];
  const people = { mother, son, daughter, partner, admin };
  const { id } = await given.pay(son, await son.placeOrder(checkoutOf(offering, mother, { pilgrimId: mother.id })));

  if (deed === 'cancels') await people[writer].cancelOrder({ id, note: 'For health reasons' });
  else {
    await partner.acceptOrder({ id });
    await people[writer].requestCancellation({ id, reason: 'For health reasons' });
    await admin.declineCancellation({ id, note: 'Send a letter about your health' });
  }

  const knowing = [];
  for (const [name, person] of Object.entries(people)) {
    const seen = [await person.getOrder({ id }), await person.listOrders(), await person.listNotifications()];
    if ((JSON.stringify(seen) + (await (await person.downloadMyData()).text())).includes('health')) knowing.push(name);
  }
  expect(knowing).toEqual(readers);
});
