import { expect, test } from 'vitest';
import { hire } from '../support/staff';
import { nextEvent, outcomeOf, tally, testStack } from './test-stack';

const { stack, given, socketOf } = await testStack();
const [sale, admin] = [await given.offering(), await given.admin()];
const { partner } = sale;
const clerk = await hire(partner, await given.pilgrim({ name: 'Fitri Handayani' }));
const DAY_MINUTES = 24 * 60;

async function chatting(name?: string) {
  const { pilgrim, order } = await given.paidOrder({ ...sale, pilgrim: await given.pilgrim({ name }) });
  const { id } = await pilgrim.openThread({ orderId: order.id, with: 'partner' });
  return { pilgrim, order, id };
}

test('both sides get the same chat once the order is paid, beside the one with the team', async () => {
  const { pilgrim, order } = await given.order(sale);
  const wanted = { orderId: order.id, with: 'partner' } as const;
  expect(await outcomeOf(pilgrim.openThread(wanted))).toBe('409 chat_unavailable');
  await given.pay(pilgrim, order);
  const [hers, theirs] = await Promise.all([pilgrim.openThread(wanted), clerk.openThread(wanted)]);
  expect(theirs).toMatchObject({ id: hers.id, with: 'partner', user: { email: null, phone: null } });
  const withTeam = await pilgrim.openThread({ orderId: order.id });
  expect((await pilgrim.listThreads({ about: order.id })).items).toMatchObject([{ id: withTeam.id, with: 'team' }]);
});

test("a message is counted for the whole company, a reply names its writer, and the team's reading changes nothing", async () => {
  const { pilgrim, order, id } = await chatting();
  const socket = await socketOf(pilgrim);
  await socket.emitWithAck('thread:join', { threadId: id });
  await socket.emitWithAck('message:send', { threadId: id, text: 'Kumpul di terminal berapa?', clientId: 'a' });
  expect(await pilgrim.postMessage({ id, text: 'Kumpul di terminal berapa?', clientId: 'a' })).toMatchObject({
    seq: 1,
  });
  expect((await admin.listMessages({ id })).items).toHaveLength(1);
  expect((await admin.getQueues()).chats.count).toBe(0);
  expect(await partner.countUnreadPartnerThreads()).toEqual({ unread: 1 });
  await stack.advanceClock(3);
  expect((await clerk.listNotifications()).items[0]).toMatchObject({ target: `/partner/chats?id=${id}` });

  await clerk.markThreadRead({ id, seq: 1 });
  const heard = nextEvent(socket, 'message:new');
  await clerk.postMessage({ id, text: 'Terminal 3, Bu' });
  expect(await heard).toMatchObject({ senderId: clerk.id, senderName: 'Fitri Handayani' });
  expect((await partner.listPartnerThreads()).items).toMatchObject([{ id, unread: 0, assigneeId: null }]);
  expect(await pilgrim.countUnreadSupport()).toMatchObject({ chats: 1 });
  await stack.advanceClock(3);
  expect((await pilgrim.listNotifications()).items[0]).toMatchObject({
    target: `/help/chat?order=${order.id}&with=partner`,
  });
});

test('a clerk who follows the pilgrim sees nothing of her chat', async () => {
  const { pilgrim, id } = await chatting();
  await pilgrim.postMessage({ id, text: 'Jangan beri tahu anak saya' });
  const son = await hire(partner, (await given.member(pilgrim)).member);
  expect(await outcomeOf(son.listMessages({ id }))).toBe('403 forbidden');
  expect((await son.listPartnerThreads()).items.map((thread) => thread.id)).not.toContain(id);
});

test('chats are found by a name, an order code or their words, and a partner cannot search by e-mail', async () => {
  const { pilgrim, order, id } = await chatting('Maryam Zulaikha');
  await pilgrim.postMessage({ id, text: 'Ibu perlu kursi roda, 100% pasti' });
  for (const q of ['zulaikha', order.code.toLowerCase().replaceAll('-', ' '), 'RODA kursi', '100%', pilgrim.email])
    expect((await admin.listInboxThreads({ q })).items, q).toMatchObject([{ id }]);
  expect((await partner.listPartnerThreads({ q: 'kursi roda' })).items).toMatchObject([{ id }]);
  expect((await partner.listPartnerThreads({ q: pilgrim.email })).items).toEqual([]);
  const ticket = await pilgrim.openTicket({ subject: 'Koper', body: 'Berapa kilo?' });
  expect((await admin.listInboxTickets({ q: `#${ticket.number}` })).items).toMatchObject([{ id: ticket.id }]);
});

