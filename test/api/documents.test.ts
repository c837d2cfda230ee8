import { describe, expect, test } from 'vitest';
import { checkoutOf } from '../support/given';
import { bookHotel } from '../support/trips';
import { outcomeOf, testStack } from './test-stack';

const { given, stack } = await testStack();
const admin = await given.admin();

describe('the gate', () => {
  test('lists every problem of every traveller at once', async () => {
    const [{ offering }, pilgrim] = [
      await given.offering({ requiredDocs: ['passport', 'photo'] }),
      await given.pilgrim(),
    ];
    const mother = await pilgrim.addTraveller({ name: 'Sumarni' });
    await given.document(pilgrim);
    await admin.rejectDocument({ id: (await given.document(pilgrim, 'photo')).id, rejectReason: 'Blurred' });
    await expect(
      pilgrim.placeOrder(checkoutOf(offering, pilgrim, { travellerIds: [pilgrim.id, mother.id] })),
    ).rejects.toMatchObject({
      status: 422,
      code: 'document_missing',
      message: 'Photo required. Passport required',
      details: {
        problems: [
          { travellerId: pilgrim.id, type: 'photo', reason: 'rejected' },
          { travellerId: mother.id, type: 'passport', reason: 'missing' },
          { travellerId: mother.id, type: 'photo', reason: 'missing' },
        ],
      },
    });
  });

  test('for a slot that ends on 31 August passes an expiry on the leap day, and not a day sooner', async () => {
    const leapYear = 4 * Math.ceil((new Date().getFullYear() + 2) / 4);
    const { offering } = await given.offering({
      requiredDocs: ['passport'],
      slots: [{ startDate: `${leapYear - 1}-08-23`, endDate: `${leapYear - 1}-08-31`, quota: 9 }],
    });
    const pilgrim = await given.pilgrim();
    await given.document(pilgrim, 'passport', { expiryDate: `${leapYear}-02-28` });
    await expect(pilgrim.placeOrder(checkoutOf(offering, pilgrim))).rejects.toThrow(
      `Passport must be valid until ${leapYear}-02-29`,
    );
    await given.document(pilgrim, 'passport', { expiryDate: `29 Februari ${leapYear}` });
    expect(await outcomeOf(pilgrim.placeOrder(checkoutOf(offering, pilgrim)))).toBe('ok');
  });
});

test('a passport needs an expiry that can be read only one way', async () => {
  const pilgrim = await given.pilgrim();
  await expect(given.document(pilgrim, 'passport', { expiryDate: undefined })).rejects.toMatchObject({
    status: 400,
    details: { field: 'expiryDate' },
  });
  await expect(given.document(pilgrim, 'passport', { expiryDate: '01/02/2031' })).rejects.toThrow(/either way round/);
});

test('posting a type again replaces it and its file, and an `other` adds', async () => {
  const pilgrim = await given.pilgrim();
  const old = await admin.verifyDocument({ id: (await given.document(pilgrim, 'photo')).id });
  for (const type of ['photo', 'other', 'other'] as const) await given.document(pilgrim, type);
  expect((await pilgrim.listDocuments()).items.map(({ type, state }) => `${type} ${state}`)).toEqual([
    'other uploaded',
    'other uploaded',
    'photo uploaded',
  ]);
  expect(await outcomeOf(pilgrim.getFile({ key: old.fileKey }))).toBe('404 not_found');
  expect(await outcomeOf(admin.verifyDocument({ id: old.id }))).toBe('409 document_replaced');
});

describe('while an order needs a passport', () => {
  async function bookedWithPassport() {
    const pilgrim = await given.pilgrim();
    const passport = await given.document(pilgrim);
    return { passport, ...(await given.paidOrder({ pilgrim, requiredDocs: ['passport'] })) };
  }

  test('a verified one can be neither deleted nor replaced by one that runs out', async () => {
    const { pilgrim, passport, order } = await bookedWithPassport();
    await admin.verifyDocument({ id: passport.id });
    await expect(pilgrim.deleteDocument({ id: passport.id })).rejects.toMatchObject({
      status: 409,
      code: 'document_in_use',
      details: { code: order.code },
    });
    expect(await outcomeOf(given.document(pilgrim, 'passport', { expiryDate: given.inDays(100) }))).toBe(
      '409 document_in_use',
    );
    await pilgrim.cancelOrder({ id: order.id });
    expect(await outcomeOf(pilgrim.deleteDocument({ id: passport.id }))).toBe('ok');
  });

  test.each(['rejected', 'missing'])(
    'one that is %s flags the order until it is replaced, and cancels nothing',
    async (reason) => {
      const { pilgrim, partner, passport, order } = await bookedWithPassport();
      await (reason === 'missing'
        ? pilgrim.deleteDocument({ id: passport.id })
        : admin.rejectDocument({ id: passport.id, rejectReason: 'Blurred' }));
      for (const viewer of [pilgrim, partner, admin]) {
        expect(await viewer.getOrder({ id: order.id })).toMatchObject({
          status: 'paid',
          documentProblems: [{ type: 'passport', reason }],
        });
      }
      expect((await partner.listNotifications()).items[0]!.title).toBe('An order needs a document');
      await given.document(pilgrim);
      expect((await pilgrim.getOrder({ id: order.id })).documentProblems).toEqual([]);
    },
  );
});

