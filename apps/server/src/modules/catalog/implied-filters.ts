import type { CatalogFilters } from '@sesafar/contract';
import { addDays, monthOf, monthsLater, type CalendarDate } from '@sesafar/rules';

export type ImpliedFilters = Pick<CatalogFilters, 'departFrom' | 'departTo' | 'price' | 'minPrice'>;

const monthNames =
  'januari|january februari|pebruari|february maret|march april mei|may juni|june juli|july agustus|august september oktober|october november|nopember desember|december'.split(
    ' ',
  );
const MONTH = new RegExp(`\\b(${monthNames.join('|')})\\b(?: (20\\d\\d)\\b)?`);

const AT_MOST = 'di ?bawah|kurang dari|maksimal|maks|max|under|below|<';
const AT_LEAST = 'di ?atas|lebih dari|minimal|min|over|above|>';
const AMOUNT = new RegExp(
  `(?:(${AT_MOST})|(${AT_LEAST}))? ?(?:rp\\.? ?)?(?<![\\d.,])(\\d{1,4}(?:[.,]\\d{1,2})?) ?(juta|jt|million|ribu|rb)([ -]?an)?\\b`,
);

/** Without a year, the next such month that is not over. */
function leavingIn([, name = '', year]: RegExpExecArray, today: CalendarDate): ImpliedFilters {
  const index = monthNames.findIndex((names) => names.split('|').includes(name));
  const named = monthsLater(`${year ?? today.slice(0, 'YYYY'.length)}-01`, index);
  const month = !year && named < monthOf(today) ? monthsLater(named, 12) : named;
  return { departFrom: `${month}-01`, departTo: addDays(`${monthsLater(month, 1)}-01`, -1) };
}

/** "27 juta" takes in 27,9, and "20 jutaan" all of the twenties. */
function costing([, atMost, atLeast, digits = '', unit = '', roughly]: RegExpExecArray): ImpliedFilters {
  const count = Number(digits.replace(',', '.'));
  const toIdr = (units: number): number => Math.round(units * (unit.startsWith('r') ? 1000 : 1_000_000));
  if (atLeast) return { minPrice: toIdr(count) };
  if (atMost || !Number.isInteger(count)) return { price: toIdr(count) };
  const step = roughly ? ([100, 10].find((round) => count % round === 0) ?? 1) : 1;
  return { price: toIdr(count + step) - 1 };
}

/** Takes a month and a price out of folded text. */
export function readImpliedFilters(text: string, today: CalendarDate): { implied: ImpliedFilters; rest: string } {
  const [month, amount] = [MONTH.exec(text), AMOUNT.exec(text)];
  return {
    implied: { ...(month && leavingIn(month, today)), ...(amount && costing(amount)) },
    rest: text.replace(MONTH, ' ').replace(AMOUNT, ' '),
  };
}
