import { space } from '@sesafar/design-tokens';
import { formatRupiah, orderSteps } from '@sesafar/rules';
import { drawPanel, MARGIN, styles, write, writeHeading, writeRows } from './paper';
import { bookingRows, formatInstant, makeOrderPaper, type OrderPaper } from './order-paper';

const PANEL_HEIGHT = 82;
const amounts = { align: 'right' } as const;

export function receiptPdf(paper: OrderPaper & { payment: OrderPaper['order']['payments'][number] }): Promise<Buffer> {
  const { order, payment } = paper;
  const refund = order.refunds.find(({ paymentId }) => paymentId === payment.id);

  return makeOrderPaper('receipt', paper, (doc, say) => {
    const total = formatRupiah(order.totalIdr);
    const channel = Object.entries(say.methods).find(([name]) => name === payment.channel)?.[1];
    drawPanel(doc, PANEL_HEIGHT, (top) => {
      const inside = { x: MARGIN + space.xl };
      doc.y = top + space.lg;
      write(doc, orderSteps.includes(order.status) ? say.paidInFull : say.paidThenEnded, styles.body, inside);
      write(doc, total, styles.figure, inside);
    });
    write(doc, order.title, styles.title);
    writeRows(doc, [
      [say.code, order.code],
      ...bookingRows(say, order),
      [say.paidOn, formatInstant(say, payment.settledAt ?? payment.createdAt)],
      [say.method, channel ?? say.methods[payment.method]],
      [say.reference, payment.id],
    ]);
    writeHeading(doc, say.price);
    writeRows(
      doc,
      [
        [`${order.quantity} × ${formatRupiah(order.priceIdr)}`, total],
        [say.total, total],
      ],
      amounts,
    );
    if (!refund) return;
    writeHeading(doc, say.refund);
    const state = refund.sentAt ? say.refundSent(formatInstant(say, refund.sentAt)) : say.refundPending;
    writeRows(
      doc,
      [
        [state, formatRupiah(-refund.amountIdr)],
        [say.kept, formatRupiah(order.totalIdr - refund.amountIdr)],
      ],
      amounts,
    );
  });
}
