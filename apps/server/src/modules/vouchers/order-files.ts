import { and, eq, type SQL } from 'drizzle-orm';
import { Refusal, type Parsed, type Voucher } from '@sesafar/contract';
import { orderFiles } from '@sesafar/database';
import { attachesOrderFiles, fileNameOf, MAX_ORDER_FILES, seesOrderFiles } from '@sesafar/rules';
import type { Download, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct, recordRead } from '../audit/record-act';
import { attachFile, discardFiles } from '../files/attach-file';
import { downloadFile } from '../files/download-file';
import { notify } from '../notifications/notify';
import { deedOnOrder } from '../orders/act-on-order';
import { orderPage } from '../orders/pages';
import { requireRelation, roomsOf } from '../orders/audience';
import { lockOrder, type OrderRow } from '../orders/load-order';
import { getVoucher, readVoucherOrder } from './voucher';

const isOrderFile = ({ id, key }: Parsed<'getOrderFile'>): SQL | undefined =>
  and(eq(orderFiles.orderId, id), eq(orderFiles.key, key));

async function lockForFiles(tx: Transaction, viewer: Viewer, id: string): Promise<OrderRow> {
  const order = await lockOrder(tx, id);
  const relation = await requireRelation(tx, viewer, order);
  permit(relation === 'partner' || relation === 'admin');
  if (!attachesOrderFiles({ ...order, relation })) throw new Refusal('invalid_transition', { status: order.status });
  tx.realtime.stale(roomsOf(order), ['vouchers']);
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
    notify(tx, {
      userIds: [order.userId],
      target: orderPage(order),
      text: ({ papers }) => papers.fileAttached(title, order),
    });
    await recordAct(tx, viewer, 'attachOrderFile', deedOnOrder(order));
  });
  return getVoucher(services, viewer, { id });
}

export function removeOrderFile(
  { transact }: Services,
  viewer: Viewer,
  request: Parsed<'removeOrderFile'>,
): Promise<void> {
  return transact(async (tx) => {
    const order = await lockForFiles(tx, viewer, request.id);
    const [removed] = await tx.delete(orderFiles).where(isOrderFile(request)).returning();
    if (!removed) return;
    await discardFiles(tx, [removed.key]);
    await recordAct(tx, viewer, 'removeOrderFile', deedOnOrder(order));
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
    await recordRead(services, viewer, 'getOrderFile', { ...deedOnOrder(order), subjectId: key });
  const download = await downloadFile(services, key);
  return { ...download, fileName: fileNameOf(title, download.mediaType) };
}