test('a rejected `other` is replaced by the one that names it, which keeps its label', async () => {
  const pilgrim = await given.pilgrim();
  await given.document(pilgrim, 'other', { label: 'Buku nikah' });
  const { id } = await given.document(pilgrim, 'other', { label: ' KTP ' });
  await admin.rejectDocument({ id, rejectReason: 'Blurred' });
  await given.document(pilgrim, 'other', { replaces: id });
  expect((await pilgrim.listDocuments()).items.map(({ label, state }) => `${label} ${state}`)).toEqual([
    'KTP uploaded',
    'Buku nikah uploaded',
  ]);
});

test('a file that waited in a queue does not replace a version that it never knew', async () => {
  const pilgrim = await given.pilgrim();
  const newer = await admin.verifyDocument({ id: (await given.document(pilgrim)).id });
  expect(await outcomeOf(given.document(pilgrim, 'passport', { replaces: null }))).toBe('409 edited_meanwhile');
  expect((await pilgrim.listDocuments()).items).toEqual([newer]);
  expect(await outcomeOf(given.document(pilgrim, 'passport', { replaces: newer.id }))).toBe('ok');
});

test('a passport number that another traveller of the account has is refused, with their name', async () => {
  const pilgrim = await given.pilgrim();
  const { id: travellerId } = await pilgrim.addTraveller({ name: 'Sumarni' });
  await given.document(pilgrim, 'passport', { passportNo: 'X1234567', travellerId });
  await expect(given.document(pilgrim, 'passport', { passportNo: 'x 123 4567' })).rejects.toMatchObject({
    code: 'passport_taken',
    details: { travellerName: 'Sumarni' },
  });
});

describe('deciding a document', () => {
  test('the second of two admins is told of the clash, and a decision can be taken back', async () => {
    const pilgrim = await given.pilgrim();
    const { id } = await given.document(pilgrim);
    const reject = (rejectReason: string) =>
      outcomeOf(admin.rejectDocument({ id, rejectReason, seenState: 'uploaded' }));
    expect([await reject('Blurred'), await reject('Blurred'), await reject('Cut off')]).toEqual([
      'ok',
      'ok',
      '409 already_decided',
    ]);
    expect(await admin.reopenDocument({ id })).toMatchObject({ state: 'uploaded', rejectReason: null });
    expect(await reject('Cut off')).toBe('ok');
  });

  test('an expired passport that is verified is not called in order', async () => {
    const pilgrim = await given.pilgrim();
    await admin.verifyDocument({ id: (await given.document(pilgrim, 'passport', { expiryDate: '2020-01-31' })).id });
    expect((await pilgrim.listNotifications()).items).toMatchObject([
      { title: 'Passport needs renewing', body: expect.stringContaining('31 January 2020') },
    ]);
  });

  test('an expiry corrected to too soon for the trip is mailed to the owner, who can enter the true one', async () => {
    const pilgrim = await given.pilgrim();
    const { id, fileKey } = await given.document(pilgrim);
    const { order } = await bookHotel(given, pilgrim, ['Dar Ajyad', 'makkah', 200, 204], {
      requiredDocs: ['passport'],
    });
    await admin.verifyDocument({ id, expiryDate: given.inDays(300) });
    await expect
      .poll(() => stack.inbox.list(pilgrim.email).map(({ subject }) => subject))
      .toContain('Passport needs renewing');

    for (const [days, problems] of [
      [900, []],
      [250, [{ reason: 'expires_too_soon' }]],
    ] as const) {
      await pilgrim.addDocument({ type: 'passport', fileKey, expiryDate: given.inDays(days) });
      expect((await pilgrim.getOrder({ id: order.id })).documentProblems).toMatchObject(problems);
    }
  });
});
