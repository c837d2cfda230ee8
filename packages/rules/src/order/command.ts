import type { TravellerProblem } from '../document-gate';
import type { Identity } from '../identity';
import type { SlotDates } from '../sales';
import type { Actor } from '../transitions';
import type { EndReason, OrderStatus } from '../vocabulary';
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
}

export type OrderAct =
  | { kind: 'place'; facts: CheckoutFacts; agreed: Agreement }
  /** From the wallet of whoever acts, which holds this much. */
  | { kind: 'pay'; walletIdr: number }
  /** An attempt that the gateway says has succeeded. */
  | { kind: 'receive'; payment: PaymentRecord }
  | { kind: 'accept' | 'start' | 'complete'; note?: string }
  | { kind: 'cancel' | 'reject'; note?: string; reason?: EndReason; refundIdr?: number }
  | { kind: 'send_refund'; refundId: string; transferRef?: string }
  | { kind: 'request_cancel' | 'decline_cancel' | 'write_note'; note: string }
  /** Their account had them as `before` until now. */
  | { kind: 'change_traveller'; travellerId: string; before: Identity }
  | { kind: 'accept_traveller'; travellerId: string; seen: Identity }
  | { kind: 'remind' | 'review' };

export type OrderCommand = Acting & OrderAct;

/** Each is one of the API's refusals, with its details. */
export type OrderRefusal =
  | {
      code:
        | 'forbidden'
        | 'not_found'
        | 'already_decided'
        | 'cancel_requested'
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
  | { code: 'rate_limited'; details: { retryAfterSeconds: number; reason: 'unpaid_holds' } }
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
