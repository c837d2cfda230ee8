import { addMonths, type CalendarDate } from './calendar';
import { PASSPORT_VALID_MONTHS } from './limits';
import type { SlotDates } from './sales';
import type { DocumentState, DocumentType } from './vocabulary';

/** A polysaccharide meningitis vaccine is accepted for 3 years, and a conjugate one for 5. */
export const SHOT_YEARS = { sure: 3, most: 5 };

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

/** The day that a document of this type must last until. */
export function neededUntil(type: DocumentType, { startDate, endDate }: SlotDates): CalendarDate {
  return type === 'passport' ? passportNeededUntil(endDate) : startDate;
}

function shotLastsUntil({ type, issuedDate }: HeldDocument, years: number): CalendarDate | undefined {
  return type === 'vaccination' && issuedDate ? addMonths(issuedDate, 12 * years) : undefined;
}

/** Its expiry, or the day that its shot lapses if that comes first. */
export function lastValidDay(document: HeldDocument): CalendarDate | undefined {
  return [document.expiryDate ?? undefined, shotLastsUntil(document, SHOT_YEARS.most)].sort()[0];
}

/** `depends_on_vaccine` blocks no checkout: the shot may be good, and the certificate's own expiry settles it. */
export type DocumentStanding = DocumentState | 'expires_too_soon' | 'depends_on_vaccine';

/** The one rule for a document on these dates. With no trip, give today for both. */
export function documentStanding(document: HeldDocument, dates: SlotDates): DocumentStanding {
  const { type, state, expiryDate } = document;
  if (state === 'rejected') return state;
  const lastDay = lastValidDay(document);
  if (lastDay ? lastDay < neededUntil(type, dates) : type === 'passport') return 'expires_too_soon';
  const sureUntil = expiryDate ?? shotLastsUntil(document, SHOT_YEARS.sure);
  return sureUntil && sureUntil < dates.startDate ? 'depends_on_vaccine' : state;
}

export interface Shortfall {
  reason: 'expires_too_soon' | 'depends_on_vaccine';
  /** The day that the document must last until, to serve for all of them. */
  validUntil: CalendarDate;
}

/** How a document's dates fall short of any of several orders or trips. */
export function documentShortfall(document: HeldDocument, occasions: readonly SlotDates[]): Shortfall | undefined {
  const standings = occasions.map((dates) => documentStanding(document, dates));
  const reason = (['expires_too_soon', 'depends_on_vaccine'] as const).find((each) => standings.includes(each));
  const validUntil = occasions
    .map((dates) => neededUntil(document.type, dates))
    .sort()
    .at(-1);
  return reason && validUntil ? { reason, validUntil } : undefined;
}

/** Everything that keeps one traveller from a slot. A document that awaits checking passes. */
export function documentFaults(held: readonly HeldDocument[], needs: DocumentNeeds): DocumentFault[] {
  return needs.requiredDocs.flatMap((type): DocumentFault[] => {
    const standings = held.filter((document) => document.type === type).map((each) => documentStanding(each, needs));
    const usable = standings.filter((standing) => standing !== 'rejected');
    if (usable.length === 0) return [{ type, reason: standings.length > 0 ? 'rejected' : 'missing' }];
    const lasts = usable.some((standing) => standing !== 'expires_too_soon');
    return lasts ? [] : [{ type, reason: 'expires_too_soon', validUntil: neededUntil(type, needs) }];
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

export const passportNoOf = ({ documents }: { documents: readonly HeldDocument[] }): string | null | undefined =>
  documents.find(({ type }) => type === 'passport')?.passportNo;

/** Names each traveller whose passport has the number of an earlier one's. */
export function sharedPassports(party: DocumentedTraveller[]): TravellerProblem[] {
  const numbers = party.map(passportNoOf);
  return party
    .filter((_, index) => numbers[index] && numbers.indexOf(numbers[index]) < index)
    .map(({ id, name }) => ({ type: 'passport', reason: 'same_number', travellerId: id, travellerName: name }));
}
