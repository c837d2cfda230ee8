import { invalidField, Refusal, type Parsed } from '@sesafar/contract';
import { cancelQuote, isBuyer, openRequestOf, stillGoing } from '@sesafar/rules';
import type { Answer, Download, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import { attachFile } from '../files/attach-file';
import { downloadFile } from '../files/download-file';
import { actAs, changeOrderOnce, deedOnOrder } from './act-on-order';
import { requireRelation } from './audience';
import { loadOrder, lockOrder } from './load-order';
import { readsReason } from './show-events';
import type { OrderView } from './show-order';

export async function getCancelQuote(
  { db, clock }: Services,
  viewer: Viewer,
  { id, travellers }: Parsed<'getCancelQuote'>,
): Promise<Answer<'getCancelQuote'>> {
  const order = await loadOrder(db, id);
  const relation = await requireRelation(db, viewer, order);
  permit(isBuyer(relation) || relation === 'admin');
  const going = stillGoing(order).length;
  const some = travellers !== undefined && travellers !== going;
  if (some && (travellers > going || order.unit !== 'person'))
    throw invalidField(
      'travellers',
      travellers > going ? `The order has only ${going}` : 'This order can only be cancelled whole',
    );
  return cancelQuote(order, some ? travellers : order.quantity, clock.now()) ?? { feeIdr: null, refundIdr: null };
}

export function requestCancellation(
  services: Services,
  viewer: Viewer,
  { id, reason: note, ...asked }: Parsed<'requestCancellation'>,
): Promise<OrderView> {
  return changeOrderOnce(services, viewer, async (tx) => {
    const before = await lockOrder(tx, id);
    const key = openRequestOf(before) ? undefined : asked.letterKey;
    if (key) await attachFile(tx, { key, ownerId: viewer.id, purpose: 'letter', field: 'letterKey' });
    return actAs(tx, viewer, before, { kind: 'request_cancel', note, ...asked });
  });
}

export async function getCancelLetter(
  services: Services,
  viewer: Viewer,
  { id, requestId }: Parsed<'getCancelLetter'>,
): Promise<Download> {
  const order = await loadOrder(services.db, id);
  const relation = await requireRelation(services.db, viewer, order);
  const { askerId, letterKey } = found(order.cancelRequests.filter((request) => request.id === requestId));
  permit(readsReason({ viewer, relation }, askerId));
  if (!letterKey) throw new Refusal('not_found');
  if (relation === 'admin') await recordRead(services, viewer, 'getCancelLetter', deedOnOrder(order));
  return downloadFile(services, letterKey);
}
