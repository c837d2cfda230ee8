import { and, count, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { Refusal, type PageQuery, type Parsed } from '@sesafar/contract';
import { offerings, onlyRow, reviews, users, type Database } from '@sesafar/database';
import { publicSignature } from '@sesafar/rules';
import type { Answer, Caller } from '../../http/handler';
import { mapPage, selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { changeOffering } from './edit-offering';
import { lockOffering } from './lock-offering';
import { findShownOffering } from './read-offering';

type NewReview = Pick<typeof reviews.$inferInsert, 'orderId' | 'offeringId' | 'userId' | 'stars' | 'text'>;

const STARS = [1, 2, 3, 4, 5];

const shown = (which: SQL): SQL | undefined => and(which, not(reviews.hidden));

/** The mean is rounded as cards show it, so that a card that says 4.5 passes the filter "4.5+". */
export async function rate(db: Database, which: SQL): Promise<{ rating: number; reviewCount: number }> {
  const rating = sql`coalesce(round(avg(${reviews.stars}), 1), 0)`.mapWith(Number);
  return onlyRow(await db.select({ rating, reviewCount: count() }).from(reviews).where(shown(which)));
}

async function rateAnew(tx: Transaction, offeringId: string): Promise<void> {
  await changeOffering(tx, offeringId, await rate(tx, eq(reviews.offeringId, offeringId)));
}

/** The caller checks that the order is completed and the user's own. A second review of it is `already_decided`. */
export async function addReview(tx: Transaction, review: NewReview): Promise<void> {
  const { partnerId } = await lockOffering(tx, review.offeringId);
  const added = await tx
    .insert(reviews)
    .values({ ...review, partnerId, createdAt: tx.now })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) throw new Refusal('already_decided');
  await rateAnew(tx, review.offeringId);
}

/** A hidden review is neither listed nor counted in a rating. Gives whether this changed it. */
export async function setReviewHidden(tx: Transaction, id: string, hidden: boolean): Promise<boolean> {
  const { offeringId } = found(await tx.select().from(reviews).where(eq(reviews.id, id)));
  await lockOffering(tx, offeringId);
  const { rowCount } = await tx
    .update(reviews)
    .set({ hidden })
    .where(and(eq(reviews.id, id), eq(reviews.hidden, !hidden)));
  await rateAnew(tx, offeringId);
  return rowCount === 1;
}

export function selectReviews(db: Database) {
  return db
    .select({ ...getTableColumns(reviews), offeringTitle: offerings.title, authorName: users.name })
    .from(reviews)
    .innerJoin(offerings, eq(offerings.id, reviews.offeringId))
    .innerJoin(users, eq(users.id, reviews.userId));
}

export async function listReviews(db: Database, which: SQL, page: PageQuery): Promise<Answer<'listPartnerReviews'>> {
  const listed = await selectPage(selectReviews(db), { by: [reviews.id], where: shown(which) }, page);
  return mapPage(listed, (review) => ({ ...review, authorName: publicSignature(review.authorName) }));
}

export async function listOfferingReviews(
  { db }: Services,
  _caller: Caller,
  { id, ...page }: Parsed<'listOfferingReviews'>,
): Promise<Answer<'listOfferingReviews'>> {
  await findShownOffering(db, id);
  const which = eq(reviews.offeringId, id);
  const tallies = await db
    .select({ stars: reviews.stars, count: count() })
    .from(reviews)
    .where(shown(which))
    .groupBy(reviews.stars);
  const starCounts = STARS.map((stars) => tallies.find((tally) => tally.stars === stars)?.count ?? 0);
  return { ...(await listReviews(db, which, page)), starCounts };
}
