import { addDays, type CalendarDate } from './calendar';
import { isOneWordName } from './contact';
import { documentFaults, type HeldDocument } from './document-gate';
import type { SlotDates } from './sales';
import type { Trip } from './trip';
import { documentTypes, type Category, type DocumentType, type Gender, type OrderStatus } from './vocabulary';

export const MENINGITIS_LEAD_DAYS = 10;

/** What a check can find, the most urgent first. `todo` is the user's to mend, and `waiting` is someone else's. */
export const readinessFindings = {
  unpaid: 'todo',
  rejected: 'todo',
  expires_too_soon: 'todo',
  missing: 'todo',
  incomplete: 'todo',
  queued: 'waiting',
  others_not_ready: 'waiting',
  others_unpaid: 'waiting',
  unconfirmed: 'waiting',
  ordered: 'waiting',
  // As at checkout, a document that awaits checking passes.
  uploaded: 'done',
  included: 'done',
  not_needed: 'done',
  fine: 'done',
} as const;
export type ReadinessFinding = keyof typeof readinessFindings;

type FindingThatIs<State> = {
  [Name in ReadinessFinding]: (typeof readinessFindings)[Name] extends State ? Name : never;
}[ReadinessFinding];
export type OpenFinding = FindingThatIs<'todo' | 'waiting'>;

/** `documents` stands for all those of someone else's traveller, of whom the viewer learns only whether they pass. */
export type ReadinessStep = 'details' | DocumentType | 'documents' | 'payment' | 'confirmation';

export interface ReadinessOrder extends SlotDates {
  category: Category;
  status: OrderStatus;
  requiredDocs: readonly DocumentType[];
  visaIncluded: boolean;
  travellers: readonly { id: string; name: string }[];
  documentProblems: readonly { travellerId: string }[];
  allowedActions: readonly string[];
}

type OwnDocument = HeldDocument & { issuedDate: CalendarDate | null; rejectReason: string | null };

/** The viewer, or someone in their care. */
export interface OwnTraveller {
  id: string;
  birthDate: CalendarDate | null;
  gender: Gender | null;
  documents: readonly OwnDocument[];
  /** The types for which a file waits on the device to be sent. */
  queued: readonly DocumentType[];
}

interface Finding<Order> {
  step: ReadinessStep;
  finding: ReadinessFinding;
  order?: Order;
  document?: OwnDocument;
  /** The day that a document must last until. */
  validUntil?: CalendarDate;
}

type Named = ReadinessOrder['travellers'][number];
export type ReadinessCheck<Order> = Finding<Order> & { traveller: Named };
export type ReadinessAdvice = 'one_word_name' | 'late_vaccination';

export interface Checklist<Order> {
  traveller: Named;
  checks: ReadinessCheck<Order>[];
  /** Worth knowing, and never in the way. */
  advice: ReadinessAdvice[];
}

export interface Readiness<Order> extends Trip<Order> {
  checklists: Checklist<Order>[];
  /** A step is done when it is done for every traveller. */
  done: number;
  total: number;
  mostUrgent?: ReadinessCheck<Order> & { finding: OpenFinding };
}

const requires = (orders: readonly ReadinessOrder[], type: DocumentType): boolean =>
  orders.some(({ requiredDocs }) => requiredDocs.includes(type));

function findVisaSource<Order extends ReadinessOrder>(orders: readonly Order[]): Finding<Order> | undefined {
  const order = orders.find(({ category, visaIncluded }) => category === 'visa' || visaIncluded);
  return order && { step: 'visa', finding: order.visaIncluded ? 'included' : 'ordered', order };
}

function checkDocument<Order extends ReadinessOrder>(
  type: DocumentType,
  { documents }: OwnTraveller,
  { orders, dates }: Trip<Order>,
): Finding<Order> {
  const needing = orders.filter((order) => requires([order], type));
  const endDate = [dates, ...needing].reduce((last, each) => (each && each.endDate > last ? each.endDate : last), '');
  const ofType = documents.filter((held) => held.type === type);
  const document = ofType.find(({ state }) => state !== 'rejected') ?? ofType[0];
  const onItsWay = type === 'visa' && needing.length === 0 ? findVisaSource(orders) : undefined;

  if (!document) {
    // The border asks for the others whatever was booked. A photo is only for a partner's paperwork.
    return onItsWay ?? { step: type, finding: type === 'photo' && needing.length === 0 ? 'not_needed' : 'missing' };
  }
  const found = { step: type, document };
  if (document.state === 'rejected') return { ...found, finding: 'rejected' };
  const startDate = dates?.startDate ?? needing[0]?.startDate;
  const [fault] = startDate
    ? documentFaults(documents, { requiredDocs: [type], startDate, endDate: endDate ?? startDate })
    : [];
  if (fault) return onItsWay ?? { ...found, finding: fault.reason, validUntil: fault.validUntil };
  return { ...found, finding: document.state === 'verified' ? 'fine' : 'uploaded' };
}

