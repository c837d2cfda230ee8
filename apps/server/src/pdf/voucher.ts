import QRCode from 'qrcode';
import { space } from '@sesafar/design-tokens';
import type { OrderView } from '../modules/orders/show-order';
import { CONTENT_WIDTH, drawPanel, MARGIN, styles, write, writeHeading, writePassage, writeRows } from './paper';
import { balanceRows, bookingRows, makeOrderPaper, statedRows, type Issue } from './order-paper';
import { qrLook } from './qr-look';

const QR_SIDE = 128;

export async function voucherPdf(paper: Issue & { order: OrderView; link: string }): Promise<Buffer> {
  const { order, link } = paper;
  const qr = await QRCode.toBuffer(link, { ...qrLook, scale: 8 });

  return makeOrderPaper('voucher', order.code, paper, (doc, say) => {
    drawPanel(doc, QR_SIDE + 2 * space.lg, (top) => {
      doc.image(qr, MARGIN + space.lg, top + space.lg, { width: QR_SIDE });
      const indent = space.lg + QR_SIDE + space.xl;
      const beside = { x: MARGIN + indent, width: CONTENT_WIDTH - indent - space.xl };
      doc.y = top + space.xxl;
      write(doc, say.code, styles.label, beside);
      write(doc, order.code, styles.figure, beside);
      write(doc, say.showIt, styles.body, beside);
    });
    write(doc, order.title, styles.title);
    writeRows(doc, [
      ...bookingRows(say, order),
      ...statedRows([[say.partnerPhone, order.partnerPhone]]),
      ...statedRows(
        (['place', 'time', 'flightNo', 'phone'] as const).map((fact) => [say.meeting[fact], order.meeting?.[fact]]),
      ),
    ]);
    if (order.balanceIdr > 0) writeHeading(doc, say.payment);
    writeRows(doc, balanceRows(say, order));
    if (order.travellers.length > 0) writeHeading(doc, say.travellers);
    writeRows(
      doc,
      order.travellers.map(({ name }, index) => [String(index + 1), name]),
      { x: MARGIN + space.xl },
    );
    writePassage(doc, say.partnerNote, order.partnerNote);
    writePassage(doc, say.notes, order.notes);
    writePassage(doc, say.policy, order.policyNote);
  });
}
