import { space } from '@sesafar/design-tokens';
import { formatRupiah, orderSteps } from '@sesafar/rules';
import type { Words } from '../locales';
import type { OrderView } from '../modules/orders/show-order';
import {
  balanceRows,
  bookingRows,
  formatInstant,
  makeOrderPaper,
  statedRows,
  type Issue,
  type Row,
} from './order-paper';
import { drawPanel, MARGIN, styles, write, writeHeading, writeRows, type Paper } from './paper';

const PANEL_HEIGHT = 82;
const amounts = { align: 'right' } as const;

export interface Receipt extends Pick<OrderView, 'title' | 'partnerName' | 'pilgrimName' | 'refunds'> {
  payment: OrderView['payments'][number];
  /** Left out for one who only paid a link. */
  order?: OrderView;
}

type Say = Words['papers'];

function headline(say: Say, { order, payment }: Receipt): string {
  if (!order) return say.received;
  if (!orderSteps.includes(order.status)) return say.paidThenEnded;
  if (order.balanceIdr === 0 && payment.receivedIdr >= order.totalIdr) return say.paidInFull;
  const firstPaidAt = order.timeline.find(({ status }) => status === 'paid')?.at;
  return Number(firstPaidAt) === Number(payment.settledAt) ? say.depositPaid : say.partPaid;
}

function writePrice(doc: Paper, say: Say, order: OrderView): void {
  const { quantity, priceIdr, totalIdr, status } = order;
  const feesIdr = orderSteps.includes(status) ? order.feesIdr : 0;
  writeHeading(doc, say.price);
  const rows = statedRows([
    [`${quantity} × ${formatRupiah(priceIdr)}`, formatRupiah(totalIdr)],
    [say.fees, feesIdr > 0 && formatRupiah(feesIdr)],
    [say.total, formatRupiah(totalIdr + feesIdr)],
  ]);
  writeRows(doc, [...rows, ...balanceRows(say, order)], amounts);
}

function writeRefunds(doc: Paper, say: Say, { payment, refunds }: Receipt): void {
  const keptIdr = refunds.reduce((left, { amountIdr }) => left - amountIdr, payment.receivedIdr);
  const rows = refunds.map(({ sentAt, amountIdr }): Row => [
    sentAt ? say.refundSent(formatInstant(say, sentAt)) : say.refundPending,
    formatRupiah(-amountIdr),
  ]);
  writeHeading(doc, say.refund);
  writeRows(doc, [...rows, [say.kept, formatRupiah(keptIdr)]], amounts);
}

export function receiptPdf(receipt: Issue & Receipt): Promise<Buffer> {
  const { order, payment } = receipt;

  return makeOrderPaper('receipt', order?.code ?? '', receipt, (doc, say) => {
    const channel = Object.entries(say.methods).find(([name]) => name === payment.channel)?.[1];
    drawPanel(doc, PANEL_HEIGHT, (top) => {
      const inside = { x: MARGIN + space.xl };
      doc.y = top + space.lg;
      write(doc, headline(say, receipt), styles.body, inside);
      write(doc, formatRupiah(payment.receivedIdr), styles.figure, inside);
    });
    write(doc, receipt.title, styles.title);
    const paidFor: Row[] = order
      ? [[say.code, order.code], ...bookingRows(say, order)]
      : [
          [say.partner, receipt.partnerName],
          [say.pilgrim, receipt.pilgrimName],
        ];
    writeRows(
      doc,
      statedRows([
        ...paidFor,
        [say.payer, payment.payerName],
        [say.paidOn, formatInstant(say, payment.settledAt ?? payment.createdAt)],
        [say.method, channel ?? say.methods[payment.method]],
        [say.reference, payment.id],
      ]),
    );
    if (order) writePrice(doc, say, order);
    if (receipt.refunds.length > 0) writeRefunds(doc, say, receipt);
  });
}