function checkOwn<Order extends ReadinessOrder>(traveller: OwnTraveller, trip: Trip<Order>): Finding<Order>[] {
  const types = documentTypes.filter((type) => type !== 'other' || requires(trip.orders, type));
  return [
    { step: 'details', finding: traveller.birthDate && traveller.gender ? 'fine' : 'incomplete' },
    ...types.map((type): Finding<Order> => {
      const check = checkDocument(type, traveller, trip);
      return isMendable(check) && traveller.queued.includes(type) ? { step: type, finding: 'queued' } : check;
    }),
  ];
}

function checkOthers<Order extends ReadinessOrder>({ id }: Named, orders: readonly Order[]): Finding<Order> {
  const order = orders.find(({ documentProblems }) => documentProblems.some(({ travellerId }) => travellerId === id));
  return { step: 'documents', finding: order ? 'others_not_ready' : 'fine', order };
}

function checkOrders<Order extends ReadinessOrder>(orders: readonly Order[]): Finding<Order>[] {
  const payable = orders.find(({ allowedActions }) => allowedActions.includes('pay'));
  const unpaid = payable ?? orders.find(({ status }) => status === 'awaiting_payment');
  const unconfirmed = orders.find(({ status }) => status === 'paid') ?? unpaid;
  const whoPays = payable ? 'unpaid' : 'others_unpaid';
  return [
    { step: 'payment', finding: unpaid ? whoPays : 'fine', order: unpaid },
    { step: 'confirmation', finding: unconfirmed ? 'unconfirmed' : 'fine', order: unconfirmed },
  ];
}

export function lastDayForMeningitisShot(departure: CalendarDate): CalendarDate {
  return addDays(departure, -MENINGITIS_LEAD_DAYS);
}

function advise({ name }: Named, { documents }: OwnTraveller, dates?: SlotDates): ReadinessAdvice[] {
  const shotOn = documents.find(({ type }) => type === 'vaccination')?.issuedDate;
  const advice: ReadinessAdvice[] = isOneWordName(name) ? ['one_word_name'] : [];
  if (shotOn && dates && shotOn > lastDayForMeningitisShot(dates.startDate)) advice.push('late_vaccination');
  return advice;
}

export function isOpenCheck<Check extends Finding<unknown>>(check: Check): check is Check & { finding: OpenFinding } {
  return readinessFindings[check.finding] !== 'done';
}

export function isMendable<Check extends Finding<unknown>>(
  check: Check,
): check is Check & { finding: FindingThatIs<'todo'> } {
  return readinessFindings[check.finding] === 'todo';
}

const ranks = Object.keys(readinessFindings);

/** What is done keeps its order, after all that is not. */
function byUrgency(a: Finding<unknown>, b: Finding<unknown>): number {
  const rank = (check: Finding<unknown>): number => (isOpenCheck(check) ? ranks.indexOf(check.finding) : ranks.length);
  return rank(a) - rank(b);
}

/** Each traveller is checked against the orders of the trip that they are on. */
export function assessReadiness<Order extends ReadinessOrder>(
  trip: Trip<Order>,
  own: readonly OwnTraveller[],
): Readiness<Order> {
  const party = new Map(trip.orders.flatMap(({ travellers }) => travellers.map((each) => [each.id, each] as const)));
  const checklists = [...party.values()].map((traveller) => {
    const orders = trip.orders.filter(({ travellers }) => travellers.some(({ id }) => id === traveller.id));
    const known = own.find(({ id }) => id === traveller.id);
    const personal = known ? checkOwn(known, { ...trip, orders }) : [checkOthers(traveller, orders)];
    return {
      traveller,
      checks: [...personal, ...checkOrders(orders)].map((check) => ({ ...check, traveller })).sort(byUrgency),
      advice: known ? advise(traveller, known, trip.dates) : [],
    };
  });

  const checks = checklists.flatMap((checklist) => checklist.checks);
  const open = checks.filter(isOpenCheck).sort(byUrgency);
  const countSteps = (some: Finding<Order>[]): number => new Set(some.map(({ step }) => step)).size;
  const total = countSteps(checks);
  return { ...trip, checklists, total, done: total - countSteps(open), mostUrgent: open[0] };
}
