import QRCode from 'qrcode';
import type { Parsed } from '@sesafar/contract';
import { space } from '@sesafar/design-tokens';
import type { Download, Viewer } from '../../http/handler';
import {
  CONTENT_WIDTH,
  drawPanel,
  MARGIN,
  styles,
  write,
  writeHeading,
  writePassage,
  writeRows,
} from '../../pdf/paper';
import type { Services } from '../../services';
import { bookingRows, printForOrder } from './order-paper';
import { qrLook, readVoucherOrder, voucherLink } from './voucher';

const QR_SIDE = 128;

export async function getVoucherPdf(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'getVoucherPdf'>,
): Promise<Download> {
  const order = await readVoucherOrder(services, viewer, id);
  const qr = await QRCode.toBuffer(voucherLink(services, order), { ...qrLook, scale: 8 });

  return printForOrder(services, viewer, { kind: 'voucher', code: order.code }, (doc, say) => {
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
    writeRows(doc, bookingRows(say, order));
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
