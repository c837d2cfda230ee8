import { expect, test } from 'vitest';
import { testStack } from './test-stack';

const { given } = await testStack();

test('a partner lists the orders with a balance, the soonest due first, until each is settled', async () => {
  const [partner, pilgrim] = [await given.partner(), await given.pilgrim({ toppedUpIdr: 5_000_000 })];
  const book = async (startsInDays: number, plan: 'deposit' | 'full') =>
    (await given.paidOrder({ partner, pilgrim, startsInDays, by: 'wallet', depositIdr: 200_000, checkout: { plan } }))
      .order;
  const [soon, later] = [await book(40, 'deposit'), await book(90, 'deposit'), await book(50, 'full')];

  const { items, nextCursor } = await partner.listIncomingOrders({ state: 'owing', limit: 1 });
  expect(items).toMatchObject([{ id: soon.id, balanceIdr: 800_000 }]);
  expect(await partner.listIncomingOrders({ state: 'owing', cursor: nextCursor! })).toMatchObject({
    items: [{ id: later.id }],
    nextCursor: null,
  });

  await pilgrim.payOrder({ id: soon.id, paymentMethod: 'wallet' });
  expect((await partner.listIncomingOrders({ state: 'owing', q: 'siti' })).items).toMatchObject([{ id: later.id }]);
});
