import { and, eq, sql } from 'drizzle-orm';
import { Refusal, type PageQuery, type Parsed } from '@sesafar/contract';
import { onlyRow, savedOfferings, sqlStatement } from '@sesafar/database';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import type { Services } from '../../services';
import { lockUser } from '../people/users';
import { cardsOf, parseCards, withShownSlots, type Cards } from './cards';
import { findShownOffering } from './read-offering';

// One page holds them all, so the app can draw every heart from one request.
const MAX_SAVED = MAX_PAGE_SIZE;

const selectCards = sqlStatement<{ ids: string[]; now: Date }, Cards>(({ ids, now }) => {
  const saved = sql`(select * from unnest(${ids}::uuid[]) with ordinality as saved(offering_id, place))`;
  return sql`select ${cardsOf({ now })} from ${withShownSlots(saved, { now })} listings`;
});

export async function listSavedOfferings(
  { db, clock }: Services,
  viewer: Viewer,
  page: PageQuery,
): Promise<Answer<'listSavedOfferings'>> {
  const theirs = { by: [savedOfferings.id], where: eq(savedOfferings.userId, viewer.id) };
  const { items, nextCursor } = await selectPage(db.select().from(savedOfferings), theirs, page);
  const cards = onlyRow(await selectCards(db, { ids: items.map((row) => row.offeringId), now: clock.now() }));
  return { items: parseCards(cards), nextCursor };
}

export function saveOffering({ transact }: Services, viewer: Viewer, { id }: Parsed<'saveOffering'>): Promise<void> {
  return transact(async (tx) => {
    await findShownOffering(tx, id);
    await lockUser(tx, viewer.id);
    await tx.insert(savedOfferings).values({ userId: viewer.id, offeringId: id }).onConflictDoNothing();
    if ((await tx.$count(savedOfferings, eq(savedOfferings.userId, viewer.id))) > MAX_SAVED) {
      throw new Refusal('limit_reached', { limit: MAX_SAVED });
    }
  });
}

export async function unsaveOffering(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'unsaveOffering'>,
): Promise<void> {
  await services.db
    .delete(savedOfferings)
    .where(and(eq(savedOfferings.userId, viewer.id), eq(savedOfferings.offeringId, id)));
}
