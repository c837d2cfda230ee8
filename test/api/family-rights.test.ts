import { describe, expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack } from './test-stack';

const { stack, given } = await testStack();
const admin = await given.admin();

async function motherAndSon() {
  const mother = await given.pilgrim();
  const [{ member: son, link }, { offering, partner }] = [
    await given.member(mother, { canBook: true }),
    await given.offering({ category: 'extra' }),
  ];
  const book = () => son.placeOrder(checkoutOf(offering, mother, { pilgrimId: mother.id, notes: 'Kursi roda' }));
  return { mother, son, link: { id: link.id }, partner, book };
}

describe('a son who may no longer book', () => {
  test('only reads the orders that he placed', async () => {
    const { mother, son, link, partner, book } = await motherAndSon();
    const unpaid = await book();
    const [paid, confirmed, completed] = [
      await given.pay(mother, await book()),
      await given.pay(son, await book()),
      await given.pay(son, await book()),
    ];
    await partner.acceptOrder({ id: confirmed.id });
    for (const step of [partner.acceptOrder, partner.startOrder, partner.completeOrder])
      await step({ id: completed.id });
    await mother.updateFamilyLink({ ...link, canBook: false });

    const tries = [
      son.payOrder({ id: unpaid.id, paymentMethod: 'gateway' }),
      son.cancelOrder({ id: unpaid.id }),
      son.cancelOrder({ id: paid.id }),
      son.requestCancellation({ id: confirmed.id, reason: 'Batal' }),
      son.reviewOrder({ id: completed.id, stars: 1 }),
    ];
    expect(await tally(tries)).toEqual({ '403 forbidden': 5 });
    const { items } = await son.listOrders();
    expect([await son.getOrder({ id: paid.id }), ...items].map(({ allowedActions }) => allowedActions)).toEqual([
      [],
      [],
      [],
      [],
      [],
    ]);

    await mother.updateFamilyLink({ ...link, canBook: true });
    expect(await outcomeOf(son.cancelOrder({ id: unpaid.id }))).toBe('ok');
  });

  test('is named in the timeline for what he did, though not to the partner', async () => {
    const { mother, son, partner, book } = await motherAndSon();
    const { id } = await given.pay(mother, await book());
    await son.cancelOrder({ id });

    const steps = (await mother.getOrder({ id })).timeline.slice(0, 3).map(({ by, byName }) => [by, byName]);
    expect(steps).toEqual([
      ['booker', 'Ahmad Fauzi'],
      ['pilgrim', undefined],
      ['booker', 'Ahmad Fauzi'],
    ]);
    expect(JSON.stringify(await partner.getOrder({ id }))).not.toContain('Ahmad');
  });
});

describe('once the link has ended', () => {
  test('a son who paid hears of his refund and keeps his receipt, and no more of the order', async () => {
    const { mother, son, link, partner, book } = await motherAndSon();
    const [{ id, code }, hers] = [await given.pay(son, await book()), await given.pay(mother, await book())];
    await mother.revokeFamilyLink(link);
    await partner.rejectOrder({ id, note: 'Habis' });
    await stack.advanceClock(0);

    expect((await son.listNotifications()).items.slice(0, 2)).toMatchObject([
      { title: 'Refund sent', target: '/refunds' },
      { title: 'An order that you paid for has ended', target: '/refunds' },
    ]);
    expect((await son.getReceiptPdf({ id })).type).toBe('application/pdf');
    expect((await son.listReceipts()).items).toMatchObject([{ orderId: id, code, amountIdr: 1_000_000 }]);
    expect(await tally([son.getOrder({ id }), son.getReceiptPdf({ id: hers.id })])).toEqual({ '403 forbidden': 2 });
  });

  test.each(['mother', 'son'] as const)('by the %s, his notices about her are gone and his own stay', async (ender) => {
    const family = await motherAndSon();
    const { mother, son, link, book } = family;
    await admin.acceptOrder({ id: (await given.pay(mother, await book())).id });
    const own = (await given.order({ pilgrim: son })).order;
    await family[ender].revokeFamilyLink(link);

    expect((await son.listNotifications()).items.map(({ target }) => target)).toEqual([`/orders/${own.id}`]);
    expect(await son.countUnreadNotifications()).toEqual({ unread: 1 });
  });
});
