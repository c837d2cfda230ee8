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
export const CODE_RESEND_SECONDS = 60;

export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
