import { asc, eq } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { ticketReplies, tickets } from '@sesafar/database';
import { type Answer, type Download, type Viewer } from '../../http/handler';
import { mapPage, readPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import { downloadFile } from '../files/download-file';
import { answers, asSeenBy, partyTo, userAndOrder } from './conversations';
import { inInbox, isFoundBy, latestFirst, onlyThePage, type Selection } from './inboxes';

export async function getTicket(
  { db }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<Answer<'getTicket'>> {
  const rows = await db.query.tickets.findMany({
    where: eq(tickets.id, id),
    with: { ...userAndOrder, replies: { orderBy: asc(ticketReplies.seq) } },
  });
  return asSeenBy(viewer, await partyTo(db, viewer, rows));
}

export async function getTicketAttachment(
  services: Services,
  viewer: Viewer,
  { id, key }: Parsed<'getTicketAttachment'>,
): Promise<Download> {
  const ticket = await getTicket(services, viewer, { id });
  const written = [{ ...ticket, fromTeam: false }, ...ticket.replies];
  const { fromTeam } = found(written.filter(({ attachmentKey }) => attachmentKey === key));
  if (answers(viewer, ticket) && !fromTeam)
    await recordRead(services, viewer, 'getTicketAttachment', { subjectId: key, aboutId: ticket.userId });
  return downloadFile(services, key);
}

async function readTickets(
  { db }: Services,
  viewer: Viewer,
  selection: Selection,
  page: PageQuery,
): Promise<Answer<'listTickets'>> {
  const listed = await readPage(
    (window) => db.query.tickets.findMany({ ...onlyThePage(db, tickets, window), with: userAndOrder }),
    selection,
    page,
  );
  return mapPage(listed, (row) => asSeenBy(viewer, row));
}

export function listTickets(services: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listTickets'>> {
  return readTickets(services, viewer, latestFirst(tickets, eq(tickets.userId, viewer.id)), page);
}

export function listInboxTickets(
  services: Services,
  admin: Viewer,
  { view, q, ...page }: Parsed<'listInboxTickets'>,
): Promise<Answer<'listInboxTickets'>> {
  const selection = q ? latestFirst(tickets, isFoundBy(tickets, admin, q)) : inInbox(tickets, admin, view);
  return readTickets(services, admin, selection, page);
}
