import { and, eq, isNotNull } from 'drizzle-orm';
import type { Parsed } from '@sesafar/contract';
import { orders, partners, reviews, type Database } from '@sesafar/database';
import type { Answer, Caller } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import { listReviews, rate } from '../catalog/reviews';
import type { PartnerRow } from './decisions';

/** An applicant has no page. A suspended partner keeps theirs, for the pilgrims who booked with them. */
async function findShownPartner(db: Database, id: string): Promise<PartnerRow> {
  return found(
    await db
      .select()
      .from(partners)
      .where(and(eq(partners.id, id), isNotNull(partners.verifiedAt))),
  );
}

export async function getPartnerPage(
  { db }: Services,
  _caller: Caller,
  { id }: Parsed<'getPartnerPage'>,
): Promise<Answer<'getPartnerPage'>> {
  return {
    ...(await findShownPartner(db, id)),
    ...(await rate(db, eq(reviews.partnerId, id))),
    completedOrders: await db.$count(orders, and(eq(orders.partnerId, id), eq(orders.status, 'completed'))),
  };
}

export async function listPartnerReviews(
  { db }: Services,
  _caller: Caller,
  { id, ...page }: Parsed<'listPartnerReviews'>,
): Promise<Answer<'listPartnerReviews'>> {
  await findShownPartner(db, id);
  return listReviews(db, eq(reviews.partnerId, id), page);
}
