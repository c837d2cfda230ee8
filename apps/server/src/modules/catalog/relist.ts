import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { listings, offeringCards, offerings, offeringWords, onlyRow, partners, slots } from '@sesafar/database';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { toStoredCard } from './cards';
import { hotelStandard, isAccessible } from './listed-facts';
import { lockOffering } from './lock-offering';
import { learnWords } from './mistyped-words';
import { searchableTexts } from './searchable-texts';
import { sumUpSlots } from './slot-summaries';
import { toTsvector, wordsIn } from './words';

export type OfferingRow = typeof offerings.$inferSelect;

function cardOf(offering: OfferingRow, partnerName: string): string {
  return toStoredCard({
    ...offering,
    partnerName,
    facts: { ...offering.facts, itinerary: undefined },
    photo: offering.photos[0] ?? null,
    placeholder: offering.placeholders[0] ?? null,
  });
}

async function saveListing(tx: Transaction, offering: OfferingRow, mainWords: string): Promise<void> {
  const {
    id: offeringId,
    partnerId,
    category,
    city,
    priceIdr,
    depositIdr,
    balanceDueDays,
    rating,
    reviewCount,
    facts,
  } = offering;
  const listing = {
    partnerId,
    category,
    priceIdr,
    depositIdr,
    balanceDueDays,
    rating,
    reviewCount,
    ...hotelStandard(offering),
    accessible: isAccessible(offering) ?? null,
    onSaleUntil: sql`(select max(sales_close_at) from ${slots} where ${slots.offeringId} = ${offeringId} and not closed)`,
    cities: [...new Set([city, ...(facts.stays ?? []).map((stay) => stay.city)])],
    departureCity: sql`lower(${facts.departureCity ?? null})`,
    days: facts.days ?? null,
    directFlight: facts.directFlight ?? null,
    mainWords,
  };
  await tx
    .insert(listings)
    .values({ offeringId, ...listing })
    .onConflictDoUpdate({ target: listings.offeringId, set: listing });
  await sumUpSlots(tx, { ids: [offeringId], now: tx.now });
}

/** Brings the catalog up to date with an offering. Call it after any change to it, its slots or its partner's name, holding its row's lock. */
export async function relist(tx: Transaction, offeringId: string): Promise<void> {
  const { offering, partnerName } = onlyRow(
    await tx
      .select({ offering: offerings, partnerName: partners.companyName })
      .from(offerings)
      .innerJoin(partners, eq(partners.id, offerings.partnerId))
      .where(eq(offerings.id, offeringId)),
  );
  if (!offering.publishedAt) return;
  const texts = searchableTexts(offering, partnerName);
  const [members, words] = [cardOf(offering, partnerName), toTsvector(texts)];
  await tx
    .insert(offeringCards)
    .values({ offeringId, members })
    .onConflictDoUpdate({ target: offeringCards.offeringId, set: { members } });
  await tx
    .insert(offeringWords)
    .values({ offeringId, words })
    .onConflictDoUpdate({ target: offeringWords.offeringId, set: { words } });
  await learnWords(tx, wordsIn(Object.values(texts).flat().join(' ')));
  if (offering.status === 'published') await saveListing(tx, offering, toTsvector({ ...texts, D: [] }));
  else await tx.delete(listings).where(eq(listings.offeringId, offeringId));
}

const RELISTED_AT_ONCE = 4;

/** For the server's start. A migration that changes what `relist` derives only has to delete the cards. */
export async function relistCardless({ db, transact }: Services): Promise<void> {
  const cardless = await db
    .select({ id: offerings.id })
    .from(offerings)
    .leftJoin(offeringCards, eq(offeringCards.offeringId, offerings.id))
    .where(and(isNotNull(offerings.publishedAt), isNull(offeringCards.offeringId)));
  await pLimit(RELISTED_AT_ONCE).map(cardless, ({ id }) =>
    transact(async (tx) => {
      await lockOffering(tx, id);
      await relist(tx, id);
    }),
  );
}
