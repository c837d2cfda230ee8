import type { CalendarDate } from './calendar';
import { documentShortfall, lastValidDay, passportNoOf, type HeldDocument } from './document-gate';
import { isOpenCheck, type ReadinessCheck } from './readiness';
import type { VisaState } from './roster';
import type { SlotDates } from './sales';
import { isActive } from './transitions';
import { isOn, isService, isTravel, spanOf, type Named, type PlannedOrder, type TripOf } from './trip';
import { bedlessNights } from './trip-warnings';
import { documentTypes, type DocumentType, type Gender } from './vocabulary';

export interface ReadinessOrder extends PlannedOrder {
  /** With what the agency's own desk says of each. */
  travellers: readonly (PlannedOrder['travellers'][number] & { visaState?: VisaState; lacksDetails?: boolean })[];
  requiredDocs: readonly DocumentType[];
  laterDocs: readonly DocumentType[];
  docsDueDate: CalendarDate | null;
  balanceIdr: number;
  balanceDueDate: CalendarDate | null;
}

export interface TravellerFacts extends Named {
  /** The account that keeps them. */
  userId: string;
  birthDate: CalendarDate | null;
  gender: Gender | null;
  documents: readonly (HeldDocument & { rejectReason: string | null; label?: string | null })[];
}

type Journey = TripOf<ReadinessOrder>;

const asksFor = ({ status, requiredDocs, laterDocs }: ReadinessOrder, type: DocumentType): boolean =>
  isActive(status) && (requiredDocs.includes(type) || laterDocs.includes(type));

/** The dates that a traveller's document must be good for: their whole trip, each service on it, and whatever else asks for it. */
export function occasionsFor(
  { orders, entries, dates }: Journey,
  travellerId: string,
  type: DocumentType,
): SlotDates[] {
  const theirs = orders.filter((order) => isOn(order, travellerId));
  const services = theirs.filter(isService);
  const whole = spanOf([...services, ...entries.filter(isTravel)]) ?? dates;
  return [...(whole ? [whole] : []), ...theirs.filter((order) => isService(order) || asksFor(order, type))];
}

/** How far a visa is that a partner arranges. */
function checkArrangedVisa(
  orders: ReadinessOrder[],
  travellerId: string,
  startDate: CalendarDate,
): ReadinessCheck | undefined {
  const findings = orders.flatMap((order): ReadinessCheck[] => {
    const found = (finding: ReadinessCheck['finding']): ReadinessCheck[] => [
      { step: 'visa', finding, orderId: order.id },
    ];
    const visaState = order.travellers.find(({ id }) => id === travellerId)?.visaState;
    if (visaState === 'refused') return found('visa_refused');
    if (order.visaUntil) return order.visaUntil >= startDate ? found('delivered') : [];
    if (visaState === 'issued') return found('delivered');
    if (order.category === 'visa' || (visaState === 'applied' && order.status !== 'completed')) return found('ordered');
    return order.visaIncluded ? found('included') : [];
  });
  const best = ['delivered', 'ordered', 'visa_refused', 'included'];
  return findings.sort((a, b) => best.indexOf(a.finding) - best.indexOf(b.finding))[0];
}

function checkHeld(document: TravellerFacts['documents'][number], occasions: SlotDates[]): ReadinessCheck {
  const { type: step, state, rejectReason, label } = document;
  if (state === 'rejected')
    return { step, finding: state, rejectReason: rejectReason ?? '', label: label ?? undefined };
  const shortfall = documentShortfall(document, occasions);
  const finding = shortfall?.reason ?? (state === 'verified' ? 'fine' : state);
  return { step, finding, validUntil: shortfall?.validUntil, lastsUntil: lastValidDay(document) };
}

