import { eq, sql } from 'drizzle-orm';
import { listings, offerings, onlyRow, partners, slots, type Database } from '@sesafar/database';
import { learnWords } from './search';
import { wordsToIndex } from './words';

export type OfferingRow = typeof offerings.$inferSelect;

function searchableText({ title, description, facts }: OfferingRow, partnerName: string): string {
  const hotels = facts.stays?.map((stay) => stay.hotelName) ?? [];
  return [title, partnerName, description, facts.departureCity, facts.airline, ...hotels].join(' ');
}

/** Brings the catalog up to date with an offering. Call it after any change to it or to its slots' dates, holding its row's lock. */
export async function relist(db: Database, offeringId: string): Promise<void> {
  const { offering, partnerName } = onlyRow(
    await db
      .select({ offering: offerings, partnerName: partners.companyName })
      .from(offerings)
      .innerJoin(partners, eq(partners.id, offerings.partnerId))
      .where(eq(offerings.id, offeringId)),
  );
  if (offering.status !== 'published') {
    await db.delete(listings).where(eq(listings.offeringId, offeringId));
    return;
  }
  const { partnerId, category, city, priceIdr, rating, reviewCount, distanceMetres, facts } = offering;
  const words = wordsToIndex(searchableText(offering, partnerName));
  const listing = {
    partnerId,
    category,
    priceIdr,
    rating,
    reviewCount,
    distanceMetres,
    onSaleUntil: sql`(select max(sales_close_at) from ${slots} where ${slots.offeringId} = ${offeringId} and not closed)`,
    cities: [...new Set([city, ...(facts.stays ?? []).map((stay) => stay.city)])],
    departureCity: sql`lower(${facts.departureCity ?? null})`,
    days: facts.days ?? null,
    directFlight: facts.directFlight ?? null,
    stars: facts.stars ?? null,
    words: sql`array_to_tsvector(${sql.param(words)}::text[])`,
  };
  await db
    .insert(listings)
    .values({ offeringId, ...listing })
    .onConflictDoUpdate({ target: listings.offeringId, set: listing });
  await learnWords(db, words);
}
