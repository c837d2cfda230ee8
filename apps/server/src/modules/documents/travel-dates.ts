import { dayInRiyadh, type DocumentType, type SlotDates } from '@sesafar/rules';
import type { Transaction } from '../../transaction';
import type { TravellerRow } from '../people/travellers';

export async function readTravelDates(
  tx: Transaction,
  _traveller: TravellerRow,
  _type: DocumentType,
): Promise<SlotDates[]> {
  const today = dayInRiyadh(tx.now);
  return [{ startDate: today, endDate: today }];
}
