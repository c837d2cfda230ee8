import { Refusal, type Parsed } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import { formatRupiah, isBuyer, orderSteps } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { drawPanel, MARGIN, styles, write, writeHeading, writeRows } from '../../pdf/paper';
import type { Services } from '../../services';
import { getOrder } from '../orders/read-orders';
import { bookingRows, formatInstant, printForOrder } from './order-paper';

const PANEL_HEIGHT = 82;
const amounts = { align: 'right' } as const;

export async function getReceiptPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getReceiptPdf'>,
): Promise<Download> {
  const order = await getOrder(services, viewer, { id });
  permit(isBuyer(order.relation) || order.relation === 'admin');
  const payment = order.payments.find(({ applied }) => applied);
  if (!payment) throw new Refusal('not_found', { status: order.status }, 'Only a paid order has a receipt');
  const refund = order.refunds.find(({ paymentId }) => paymentId === payment.id);

  return printForOrder(services, viewer, { kind: 'receipt', code: order.code }, (doc, say) => {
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