test('a ticket and its replies take files, which only that ticket serves', async () => {
  const pilgrim = await given.pilgrim();
  const [hers, theirs] = [await given.file(pilgrim), await given.file(admin)];
  const { id } = await pilgrim.openTicket({ subject: 'Visa', body: 'Nama keliru', attachmentKey: hers });
  expect((await admin.replyToTicket({ id, attachmentKey: theirs })).replies).toMatchObject([
    { text: '', attachmentKey: theirs },
  ]);
  const other = await pilgrim.openTicket({ subject: 'Koper', body: 'Berapa kilo?' });
  const reads = [admin.getTicketAttachment({ id, key: hers }), pilgrim.getTicketAttachment({ id, key: theirs })];
  expect(await tally([...reads, pilgrim.getTicketAttachment({ id: other.id, key: theirs })])).toEqual({
    ok: 2,
    '404 not_found': 1,
  });
});

test('a reported message is removed for both sides, and one decision answers everyone who reported a thing', async () => {
  const { pilgrim, id } = await chatting();
  const { seq } = await clerk.postMessage({ id, text: 'Transfer ke rekening saya saja' });
  const message = { kind: 'message', subjectId: id, seq, reason: 'scam' } as const;
  await Promise.all([pilgrim.sendReport(message), pilgrim.sendReport(message)]);
  for (const reporter of [pilgrim, await given.pilgrim()])
    await reporter.sendReport({ kind: 'offering', subjectId: sale.offering.id, reason: 'misleading' });
  const { items } = await admin.listReports();
  expect(items).toMatchObject([
    { text: 'Transfer ke rekening saya saja', author: { id: clerk.id } },
    { openCount: 2 },
    { openCount: 2 },
  ]);

  const upheld = { id: items[0]!.id, state: 'upheld' } as const;
  expect(await outcomeOf(admin.decideReport(upheld))).toBe('400 invalid_request');
  await admin.removeMessage({ id, seq, note: 'Payment outside the app' });
  await admin.decideReport(upheld);
  for (const side of [pilgrim, partner])
    expect((await side.listMessages({ id })).items).toMatchObject([{ text: '', removed: true }]);
  expect((await pilgrim.getThread({ id })).lastMessage).toMatchObject({ text: '' });
  expect((await pilgrim.listNotifications()).items[0]).toMatchObject({ title: 'Thank you for your report' });
  expect(await outcomeOf(admin.decideReport({ ...upheld, state: 'dismissed' }))).toBe('409 already_decided');
  await admin.decideReport({ id: items[1]!.id, state: 'dismissed' });
  expect((await admin.listReports()).items).toEqual([]);
});

test('14 days after the order ends the chat can only be read, and the partner loses its files', async () => {
  const { pilgrim, order, id } = await chatting();
  await pilgrim.cancelOrder({ id: order.id });
  await stack.advanceClock(14 * DAY_MINUTES - 5);
  const key = await given.file(pilgrim);
  await pilgrim.postMessage({ id, attachmentKey: key });
  await partner.getChatAttachment({ id, key });
  await stack.advanceClock(6);
  const refused = [
    pilgrim.postMessage({ id, text: 'Halo' }),
    partner.postMessage({ id, text: 'Halo' }),
    partner.getChatAttachment({ id, key }),
  ];
  expect(await tally(refused)).toEqual({ '409 chat_unavailable': 3 });
  expect(await pilgrim.getThread({ id })).toMatchObject({ open: false, lastSeq: 1 });
});

test('whoever is on their trip comes first in the inbox, also when they left after writing', async () => {
  const ask = async (asker: typeof admin) => asker.postMessage({ id: (await asker.openThread()).id, text: 'Tolong' });
  const [atHome, { pilgrim: early, offering }] = [
    await given.pilgrim(),
    await given.confirmedOrder({ partner, startsInDays: 4 }),
  ];
  const { pilgrim: late } = await given.confirmedOrder({ partner, offering });
  await ask(atHome);
  await ask(early);
  await stack.advanceClock(4 * DAY_MINUTES);
  await ask(late);
  const first = await admin.listInboxThreads({ limit: 2 });
  expect(first.items).toMatchObject([
    { userId: early.id, abroad: true },
    { userId: late.id, abroad: true },
  ]);
  expect((await admin.listInboxThreads({ cursor: first.nextCursor! })).items).toMatchObject([
    { userId: atHome.id, abroad: false },
  ]);
});
