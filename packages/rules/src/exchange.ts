import { parseRupiah } from './rupiah';
import { asciiDigits } from './typed-text';

export const currencies = ['sar', 'idr', 'usd'] as const;
export type Currency = (typeof currencies)[number];

export interface Rates {
  idrPerSar: number;
  idrPerUsd: number;
}

/** The riyal is pegged to the dollar. */
const SAR_PER_USD = 3.75;
const MAX_AMOUNT = 1e11;

export function withDollarRate({ idrPerSar, idrPerUsd }: Pick<Rates, 'idrPerSar'> & Partial<Rates>): Rates {
  return { idrPerSar, idrPerUsd: idrPerUsd ?? Math.round(idrPerSar * SAR_PER_USD) };
}

export function decimalsOf(currency: Currency): number {
  return currency === 'idr' ? 0 : 2;
}

export function convertMoney(amount: number, from: Currency, to: Currency, rates: Rates): number {
  const inRupiah = { idr: 1, sar: rates.idrPerSar, usd: rates.idrPerUsd };
  const smallUnits = 10 ** decimalsOf(to);
  return Math.round((amount * inRupiah[from] * smallUnits) / inRupiah[to]) / smallUnits;
}

/**
 * Reads money in either language's spelling: "1.250,50" or "1,250.50". Money has two decimals at most, so three
 * digits after a mark are always thousands.
 */
export function parseMoney(typed: string): number | undefined {
  const [, whole = typed, mark, cents = ''] = /^(.*)([.,])(\d{0,2})$/.exec(asciiDigits(typed).trim()) ?? [];
  if (mark && whole.includes(mark)) return undefined;
  const units = mark && !whole ? 0 : parseRupiah(whole);
  return units === undefined || units > MAX_AMOUNT ? undefined : Number(`${units}.${cents}`);
}
