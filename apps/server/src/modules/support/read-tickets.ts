import { asc, eq } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { ticketReplies, tickets } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import type { Services } from '../../services';
import {
  inboxListing,
  pageWindow,
  partyTo,
  toConversationPage,
  userAndOrder,
  withUnread,
  type Listing,
} from './conversations';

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

async function readPage(
  { db }: Services,
  viewer: Viewer,
  listing: Listing,
  page: PageQuery,
): Promise<Answer<'listTickets'>> {
  const rows = await db.query.tickets.findMany({ ...pageWindow(tickets, listing, page), with: userAndOrder });
  return toConversationPage(
    rows.map((row) => withUnread(viewer, row)),
    page,
  );
}

export function listTickets(services: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listTickets'>> {
  return readPage(services, viewer, { where: eq(tickets.userId, viewer.id) }, page);
}

export function listInboxTickets(
  services: Services,
  admin: Viewer,
  { view, ...page }: Parsed<'listInboxTickets'>,
): Promise<Answer<'listInboxTickets'>> {
  return readPage(services, admin, inboxListing(tickets, admin, view), page);
}
