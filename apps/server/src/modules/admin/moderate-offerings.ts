import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { OfferingView, Parsed } from '@sesafar/contract';
import { hasWords, listings, offerings, partners, type Database } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { found } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import { recordAct, type Deed } from '../audit/record-act';
import { changeOffering } from '../catalog/edit-offering';
import { lockOffering } from '../catalog/lock-offering';
import { belowReferenceIdr, referencePriceIdr } from '../catalog/operator-settings';
import { notify } from '../notifications/notify';
import { accountsOfCompany } from '../people/company-accounts';

type Moderated = Answer<'getModeratedOffering'> & { userId: string };

export const isFlagged = sql<boolean>`(
  offerings.id in (select offering_id from ${listings} where category = 'package' and price_idr < ${referencePriceIdr})
  and coalesce(offerings.price_idr < offerings.accepted_price_idr, true))`;

const views: Record<OfferingView, SQL> = {
  flagged: isFlagged,
  published: eq(offerings.status, 'published'),
  taken_down: isNotNull(offerings.takedownReason),
};

function selectOfferings(db: Database) {
  const { id, partnerId, category, title, description, priceIdr, unit, status, photos, takedownReason } = offerings;
  return db
    .select({
      id,
      partnerId,
      category,
      title,
      description,
      priceIdr,
      unit,
      status,
      photos,
      takedownReason,
      belowReferenceIdr,
      flagged: isFlagged,
      partnerName: partners.companyName,
      userId: partners.userId,
    })
    .from(offerings)
    .innerJoin(partners, eq(partners.id, offerings.partnerId));
}

export function listModeratedOfferings(
  { db }: Services,
  _admin: Viewer,
  { view, partnerId, q, ...page }: Parsed<'listModeratedOfferings'>,
): Promise<Answer<'listModeratedOfferings'>> {
  const where = and(
    views[view],
    partnerId ? eq(offerings.partnerId, partnerId) : undefined,
    q ? hasWords(offerings.title, q) : undefined,
  );
  return selectPage(selectOfferings(db), { by: [offerings.id], where }, page);
}

/** A draft is its partner's own business. */
export async function readModeratedOffering(db: Database, id: string): Promise<Moderated> {
  return found(await selectOfferings(db).where(and(eq(offerings.id, id), isNotNull(offerings.publishedAt))));
}

const deedOn = ({ id, userId, title, partnerName }: Moderated): Deed => ({
  subjectId: id,
  aboutId: userId,
  label: title,
  holderName: partnerName,
});

/** Without a reason the offering is allowed again, and stays archived until its partner publishes it. */
export function setTakedown(
  { transact }: Services,
  admin: Viewer,
  id: string,
  reason: string | null,
): Promise<Moderated> {
  return transact(async (tx) => {
    await lockOffering(tx, id);
    const before = await readModeratedOffering(tx, id);
    if (Boolean(before.takedownReason) === Boolean(reason)) return before;

    await changeOffering(tx, id, { status: 'archived', takedownReason: reason });
    const userIds = await accountsOfCompany(tx, before.partnerId);
    notify(tx, {
      userIds,
      target: `/partner/offerings?id=${id}`,
      urgent: true,
      text: ({ admin }) => (reason ? admin.takenDown(before.title, reason) : admin.allowed(before.title)),
    });
    markStale(tx, userIds, 'offerings');
    await recordAct(tx, admin, reason ? 'takeDownOffering' : 'allowOffering', {
      ...deedOn(before),
      note: reason ?? '',
    });
    return readModeratedOffering(tx, id);
  });
}

export function acceptOfferingPrice(
  { transact }: Services,
  admin: Viewer,
  { id, priceIdr }: Parsed<'acceptOfferingPrice'>,
): Promise<Moderated> {
  return transact(async (tx) => {
    const before = await lockOffering(tx, id);
    await tx.update(offerings).set({ acceptedPriceIdr: priceIdr }).where(eq(offerings.id, id));
    const offering = await readModeratedOffering(tx, id);
    if (before.acceptedPriceIdr !== priceIdr)
      await recordAct(tx, admin, 'acceptOfferingPrice', { ...deedOn(offering), amountIdr: priceIdr });
    return offering;
  });
}
