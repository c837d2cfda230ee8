import { and, eq, getTableColumns, gt, gte, inArray, sql } from 'drizzle-orm';
import { type Broadcast, type PageQuery, type Parsed } from '@sesafar/contract';
import { broadcasts, hasWords, offerings, onlyRow, partners, slots, users, type Database } from '@sesafar/database';
import { dayInRiyadh } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
import { inAudience, tripCategories } from './audience';

function selectBroadcasts(db: Database) {
  const departure = sql<Broadcast['departure']>`(
    select json_build_object('title', offerings.title, 'startDate', start_date)
    from slots join offerings on offerings.id = offering_id where slots.id = broadcasts.slot_id)`;
  return db
    .select({ ...getTableColumns(broadcasts), authorName: users.name, departure })
    .from(broadcasts)
    .innerJoin(users, eq(users.id, broadcasts.authorId));
}

export function listBroadcasts({ db }: Services, _admin: Viewer, page: PageQuery): Promise<Answer<'listBroadcasts'>> {
  return selectPage(selectBroadcasts(db), { by: [broadcasts.id] }, page);
}

export function listBookedDepartures(
  { db, clock }: Services,
  _admin: Viewer,
  { q, ...page }: Parsed<'listBookedDepartures'>,
): Promise<Answer<'listBookedDepartures'>> {
  const { id, startDate, endDate } = slots;
  const selection = db
    .select({ id, startDate, endDate, title: offerings.title, partnerName: partners.companyName })
    .from(slots)
    .innerJoin(offerings, eq(offerings.id, slots.offeringId))
    .innerJoin(partners, eq(partners.id, offerings.partnerId));
  const where = and(
    eq(offerings.daily, false),
    inArray(offerings.category, tripCategories),
    gt(slots.booked, 0),
    gte(endDate, dayInRiyadh(clock.now())),
    q ? hasWords(sql`${offerings.title} || ' ' || ${partners.companyName}`, q) : undefined,
  );
  return selectPage(selection, { by: [startDate, id], where, oldestFirst: true }, page);
}

export async function countAudience(
  { db, clock }: Services,
  _admin: Viewer,
  audience: Parsed<'countAudience'>,
): Promise<Answer<'countAudience'>> {
  return { recipientCount: await db.$count(users, inAudience(audience, clock.now())) };
}

/** Only records the broadcast. The recurring job sends it. */
export async function sendBroadcast(
  services: Services,
  admin: Viewer,
  details: Parsed<'sendBroadcast'>,
): Promise<Answer<'sendBroadcast'>> {
  if (details.slotId) await findById(services.db, slots, details.slotId);
  const counted = await countAudience(services, admin, details);
  const { id } = await services.transactOnce(async (tx) => {
    const broadcast = onlyRow(
      await tx
        .insert(broadcasts)
        .values({ ...details, ...counted, authorId: admin.id, createdAt: tx.now })
        .returning(),
    );
    await recordAct(tx, admin, 'sendBroadcast', { subjectId: broadcast.id, label: broadcast.title });
    return broadcast;
  });
  return found(await selectBroadcasts(services.db).where(eq(broadcasts.id, id)));
}
