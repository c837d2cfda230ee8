export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const HOLD_MINUTES = 60;
export const HOLD_REMINDER_MINUTES = 10;
export const MAX_UNPAID_HOLDS = 3;
export const MAX_UNPAID_HOLDS_A_DAY = 10;
export const MAX_QUANTITY = 50;
export const MAX_UNPAID_SEATS = 50;
export const ANSWER_HOURS = 48;
export const MIN_ANSWER_HOURS = 2;
export const PACKAGE_SALES_CLOSE_DAYS = 2;

export const MAX_STAY_DAYS = 30;
export const MAX_SEASON_DAYS = 731;

export const DEFAULT_DUE_DAYS = 30;
export const MAX_DUE_DAYS = 365;
/** Nothing is made to fall due sooner than this. */
export const MIN_NOTICE_DAYS = 3;
export const DUE_REMINDER_DAYS = [7, 1, 0];
export const MIN_PART_IDR = 100_000;
export const PAYMENT_LINK_DAYS = 7;
export const MAX_PAYMENT_LINKS = 200;
export const MAX_ORDER_PAYMENTS = 1000;
export const MAX_FEE_TIERS = 10;
export const FREE_CANCEL_DAYS = 7;
export const IN_TOUCH_DAYS = 14;

export const MAX_PRICE_IDR = 10_000_000_000;
export const MIN_TOPUP_IDR = 10_000;
export const MAX_TOPUP_IDR = 100_000_000;

export const MAX_FILE_BYTES = 10_485_760;
export const MAX_TRAVELLERS_IN_CARE = 100;
export const MAX_OTHER_DOCUMENTS = 20;
export const PASSPORT_VALID_MONTHS = 6;

export const INVITATION_DAYS = 7;
export const MAX_FAMILY_LINKS = 30;

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const TRIES_PER_CODE = 5;
export const CODE_RESEND_SECONDS = 60;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
