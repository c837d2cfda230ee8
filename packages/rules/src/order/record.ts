import type { CalendarDate } from '../calendar';
import type { DocumentedTraveller } from '../document-gate';
import type { Identity } from '../identity';
import type { DocumentTerms, FeeTier } from '../sale-terms';
import type { SlotDates } from '../sales';
import { moves, type Actor, type Transition } from '../transitions';
import {
  type CancelRequestState,
  type Category,
  type DueMatter,
  type EndReason,
  type OrderStatus,
  type PaymentMethod,
  type PaymentState,
  type RefundReason,
  type RefundState,
  type TravellerState,
  type Unit,
} from '../vocabulary';

export const orderEventKinds = [
  ...moves,
  'share_details',
  'remind',
  'write_note',
  'request_cancel',
  'decline_cancel',
  'owe_refund',
  'send_refund',
  'change_traveller',
  'accept_traveller',
  'review',
  'pay_part',
  'send_link',
  'withdraw_link',
  'withdraw',
  'credit',
  'remind_due',
  'overdue',
  'extend',
  'reschedule',
  'revise_terms',
] as const;
export type OrderEventKind = (typeof orderEventKinds)[number];

/** Names the records that an event is about. It holds no personal detail, since it is never erased. */
export interface OrderEventData {
  paymentId?: string;
  refundId?: string;
  requestId?: string;
  travellerId?: string;
  travellerIds?: string[];
  linkId?: string;
  /** What was paid, asked for or given back. */
  amountIdr?: number;
  feeIdr?: number;
  matter?: DueMatter;
  dueDate?: CalendarDate;
  /** The dates before and after a move. */
  from?: SlotDates;
  to?: SlotDates;
  /** The checkout did not say that the booker agreed: ordering what needs documents stood for it. */
  implied?: boolean;
}

export interface OrderEvent {
  kind: OrderEventKind;
  /** The status that it led to, which puts it on the timeline. */
  status: Transition['to'] | null;
  at: Date;
  by: Actor;
  byUserId: string | null;
  reason: EndReason | null;
  note: string;
  data: OrderEventData | null;
}

/** Its identity is the one that was booked. */
export interface OrderTraveller extends Identity {
  id: string;
  orderId: string;
  position: number;
  travellerId: string;
  state: TravellerState;
  /** The slot, while the order is active and per person. */
  seatSlotId: string | null;
  /** As their account has them now. */
  person: DocumentedTraveller & Identity;
}

export interface PaymentRecord {
  id: string;
  /** Without an order it is a top-up. */
  orderId: string | null;
  payerId: string;
  linkId: string | null;
  method: PaymentMethod;
  channel: string | null;
  state: PaymentState;
  amountIdr: number;
  receivedIdr: number;
  applied: boolean;
  settledOutside: boolean;
  createdAt: Date;
  expiresAt: Date;
  checkAt: Date | null;
  settledAt: Date | null;
}

export interface RefundRecord {
  id: string;
  paymentId: string;
  orderId: string | null;
  payerId: string;
  method: PaymentMethod;
  amountIdr: number;
  reason: RefundReason;
  state: RefundState;
  bankAccount: { bankName: string; accountNo: string; accountName: string } | null;
  transferRef: string | null;
  createdAt: Date;
  retryAt: Date;
  sentAt: Date | null;
}

export interface PaymentLinkRecord {
  id: string;
  orderId: string;
  amountIdr: number;
  createdAt: Date;
  expiresAt: Date;
  withdrawnAt: Date | null;
}

export interface CancelRequestRecord {
  id: string;
  orderId: string;
  state: CancelRequestState;
  askerId: string | null;
  /** Who asks to leave. Null is everyone. */
  travellerIds: string[] | null;
  /** As quoted when it was made. Null where there was no figure. */
  feeIdr: number | null;
  /** The file of a doctor's letter. */
  letterKey: string | null;
  reason: string;
  answer: string;
  createdAt: Date;
  decidedAt: Date | null;
}

/** All that `decide` knows of an order. Each list is oldest first. */
export interface OrderRecord extends SlotDates, DocumentTerms {
  id: string;
  userId: string;
  bookerId: string;
  partnerId: string;
  slotId: string;
  category: Category;
  unit: Unit;
  title: string;
  termsId: string;
  /** The terms as bought, once the partner has revised them. */
  promisedTermsId: string | null;
  priceIdr: number;
  quantity: number;
  totalIdr: number;
  /** For each unit. This and the due date are null on an order that is paid in full at once. */
  depositIdr: number | null;
  balanceDueDate: CalendarDate | null;
  feesIdr: number;
  /** What admins have refunded without anything being cancelled. */
  creditsIdr: number;
  /** Always what `balanceOf` gives. */
  balanceIdr: number;
  cancelFees: FeeTier[];
  /** Set by a move of its departure. */
  freeCancelUntil: Date | null;
  /** The commission at which it was bought, in hundredths of a percent. */
  commissionBp: number;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  partnerNote: string;
  expiresAt: Date;
  paidAt: Date | null;
  answerBy: Date | null;
  remindAt: Date | null;
  /** When its balance or its later documents next call for a reminder. */
  chaseAt: Date | null;
  travellers: OrderTraveller[];
  events: OrderEvent[];
  payments: PaymentRecord[];
  refunds: RefundRecord[];
  links: PaymentLinkRecord[];
  cancelRequests: CancelRequestRecord[];
  review: { stars: number; text: string } | null;
}

export function openRequestOf({ cancelRequests }: OrderRecord): CancelRequestRecord | undefined {
  return cancelRequests.find(({ state }) => state === 'open');
}

export function stillGoing<Traveller extends Pick<OrderTraveller, 'state'>>(order: {
  travellers: Traveller[];
}): Traveller[] {
  return order.travellers.filter(({ state }) => state === 'going');
}
