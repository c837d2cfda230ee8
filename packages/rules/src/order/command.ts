import type { CalendarDate } from '../calendar';
import type { TravellerProblem } from '../document-gate';
import type { Identity } from '../identity';
import type { Misfit } from '../pricing';
import type { SlotDates } from '../sales';
import type { Actor } from '../transitions';
import {
  type DueMatter,
  type EndReason,
  type OrderStatus,
  type PaymentLinkState,
  type PaymentPlan,
} from '../vocabulary';
import type { PaymentRecord } from './record';

export interface Acting {
  by: Actor;
  byUserId: string | null;
}

/** An order that its booker placed in the last day and never paid. */
export interface UnpaidOrder {
  status: OrderStatus;
  quantity: number;
  createdAtMs: number;
  expiresAtMs: number;
}

/** What a draft is checked against. */
export interface CheckoutFacts {
  onSale: boolean;
  termsVersion: string;
  /** The room or the days are not ones that the offering sells. The draft then has the slot's own. */
  misfit?: Misfit;
  seatsLeft: number;
  /** Those of its travellers who are on another active per-person order for the slot. */
  seatedIds: string[];
  /** Oldest first. */
  unpaid: UnpaidOrder[];
  walletIdr: number;
}

/** What the booker saw and said. A program may leave any of it out. */
export interface Agreement {
  termsVersion?: string;
  expectedTotalIdr?: number;
  sharesDetails?: boolean;
  plan?: PaymentPlan;
}

/** With neither, a payment is for all that is due. */
export interface PaymentWish {
  amountIdr?: number;
  linkId?: string;
}

/** The request that an admin saw. If it is no longer open, nothing is done. */
interface Answering {
  requestId?: string;
}

export type OrderAct =
  | { kind: 'place'; facts: CheckoutFacts; agreed: Agreement }
  /** From the wallet of whoever acts, which holds this much. */
  | ({ kind: 'pay'; walletIdr: number } & PaymentWish)
  /** An attempt that the gateway says has succeeded. */
  | { kind: 'receive'; payment: PaymentRecord }
  | { kind: 'accept' | 'start' | 'complete'; note?: string }
  | ({ kind: 'cancel' | 'reject'; note?: string; reason?: EndReason; refundIdr?: number } & Answering)
  | ({ kind: 'withdraw'; travellerIds: string[]; note?: string; feeIdr?: number } & Answering)
  | { kind: 'credit'; amountIdr: number; note: string }
  | { kind: 'send_link'; linkId: string; amountIdr: number }
  | { kind: 'withdraw_link'; linkId: string }
  | { kind: 'extend'; matter: DueMatter; dueDate: CalendarDate }
  | { kind: 'reschedule'; to: SlotDates; note: string }
  | { kind: 'revise_terms'; termsId: string; note: string }
  | { kind: 'send_refund'; refundId: string; transferRef?: string }
  | { kind: 'request_cancel'; note: string; travellerIds?: string[]; letterKey?: string }
  | ({ kind: 'decline_cancel'; note: string } & Answering)
  | { kind: 'write_note'; note: string }
  /** Their account had them as `before` until now. */
  | { kind: 'change_traveller'; travellerId: string; before: Identity }
  | { kind: 'accept_traveller'; travellerId: string; seen: Identity }
  | { kind: 'remind' | 'chase' | 'remind_due' | 'review' };

export type OrderActOf<Kind extends OrderAct['kind']> = Extract<OrderAct, { kind: Kind }>;

export type OrderCommand = Acting & OrderAct;

/** Each is one of the API's refusals, with its details. */
export type OrderRefusal =
  | {
      code:
        | 'forbidden'
        | 'not_found'
        | 'already_decided'
        | 'cancel_requested'
        | 'deposit_unavailable'
        | 'offering_unavailable'
        | 'traveller_booked'
        | 'traveller_changed';
      details?: undefined;
    }
  | { code: 'invalid_request'; details: { field: string }; why: string }
  | { code: 'invalid_transition'; details: { status: OrderStatus } }
  | { code: 'terms_changed'; details: SlotDates & { termsVersion: string; priceIdr: number } }
  | { code: 'quota_full'; details: { seatsLeft: number } }
  | { code: 'document_missing'; details: { problems: TravellerProblem[] } }
  | { code: 'price_changed'; details: { priceIdr: number; totalIdr: number } }
  | { code: 'too_many_holds'; details: { limit: number; of: 'holds' | 'seats' } }
  | { code: 'rate_limited'; details: { retryAfterSeconds: number; reason: 'unpaid_holds' | 'reminded' } }
  | { code: 'limit_reached'; details: { limit: number } }
  | { code: 'balance_due'; details: { balanceIdr: number } }
  | { code: 'link_ended'; details: { state: PaymentLinkState } }
  | { code: 'insufficient_balance'; details: { shortIdr: number } };

export const invalidInput = (field: string, why: string): OrderRefusal => ({
  code: 'invalid_request',
  details: { field },
  why,
});

export const notNow = ({ status }: { status: OrderStatus }): OrderRefusal => ({
  code: 'invalid_transition',
  details: { status },
});
