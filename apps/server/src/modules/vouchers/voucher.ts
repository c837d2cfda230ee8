import { hash } from 'node:crypto';
import { asc, eq } from 'drizzle-orm';
import QRCode from 'qrcode';
import { Refusal, type Parsed, type Voucher } from '@sesafar/contract';
import { files, orderFiles } from '@sesafar/database';
import { hasVoucher, seesOrderFiles } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { qrLook } from '../../pdf/qr-look';
import type { Services } from '../../services';
import { orderPage } from '../orders/pages';
import { getOrder } from '../orders/read-orders';
import type { OrderView } from '../orders/show-order';

export function voucherLink({ settings }: Services, order: { id: string }): string {
  return settings.appUrl + orderPage(order);
}

export async function readVoucherOrder(services: Services, viewer: Viewer, id: string): Promise<OrderView> {
  const order = await getOrder(services, viewer, { id });
  permit(order.relation !== 'family' || order.travels);
  if (!hasVoucher(order))
    throw new Refusal('not_found', { status: order.status }, 'Only a confirmed order has a voucher');
  return order;
}

export async function getVoucher(services: Services, viewer: Viewer, { id }: Parsed<'getVoucher'>): Promise<Voucher> {
  const order = await readVoucherOrder(services, viewer, id);
  const link = voucherLink(services, order);
  const attached = services.db
    .select({ key: orderFiles.key, title: orderFiles.title, mediaType: files.mediaType, sizeBytes: files.sizeBytes })
    .from(orderFiles)
    .innerJoin(files, eq(files.key, orderFiles.key))
    .where(eq(orderFiles.orderId, id))
    .orderBy(asc(orderFiles.seq));
  return {
    code: order.code,
    link,
    qrSvg: await QRCode.toString(link, { ...qrLook, type: 'svg' }),
    edition: hash(
      'sha1',
      JSON.stringify([
        viewer.language,
        order.pilgrimName,
        order.partnerName,
        order.travellers.map(({ name }) => name),
        order.partnerNote,
        order.partnerPhone,
        [order.startDate, order.endDate],
        [order.paidIdr, order.balanceIdr, order.balanceDueDate],
      ]),
    ),
    files: seesOrderFiles(order) ? await attached : [],
  };
}
