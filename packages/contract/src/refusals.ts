import type { DetailsByCode } from './refusal-details';

/** Every way in which the server says no: its HTTP status and its message in English. */
export const refusals = {
  invalid_request: [400, 'The request is malformed'],
  unauthorized: [401, 'Sign in to continue'],
  invalid_code: [401, 'That code is wrong or has expired'],
  invalid_signature: [401, 'The signature is invalid'],
  forbidden: [403, 'You are not allowed to do this'],
  account_suspended: [403, 'This account is suspended'],
  wallet_disabled: [403, 'The wallet is not enabled for this account'],
  own_employer: [403, 'Staff cannot book from the company that they work for'],
  not_found: [404, 'Not found'],
  unknown_join_code: [404, 'No group has this code'],
  roll_call_ended: [409, 'This roll call has ended'],
  chat_unavailable: [409, 'The chat with the partner is open from payment until 14 days after the order ends'],
  key_reused: [409, 'This Idempotency-Key was used with another body'],
  already_decided: [409, 'This has already been dealt with'],
  limit_reached: [409, 'No more of these can be added'],
  offering_unavailable: [409, 'This offering is no longer on sale for these dates'],
  offering_taken_down: [409, 'An admin took this offering down, and must allow it first'],
  applicant_suspended: [409, "The applicant's account is suspended. Restore it first"],
  already_employed: [409, 'This account already belongs to a company'],

  bank_account_changed: [409, 'The bank account has changed'],
  reference_used: [409, 'Another payout has this transfer reference'],
  quota_full: [409, 'Full'],
  quota_below_booked: [409, 'The quota cannot be less than what is booked'],
  dates_frozen: [409, 'The dates cannot change while anything is booked'],
  price_changed: [409, 'The price has changed'],
  terms_changed: [409, 'The dates, the price or the terms have changed'],
  traveller_changed: [409, "The traveller's details have changed again"],
  traveller_booked: [409, 'A traveller already has an order for these dates'],
  too_many_holds: [409, 'Pay or cancel an unpaid order first'],
  too_many_rows: [409, 'This has too many rows for one spreadsheet'],
  invalid_transition: [409, 'The order cannot take this step now'],
  cancel_requested: [409, 'The pilgrim has asked to cancel, and an admin must decide first'],
  deposit_unavailable: [409, 'This cannot be booked with a deposit. Pay in full'],
  balance_due: [409, 'The balance must be paid first'],
  link_ended: [409, 'This payment link can no longer be paid'],
  already_listed: [409, 'This person, NIK or passport number is already on the roster'],
  room_full: [409, 'The room has no bed left'],
  room_mixed: [409, 'A room holds one sex, unless all in it are on one order or one family'],
  dates_taken: [409, 'The offering already has these dates'],
  edited_meanwhile: [409, 'Someone has changed this since it was opened'],
  payout_too_large: [409, 'This is more than the partner can be paid'],
  document_in_use: [409, 'An active order needs this document'],
  passport_taken: [409, 'Another traveller of this account has this passport number'],
  document_replaced: [409, 'This document has been replaced or deleted'],
  invitation_ended: [409, 'This invitation has expired or was withdrawn'],
  account_in_use: [409, 'An order, a payment, a refund or a balance is still open'],
  too_many_tickets: [409, 'Wait for an answer to one of the open tickets first'],
  unseen_message: [409, 'A new message has come. Read it first'],
  last_admin: [409, 'The last admin cannot be removed'],
  contact_taken: [409, 'Another account uses this e-mail address or phone'],
  last_contact: [409, 'Add an e-mail address first, or there would be no way to sign in'],
  traveller_in_use: [409, 'This traveller is on an active order'],
  body_too_large: [413, 'The request is too large'],
  file_too_large: [413, 'The file is over 10 MB'],
  file_type: [415, 'The file must be JPEG, PNG or PDF'],
  sheet_unreadable: [422, 'The spreadsheet cannot be read'],
  document_missing: [422, 'A required document is missing'],
  insufficient_balance: [422, 'The wallet balance is too low'],
  phone_unsupported: [422, 'SMS does not reach this phone number. Use e-mail'],
  address_refused: [422, 'Mail to this address was refused. Check the address'],
  app_outdated: [426, 'This version of the app is too old. Update it'],
  rate_limited: [429, 'Too many tries. Wait a little'],
  server_error: [500, 'Something went wrong on our side'],
  not_ready: [503, 'The server is not ready'],
  gateway_unavailable: [503, 'The payment gateway did not respond. Try again'],
  delivery_failed: [503, 'The code could not be sent. Try again'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof refusals;
export type RefusalDetails<Code extends RefusalCode = RefusalCode> = (DetailsByCode &
  Record<Exclude<RefusalCode, keyof DetailsByCode>, undefined>)[Code];

export interface RefusalBody {
  code: RefusalCode;
  message: string;
  details?: RefusalDetails;
}

export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
  readonly code: Code;
  readonly status: number;
  readonly details?: RefusalDetails<Code>;

  constructor(code: Code, details?: RefusalDetails<Code>, message: string = refusals[code][1]) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    this.status = refusals[code][0];
    this.details = details;
  }

  toJSON(): RefusalBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function isRefusal<Code extends RefusalCode>(error: unknown, code?: Code): error is Refusal<Code> {
  return error instanceof Refusal && (code === undefined || error.code === code);
}

/** Gives nothing for any other error. */
export function detailsOf<Code extends keyof DetailsByCode>(
  error: unknown,
  code: Code,
): RefusalDetails<Code> | undefined {
  return isRefusal(error, code) ? error.details : undefined;
}

export function invalidField(field: string, reason: string): Refusal {
  return new Refusal('invalid_request', { field }, `${field}: ${reason}`);
}
