import { describe, expect, test } from 'vitest';
import { MAX_ORDER_FILES } from '@sesafar/rules';
import { checkoutOf } from '../support/given';
import { readPdf } from '../support/pdf-text';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { services, given, guest } = await testStack();

describe('the voucher', () => {
  test('stands from confirmation until the order is cancelled', async () => {
    const { pilgrim, partner, order } = await given.paidOrder();
    const { id } = order;
    expect(await outcomeOf(pilgrim.getVoucher({ id }))).toBe('404 not_found');

    await partner.acceptOrder({ id });
    expect(await pilgrim.getVoucher({ id })).toEqual({
      code: order.code,
      link: `${services.settings.appUrl}/orders/${id}`,
      qrSvg: expect.stringMatching(/^<svg/),
      edition: expect.any(String),
      files: [],
    });

    await (await given.admin()).cancelOrder({ id, note: 'Asked for' });
    expect(await tally([pilgrim.getVoucher({ id }), pilgrim.getVoucherPdf({ id })])).toEqual({ '404 not_found': 2 });
  });

  test("prints the booking in the reader's language", async () => {
    const { pilgrim, order } = await given.confirmedOrder({ policyNote: 'Half back until a month before' });
    const english = await readPdf(await pilgrim.getVoucherPdf({ id: order.id }));
    for (const words of [
      'Booking voucher',
      order.code,
      order.title,
      'Siti Rahmawati',
      'Cahaya Zaitun',
      'Half back until a month before',
    ])
      expect(english.text).toContain(words);

    const { edition } = await pilgrim.getVoucher({ id: order.id });
    await pilgrim.updateMe({ language: 'id' });
    expect((await pilgrim.getVoucher({ id: order.id })).edition).not.toBe(edition);
    expect((await readPdf(await pilgrim.getVoucherPdf({ id: order.id }))).text).toContain('Kode pesanan');
  });

  test('prints names in any script, and all of a party of 50', async () => {
    const pilgrim = await given.pilgrim();
    const names = [
      'Nguyễn Şükrü',
      'Руслан Ахметов',
      'محمد',
      '王小明',
      'สมชาย',
      ...times(45, (index) => `Jemaah Nomor${index + 6}`),
    ];
    const travellerIds = await Promise.all(names.map(async (name) => (await pilgrim.addTraveller({ name })).id));
    const { order } = await given.confirmedOrder({ pilgrim, quota: 50, checkout: { travellerIds } });

    const { text, totalPages } = await readPdf(await pilgrim.getVoucherPdf({ id: order.id }));
    for (const name of ['Nguyễn Şükrü', 'Руслан Ахметов', 'محمد', 'WangXiaoMing', 'smchay', '50 Jemaah Nomor50'])
      expect(text).toContain(name);
    expect(totalPages).toBeGreaterThan(1);
  });
});

describe('the receipt', () => {
  test('exists only once the order is paid', async () => {
    const { pilgrim, order } = await given.order({ priceIdr: 31_900_000 });
    expect(await outcomeOf(pilgrim.getReceiptPdf({ id: order.id }))).toBe('404 not_found');
    await given.pay(pilgrim, order, 'bank_transfer');
    const { text } = await readPdf(await pilgrim.getReceiptPdf({ id: order.id }));
    for (const words of ['Paid in full', '1 × Rp 31.900.000', 'Bank transfer']) expect(text).toContain(words);
  });

  test('shows a refund and what stayed paid', async () => {
    const { pilgrim, order } = await given.confirmedOrder({ by: 'wallet' });
    await (await given.admin()).cancelOrder({ id: order.id, note: 'By the policy', refundIdr: 750_000 });
    const { text } = await readPdf(await pilgrim.getReceiptPdf({ id: order.id }));
    expect(text).toContain('−Rp 750.000');
    expect(text).toContain('Paid after the refund Rp 250.000');
    expect(text).not.toContain('Paid in full');
  });
});

