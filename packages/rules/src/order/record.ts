import type { DocumentedTraveller } from '../document-gate';
import type { Identity } from '../identity';
import type { SlotDates } from '../sales';
import { moves, type Actor, type Transition } from '../transitions';
import type {
  CancelRequestState,
  Category,
  DocumentType,
  EndReason,
  OrderStatus,
  PaymentMethod,
  PaymentState,
  RefundReason,
  RefundState,
  TravellerState,
  Unit,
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
] as const;
export type OrderEventKind = (typeof orderEventKinds)[number];

/** Names the records that an event is about. It holds no personal detail, since it is never erased. */
export interface OrderEventData {
  paymentId?: string;
  refundId?: string;
  requestId?: string;
  travellerId?: string;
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

export interface CancelRequestRecord {
  id: string;
  orderId: string;
  state: CancelRequestState;
  askerId: string | null;
  reason: string;
  answer: string;
  createdAt: Date;
  decidedAt: Date | null;
}

/** All that `decide` knows of an order. Each list is oldest first. */
export interface OrderRecord extends SlotDates {
  id: string;
  userId: string;
  bookerId: string;
  partnerId: string;
  slotId: string;
  category: Category;
  unit: Unit;
  title: string;
  requiredDocs: DocumentType[];
  priceIdr: number;
  quantity: number;
  totalIdr: number;
  paymentMethod: PaymentMethod;
  status: OrderStatus;
  partnerNote: string;
  expiresAt: Date;
  paidAt: Date | null;
  answerBy: Date | null;
  remindAt: Date | null;
  travellers: OrderTraveller[];
  events: OrderEvent[];
  payments: PaymentRecord[];
  refunds: RefundRecord[];
  cancelRequests: CancelRequestRecord[];
  review: { stars: number; text: string } | null;
}

export function openRequestOf({ cancelRequests }: OrderRecord): CancelRequestRecord | undefined {
  return cancelRequests.find(({ state }) => state === 'open');
}
