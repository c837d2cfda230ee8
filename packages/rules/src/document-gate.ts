import { addMonths, type CalendarDate } from './calendar';
import { PASSPORT_VALID_MONTHS } from './limits';
import type { DocumentState, DocumentType } from './vocabulary';

export interface HeldDocument {
  type: DocumentType;
  state: DocumentState;
  expiryDate: CalendarDate | null;
}

export interface DocumentNeeds {
  requiredDocs: readonly DocumentType[];
  endDate: CalendarDate;
}

export interface DocumentFault {
  type: DocumentType;
  reason: 'missing' | 'rejected' | 'expires_too_soon';
  /** The day that the passport must last until. */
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
  { requiredDocs, endDate }: DocumentNeeds,
): DocumentFault[] {
  return requiredDocs.flatMap((type): DocumentFault[] => {
    const ofType = held.filter((document) => document.type === type);
    const usable = ofType.find((document) => document.state !== 'rejected');
    if (!usable) return [{ type, reason: ofType.length > 0 ? 'rejected' : 'missing' }];
    if (type !== 'passport' || passportLasts(usable.expiryDate, endDate)) return [];
    return [{ type, reason: 'expires_too_soon', validUntil: passportNeededUntil(endDate) }];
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
  reason: DocumentFault['reason'] | 'not_ready';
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
