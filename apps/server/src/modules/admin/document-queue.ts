import { and, eq, getTableColumns, inArray, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { id as recordId, type Parsed, type QueuedDocument } from '@sesafar/contract';
import { documents, hasWords, travellers, users, type Database } from '@sesafar/database';
import { dayInRiyadh, tabStatuses } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { readCursor, selectPage, toPage } from '../../http/paging';
import { markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import { matchAccounts, passportHolders } from './accounts';
import { contactOf } from './contact';

export const awaitsChecking = eq(documents.state, 'uploaded');

const place = sql`coalesce(${documents.departsOn}, 'infinity')`;
const placeKey = z.tuple([z.iso.date().startsWith('2').nullable(), recordId]);

/** The traveller's packages, and their other orders that ask for this document. */
const fromItsOrders = (now: Date): SQL => sql`
  from order_travellers join orders on orders.id = order_id
  where order_travellers.traveller_id = documents.traveller_id and order_travellers.state = 'going'
    and orders.status in ${tabStatuses.active} and end_date >= ${dayInRiyadh(now)}
    and (category = 'package' or documents.type = any(required_docs || later_docs))`;

/** Of the traveller with this name or passport number, or of anyone on the account that matches. */
async function matchDocuments(db: Database, typed: string): Promise<SQL> {
  const holderIds = (await passportHolders(db, typed)).map(({ travellerId }) => travellerId);
  if (holderIds.length > 0) return inArray(documents.travellerId, holderIds);
  return sql`${documents.travellerId} in (
    select id from ${travellers} where ${hasWords(travellers.name, typed)}
    union select id from ${travellers} where user_id in (select id from ${users} where ${await matchAccounts(db, typed)}))`;
}

export async function listQueuedDocuments(
  { db, clock }: Services,
  _admin: Viewer,
  { cursor, limit, state, q }: Parsed<'listQueuedDocuments'>,
): Promise<Answer<'listQueuedDocuments'>> {
  const where = and(eq(documents.state, state), q ? await matchDocuments(db, q) : undefined);
  const selection = db
    .select({
      ...getTableColumns(documents),
      owner: { ...contactOf(users), language: users.language },
      traveller: travellers,
      trip: sql<QueuedDocument['trip']>`(
        select json_build_object('startDate', min(start_date), 'endDate', max(end_date))
        ${fromItsOrders(clock.now())} having count(*) > 0)`,
    })
    .from(documents)
    .innerJoin(travellers, eq(travellers.id, documents.travellerId))
    .innerJoin(users, eq(users.id, documents.userId));
  if (state !== 'uploaded') return selectPage(selection, { by: [documents.id], where }, { cursor, limit });

  const last = readCursor(cursor, placeKey);
  const rows = await selection
    .where(and(where, last && sql`(${place}, ${documents.id}) > (${last[0] ?? 'infinity'}, ${last[1]})`))
    .orderBy(place, documents.id)
    .limit(limit + 1);
  return toPage(rows, limit, ({ departsOn, id }) => [departsOn, id]);
}

/** Puts the queue in order of departure. A job does it so that checkout need not. */
export async function rankDocuments(services: Services): Promise<void> {
  const departure = sql`(select min(start_date) ${fromItsOrders(services.clock.now())})`;
  const { rowCount } = await services.db.execute(sql`
    update documents set departs_on = ${departure} where id = any(array(
      select id from documents where ${awaitsChecking} and departs_on is distinct from ${departure}
      for no key update skip locked))`);
  if (rowCount) markStaleForAdmins(services, 'documents');
}
