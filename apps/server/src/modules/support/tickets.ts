import { and, eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { onlyRow, ticketReplies, tickets } from '@sesafar/database';
import { HOUR_MS, MAX_TICKET_REPLIES, MAX_WAITING_TICKETS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { countUse, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct, type Deed } from '../audit/record-act';
import { markTargetSeen } from '../notifications/inbox';
import { notify, type Notice } from '../notifications/notify';
import { lockUser } from '../people/users';
import { afterWriting, answers, markAllSidesStale, partyTo, permitAsking, takeAttachment } from './conversations';
import { assignLanes } from './lanes';
import { getTicket } from './read-tickets';
import { checkAssignee } from './team';

type Ticket = Answer<'getTicket'>;
type TicketRow = typeof tickets.$inferSelect;

const NEW_TICKETS: RateLimit = { name: 'tickets', times: 30, perMs: HOUR_MS };
const deedOn = ({ id, userId, subject }: TicketRow): Deed => ({ subjectId: id, aboutId: userId, label: subject });

const toItsUser = ({ id, userId }: TicketRow): Omit<Notice, 'text'> => ({
  userIds: [userId],
  target: `/help/tickets/${id}`,
});

async function lockTicket(tx: Transaction, viewer: Viewer, id: string): Promise<TicketRow> {
  return partyTo(tx, viewer, await tx.select().from(tickets).where(eq(tickets.id, id)).for('no key update'));
}

async function changeTicket(
  tx: Transaction,
  ticket: TicketRow,
  changes: Partial<Omit<TicketRow, 'number'>>,
): Promise<void> {
  await tx.update(tickets).set(changes).where(eq(tickets.id, ticket.id));
  await markAllSidesStale(tx, ticket, 'tickets');
}

export async function openTicket(services: Services, viewer: Viewer, details: Parsed<'openTicket'>): Promise<Ticket> {
  await permitAsking(services, viewer, details.orderId);
  const { id } = await services.transactOnce(async (tx) => {
    await lockUser(tx, viewer.id);
    await countUse(tx, NEW_TICKETS, viewer.id);
    if (
      (await tx.$count(tickets, and(eq(tickets.userId, viewer.id), eq(tickets.state, 'open')))) >= MAX_WAITING_TICKETS
    )
      throw new Refusal('too_many_tickets', { limit: MAX_WAITING_TICKETS });
    const attachment = await takeAttachment(tx, viewer, 'ticket', details.attachmentKey);
    const ticket = onlyRow(
      await tx
        .insert(tickets)
        .values({ ...details, ...attachment, userId: viewer.id, teamUnread: 1, since: tx.now, createdAt: tx.now })
        .returning(),
    );
    await assignLanes(tx, tickets, eq(tickets.id, ticket.id));
    await markAllSidesStale(tx, ticket, 'tickets');
    return ticket;
  });
  return getTicket(services, viewer, { id });
}

export async function replyToTicket(
  services: Services,
  sender: Viewer,
  { id, text, attachmentKey }: Parsed<'replyToTicket'>,
): Promise<Ticket> {
  await services.transactOnce(async (tx) => {
    const ticket = await lockTicket(tx, sender, id);
    if (ticket.replyCount >= MAX_TICKET_REPLIES) throw new Refusal('limit_reached', { limit: MAX_TICKET_REPLIES });
    const [seq, fromTeam] = [ticket.replyCount + 1, answers(sender, ticket)];
    const attachment = await takeAttachment(tx, sender, 'ticket', attachmentKey);
    await tx
      .insert(ticketReplies)
      .values({ ticketId: id, seq, fromTeam, text, ...attachment, senderId: sender.id, sentAt: tx.now });
    await changeTicket(tx, ticket, { ...afterWriting(ticket, sender, tx.now), replyCount: seq });
    await assignLanes(tx, tickets, eq(tickets.id, id));
    if (fromTeam && ticket.userUnread === 0)
      notify(tx, {
        ...toItsUser(ticket),
        text: ({ support }) => support.ticketReply(ticket.number),
        urgent: true,
      });
    await recordAct(tx, sender, 'replyToTicket', deedOn(ticket));
  });
  return getTicket(services, sender, { id });
}

export function markTicketRead(
  { transact }: Services,
  reader: Viewer,
  { id }: Parsed<'markTicketRead'>,
): Promise<void> {
  return transact(async (tx) => {
    const ticket = await lockTicket(tx, reader, id);
    const side = answers(reader, ticket) ? 'teamUnread' : 'userUnread';
    if (ticket[side] > 0) await changeTicket(tx, ticket, { [side]: 0 });
    await markTargetSeen(tx, reader.id, toItsUser(ticket).target);
  });
}

export async function closeTicket(
  services: Services,
  viewer: Viewer,
  { id, replyCount = Infinity }: Parsed<'closeTicket'>,
): Promise<Ticket> {
  await services.transact(async (tx) => {
    const ticket = await lockTicket(tx, viewer, id);
    if (ticket.state === 'closed') return;
    if (ticket.replyCount > replyCount) throw new Refusal('unseen_message');
    await changeTicket(tx, ticket, { state: 'closed', since: tx.now });
    if (answers(viewer, ticket))
      notify(tx, { ...toItsUser(ticket), text: ({ support }) => support.ticketClosed(ticket.number) });
    await recordAct(tx, viewer, 'closeTicket', deedOn(ticket));
  });
  return getTicket(services, viewer, { id });
}

export async function assignTicket(
  services: Services,
  admin: Viewer,
  { id, assigneeId }: Parsed<'assignTicket'>,
): Promise<Ticket> {
  await services.transact(async (tx) => {
    await checkAssignee(tx, assigneeId);
    const ticket = await lockTicket(tx, admin, id);
    if (ticket.assigneeId === assigneeId) return;
    await changeTicket(tx, ticket, { assigneeId });
    await recordAct(tx, admin, 'assignTicket', deedOn(ticket));
  });
  return getTicket(services, admin, { id });
}
