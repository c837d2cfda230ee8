import { type OrderStatus, type PartnerState, type PaymentLinkState } from '@sesafar/rules';
import type { DocumentProblem } from './documents';
import type { StoreLinks } from './installed-app';
import type { SupportContact } from './sessions';

/** What must end before an account can be deleted or change its role. */
export type OpenBusiness = 'order' | 'payment' | 'topup' | 'refund' | 'balance';

/** The `details` that a refusal may carry, by its code. The other codes carry none. */
export interface DetailsByCode {
  invalid_request: { field: string };
  /** The session was ended on purpose and did not just run out, so the device must forget the account. */
  unauthorized: { ended: true };
  account_suspended: { support: SupportContact };
  not_found: { status: OrderStatus };
  already_decided: { state: PartnerState };
  /** A number of records, unless it says otherwise. */
  limit_reached: { limit: number; of?: 'bytes' };
  offering_taken_down: { reason: string };
  quota_full: { seatsLeft: number };
  /** `date` is the season's fullest day among those named. */
  quota_below_booked: { booked: number; date?: string };
  balance_due: { balanceIdr: number };
  link_ended: { state: PaymentLinkState };
  edited_meanwhile: { fields: string[] };
  payout_too_large: { mostIdr: number };
  price_changed: { priceIdr: number; totalIdr: number };
  /** As they are now. */
  terms_changed: { termsVersion: string; priceIdr: number; startDate: string; endDate: string };
  too_many_holds: { limit: number; of: 'holds' | 'seats' };
  too_many_rows: { limit: number };
  sheet_unreadable: { reason: 'save_as_xlsx' | 'damaged' | 'unpacks_too_large' | 'no_header' | 'no_rows' };
  too_many_tickets: { limit: number };
  invalid_transition: { status: OrderStatus };
  document_in_use: { orderId: string; code: string; title: string; validUntil?: string };
  passport_taken: { travellerName: string };
  account_in_use: { open: OpenBusiness[] };
  traveller_in_use: { orderId: string };
  file_too_large: { reason: 'pixels'; maxMegapixels: number };
  /** `unreadable` is a picture. `found` names a type that is not taken. */
  file_type: { reason?: 'unreadable' | 'damaged_pdf' | 'password'; found?: string };
  document_missing: { problems: DocumentProblem[] };
  insufficient_balance: { shortIdr: number };
  phone_unsupported: { reason: 'country' | 'landline' };
  app_outdated: { stores: StoreLinks };
  rate_limited: { retryAfterSeconds: number; reason?: 'unpaid_holds' | 'reminded' };
  not_ready: { reason: string };
}
