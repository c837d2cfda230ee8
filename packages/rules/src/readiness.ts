import { addDays, type CalendarDate } from './calendar';
import type { Named } from './trip';
import { documentTypes, type DocumentType } from './vocabulary';

export const MENINGITIS_LEAD_DAYS = 10;
/** Whatever falls due this soon comes before all but a hold. */
const DUE_SOON_DAYS = 7;

/** What a check can find, the most urgent first. `todo` is the user's to mend, and `waiting` is someone else's. */
export const readinessFindings = {
  unpaid: 'todo',
  visa_refused: 'todo',
  rejected: 'todo',
  expires_too_soon: 'todo',
  same_number: 'todo',
  missing: 'todo',
  depends_on_vaccine: 'todo',
  no_bed: 'todo',
  incomplete: 'todo',
  unregistered: 'todo',
  balance: 'todo',
  queued: 'waiting',
  others_not_ready: 'waiting',
  others_unpaid: 'waiting',
  others_balance: 'waiting',
  other_booking: 'waiting',
  unconfirmed: 'waiting',
  ordered: 'waiting',
  // As at checkout, a document that awaits checking passes.
  uploaded: 'done',
  delivered: 'done',
  included: 'done',
  arranged: 'done',
  not_needed: 'done',
  fine: 'done',
} as const;
export type ReadinessFinding = keyof typeof readinessFindings;
export const findingNames = Object.keys(readinessFindings) as ReadinessFinding[];

type FindingThatIs<State> = {
  [Name in ReadinessFinding]: (typeof readinessFindings)[Name] extends State ? Name : never;
}[ReadinessFinding];
export type OpenFinding = FindingThatIs<'todo' | 'waiting'>;

/** `documents` stands for the details and documents of someone else's traveller, of whom the viewer learns only the verdict. */
export const readinessSteps = ['details', ...documentTypes, 'documents', 'beds', 'payment', 'confirmation'] as const;
export type ReadinessStep = (typeof readinessSteps)[number];

/** Worth knowing, and never in the way. */
export const readinessAdvice = ['one_word_name', 'late_vaccination'] as const;

export interface ReadinessCheck {
  step: ReadinessStep;
  finding: ReadinessFinding;
  orderId?: string;
  /** The day that a document must last until. */
  validUntil?: CalendarDate;
  /** The day that the one on file does last until. */
  lastsUntil?: CalendarDate;
  rejectReason?: string;
  /** Of a rejected `other` document. */
  label?: string;
  dueDate?: CalendarDate;
}

export interface Checklist {
  traveller: Named;
  checks: ReadinessCheck[];
  /** How many steps are open, those that the viewer is not shown included. */
  left: number;
  advice: (typeof readinessAdvice)[number][];
}

export interface Readiness {
  checklists: Checklist[];
  /** A step is done when it is done for every traveller. Every viewer gets the same figures. */
  done: number;
  total: number;
}

export function isDocumentStep(step: string): step is DocumentType {
  return documentTypes.some((type) => type === step);
}

export function isOpenCheck<Check extends ReadinessCheck>(check: Check): check is Check & { finding: OpenFinding } {
  return readinessFindings[check.finding] !== 'done';
}

export function isMendable<Check extends ReadinessCheck>(
  check: Check,
): check is Check & { finding: FindingThatIs<'todo'> } {
  return readinessFindings[check.finding] === 'todo';
}

export function lastDayForMeningitisShot(departure: CalendarDate): CalendarDate {
  return addDays(departure, -MENINGITIS_LEAD_DAYS);
}

/** What is done keeps its order, after all that is not. */
export function byUrgency(today: CalendarDate): (a: ReadinessCheck, b: ReadinessCheck) => number {
  const soon = addDays(today, DUE_SOON_DAYS);
  function rank(check: ReadinessCheck): number {
    if (!isOpenCheck(check)) return findingNames.length;
    return isMendable(check) && check.dueDate && check.dueDate <= soon ? 0.5 : findingNames.indexOf(check.finding);
  }
  return (a, b) => rank(a) - rank(b);
}

export type Task = ReadinessCheck & { finding: OpenFinding; traveller: Named };

/** All that is open, the most urgent first. What an order or the trip lacks is named once, and not for each traveller. */
export function tasksOf({ checklists }: Pick<Readiness, 'checklists'>, today: CalendarDate): Task[] {
  const open = checklists.flatMap(({ traveller, checks }) =>
    checks.filter(isOpenCheck).map((check) => ({ ...check, traveller })),
  );
  const keyOf = ({ step, finding, orderId, traveller }: Task): string => {
    const shared = ['beds', 'payment', 'confirmation'].includes(step) || finding === 'ordered';
    return [step, finding, orderId, (!shared || finding === 'other_booking') && traveller.id].join();
  };
  return [...new Map(open.map((task) => [keyOf(task), task])).values()].sort(byUrgency(today));
}
