import { asc, eq } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { ticketReplies, tickets } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, readPage } from '../../http/paging';
import type { Services } from '../../services';
import { inInbox, partyTo, userAndOrder, withUnread, type Selection } from './conversations';

export async function getTicket(
  { db }: Services,
  viewer: Viewer,
  { id }: { id: string },
): Promise<Answer<'getTicket'>> {
  const rows = await db.query.tickets.findMany({
    where: eq(tickets.id, id),
    with: { ...userAndOrder, replies: { orderBy: asc(ticketReplies.seq) } },
  });
  return withUnread(viewer, partyTo(viewer, rows));
}

async function readTickets(
  { db }: Services,
  viewer: Viewer,
  selection: Selection,
  page: PageQuery,
): Promise<Answer<'listTickets'>> {
  const listed = await readPage(
    (window) => db.query.tickets.findMany({ ...window, with: userAndOrder }),
    { ...selection, by: [tickets.since, tickets.id] },
    page,
  );
  return mapPage(listed, (row) => withUnread(viewer, row));
}

export function listTickets(services: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listTickets'>> {
  return readTickets(services, viewer, { where: eq(tickets.userId, viewer.id) }, page);
}

export function listInboxTickets(
  services: Services,
  admin: Viewer,
  { view, ...page }: Parsed<'listInboxTickets'>,
): Promise<Answer<'listInboxTickets'>> {
  return readTickets(services, admin, inInbox(tickets, admin, view), page);
}
