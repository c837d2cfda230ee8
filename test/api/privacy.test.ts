import { getTableName, is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { describe, expect, test } from 'vitest';
import * as database from '@sesafar/database';
import { impersonalTables, personalData } from '../../apps/server/src/modules/privacy/personal-data';
import { checkoutOf } from '../support/given';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, db, given, guest, socketOf } = await testStack();
const tables = Object.values<unknown>(database).filter((value) => is(value, PgTable));

function leadsToUser(table: PgTable): boolean {
  const { columns, foreignKeys } = getTableConfig(table);
  const parents = foreignKeys.map((key) => key.reference().foreignTable).filter((parent) => parent !== table);
  return table === database.users || columns.some(({ name }) => /user_?id$/i.test(name)) || parents.some(leadsToUser);
}

async function tablesHolding(text: string): Promise<string[]> {
  const found: string[] = [];
  for (const name of tables.map(getTableName).sort()) {
    const { rowCount } = await db.$client.query(`select from ${name} as record where record::text ilike $1 limit 1`, [
      `%${text}%`,
    ]);
    if (rowCount) found.push(name);
  }
  return found;
}

/** A pilgrim with nothing open, who has left `mark` wherever a person can leave words or have them written about them. */
async function livedInAccount(mark: string) {
  const [pilgrim, admin] = [await given.pilgrim({ name: `${mark} Binti` }), await given.admin()];
  const { member } = await given.member(pilgrim, { canBook: true });
  await pilgrim.acceptFamilyLink(
    await member.inviteFamily({ target: pilgrim.email }, { idempotencyKey: 'invitation' }),
  );
  await pilgrim.addTraveller({ name: `Ibu ${mark}` }, { idempotencyKey: 'mother' });
  const passport = await given.document(pilgrim, 'passport', { passportNo: mark });

  const { order, partner } = await given.confirmedOrder({
    pilgrim,
    channel: 'bank_transfer',
    requiredDocs: ['passport'],
    checkout: { notes: mark },
  });
  const { id } = order;
  const along = await given.paidOrder({
    pilgrim: member,
    requiredDocs: ['passport'],
    checkout: { travellerIds: [pilgrim.id] },
  });
  await admin.rejectDocument({ id: passport.id, rejectReason: mark });
  await member.cancelOrder({ id: along.order.id });
  const ticketKey = await given.file(partner);
  await partner.attachOrderFile({ id, fileKey: ticketKey, title: mark });
  await pilgrim.requestCancellation({ id, reason: mark });
  await admin.cancelOrder({ id, note: mark });
  const refund = async () => (await pilgrim.listRefunds()).items[0]!;
  await expect.poll(async () => (await refund()).state, { timeout: 20_000 }).toBe('needs_account');
  await pilgrim.setRefundAccount({
    id: (await refund()).id,
    bankName: 'BSI',
    accountNo: '7001234567',
    accountName: mark,
  });
  await admin.recordRefundTransfer({ id: (await refund()).id, transferRef: 'TRF-1' });

  const { offering } = await given.offering({ partner });
  const forThem = await member.placeOrder(checkoutOf(offering, pilgrim, { pilgrimId: pilgrim.id, notes: mark }), {
    idempotencyKey: 'gift',
  });
  await member.cancelOrder({ id: forThem.id, note: mark });
  const past = await given.completedOrder({ pilgrim });
  await pilgrim.reviewOrder({ id: past.order.id, stars: 4, text: mark });

  const ticket = await pilgrim.openTicket({ subject: mark, body: mark });
  await admin.replyToTicket({ id: ticket.id, text: mark }, { idempotencyKey: 'reply' });
  const attachmentKey = await given.file(pilgrim);
  const thread = await pilgrim.openThread();
  await (await socketOf(pilgrim)).emitWithAck('message:send', { threadId: thread.id, text: mark, attachmentKey });

  const fileKeys = [passport.fileKey, ticketKey, attachmentKey, await given.file(pilgrim)];
  return { pilgrim, member, admin, past, fileKeys };
}

test('every table that leads to a user is in the list of personal data, or is declared impersonal', () => {
  const accounted = [...personalData.map(({ table }) => table), ...impersonalTables];
  const missing = tables.filter((table) => leadsToUser(table) && !accounted.includes(table));
  expect(missing.map(getTableName), 'Add these to apps/server/src/modules/privacy/personal-data.ts').toEqual([]);
});

test('the last admin cannot delete their account', async () => {
  const [first, second] = [await given.admin(), await given.admin()];
  expect(await tally([first.deleteMe(), second.deleteMe()])).toEqual({ ok: 1, '409 last_admin': 1 });
});

