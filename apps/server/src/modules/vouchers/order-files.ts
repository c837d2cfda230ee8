import { and, eq, type SQL } from 'drizzle-orm';
import { Refusal, type Parsed, type Voucher } from '@sesafar/contract';
import { orderFiles } from '@sesafar/database';
import { attachesOrderFiles, fileNameOf, MAX_ORDER_FILES, seesOrderFiles } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { auditRead } from '../audit/audit-read';
import { attachFile, discardFiles } from '../files/attach-file';
import { downloadFile } from '../files/download-file';
import { notify } from '../notifications/notify';
import { orderPage } from '../orders/announce';
import { readAudience, requireRelation } from '../orders/audience';
import { lockOrder, type OrderRow } from '../orders/order-rows';
import { getVoucher, readVoucherOrder } from './voucher';

const isOrderFile = ({ id, key }: Parsed<'getOrderFile'>): SQL | undefined =>
  and(eq(orderFiles.orderId, id), eq(orderFiles.key, key));

async function lockForFiles(tx: Transaction, viewer: Viewer, id: string): Promise<OrderRow> {
  const order = await lockOrder(tx, id);
  const relation = await requireRelation(tx, viewer, order);
  permit(relation === 'partner' || relation === 'admin');
  if (!attachesOrderFiles({ ...order, relation })) throw new Refusal('invalid_transition', { status: order.status });
  tx.realtime.emit((await readAudience(tx, order)).rooms, 'stale', { routes: ['getVoucher'] });
  return order;
}

export async function attachOrderFile(
  services: Services,
  viewer: Viewer,
  { id, fileKey: key, title }: Parsed<'attachOrderFile'>,
): Promise<Voucher> {
  await services.transactOnce(async (tx) => {
    const order = await lockForFiles(tx, viewer, id);
    if ((await tx.$count(orderFiles, eq(orderFiles.orderId, id))) >= MAX_ORDER_FILES)
      throw new Refusal('limit_reached', { limit: MAX_ORDER_FILES });
    await attachFile(tx, { key, ownerId: viewer.id, purpose: 'voucher' });
    await tx.insert(orderFiles).values({ key, orderId: id, title });
    await notify(tx, {
      userIds: [order.userId],
      target: orderPage(order),
      text: ({ papers }) => papers.fileAttached(title, order),
    });
    return { userId: order.userId, code: order.code };
  });
  return getVoucher(services, viewer, { id });
}

export function removeOrderFile(
  { transact }: Services,
  viewer: Viewer,
  request: Parsed<'removeOrderFile'>,
): Promise<unknown> {
  return transact(async (tx) => {
    const order = await lockForFiles(tx, viewer, request.id);
    const [removed] = await tx.delete(orderFiles).where(isOrderFile(request)).returning();
    if (!removed) return undefined;
    await discardFiles(tx, [removed.key]);
    return order;
  });
}

export async function getOrderFile(
  services: Services,
  viewer: Viewer,
  request: Parsed<'getOrderFile'>,
): Promise<Download> {
  const order = await readVoucherOrder(services, viewer, request.id);
  permit(seesOrderFiles(order));
  const { key, title } = found(await services.db.select().from(orderFiles).where(isOrderFile(request)));
  if (viewer.role === 'admin')
    await auditRead(services, viewer, {
      action: 'getOrderFile',
      subjectId: key,
      aboutId: order.userId,
      details: { label: order.code },
    });
  const download = await downloadFile(services, key);
  return { ...download, fileName: fileNameOf(title, download.mediaType) };
}
