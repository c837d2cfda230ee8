import { dayInRiyadh, journeysOf, occasionsFor, phaseOf, type DocumentType, type SlotDates } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import { readTravelRecords } from '../people/travel-records';
import type { TravellerRow } from '../people/travellers';

/** The dates that readiness holds this document against. With no trip, that is today. */
export async function readTravelDates(
  tx: Transaction,
  traveller: TravellerRow,
  type: DocumentType,
): Promise<SlotDates[]> {
  const today = dayInRiyadh(tx.now);
  const occasions = journeysOf(await readTravelRecords(tx, [traveller.userId], today), traveller)
    .filter((journey) => phaseOf(journey, today) !== 'after')
    .flatMap((journey) => occasionsFor(journey, traveller.id, type));
  return occasions.length > 0 ? occasions : [{ startDate: today, endDate: today }];
}
