import type { CalendarDate } from './calendar';
import { documentShortfall, type HeldDocument } from './document-gate';
import { byUrgency, isMendable, type Readiness, type ReadinessCheck } from './readiness';
import { phaseOf, type TripOf } from './trip';
import type { DocumentType } from './vocabulary';

type CheckedTrip = Pick<TripOf, 'dates'> & Pick<Readiness, 'checklists'>;

/**
 * Where one kind of document stands for a traveller, as Documents and Health show it: the worst that readiness finds on
 * any trip of theirs. With no trip it is judged for today, and one that is not on file has no check.
 */
export function documentCheck(
  trips: readonly CheckedTrip[],
  held: readonly HeldDocument[],
  { travellerId, type }: { travellerId: string; type: DocumentType },
  today: CalendarDate,
): ReadinessCheck | undefined {
  const [worst] = trips
    .filter((trip) => phaseOf(trip, today) !== 'after')
    .flatMap(({ checklists }) => checklists.find(({ traveller }) => traveller.id === travellerId)?.checks ?? [])
    .filter(({ step }) => step === type)
    .sort((a, b) => byUrgency(today)(a, b) || (b.validUntil ?? '').localeCompare(a.validUntil ?? ''));
  if (worst) return worst;

  const ofType = held.filter((document) => document.type === type);
  if (ofType.some(({ state }) => state === 'rejected')) return { step: type, finding: 'rejected' };
  // The last trip's visa has run out, and nobody needs a new one before they book again.
  const shortfall =
    ofType[0] && type !== 'visa' && documentShortfall(ofType[0], [{ startDate: today, endDate: today }]);
  return shortfall ? { step: type, finding: shortfall.reason, validUntil: shortfall.validUntil } : undefined;
}

/** A file or a correction from the user would settle it. */
export const wantsDocument = (check: ReadinessCheck | undefined): boolean =>
  check !== undefined && isMendable(check) && !check.orderId;
