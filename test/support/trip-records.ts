import { type ReadinessOrder, type TravellerFacts, type DocumentType } from '@sesafar/rules';

export const TODAY = '2027-06-01';
export const siti = { id: 'siti', name: 'Siti Rahmawati' };
export const sumarni = { id: 'sumarni', name: 'Sumarni' };

let made = 0;

/** Siti's confirmed package of 23 to 31 August, unless changed. */
export function aPlannedOrder(changes: Partial<ReadinessOrder> = {}): ReadinessOrder & { userId: string } {
  return {
    id: `order ${++made}`,
    userId: siti.id,
    category: 'package',
    status: 'confirmed',
    orderedOn: TODAY,
    startDate: '2027-08-23',
    endDate: '2027-08-31',
    requiredDocs: ['passport', 'photo'],
    laterDocs: [],
    docsDueDate: null,
    balanceIdr: 0,
    balanceDueDate: null,
    travellers: [siti],
    city: 'makkah',
    itinerary: [],
    stays: [],
    visaIncluded: false,
    ...changes,
  };
}

export type Papers = Partial<Record<DocumentType, Partial<TravellerFacts['documents'][number]> | null>>;

/** Has the four usual documents, verified, unless `papers` changes one or takes it away with null. */
export function aTraveller(papers: Papers = {}, changes: Partial<TravellerFacts> = {}): TravellerFacts {
  const documents = (['passport', 'photo', 'vaccination', 'visa', 'other'] as const)
    .filter((type) => (type === 'other' ? papers[type] : papers[type] !== null))
    .map((type) => ({
      type,
      state: 'verified' as const,
      expiryDate: '2034-01-01',
      rejectReason: null,
      ...papers[type],
    }));
  return { ...siti, userId: siti.id, birthDate: '1958-08-17', gender: 'female', documents, ...changes };
}