function checkDocument(
  type: DocumentType,
  { id, documents }: TravellerFacts,
  journey: Journey,
  today: CalendarDate,
): ReadinessCheck {
  const orders = journey.orders.filter((order) => isOn(order, id));
  const asking = orders.filter((order) => asksFor(order, type));
  const occasions = [
    ...occasionsFor(journey, id, type),
    ...(journey.dates ? [] : [{ startDate: today, endDate: today }]),
  ];
  const held = documents.filter((each) => each.type === type).map((each) => checkHeld(each, occasions));
  // The border asks for the others whatever was booked. These two are only for a partner's paperwork.
  const optional = (type === 'photo' || type === 'other') && asking.length === 0;
  const check = held.find(isOpenCheck) ?? held[0] ?? { step: type, finding: optional ? 'not_needed' : 'missing' };
  const arranged = type === 'visa' ? checkArrangedVisa(orders, id, journey.dates?.startDate ?? today) : undefined;

  if (!isOpenCheck(check)) return arranged && isOpenCheck(arranged) ? arranged : check;
  if (arranged && asking.length === 0 && check.finding !== 'rejected') return arranged;
  const dueDates = asking.map((order) => (order.laterDocs.includes(type) && order.docsDueDate) || undefined);
  return { ...check, dueDate: dueDates.sort()[0] };
}

function checkDetails({ id, birthDate, gender }: TravellerFacts, { orders }: Journey): ReadinessCheck {
  if (!birthDate || !gender) return { step: 'details', finding: 'incomplete' };
  const asking = orders.find(({ travellers }) => travellers.some((each) => each.id === id && each.lacksDetails));
  return { step: 'details', finding: asking ? 'unregistered' : 'fine', orderId: asking?.id };
}

/** An extra is no step of its own, but what is still owed on one is part of what the trip has left to pay. */
function checkOrders({ id }: Named, { orders }: Journey): ReadinessCheck[] {
  const theirs = orders.filter((order) => order.category !== 'extra' && isOn(order, id));
  const owing = [...theirs, ...orders.filter(({ category }) => category === 'extra')]
    .filter(({ balanceIdr }) => balanceIdr > 0)
    .sort((a, b) => (a.balanceDueDate ?? '').localeCompare(b.balanceDueDate ?? ''))[0];
  if (theirs.length === 0 && !owing) return [];
  const hold = theirs.find(({ status }) => status === 'awaiting_payment');
  const unconfirmed = theirs.find(({ status }) => status === 'paid') ?? hold;
  return [
    hold
      ? { step: 'payment', finding: 'unpaid', orderId: hold.id }
      : {
          step: 'payment',
          finding: owing ? 'balance' : 'fine',
          orderId: owing?.id,
          dueDate: owing?.balanceDueDate ?? undefined,
        },
    { step: 'confirmation', finding: unconfirmed ? 'unconfirmed' : 'fine', orderId: unconfirmed?.id },
  ];
}

/** Every step of one traveller, in full. `party` is all who are on its orders. */
export function checkTraveller(
  traveller: TravellerFacts,
  journey: Journey,
  party: TravellerFacts[],
  today: CalendarDate,
): ReadinessCheck[] {
  const passportNo = passportNoOf(traveller);
  const sharesPassport = party.some((other) => other !== traveller && passportNo && passportNoOf(other) === passportNo);
  const asksForOther = journey.orders.some((order) => isOn(order, traveller.id) && asksFor(order, 'other'));
  const papers = documentTypes
    .map((type) => checkDocument(type, traveller, journey, today))
    .filter((check) => check.step !== 'other' || asksForOther || isOpenCheck(check))
    .map((check): ReadinessCheck =>
      check.step === 'passport' && sharesPassport && !isOpenCheck(check)
        ? { step: 'passport', finding: 'same_number' }
        : check,
    );
  const beds: ReadinessCheck[] =
    bedlessNights(journey, traveller.id).length > 0 ? [{ step: 'beds', finding: 'no_bed' }] : [];
  return [checkDetails(traveller, journey), ...papers, ...beds, ...checkOrders(traveller, journey)];
}