describe('an attached file', () => {
  test('reaches the pilgrim with a notice, and is gone once removed', async () => {
    const { pilgrim, partner, order } = await given.confirmedOrder();
    const [{ id }, key] = [order, await given.file(partner)];
    await partner.attachOrderFile({ id, fileKey: key, title: ' Flight  ticket ' });
    expect((await pilgrim.getVoucher({ id })).files).toMatchObject([
      { key, title: 'Flight ticket', mediaType: 'image/png' },
    ]);
    const [received, sent] = await Promise.all([pilgrim.getOrderFile({ id, key }), partner.getFile({ key })]);
    expect(Buffer.from(await received.arrayBuffer())).toEqual(Buffer.from(await sent.arrayBuffer()));
    expect((await pilgrim.listNotifications()).items[0]).toMatchObject({
      title: 'A new file for your order',
      target: `/orders/${id}`,
    });

    await partner.removeOrderFile({ id, key });
    expect(await tally([pilgrim.getOrderFile({ id, key }), partner.getFile({ key })])).toEqual({ '404 not_found': 2 });
  });

  test('is never shown to family, not even to the member who booked', async () => {
    const pilgrim = await given.pilgrim();
    const [{ member: booker }, { member: follower }] = [
      await given.member(pilgrim, { canBook: true }),
      await given.member(pilgrim),
    ];
    const { partner, offering } = await given.offering();
    const { id } = await given.pay(
      booker,
      await booker.placeOrder(checkoutOf(offering, pilgrim, { pilgrimId: pilgrim.id })),
    );
    await partner.acceptOrder({ id });
    const key = await given.file(partner);
    await partner.attachOrderFile({ id, fileKey: key, title: 'Visa' });

    const viewers = {
      pilgrim,
      booker,
      follower,
      partner,
      admin: await given.admin(),
      stranger: await given.pilgrim(),
      rival: await given.partner(),
    };
    const allowed: Record<string, string[]> = {};
    for (const [name, viewer] of Object.entries(viewers)) {
      const calls = {
        voucher: viewer.getVoucher({ id }),
        pdf: viewer.getVoucherPdf({ id }),
        receipt: viewer.getReceiptPdf({ id }),
        file: viewer.getOrderFile({ id, key }),
      };
      const outcomes = await Promise.all(Object.values(calls).map(outcomeOf));
      expect(outcomes.filter((outcome) => outcome !== 'ok' && outcome !== '403 forbidden')).toEqual([]);
      allowed[name] = Object.keys(calls).filter((_, index) => outcomes[index] === 'ok');
    }
    expect(allowed).toEqual({
      pilgrim: ['voucher', 'pdf', 'receipt', 'file'],
      booker: ['voucher', 'pdf', 'receipt'],
      follower: [],
      partner: ['voucher', 'pdf', 'file'],
      admin: ['voucher', 'pdf', 'receipt', 'file'],
      stranger: [],
      rival: [],
    });
    expect((await booker.getVoucher({ id })).files).toEqual([]);
  });

  test("is the partner's own, on their own confirmed order", async () => {
    const { pilgrim, partner, order } = await given.paidOrder();
    const other = await given.confirmedOrder();
    const attach = async (by: typeof pilgrim, owner = by, { id } = order) =>
      by.attachOrderFile({ id, fileKey: await given.file(owner), title: 'Visa' });
    expect(await outcomeOf(attach(partner))).toBe('409 invalid_transition');
    await partner.acceptOrder({ id: order.id });
    expect(await tally([attach(pilgrim), attach(other.partner), attach(partner, pilgrim)])).toEqual({
      '403 forbidden': 3,
    });

    const { key } = (await attach(other.partner, other.partner, other.order)).files[0]!;
    expect(await outcomeOf(pilgrim.getOrderFile({ id: order.id, key }))).toBe('404 not_found');
    await partner.removeOrderFile({ id: order.id, key });
    expect(await outcomeOf(other.pilgrim.getOrderFile({ id: other.order.id, key }))).toBe('ok');
  });

  test('is one of at most 20, also when they come at once', async () => {
    const { partner, order } = await given.confirmedOrder();
    const keys = [];
    while (keys.length <= MAX_ORDER_FILES) keys.push(await given.file(partner));
    expect(
      await tally(keys.map((fileKey) => partner.attachOrderFile({ id: order.id, fileKey, title: 'Ticket' }))),
    ).toEqual({ ok: MAX_ORDER_FILES, '409 limit_reached': 1 });
  });
});

describe('a review', () => {
  test("counts once towards the offering's rating", async () => {
    const { pilgrim, order, offering } = await given.completedOrder();
    expect(order.allowedActions).toEqual(['review']);
    expect(await tally(times(3, () => pilgrim.reviewOrder({ id: order.id, stars: 4, text: 'Amanah' })))).toEqual({
      ok: 1,
      '409 already_decided': 2,
    });
    expect(await pilgrim.getOrder({ id: order.id })).toMatchObject({
      review: { stars: 4, text: 'Amanah' },
      allowedActions: [],
    });
    expect(await guest.getOffering({ id: offering.id })).toMatchObject({ rating: 4, reviewCount: 1 });
  });

  test('comes only from the buyer of a completed order', async () => {
    const running = await given.confirmedOrder();
    expect(await outcomeOf(running.pilgrim.reviewOrder({ id: running.order.id, stars: 5 }))).toBe(
      '409 invalid_transition',
    );

    const { pilgrim, partner, order } = await given.completedOrder();
    const others = [partner, running.pilgrim, (await given.member(pilgrim)).member];
    expect(await tally(others.map((other) => other.reviewOrder({ id: order.id, stars: 5 })))).toEqual({
      '403 forbidden': 3,
    });
    expect(await outcomeOf(pilgrim.reviewOrder({ id: order.id, stars: 6 }))).toBe('400 invalid_request');
  });
});
