import { and, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm';
import { Refusal, type Parsed, type Slot } from '@sesafar/contract';
import { offerings, partners, shortRead, slots, statement, type Args, type Database } from '@sesafar/database';
import type { Answer, Download } from '../../http/handler';
import { found } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { downloadPicture } from '../files/download-file';
import { isOnSale, salesAreOpen } from './on-sale';
import { belowReferenceIdr } from './operator-settings';
import { mostLeft, notableDays, todayInRiyadh } from './season-days';
import { termsVersion } from './terms';

export type OfferingView = Answer<'getOffering'>;

type Opened = Args<{ id: string; now: Date }>;

const hasId = (id: SQL): SQL => eq(offerings.id, id);
// Orders, saved lists and shared links still lead to an offering that has left the catalog.
const wasPublished = (id: SQL): SQL | undefined => and(hasId(id), isNotNull(offerings.publishedAt));

function selectOffering(db: Database, now: SQL, slotCondition: SQL) {
  const { id, companyName, licenseNo, verified, verifiedAt } = partners;
  return db
    .select({
      ...getTableColumns(offerings),
      belowReferenceIdr,
      partner: { id, companyName, licenseNo, verified, verifiedAt },
      slots: sql<Slot[]>`(
        select coalesce(json_strip_nulls(json_agg(slot order by "startDate", id)), '[]') from (
          select id, start_date as "startDate", end_date as "endDate", quota, booked, ${isOnSale(now)} as "onSale",
            ${termsVersion} as "termsVersion", extra_idr as "extraIdr", revision,
            ${notableDays(sql`day >= ${todayInRiyadh(now)}`)} as days, ${mostLeft(now)} as "mostLeft"
          from ${slots} where ${slots.offeringId} = ${offerings.id} and ${slotCondition}
        ) slot
      )`,
    })
    .from(offerings)
    .innerJoin(partners, eq(partners.id, offerings.partnerId));
}

const selectForAnyone = statement((db, { id, now }: Opened) =>
  selectOffering(db, now, salesAreOpen(now)).where(wasPublished(id)),
);
const selectForPartner = statement((db, { id, now }: Opened) =>
  selectOffering(db, now, sql`not removed`).where(hasId(id)),
);

export async function getOffering({ db, clock }: Services, id: string): Promise<OfferingView> {
  return found(await shortRead(db, (on) => selectForAnyone(on, { id, now: clock.now() })));
}

/** An offering as its partner sees it: in any status, and with every slot. */
export async function readOwnOffering(tx: Transaction, id: string): Promise<OfferingView> {
  return found(await selectForPartner(tx, { id, now: tx.now }));
}

const selectShown = statement((db, asked: Args<{ id: string }>) => {
  const { id, category, city, priceIdr, photos } = offerings;
  return db.select({ id, category, city, priceIdr, photos }).from(offerings).where(wasPublished(asked.id));
});

/** A few columns of an offering that anyone may open, or 404. */
export async function findShownOffering(
  db: Database,
  id: string,
): Promise<Pick<OfferingView, 'id' | 'category' | 'city' | 'priceIdr' | 'photos'>> {
  return found(await selectShown(db, { id }));
}

export async function getOfferingPhoto(
  services: Services,
  { id, key, size }: Parsed<'getOfferingPhoto'>,
): Promise<Download> {
  const { photos } = await findShownOffering(services.db, id);
  if (!photos.includes(key)) throw new Refusal('not_found');
  return downloadPicture(services, key, size);
}
