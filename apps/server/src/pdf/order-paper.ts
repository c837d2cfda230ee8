import { formatRupiah, type Language } from '@sesafar/rules';
import { words, type Words } from '../locales';
import { describeDays } from '../locales/describe-days';
import { makePaper, type Paper } from './paper';
import type { OrderView } from '../modules/orders/show-order';

export interface Issue {
  language: Language;
  issuedAt: Date;
}

/** Paper has no time zone of its reader's, so it gives Jakarta's and says so. */
export function formatInstant({ locale }: Words['papers'], instant: Date | string): string {
  const format = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeStyle: 'short', timeZone: 'Asia/Jakarta' });
  return `${format.format(new Date(instant))} WIB`;
}

export type Row = [label: string, value: string];

/** Leaves out the rows that have nothing to say. */
export const statedRows = (rows: [string, string | null | undefined | false][]): Row[] =>
  rows.filter((row): row is Row => Boolean(row[1]));

/** The rows that voucher and receipt share. */
export function bookingRows(say: Words['papers'], order: OrderView): Row[] {
  return statedRows([
    [say.dates, describeDays(say.locale).days(order)],
    [say.quantity, say.counted(order.quantity, say.units[order.unit])],
    [say.room, order.room && say.rooms[order.room]],
    [say.partner, order.partnerName],
    [say.pilgrim, order.pilgrimName],
  ]);
}

/** None once nothing is left to pay. */
export function balanceRows(say: Words['papers'], { paidIdr, balanceIdr, balanceDueDate }: OrderView): Row[] {
  if (balanceIdr === 0) return [];
  return statedRows([
    [say.paidSoFar, formatRupiah(paidIdr)],
    [say.leftToPay, formatRupiah(balanceIdr)],
    [say.dueOn, balanceDueDate && describeDays(say.locale).day(balanceDueDate)],
  ]);
}

export function makeOrderPaper(
  kind: 'voucher' | 'receipt',
  code: string,
  { language, issuedAt }: Issue,
  fill: (doc: Paper, say: Words['papers']) => void,
): Promise<Buffer> {
  const say = words[language].papers;
  const footnote = say.issued(formatInstant(say, issuedAt));
  return makePaper({ kind: say[kind], code, language, footnote }, (doc) => fill(doc, say));
}
