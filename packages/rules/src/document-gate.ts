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
