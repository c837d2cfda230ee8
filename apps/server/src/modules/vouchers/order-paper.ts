import { fileNameOf, MINUTE_MS, PDF } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { words, type Words } from '../../locales';
import { makePaper, type Paper } from '../../pdf/paper';
import { spend, type RateLimit } from '../../rate-limit';
import type { Services } from '../../services';
import type { OrderView } from '../orders/read-orders';

// Laying out a PDF holds up every other request while it runs.
const PRINTS: RateLimit = { name: 'print', times: 60, perMs: MINUTE_MS };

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

export async function printForOrder(
  { db, clock }: Services,
  { id: userId, language }: Viewer,
  { kind, code }: { kind: 'voucher' | 'receipt'; code: string },
  fill: (doc: Paper, say: Words['papers']) => void,
): Promise<Download> {
  await spend(db, PRINTS, userId);
  const say = words[language].papers;
  const footnote = say.issued(formatInstant(say, clock.now()));
  const body = await makePaper({ kind: say[kind], code, language, footnote }, (doc) => fill(doc, say));
  return { mediaType: PDF, body, fileName: fileNameOf(`${say[kind]} ${code}`, PDF) };
}
