import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Socket } from 'socket.io-client';
import { expect, test } from 'vitest';
import { clientEventNames, clientEvents, type ChatMessage } from '@sesafar/contract';
import { sessions, users } from '@sesafar/database';
import { MAX_MESSAGE_LENGTH } from '@sesafar/rules';
import { outcomeOf, testStack, times } from './test-stack';

const { stack, db, given, socketOf } = await testStack();
const admin = await given.admin();

async function chatting() {
  const pilgrim = await given.pilgrim();
  const { id } = await pilgrim.openThread();
  const [mine, theirs] = [await socketOf(pilgrim), await socketOf(admin)];
  const emit = (socket: Socket, name: string, more?: object) => socket.emitWithAck(name, { threadId: id, ...more });
  const say = (socket: Socket, text: string, more?: object) => emit(socket, 'message:send', { text, ...more });
  return { pilgrim, id, mine, theirs, emit, say };
}

function heardBy(socket: Socket) {
  const heard: ChatMessage[] = [];
  socket.on('message:new', (message) => heard.push(message));
  return heard;
}

const inbox = async (view: 'open' | 'mine' | 'answered' | 'closed') =>
  (await admin.listInboxThreads({ view, limit: 100 })).items.map(({ id }) => id);

test('a user has one chat for each subject, however many ask for it at once', async () => {
  const { pilgrim, order } = await given.order();
  const general = await Promise.all(times(5, () => pilgrim.openThread()));
  const about = await pilgrim.openThread({ orderId: order.id });

  expect(new Set([...general, about].map(({ id }) => id)).size).toBe(2);
  expect(about).toMatchObject({ userId: pilgrim.id, open: true, assigneeId: null, order: { code: order.code } });
  expect((await admin.openThreadWithUser({ userId: pilgrim.id, orderId: order.id })).id).toBe(about.id);

  const stranger = await given.pilgrim();
  expect(await outcomeOf(stranger.openThread({ orderId: order.id }))).toBe('403 forbidden');
  expect(await outcomeOf(admin.openThreadWithUser({ userId: stranger.id, orderId: order.id }))).toBe(
    '400 invalid_request',
  );
});

test('a message reaches both sides, and nobody else can hear, read or write', async () => {
  const { pilgrim, id, mine, theirs, emit, say } = await chatting();
  const { member } = await given.member(pilgrim, { canBook: true });
  const outsider = await socketOf(member);
  const [own, team, overheard] = [heardBy(mine), heardBy(theirs), heardBy(outsider)];
  await Promise.all([emit(mine, 'thread:join'), emit(theirs, 'thread:join'), emit(outsider, 'thread:join')]);

  expect(await say(mine, '  <b>Salam</b> 🕋 ')).toMatchObject({
    ok: true,
    seq: 1,
    senderId: pilgrim.id,
    text: '<b>Salam</b> 🕋',
  });
  await expect.poll(() => [own.length, team.length]).toEqual([1, 1]);

  for (const name of clientEventNames)
    expect(await emit(outsider, name, { text: 'Hello', seq: 1 })).toMatchObject({ ok: false, code: 'forbidden' });
  expect(await outcomeOf(member.listMessages({ id }))).toBe('403 forbidden');
  expect(overheard).toEqual([]);
  expect((await pilgrim.listMessages({ id })).items).toEqual(own);
});

test("both sides writing at once get gapless numbers, each side's in its order, and paging misses none", async () => {
  const { pilgrim, id, mine, theirs, say } = await chatting();
  const texts = times(15, String);
  await Promise.all(texts.flatMap((text) => [say(mine, text), say(theirs, text)]));

  const first = await pilgrim.listMessages({ id });
  await say(theirs, 'Between two pages');
  const second = await pilgrim.listMessages({ id, cursor: first.nextCursor! });
  const history = [...first.items, ...second.items].reverse();

  expect(second.nextCursor).toBeNull();
  expect(history.map(({ seq }) => seq)).toEqual(times(30, (index) => index + 1));
  for (const side of [true, false])
    expect(history.filter(({ fromTeam }) => fromTeam === side).map(({ text }) => text)).toEqual(texts);
});

test('a message sent again under its client id, on another socket and with its file, is stored once', async () => {
  const { pilgrim, id, mine, say } = await chatting();
  const same = { clientId: randomUUID(), attachmentKey: await given.file(pilgrim) };
  const again = await socketOf(pilgrim);
  const [first, second] = await Promise.all([say(mine, 'My receipt', same), say(again, 'My receipt', same)]);

  expect(first.ok).toBe(true);
  expect(second).toEqual(first);
  expect(await admin.getThread({ id })).toMatchObject({ lastSeq: 1, unread: 1 });
});

test('each event is authorised afresh, even on a socket that was not told to drop', async () => {
  const { pilgrim, id, mine, say } = await chatting();
  await db.update(users).set({ status: 'suspended' }).where(eq(users.id, pilgrim.id));
  expect(await say(mine, 'Suspended')).toMatchObject({ ok: false, code: 'account_suspended' });
  await db.delete(sessions).where(eq(sessions.userId, pilgrim.id));
  expect(await say(mine, 'Signed out')).toMatchObject({ ok: false, code: 'unauthorized' });
  expect((await admin.listMessages({ id })).items).toEqual([]);
});

