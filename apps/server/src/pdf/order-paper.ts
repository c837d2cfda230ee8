import { type Language } from '@sesafar/rules';
import { words, type Words } from '../locales';
import { makePaper, type Paper } from './paper';
import type { OrderView } from '../modules/orders/show-order';

export interface OrderPaper {
  order: OrderView;
  language: Language;
  issuedAt: Date;
}

/** Paper has no time zone of its reader's, so it gives Jakarta's and says so. */
export function formatInstant({ locale }: Words['papers'], instant: Date | string): string {
  const format = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeStyle: 'short', timeZone: 'Asia/Jakarta' });
  return `${format.format(new Date(instant))} WIB`;
}

/** The rows that voucher and receipt share. */
export function bookingRows(say: Words['papers'], order: OrderView): [string, string][] {
  const days = new Intl.DateTimeFormat(say.locale, { dateStyle: 'long', timeZone: 'UTC' });
  return [
    [say.dates, days.formatRange(new Date(order.startDate), new Date(order.endDate))],
    [say.quantity, say.counted(order.quantity, say.units[order.unit])],
    [say.partner, order.partnerName],
    [say.pilgrim, order.pilgrimName],
  ];
}

export function makeOrderPaper(
  kind: 'voucher' | 'receipt',
  { order: { code }, language, issuedAt }: OrderPaper,
  fill: (doc: Paper, say: Words['papers']) => void,
): Promise<Buffer> {
  const say = words[language].papers;
  const footnote = say.issued(formatInstant(say, issuedAt));
  return makePaper({ kind: say[kind], code, language, footnote }, (doc) => fill(doc, say));
}
