import { and, arrayContains, eq, getTableColumns, inArray } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { documentFlags, documents, orders, orderTravellers } from '@sesafar/database';
import { documentFaults, passportLasts, passportNeededUntil, tabStatuses, type DocumentType } from '@sesafar/rules';
import type { Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { decideDocument, type Decision } from '../documents/decide-document';
import { fileDocument, lockDocument, removeDocument, versionToReplace, type DocumentRow } from '../documents/documents';
import { notify } from '../notifications/notify';
import { lockTraveller, type TravellerRow } from '../people/travellers';
import { orderPage } from './announce';
import { markOrderStale } from './audience';
import type { OrderRow } from './order-rows';

function ordersNeeding(tx: Transaction, traveller: TravellerRow, type: DocumentType): Promise<OrderRow[]> {
  return tx
    .select(getTableColumns(orders))
    .from(orderTravellers)
    .innerJoin(orders, eq(orders.id, orderTravellers.orderId))
    .where(
      and(
        eq(orderTravellers.travellerId, traveller.id),
        inArray(orders.status, tabStatuses.active),
        arrayContains(orders.requiredDocs, [type]),
      ),
    );
}

function neededBy({ id: orderId, code, title }: OrderRow, validUntil?: string): Refusal {
  return new Refusal('document_in_use', { orderId, code, title, validUntil });
}

/** Shows a change of document on the orders that need it, and flags those that it now fails. Nothing is cancelled. */
async function revisitOrders(tx: Transaction, traveller: TravellerRow, type: DocumentType): Promise<void> {
  const held = await tx.select().from(documents).where(eq(documents.travellerId, traveller.id));
  const ofThisDocument = and(eq(documentFlags.travellerId, traveller.id), eq(documentFlags.type, type));
  for (const order of await ordersNeeding(tx, traveller, type)) {
    const { partner } = await markOrderStale(tx, order);
    if (documentFaults(held, { requiredDocs: [type], endDate: order.endDate }).length === 0) {
      await tx.delete(documentFlags).where(and(eq(documentFlags.orderId, order.id), ofThisDocument));
      continue;
    }
    await tx
      .insert(documentFlags)
      .values({ orderId: order.id, travellerId: traveller.id, type, since: tx.now })
      .onConflictDoNothing();
    await notify(tx, {
      userIds: [order.userId, ...partner],
      target: orderPage(order),
      text: (words) => words.orders.documentTrouble(order, traveller.name),
    });
  }
}

export async function addDocument(
  { db, transactOnce }: Services,
  viewer: Viewer,
  sent: Parsed<'addDocument'>,
): Promise<DocumentRow> {
  const { id } = await transactOnce(async (tx) => {
    const traveller = await lockTraveller(tx, sent.travellerId ?? viewer.id);
    permit(traveller.userId === viewer.id);
    const replaced = await versionToReplace(tx, traveller, sent.type);
    if (replaced?.type === 'passport') {
      const needing = await ordersNeeding(tx, traveller, 'passport');
      const spoilt = needing.find(
        ({ endDate }) =>
          passportLasts(replaced.expiryDate, endDate) && !passportLasts(sent.expiryDate ?? null, endDate),
      );
      if (spoilt) throw neededBy(spoilt, passportNeededUntil(spoilt.endDate));
    }
    const document = await fileDocument(tx, traveller, sent, replaced);
    await revisitOrders(tx, traveller, sent.type);
    return document;
  });
  const [filed] = await db.select().from(documents).where(eq(documents.id, id));
  if (!filed) throw new Refusal('document_replaced');
  return filed;
}

export function deleteDocument(
  { transact }: Services,
  viewer: Viewer,
  { id }: Parsed<'deleteDocument'>,
): Promise<void> {
  return transact(async (tx) => {
    const locked = await lockDocument(tx, id);
    if (!locked) throw new Refusal('not_found');
    const { document, traveller } = locked;
    permit(document.userId === viewer.id);
    const [needing] = document.state === 'verified' ? await ordersNeeding(tx, traveller, document.type) : [];
    if (needing) throw neededBy(needing);
    await removeDocument(tx, document);
    await revisitOrders(tx, traveller, document.type);
  });
}

export function reviewDocument({ transact }: Services, decision: Decision): Promise<DocumentRow> {
  return transact(async (tx) => {
    const { document, traveller, changed } = await decideDocument(tx, decision);
    if (changed) await revisitOrders(tx, traveller, document.type);
    return document;
  });
}
