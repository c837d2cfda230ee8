import { addMonths, type CalendarDate } from './calendar';
import { PASSPORT_VALID_MONTHS } from './limits';
import type { SlotDates } from './sales';
import type { DocumentState, DocumentType } from './vocabulary';

export interface HeldDocument {
  type: DocumentType;
  state: DocumentState;
  expiryDate: CalendarDate | null;
  issuedDate?: CalendarDate | null;
  passportNo?: string | null;
}

export interface DocumentNeeds extends SlotDates {
  requiredDocs: readonly DocumentType[];
}

export interface DocumentFault {
  type: DocumentType;
  reason: 'missing' | 'rejected' | 'expires_too_soon';
  /** The day that the document must last until. */
  validUntil?: CalendarDate;
}

export function passportNeededUntil(endDate: CalendarDate): CalendarDate {
  return addMonths(endDate, PASSPORT_VALID_MONTHS);
}

export function passportLasts(expiryDate: CalendarDate | null, endDate: CalendarDate): boolean {
  return expiryDate !== null && expiryDate >= passportNeededUntil(endDate);
}

/** Everything that keeps one traveller from a slot. A document that awaits checking passes. */
export function documentFaults(
  held: readonly HeldDocument[],
  { requiredDocs, startDate, endDate }: DocumentNeeds,
): DocumentFault[] {
  return requiredDocs.flatMap((type): DocumentFault[] => {
    const ofType = held.filter((document) => document.type === type);
    const usable = ofType.filter((document) => document.state !== 'rejected');
    if (usable.length === 0) return [{ type, reason: ofType.length > 0 ? 'rejected' : 'missing' }];
    const validUntil = type === 'passport' ? passportNeededUntil(endDate) : startDate;
    const lasts = usable.some(({ expiryDate }) => (expiryDate ? expiryDate >= validUntil : type !== 'passport'));
    return lasts ? [] : [{ type, reason: 'expires_too_soon', validUntil }];
  });
}

export interface DocumentedTraveller {
  id: string;
  /** The account that keeps them. */
  userId: string;
  name: string;
  documents: HeldDocument[];
}

export interface TravellerProblem extends Partial<Omit<DocumentFault, 'reason'>> {
  reason: DocumentFault['reason'] | 'not_ready' | 'same_number';
  travellerId: string;
  travellerName: string;
}

/** Without `inDetail`, tells only whether the documents pass. */
export function documentProblems(
  traveller: DocumentedTraveller,
  needs: DocumentNeeds,
  inDetail: boolean,
): TravellerProblem[] {
  const faults = documentFaults(traveller.documents, needs);
  const told = inDetail || faults.length === 0 ? faults : [{ reason: 'not_ready' as const }];
  return told.map((fault) => ({ ...fault, travellerId: traveller.id, travellerName: traveller.name }));
}

const passportNoOf = ({ documents }: DocumentedTraveller): string | null | undefined =>
  documents.find(({ type }) => type === 'passport')?.passportNo;

/** Names each traveller whose passport has the number of an earlier one's. */
export function sharedPassports(party: DocumentedTraveller[]): TravellerProblem[] {
  const numbers = party.map(passportNoOf);
  return party
    .filter((_, index) => numbers[index] && numbers.indexOf(numbers[index]) < index)
    .map(({ id, name }) => ({ type: 'passport', reason: 'same_number', travellerId: id, travellerName: name }));
}
