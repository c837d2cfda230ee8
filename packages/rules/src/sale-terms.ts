import { addDays, daysBetween, type CalendarDate } from './calendar';
import { MIN_NOTICE_DAYS } from './limits';
import type { DocumentType } from './vocabulary';

export interface DepositOffer {
  /** For each unit. */
  depositIdr: number;
  balanceDueDate: CalendarDate;
}

/** Nothing where the offering takes no deposit, or the balance would fall due too soon. */
export function depositOffer(
  { depositIdr, balanceDueDays }: { depositIdr: number | null; balanceDueDays: number },
  { startDate, priceIdr }: { startDate: CalendarDate; priceIdr: number },
  today: CalendarDate,
): DepositOffer | undefined {
  if (!depositIdr || depositIdr >= priceIdr) return undefined;
  const balanceDueDate = addDays(startDate, -balanceDueDays);
  return daysBetween(today, balanceDueDate) >= MIN_NOTICE_DAYS ? { depositIdr, balanceDueDate } : undefined;
}

export interface DocumentTerms {
  requiredDocs: DocumentType[];
  laterDocs: DocumentType[];
  docsDueDate: CalendarDate | null;
}

/** Once their day has passed, the later documents count as required. */
export function documentsDueOn(terms: DocumentTerms, today: CalendarDate): DocumentTerms {
  const { requiredDocs, laterDocs, docsDueDate } = terms;
  if (!docsDueDate || today <= docsDueDate) return { requiredDocs, laterDocs, docsDueDate };
  return { requiredDocs: [...requiredDocs, ...laterDocs], laterDocs: [], docsDueDate: null };
}

/** What a checkout made today needs at once, and what can follow. */
export function documentsAtCheckout(
  { requiredDocs, laterDocs, docsDueDays }: Omit<DocumentTerms, 'docsDueDate'> & { docsDueDays: number },
  startDate: CalendarDate,
  today: CalendarDate,
): DocumentTerms {
  const docsDueDate = laterDocs.length > 0 ? addDays(startDate, -docsDueDays) : null;
  return documentsDueOn({ requiredDocs, laterDocs, docsDueDate }, today);
}

/** From this many days before the start, cancelling costs this much. A list of them has the earliest first. */
export interface FeeTier {
  daysBefore: number;
  percent: number;
}

export function feePercentOn(tiers: readonly FeeTier[], startDate: CalendarDate, day: CalendarDate): number {
  const daysLeft = daysBetween(day, startDate);
  return tiers.filter(({ daysBefore }) => daysLeft <= daysBefore).at(-1)?.percent ?? 0;
}

export interface FeePeriod {
  /** Null for the period that has begun. */
  from: CalendarDate | null;
  /** Null for the last one. */
  until: CalendarDate | null;
  percent: number;
}

/** The tiers as dates, from today on. */
export function feePeriods(tiers: readonly FeeTier[], startDate: CalendarDate, today: CalendarDate): FeePeriod[] {
  if (tiers.length === 0) return [];
  const coming = tiers
    .map(({ daysBefore, percent }) => ({ from: addDays(startDate, -daysBefore), percent }))
    .filter(({ from }) => from > today);
  const starts = [{ from: null, percent: feePercentOn(tiers, startDate, today) }, ...coming].filter(
    ({ percent }, index, all) => percent !== all[index - 1]?.percent,
  );
  return starts.map((period, index) => {
    const next = starts[index + 1]?.from;
    return { ...period, until: next ? addDays(next, -1) : null };
  });
}
