import { asciiDigits, visibleText } from './typed-text';

/** Groups by hand because `Intl` puts a no-break space after "Rp". */
export function groupThousands(amount: number): string {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, '.');
}

export function formatRupiah(amountIdr: number): string {
  return `${amountIdr < 0 ? '−' : ''}Rp ${groupThousands(Math.abs(amountIdr))}`;
}

const CURRENCY = /^(rp\.?|idr)\s*/i;
// Zero cents, but only where they cannot be a group of thousands with a digit missing, as in "500.00".
const NO_CENTS = /(\.\d{3}),00$|(,\d{3})\.00$|(\d{4})[.,]00$|[.,]-$/;
const WHOLE_AMOUNT = /^(\d+|[1-9]\d{0,2}([.,\s])\d{3}(\2\d{3})*)$/;
// As the app shortens prices. Three decimals could be a group of thousands.
const SHORTENED = /^(\d{1,6})(?:[.,](\d{1,2}))?\s?(?:(jt|juta)|rb|ribu)$/i;

/** Reads whole rupiah as people type them. A fraction or uneven groups ("1.25", "31.90.000") may be a slip, and are not read. */
export function parseRupiah(typed: string): number | undefined {
  const digits = asciiDigits(visibleText(typed)).replace(CURRENCY, '').replace(NO_CENTS, '$1$2$3');
  const [, units, decimals = '', millions] = SHORTENED.exec(digits) ?? [];
  if (units) return Number(units + decimals.padEnd(millions ? 6 : 3, '0'));
  const amount = Number(digits.replace(/\D/g, ''));
  return WHOLE_AMOUNT.test(digits) && Number.isSafeInteger(amount) ? amount : undefined;
}
