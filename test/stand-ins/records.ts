import {
  plainSaleTerms,
  type Offering,
  type OfferingCard,
  type Order,
  type Slot,
  type TravelDocument,
  type User,
} from '@sesafar/contract';
import { addDays, dayInRiyadh, HOLD_MINUTES, later, MINUTE_MS, orderTotalIdr } from '@sesafar/rules';

let lastId = 0;

export function newId(): string {
  return `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;
}

const inDays = (days: number): string => addDays(dayInRiyadh(new Date()), days);
const now = (): string => new Date().toISOString();

export function aUser(changes: Partial<User> = {}): User {
  return {
    id: newId(),
    name: 'Siti Rahmawati',
    birthDate: null,
    gender: null,
    nationality: 'ID',
    role: 'pilgrim',
    status: 'active',
    phone: null,
    email: 'siti@example.com',
    language: 'en',
    walletEnabled: false,
    createdAt: now(),
    ...changes,
  };
}

export function aSlot(changes: Partial<Slot> = {}): Slot {
  return {
    id: newId(),
    startDate: inDays(60),
    endDate: inDays(68),
    quota: 45,
    booked: 0,
    extraIdr: 0,
    onSale: true,
    termsVersion: 'first',
    ...changes,
  };
}

export function anOffering(changes: Partial<Offering> = {}): Offering {
  const partner = {
    id: newId(),
    companyName: 'Cahaya Zaitun',
    licenseNo: 'U.000/2027',
    verified: true,
    verifiedAt: now(),
  };
  return {
    id: newId(),
    partnerId: partner.id,
    partner,
    category: 'package',
    title: 'Umrah Syawal, 9 days',
    description: 'Makkah and Madinah with an Indonesian guide.',
    city: 'makkah',
    priceIdr: 31_900_000,
    unit: 'person',
    status: 'published',
    rating: 0,
    reviewCount: 0,
    facts: {},
    distanceMetres: null,
    belowReferenceIdr: null,
    photos: [],
    placeholders: [],
    slots: [aSlot()],
    requiredDocs: [],
    lat: null,
    lng: null,
    inclusions: [],
    exclusions: [],
    policyNote: '',
    ...plainSaleTerms,
    ...changes,
  };
}

export function cardOf(offering: Offering): OfferingCard {
  const { partner, photos, slots } = offering;
  return {
    ...offering,
    partnerName: partner.companyName,
    photo: photos[0] ?? null,
    placeholder: null,
    dayPriceIdr: offering.daily ? offering.priceIdr : null,
    stay: null,
    nextSlot: slots[0] ?? null,
    slotCount: slots.length,
  };
}

export function aDocument(owner: User, changes: Partial<TravelDocument> = {}): TravelDocument {
  return {
    id: newId(),
    userId: owner.id,
    travellerId: owner.id,
    type: 'passport',
    fileKey: newId(),
    mediaType: 'image/jpeg',
    expiryDate: inDays(3000),
    passportNo: 'X1234567',
    issuedDate: null,
    state: 'uploaded',
    rejectReason: null,
    createdAt: now(),
    ...changes,
  };
}

/** An order that has just been placed. The fake works out its `allowedActions` whenever it is read. */
export function anOrder(pilgrim: User, offering: Offering, changes: Partial<Order> = {}): Order {
  const { partnerId, category, unit, title, requiredDocs, policyNote, priceIdr, slots } = offering;
  const { id: slotId, startDate, endDate } = slots.find(({ id }) => id === changes.slotId) ?? slots[0] ?? aSlot();
  const { quantity = 1, status = 'awaiting_payment' } = changes;
  const totalIdr = orderTotalIdr(priceIdr, quantity);
  const paidIdr = status === 'awaiting_payment' ? 0 : totalIdr;
  return {
    ...{ partnerId, category, unit, title, requiredDocs, policyNote, priceIdr },
    ...{ slotId, startDate, endDate, quantity, status },
    id: newId(),
    code: 'SF-7K4M-92QD',
    userId: pilgrim.id,
    pilgrimName: pilgrim.name,
    bookerId: pilgrim.id,
    partnerName: offering.partner.companyName,
    offeringId: offering.id,
    photo: null,
    travellerIds: [pilgrim.id],
    travellers: [{ id: pilgrim.id, name: pilgrim.name }],
    withdrawn: [],
    travels: true,
    laterDocs: [],
    docsDueDate: null,
    documentProblems: [],
    documentTasks: [],
    cancelFees: [],
    freeCancelUntil: null,
    room: null,
    daily: false,
    meeting: null,
    partnerPhone: null,
    pilgrimPhone: null,
    totalIdr,
    depositIdr: null,
    paidIdr,
    refundedIdr: 0,
    feesIdr: 0,
    creditsIdr: 0,
    balanceIdr: totalIdr - paidIdr,
    balanceDueDate: null,
    history: [],
    can: { withdraw: false, refund: false, chase: false },
    paymentMethod: 'gateway',
    timeline: [{ status, at: now(), by: 'pilgrim', note: '' }],
    notes: '',
    partnerNote: '',
    payments: [],
    refunds: [],
    refundInProgress: false,
    cancelRequest: null,
    review: null,
    expiresAt: later(new Date(), HOLD_MINUTES * MINUTE_MS).toISOString(),
    answerBy: null,
    createdAt: now(),
    relation: 'pilgrim',
    allowedActions: [],
    ...changes,
  };
}
