import { inArray } from 'drizzle-orm';
import { lostCardDetails, type LostCardDetails } from '@sesafar/contract';
import { offeringTerms } from '@sesafar/database';
import { hotelsOf, planOf } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import type { Services } from '../../services';
import { readSlotLeader } from '../groups/order-groups';
import { companyNameOf } from '../partner-console/company';
import { factsOf, type Departure } from './departure';
import type { Person } from './read-roster';

/** A booked traveller's card has their own order's hotels, as the one in their app does. */
export async function printCards(
  { db, workshop }: Services,
  partner: Viewer,
  departure: Departure,
  people: Person[],
): Promise<Buffer> {
  const {
    offering: { category, title, city },
    slot,
  } = departure;
  const leader = await readSlotLeader(db, slot.id);
  const termsIds = [...new Set(people.flatMap(({ order }) => order?.termsId ?? []))];
  const bought = await db.select().from(offeringTerms).where(inArray(offeringTerms.id, termsIds));
  const common = {
    ...lostCardDetails.omit({ name: true }).parse({}),
    organiser: await companyNameOf(db, partner),
    leaderName: leader?.name ?? '',
    leaderPhone: leader?.phone ?? '',
  };

  const cards = people.map(({ name, rooms, order }): LostCardDetails => {
    const facts = bought.find(({ id }) => id === order?.termsId)?.facts ?? factsOf(departure);
    const numbers = hotelsOf(category, facts.stays).map(({ key }) => rooms[key]);
    const { stays } = planOf({ ...slot, category, title, orderedOn: slot.startDate }, { city, facts });
    return {
      ...common,
      name,
      stays: stays.map((stay, index) => ({ ...stay, room: numbers[index] })).filter((stay) => stay.name),
    };
  });
  return workshop.print('lostCardsPdf', { cards, language: partner.language, title });
}
