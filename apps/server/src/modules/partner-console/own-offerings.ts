import { and, arrayContains, eq, gt, sql } from 'drizzle-orm';
import {
  calendarDate,
  invalidField,
  MAX_OFFERING_SLOTS,
  offeringDetails,
  Refusal,
  type Parsed,
} from '@sesafar/contract';
import { offerings, slots } from '@sesafar/database';
import { dayInRiyadh, slotClosesAt, weeklySlots } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import { createOffering, refuseIfTakenDown } from '../catalog/edit-offering';
import { addSlots, sameDates } from '../catalog/edit-slots';
import { lockOwnOffering } from '../catalog/lock-offering';
import { salesAreOpen } from '../catalog/on-sale';
import { readOwnOffering, type OfferingView } from '../catalog/read-offering';
import { copyPicture } from '../files/copy-picture';
import { downloadPicture, findFile } from '../files/download-file';
import { partnerIdOf } from './company';

export function listOwnOfferings(
  { db, clock }: Services,
  partner: Viewer,
  { status, ...page }: Parsed<'listOwnOfferings'>,
): Promise<Answer<'listOwnOfferings'>> {
  const { id, title, category, unit, priceIdr } = offerings;
  const selection = db
    .select({
      id,
      title,
      category,
      unit,
      priceIdr,
      status: offerings.status,
      takedownReason: offerings.takedownReason,
      photo: sql<string | null>`${offerings.photos}[1]`,
      openSlots: db.$count(slots, and(eq(slots.offeringId, id), salesAreOpen(clock.now()))),
    })
    .from(offerings);
  const where = and(eq(offerings.partnerId, partnerIdOf(partner)), status && eq(offerings.status, status));
  return selectPage(selection, { by: [id], where }, page);
}

export async function getOwnOffering(
  { transact }: Services,
  partner: Viewer,
  { id }: { id: string },
): Promise<Answer<'getOwnOffering'>> {
  const offering = await transact((tx) => readOwnOffering(tx, id));
  permit(offering.partnerId === partner.partnerId);
  return offering;
}

export async function getOwnPhoto(
  services: Services,
  partner: Viewer,
  { key, size }: Parsed<'getOwnPhoto'>,
): Promise<Download> {
  const { ownerId, placeholder } = await findFile(services, key);
  const isOnTheirOffering = and(eq(offerings.partnerId, partnerIdOf(partner)), arrayContains(offerings.photos, [key]));
  permit(ownerId === partner.id || (await services.db.$count(offerings, isOnTheirOffering)));
  if (!placeholder) throw new Refusal('not_found');
  return { ...(await downloadPicture(services, key, size)), immutable: false };
}

export async function duplicateOffering(
  services: Services,
  partner: Viewer,
  { id, title }: Parsed<'duplicateOffering'>,
): Promise<OfferingView> {
  const original = await getOwnOffering(services, partner, { id });
  refuseIfTakenDown(original.takedownReason);
  const photos = [];
  for (const key of original.photos) photos.push(await copyPicture(services, key, partner.id));
  return createOffering(services, partner, { ...offeringDetails.parse(original), title, photos, slots: [] });
}

export async function addOfferingSlots(
  { transactOnce }: Services,
  partner: Viewer,
  { id, ...series }: Parsed<'addOfferingSlots'>,
): Promise<Answer<'addOfferingSlots'>> {
  const { count = 0 } = await transactOnce(async (tx) => {
    const offering = await lockOwnOffering(tx, partner, id);
    if (slotClosesAt(offering, series) <= tx.now)
      throw invalidField('startDate', 'Sales for these dates would already have closed');
    if (offering.daily && series.startDate < dayInRiyadh(tx.now))
      throw invalidField('startDate', 'This day has passed');

    const existing = await tx
      .select()
      .from(slots)
      .where(and(eq(slots.offeringId, id), eq(slots.removed, false), gt(slots.salesCloseAt, tx.now)));
    const added = weeklySlots(series).filter((slot) => !existing.some((other) => sameDates(slot, other)));
    if (added.some(({ endDate }) => !calendarDate.safeParse(endDate).success))
      throw invalidField('weeks', 'The last of these is too far ahead');
    if (existing.length + added.length > MAX_OFFERING_SLOTS)
      throw new Refusal('limit_reached', { limit: MAX_OFFERING_SLOTS });

    await addSlots(tx, offering, added);
    return { id, count: added.length };
  });
  return { added: count };
}
