import { and, eq, lte } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { reviews, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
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

export function moderateReview(
  { transact }: Services,
  admin: Viewer,
  { id, note }: { id: string; note?: string },
  hidden: boolean,
): Promise<Answer<'hideReview'>> {
  return transact(async (tx) => {
    const changed = await setReviewHidden(tx, id, hidden);
    const review = await readModeratedReview(tx, id);
    const deed = { subjectId: id, aboutId: review.userId, label: review.offeringTitle, note };
    if (changed) await recordAct(tx, admin, hidden ? 'hideReview' : 'restoreReview', deed);
    return review;
  });
}
