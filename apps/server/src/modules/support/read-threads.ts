import { and, eq, gt, isNotNull, isNull, notInArray, sql, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { chatThreads, orderEvents, orders, type chatMessages, type Database } from '@sesafar/database';
import { inTouchSince, type ChatParty } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { mapPage, readPage, type PageWindow } from '../../http/paging';
import { findById, permit } from '../../http/records';
import type { Services } from '../../services';
import { requireRelation } from '../orders/audience';
import { asSeenBy, partyTo, userAndOrder } from './conversations';
import { inInbox, isFoundBy, latestFirst, onlyThePage, type Selection } from './inboxes';

export type ThreadRow = typeof chatThreads.$inferSelect;
export type MessageRow = typeof chatMessages.$inferSelect;
type Thread = Answer<'getThread'>;
type Threads = Answer<'listThreads'>;

const timeline = {
  columns: { status: true, at: true },
  where: isNotNull(orderEvents.status),
  orderBy: orderEvents.seq,
} as const;

const findThreads = (db: Database, which: Partial<PageWindow>) =>
  db.query.chatThreads.findMany({
    ...which,
    with: {
      user: userAndOrder.user,
      order: { ...userAndOrder.order, with: { events: timeline } },
      partner: { columns: { companyName: true } },
      lastMessage: true,
    },
  });

/** What is left of a message that was removed. */
export const blanked = <Row extends MessageRow>(message: Row): Row =>
  message.removed ? { ...message, text: '', attachmentKey: null, attachmentType: null } : message;

function present(viewer: Viewer, now: Date, row: Awaited<ReturnType<typeof findThreads>>[number]): Thread {
  const { user, order, partner, lastMessage } = row;
  const state = partner && order && !inTouchSince('paid', order.events, now) ? 'closed' : row.state;
  const isPartner = viewer.role !== 'admin' && viewer.id !== user.id;
  return {
    ...asSeenBy(viewer, row),
    with: partner ? 'partner' : 'team',
    partnerName: partner?.companyName ?? null,
    // A partner has the phone number from the order, once it has confirmed that.
    user: isPartner ? { ...user, email: null, phone: null } : user,
    state,
    open: state !== 'closed',
    lastMessage: lastMessage && blanked(lastMessage),
  };
}

export async function getThread({ db, clock }: Services, viewer: Viewer, { id }: { id: string }): Promise<Thread> {
  const row = await partyTo(db, viewer, await findThreads(db, { where: eq(chatThreads.id, id) }));
  return present(viewer, clock.now(), row);
}

async function readThreads(
  { db, clock }: Services,
  viewer: Viewer,
  selection: Selection,
  page: PageQuery,
): Promise<Threads> {
  const threads = await readPage((window) => findThreads(db, onlyThePage(db, chatThreads, window)), selection, page);
  return mapPage(threads, (row) => present(viewer, clock.now(), row));
}

const holdsMessage = gt(chatThreads.lastSeq, 0);
const isWith = (party: ChatParty): SQL => (party === 'team' ? isNull : isNotNull)(chatThreads.partnerId);
const isAbout = (about: string): SQL =>
  about === 'general' ? isNull(chatThreads.orderId) : eq(chatThreads.orderId, about);

/** Whose chat with an order's partner the viewer would be looking for. */
async function pilgrimFor(db: Database, viewer: Viewer, orderId: string): Promise<string> {
  const order = await findById(db, orders, orderId);
  const relation = await requireRelation(db, viewer, order);
  return relation === 'partner' || relation === 'admin' ? order.userId : viewer.id;
}

export async function listThreads(
  services: Services,
  viewer: Viewer,
  { about, with: party = about ? 'team' : undefined, ...page }: Parsed<'listThreads'>,
): Promise<Threads> {
  const onOrder = party === 'partner' && about && about !== 'general';
  const theirs = eq(chatThreads.userId, onOrder ? await pilgrimFor(services.db, viewer, about) : viewer.id);
  const selection = latestFirst(chatThreads, theirs, about ? isAbout(about) : holdsMessage, party && isWith(party));
  return readThreads(services, viewer, selection, page);
}

export function listInboxThreads(
  services: Services,
  admin: Viewer,
  { view, q, ...page }: Parsed<'listInboxThreads'>,
): Promise<Threads> {
  if (q)
    return readThreads(services, admin, latestFirst(chatThreads, holdsMessage, isFoundBy(chatThreads, admin, q)), page);
  const selection =
    view === 'partners' ? latestFirst(chatThreads, holdsMessage, isWith('partner')) : inInbox(chatThreads, admin, view);
  return readThreads(services, admin, selection, page);
}

function isAnsweredBy({ partnerId, ownOrderIds = [] }: Viewer): SQL | undefined {
  permit(partnerId);
  return and(eq(chatThreads.partnerId, partnerId), notInArray(chatThreads.orderId, ownOrderIds));
}

export function listPartnerThreads(
  services: Services,
  partner: Viewer,
  { waiting, q, ...page }: Parsed<'listPartnerThreads'>,
): Promise<Threads> {
  const selection = latestFirst(
    chatThreads,
    isAnsweredBy(partner),
    waiting ? eq(chatThreads.state, 'open') : holdsMessage,
    q ? isFoundBy(chatThreads, partner, q) : undefined,
  );
  return readThreads(services, partner, selection, page);
}

export async function countUnreadPartnerThreads({ db }: Services, partner: Viewer): Promise<{ unread: number }> {
  return { unread: await db.$count(chatThreads, and(isAnsweredBy(partner), sql`team_unread > 0`)) };
}
