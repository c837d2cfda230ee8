import { and, eq, lte } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { reviews, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { selectReviews, setReviewHidden } from '../catalog/reviews';

const views = { low: lte(reviews.stars, 2), hidden: eq(reviews.hidden, true) };

export function listModeratedReviews(
  { db }: Services,
  _admin: Viewer,
  { view, partnerId, ...page }: Parsed<'listModeratedReviews'>,
): Promise<Answer<'listModeratedReviews'>> {
  const where = and(view && views[view], partnerId ? eq(reviews.partnerId, partnerId) : undefined);
  return selectPage(selectReviews(db), { by: [reviews.id], where }, page);
}

export async function readModeratedReview(db: Database, id: string): Promise<Answer<'getModeratedReview'>> {
  return found(await selectReviews(db).where(eq(reviews.id, id)));
}

export function moderateReview({ transact }: Services, id: string, hidden: boolean): Promise<Answer<'hideReview'>> {
  return transact(async (tx) => {
    await setReviewHidden(tx, id, hidden);
    return readModeratedReview(tx, id);
  });
}
