import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  ANSWER_HOURS,
  CODE_MINUTES,
  CODE_RESEND_SECONDS,
  faqTopics,
  HOLD_MINUTES,
  INVITATION_DAYS,
  MAX_WAITING_TICKETS,
  PASSPORT_VALID_MONTHS,
} from '@sesafar/rules';
import { createFaqSearch } from '../../apps/mobile/lib/support/faq-search';
import { readSupportQueues } from '../../apps/server/src/modules/support/queues';
import { outcomeOf, tally, testStack, times } from './test-stack';

const { stack, db, given, guest } = await testStack();
const admin = await given.admin();
const firstFaq = (await guest.listFaq()).items;
const question = { subject: 'Rooms side by side', body: 'Can our two rooms be next to each other?' };

test('a ticket goes from open to answered to closed, and a reply opens it again', async () => {
  const pilgrim = await given.pilgrim();
  const { id, state, createdAt } = await pilgrim.openTicket(question);
  expect(state).toBe('open');
  expect((await readSupportQueues(db)).tickets).toEqual({ count: 1, oldestAt: new Date(createdAt) });

  expect(await admin.replyToTicket({ id, text: 'Yes' })).toMatchObject({ state: 'answered', assigneeId: admin.id });
  expect((await pilgrim.listNotifications()).items).toMatchObject([{ target: `/help/tickets/${id}` }]);
  await expect.poll(() => stack.inbox.list(pilgrim.email)).toHaveLength(1);
  expect((await pilgrim.countUnreadSupport()).tickets).toBe(1);
  await pilgrim.markTicketRead({ id });
  expect((await pilgrim.countUnreadSupport()).tickets).toBe(0);
  expect(await pilgrim.countUnreadNotifications()).toEqual({ unread: 0 });

  expect((await pilgrim.closeTicket({ id })).state).toBe('closed');
  expect(await pilgrim.replyToTicket({ id, text: 'In Madinah too?' })).toMatchObject({
    state: 'open',
    replies: [{ fromTeam: true }, { fromTeam: false }],
  });
  expect(await outcomeOf(admin.closeTicket({ id, replyCount: 1 }))).toBe('409 unseen_message');
});

test("family and the order's partner cannot touch a ticket, nor a stranger ask about the order", async () => {
  const { pilgrim, partner, order } = await given.paidOrder();
  const { id } = await pilgrim.openTicket({ ...question, orderId: order.id });
  for (const other of [(await given.member(pilgrim)).member, partner]) {
    const calls = [
      other.getTicket({ id }),
      other.replyToTicket({ id, text: 'Hello' }),
      other.markTicketRead({ id }),
      other.closeTicket({ id }),
    ];
    expect(await tally(calls)).toEqual({ '403 forbidden': 4 });
    expect((await other.listTickets()).items).toEqual([]);
  }
  expect(await outcomeOf((await given.pilgrim()).openTicket({ ...question, orderId: order.id }))).toBe('403 forbidden');
});

test('a ticket or a reply that is retried under its key is stored once', async () => {
  const pilgrim = await given.pilgrim();
  const key = { idempotencyKey: randomUUID() };
  const [first] = await Promise.all(times(2, () => pilgrim.openTicket(question, key)));
  await Promise.all(times(2, () => pilgrim.replyToTicket({ id: first!.id, text: 'Please' }, key)));
  expect((await pilgrim.listTickets()).items).toMatchObject([{ replyCount: 1 }]);
});

test('one user cannot flood the queue, and paging either way gives each ticket once', async () => {
  const pilgrim = await given.pilgrim();
  expect(await tally(times(MAX_WAITING_TICKETS + 2, () => pilgrim.openTicket(question)))).toEqual({
    ok: MAX_WAITING_TICKETS,
    '409 too_many_tickets': 2,
  });

  for (const list of [pilgrim.listTickets, admin.listInboxTickets]) {
    const first = await list({ limit: 4 });
    const rest = await list({ cursor: first.nextCursor! });
    expect([...first.items, ...rest.items]).toEqual((await list()).items);
  }
});

test('a fresh database has answers on every topic, with the figures that the rules use', () => {
  expect(new Set(firstFaq.map(({ topic }) => topic))).toEqual(new Set(faqTopics));
  const figures = [
    [HOLD_MINUTES, 'minutes', 'menit'],
    [ANSWER_HOURS, 'hours', 'jam'],
    [PASSPORT_VALID_MONTHS, 'months', 'bulan'],
    [INVITATION_DAYS, 'days', 'hari'],
    [CODE_MINUTES, 'minutes', 'menit'],
    [CODE_RESEND_SECONDS, 'seconds', 'detik'],
  ];
  for (const [figure, en, id] of figures)
    expect(firstFaq.map(({ answer }) => answer)).toContainEqual({
      en: expect.stringContaining(` ${figure} ${en}`),
      id: expect.stringContaining(` ${figure} ${id}`),
    });
});

test.each([
  ['REFUND', 'Where does my refund go, and when?'],
  ['masa berlaku pasport', 'How long must my passport be valid?'],
  ['bisa cicil?', 'Can I pay a deposit or in instalments?'],
  ['otp', 'My sign-in code has not arrived. What can I do?'],
  ['vouc', 'Where is my voucher?'],
  ['sudah bayar tapi belum masuk', 'I have paid, but my order still awaits payment. What now?'],
  ['how do I cancel my order', 'Can I cancel an order?'],
  ['hapus akun', 'How do I download my data or delete my account?'],
  ['zzzz (*', undefined],
])('searching the FAQ for "%s" finds "%s" first', (typed, best) => {
  expect(createFaqSearch(firstFaq)(typed)[0]?.question.en).toBe(best);
});

test('an admin adds, rewrites, moves and deletes a question, always in both languages', async () => {
  const details = {
    topic: 'family',
    question: { id: 'Anak?', en: 'Children?' },
    answer: { id: 'Boleh.', en: 'Yes.' },
  } as const;
  const family = async () =>
    (await guest.listFaq()).items.filter(({ topic }) => topic === 'family').map((entry) => entry.question.en);
  const [first, second] = await family();
  expect(await outcomeOf(admin.addFaqEntry({ ...details, answer: { id: 'Boleh.', en: ' ' } }))).toBe(
    '400 invalid_request',
  );

  const { id } = await admin.addFaqEntry(details);
  await admin.updateFaqEntry({ ...details, id, question: { id: 'Bayi?', en: 'Infants?' } });
  await admin.raiseFaqEntry({ id });
  expect(await family()).toEqual([first, 'Infants?', second]);
  await Promise.all(times(3, () => admin.raiseFaqEntry({ id })));
  expect(await family()).toEqual(['Infants?', first, second]);
  await admin.deleteFaqEntry({ id });
  expect(await family()).toEqual([first, second]);
});