describe('a download', () => {
  test('holds the user’s part of every table that names them, and no secret or stranger', async () => {
    const { pilgrim, member } = await livedInAccount('Zulaikha');
    await given.document(member, 'passport', { passportNo: 'NOTYOURS1' });
    const text = await (await pilgrim.downloadMyData()).text();
    const parts = Object.entries(JSON.parse(text) as object).filter(([, rows]) =>
      /zulaikha/i.test(JSON.stringify(rows)),
    );

    const stored = await tablesHolding('Zulaikha');
    expect(parts.map(([name]) => name).sort()).toEqual(stored);
    expect(stored).toEqual(
      expect.arrayContaining(['documents', 'chat_messages', 'order_files', 'refunds', 'reviews', 'tickets']),
    );
    expect(text).not.toMatch(/NOTYOURS1|Hash/);
    expect(await (await member.downloadMyData()).text()).not.toMatch(/ZULAIKHA|7001234567/);
  });

  test('has lost a replaced passport’s number, because a request’s key keeps nothing that was sent', async () => {
    const pilgrim = await given.pilgrim();
    for (const passportNo of ['OLD123456', 'NEW123456']) {
      const sent = {
        type: 'passport',
        passportNo,
        fileKey: await given.file(pilgrim),
        expiryDate: given.inDays(3000),
      } as const;
      await pilgrim.addDocument(sent, { idempotencyKey: sent.fileKey });
    }
    await pilgrim.addTraveller({ name: 'Ibu Halimah' }, { idempotencyKey: 'mother' });
    await pilgrim.inviteFamily({ target: 'halimah@example.test' }, { idempotencyKey: 'invitation' });

    expect(await (await pilgrim.downloadMyData()).text()).not.toContain('OLD123456');
    expect(await tablesHolding('OLD123456')).toEqual([]);
    expect(await tablesHolding('NEW123456')).toEqual(['documents']);
    expect(await tablesHolding('Halimah')).toEqual(['family_links', 'travellers']);
  });

  test('is refused after five in an hour', async () => {
    const pilgrim = await given.pilgrim();
    expect(await tally(times(6, () => pilgrim.downloadMyData()))).toEqual({ ok: 5, '429 rate_limited': 1 });
  });
});

describe('deleting an account', () => {
  test('leaves no word of the person and none of their files, and keeps the money records', async () => {
    const { pilgrim, member, admin, past, fileKeys } = await livedInAccount('Maimunah');
    await pilgrim.deleteMe();

    expect(await tablesHolding('Maimunah')).toEqual([]);
    expect(await tablesHolding(pilgrim.email)).toEqual([]);
    const { fileStore } = stack.server.services;
    const isStored = (key: string) =>
      fileStore
        .get(key)
        .then((bytes) => bytes.toArray())
        .then(
          () => true,
          () => false,
        );
    await expect.poll(() => Promise.all(fileKeys.map(isStored)), { timeout: 20_000 }).not.toContain(true);

    expect(await outcomeOf(pilgrim.getMe())).toBe('401 unauthorized');
    expect((await member.listOrders()).items).toMatchObject([{ userId: member.id }]);
    expect(await outcomeOf(admin.updateUser({ id: pilgrim.id, walletEnabled: true }))).toBe('404 not_found');
    expect(await admin.getOrder({ id: past.order.id })).toMatchObject({
      pilgrimName: '',
      payments: [{ receivedIdr: 1_000_000 }],
    });
    expect((await guest.getOffering({ id: past.offering.id })).rating).toBe(4);

    await guest.requestCode({ email: pilgrim.email });
    const again = await guest.verifyCode({ target: pilgrim.email, code: stack.inbox.latestCode(pilgrim.email)! });
    expect(again.user.id).not.toBe(pilgrim.id);
  });

  test('waits for an order and a balance, and changes nothing meanwhile', async () => {
    const { pilgrim } = await given.paidOrder({ by: 'wallet' });
    await expect(pilgrim.deleteMe()).rejects.toMatchObject({
      code: 'account_in_use',
      details: { open: ['order', 'balance'] },
    });
    expect((await pilgrim.listTravellers()).items).toMatchObject([{ name: 'Siti Rahmawati' }]);
  });

  test('waits for a partner’s incoming orders, then takes their offerings off sale', async () => {
    const { partner, order, offering } = await given.paidOrder({ by: 'wallet' });
    expect(await outcomeOf(partner.deleteMe())).toBe('409 account_in_use');
    await partner.rejectOrder({ id: order.id, note: 'Closing down' });
    await partner.deleteMe();
    expect(await outcomeOf(given.order({ offering, partner }))).toBe('409 offering_unavailable');
  });

  test('and a relative’s booking for it at the same moment never both succeed', async () => {
    const { offering } = await given.offering();
    for (let round = 0; round < 5; round++) {
      const pilgrim = await given.pilgrim();
      const { member } = await given.member(pilgrim, { canBook: true });
      const checkout = checkoutOf(offering, round % 2 ? member : pilgrim, { pilgrimId: pilgrim.id });
      expect((await tally([member.placeOrder(checkout), pilgrim.deleteMe()])).ok).toBe(1);
    }
  });
});

test('a timeline entry can lose its note, and change in no other way', async () => {
  const { order } = await given.order();
  for (const change of [`note = 'forged'`, `status = 'paid'`]) {
    await expect(db.$client.query(`update order_events set ${change} where order_id = $1`, [order.id])).rejects.toThrow(
      'append-only',
    );
  }
});