test('malformed events are refused by name, and the socket lives on', async () => {
  const { mine, say } = await chatting();
  for (const name of clientEventNames) {
    for (const junk of [[], [null], ['text'], [[1]], [{ threadId: 7 }]]) {
      mine.emit(name, ...junk);
      expect(await mine.emitWithAck(name, ...junk)).toMatchObject({ ok: false, code: 'invalid_request' });
    }
  }
  for (const text of [' \n ', '\u3164', '\u200b\u2800', 'a\0b', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)])
    expect(await say(mine, text)).toMatchObject({ code: 'invalid_request', details: { field: 'text' } });
  expect(await mine.emitWithAck('constructor', {})).toMatchObject({ code: 'not_found' });
  expect(await say(mine, 'Lost', { threadId: randomUUID() })).toMatchObject({ code: 'not_found' });
  expect(await say(mine, 'a'.padEnd(MAX_MESSAGE_LENGTH, '\u0001'))).toMatchObject({ ok: true, seq: 1 });
});

test('past its limit, an event is refused with the time to wait', async () => {
  const { mine, emit, say } = await chatting();
  await Promise.all(times(clientEvents['thread:read'].limit.times, () => emit(mine, 'thread:read', { seq: 1 })));
  expect(await emit(mine, 'thread:read', { seq: 1 })).toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: expect.any(Number) },
  });
  expect((await say(mine, 'Still here')).ok).toBe(true);
});

test('an attachment is served through its own thread only, and must be a new file of the sender', async () => {
  const { pilgrim, id, mine, theirs, say } = await chatting();
  const key = await given.file(admin);
  expect(await say(mine, '', { attachmentKey: key })).toMatchObject({ code: 'forbidden' });
  expect(await say(mine, '', { attachmentKey: (await given.document(pilgrim)).fileKey })).toMatchObject({
    details: { field: 'attachmentKey' },
  });
  expect(await say(theirs, '', { attachmentKey: key })).toMatchObject({ ok: true, attachmentType: 'image/png' });

  expect((await pilgrim.getChatAttachment({ id, key })).type).toBe('image/png');
  expect(await outcomeOf(pilgrim.getFile({ key }))).toBe('403 forbidden');
  const stranger = await given.pilgrim();
  expect(await outcomeOf(stranger.getChatAttachment({ id, key }))).toBe('403 forbidden');
  expect(await outcomeOf(stranger.getChatAttachment({ id: (await stranger.openThread()).id, key }))).toBe(
    '404 not_found',
  );
});

test('unread counts follow the read mark, which never moves back or past the last message', async () => {
  const { pilgrim, id, mine, theirs, emit, say } = await chatting();
  for (const socket of [theirs, mine, theirs, theirs]) await say(socket, 'Salam');
  expect(await pilgrim.countUnreadSupport()).toEqual({ chats: 3, tickets: 0 });

  for (const seq of [3, 1]) await emit(mine, 'thread:read', { seq });
  expect(await pilgrim.getThread({ id })).toMatchObject({ unread: 1, userReadSeq: 3, teamReadSeq: 0 });

  await emit(mine, 'thread:read', { seq: Number.MAX_SAFE_INTEGER });
  expect(await admin.getThread({ id })).toMatchObject({ unread: 1, userReadSeq: 4 });
  expect((await pilgrim.countUnreadSupport()).chats).toBe(0);
});

test('replies left unread bring one notification and one e-mail without their text, and read ones none', async () => {
  const [away, present] = [await chatting(), await chatting()];
  for (const { theirs, say } of [away, away, present]) await say(theirs, 'Your passport number is X1234567');
  await present.emit(present.mine, 'thread:read', { seq: 1 });
  await stack.advanceClock(3);
  await stack.advanceClock(3);

  expect((await away.pilgrim.listNotifications()).items).toMatchObject([{ target: '/help/chat' }]);
  expect((await present.pilgrim.listNotifications()).items).toEqual([]);
  await expect
    .poll(() => stack.inbox.list(away.pilgrim.email))
    .toMatchObject([{ text: expect.not.stringContaining('X1234567') }]);

  await away.emit(away.mine, 'thread:read', { seq: 2 });
  expect(await away.pilgrim.countUnreadNotifications()).toEqual({ unread: 0 });
});

test('the inbox puts the longest wait first, and writing again does not cost a place', async () => {
  const [early, late] = [await chatting(), await chatting()];
  expect(await inbox('open')).not.toContain(early.id);
  for (const { mine, say } of [early, late, early]) await say(mine, 'Anyone there?');
  expect((await inbox('open')).slice(-2)).toEqual([early.id, late.id]);

  await early.say(early.theirs, 'Yes');
  expect(await inbox('open')).not.toContain(early.id);
  expect([(await inbox('answered'))[0], (await inbox('mine'))[0]]).toEqual([early.id, early.id]);

  expect(await outcomeOf(admin.assignThread({ id: early.id, assigneeId: late.pilgrim.id }))).toBe(
    '400 invalid_request',
  );
  await admin.assignThread({ id: early.id, assigneeId: (await given.admin()).id });
  expect(await inbox('mine')).not.toContain(early.id);
});

test('a chat is not closed over a message that the admin has not seen, and a later one opens it again', async () => {
  const { pilgrim, id, mine, say } = await chatting();
  await say(mine, 'Thank you');
  await say(mine, 'One more thing');
  expect(await outcomeOf(admin.closeThread({ id, lastSeq: 1 }))).toBe('409 unseen_message');
  expect((await admin.closeThread({ id, lastSeq: 2 })).open).toBe(false);
  expect((await pilgrim.listThreads({ about: 'general' })).items).toMatchObject([{ id, open: false }]);

  await say(mine, 'And another');
  expect(await inbox('open')).toContain(id);
  await admin.closeThread({ id });
  expect(await pilgrim.openThread()).toMatchObject({ id, open: true, lastSeq: 3 });
});
