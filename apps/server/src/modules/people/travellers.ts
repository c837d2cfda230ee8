import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { Refusal, type PageQuery, type Parsed } from '@sesafar/contract';
import { onlyRow, travellers } from '@sesafar/database';
import { MAX_TRAVELLERS_IN_CARE } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { findById, found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { lockUser } from './users';

export type TravellerRow = typeof travellers.$inferSelect;

export const keptBy = (userId: string): SQL | undefined =>
  and(eq(travellers.userId, userId), isNull(travellers.removedAt));

export function listTravellers({ db }: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listTravellers'>> {
  const theirs = { by: [travellers.id], where: keptBy(viewer.id), oldestFirst: true };
  return selectPage(db.select().from(travellers), theirs, page);
}

export async function addTraveller(
  { db, transactOnce }: Services,
  viewer: Viewer,
  details: Parsed<'addTraveller'>,
): Promise<TravellerRow> {
  const { id } = await transactOnce(async (tx) => {
    await lockUser(tx, viewer.id);
    // The count includes the user's own traveller.
    if ((await tx.$count(travellers, keptBy(viewer.id))) > MAX_TRAVELLERS_IN_CARE)
      throw new Refusal('limit_reached', { limit: MAX_TRAVELLERS_IN_CARE });
    return onlyRow(
      await tx
        .insert(travellers)
        .values({ ...details, userId: viewer.id })
        .returning(),
    );
  });
  return findById(db, travellers, id);
}

/** Makes a change to a traveller's documents and a checkout for them take turns. */
export async function lockTraveller(tx: Transaction, id: string): Promise<TravellerRow> {
  return found(
    await tx
      .select()
      .from(travellers)
      .where(and(eq(travellers.id, id), isNull(travellers.removedAt)))
      .for('no key update'),
  );
}
