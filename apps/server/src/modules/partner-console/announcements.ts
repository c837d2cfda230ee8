import { eq, sql } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { announcements, onlyRow, orders, type Database } from '@sesafar/database';
import { DAY_MS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { findById, found } from '../../http/records';
import { countUse, type RateLimit } from '../../rate-limit';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { followersOf } from '../family/ties';
import { notify, type Notice } from '../notifications/notify';
import { orderPage } from '../orders/pages';
import { requireReader } from '../orders/audience';
import { companyNameOf } from './company';
import { findOwnDeparture, isOnDeparture, isUnderWay } from './departures';

// Each one is also an e-mail or an SMS to everyone on the departure.
const ANNOUNCEMENTS: RateLimit = { name: 'announcements', times: 10, perMs: DAY_MS };

/** Each pilgrim, and each linked family member who booked or travels, once, with an order that they can open. */
async function findReaders(db: Database, slotId: string): Promise<{ userId: string; id: string }[]> {
  const { rows } = await db.execute<{ userId: string; id: string }>(sql`
    select distinct on (reader) reader as "userId", orders.id from ${orders}, lateral (
      select orders.user_id as reader
      union all
      select member_id from (${followersOf(sql`orders.user_id`)}) as followers
      where member_id = booker_id or member_id in (select traveller_id from order_travellers where order_id = orders.id)
    ) as readers where ${isOnDeparture(slotId)}`);
  return rows;
}

export async function sendAnnouncement(
  services: Services,
  partner: Viewer,
  { id, text }: Parsed<'sendAnnouncement'>,
): Promise<Answer<'sendAnnouncement'>> {
  const { title } = await findOwnDeparture(services, partner, id);
  const sent = await services.transactOnce(async (tx) => {
    await countUse(tx, ANNOUNCEMENTS, id);
    const companyName = await companyNameOf(tx, partner);
    const readers = await findReaders(tx, id);
    const notices = readers.map((reader): Notice => ({
      userIds: [reader.userId],
      target: orderPage(reader),
      urgent: true,
      text: ({ partnerConsole }) => partnerConsole.announcement(companyName, title, text),
    }));
    notify(tx, ...notices);
    markStale(
      tx,
      readers.map(({ userId }) => userId),
      'announcements',
    );
    return onlyRow(
      await tx
        .insert(announcements)
        .values({ slotId: id, text, recipients: readers.length, createdAt: tx.now })
        .returning(),
    );
  });
  return findById(services.db, announcements, sent.id);
}

function readAnnouncements(db: Database, slotId: string, page: PageQuery): Promise<Answer<'listAnnouncements'>> {
  const where = eq(announcements.slotId, slotId);
  return selectPage(db.select().from(announcements), { by: [announcements.id], where }, page);
}

export async function listAnnouncements(
  services: Services,
  partner: Viewer,
  { id, ...page }: Parsed<'listAnnouncements'>,
): Promise<Answer<'listAnnouncements'>> {
  await findOwnDeparture(services, partner, id);
  return readAnnouncements(services.db, id, page);
}

export async function listOrderAnnouncements(
  { db }: Services,
  viewer: Viewer,
  { id, ...page }: Parsed<'listOrderAnnouncements'>,
): Promise<Answer<'listOrderAnnouncements'>> {
  const { order, underWay } = found(
    await db.select({ order: orders, underWay: isUnderWay }).from(orders).where(eq(orders.id, id)),
  );
  await requireReader(db, viewer, order);
  // Otherwise anyone could read where a group meets by holding a seat.
  return underWay ? readAnnouncements(db, order.slotId, page) : { items: [], nextCursor: null };
}
