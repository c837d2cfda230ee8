import { eq } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { documents } from '@sesafar/database';
import { passportLasts, passportNeededUntil, type DocumentType } from '@sesafar/rules';
import type { Handlers, Viewer } from '../../http/handler';
import { permit } from '../../http/records';
import { markStale } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { recordAct } from '../audit/record-act';
import { decideDocument, type Decision } from '../documents/decide-document';
import {
  fileDocument,
  lockDocument,
  refuseSharedPassport,
  removeDocument,
  versionToReplace,
  type DocumentRow,
} from '../documents/documents';
import { readTies } from '../family/ties';
import { notify } from '../notifications/notify';
import { lockTraveller, type TravellerRow } from '../people/travellers';
import { lockUser } from '../people/users';
import { activeOrdersOf } from './booked-travellers';
import { flagDocuments } from './flag-documents';
import { orderPage } from './pages';
import { partnerOf, roomsOf } from './audience';
import { lockOrder, type OrderRow } from './load-order';

function neededBy({ id: orderId, code, title }: OrderRow, validUntil?: string): Refusal {
  return new Refusal('document_in_use', { orderId, code, title, validUntil });
}

/** Shows a change of document on the orders that need it, and flags those that it now fails. Nothing is cancelled. */
async function revisitOrders(tx: Transaction, traveller: TravellerRow, type: DocumentType): Promise<void> {
  // A relative may be in a checkout that waits for it, or looking at this traveller's readiness.
  const { followers, followed } = await readTies(tx, traveller.userId);
  markStale(tx, [...followers, ...followed], 'documents');
  for (const { id } of await activeOrdersOf(tx, traveller, type)) {
    const order = await lockOrder(tx, id);
    tx.realtime.stale(roomsOf(order), ['orders']);
    if (!flagDocuments(tx, order).some((flag) => flag.travellerId === traveller.id && flag.type === type)) continue;
    notify(tx, {
      userIds: [order.userId, ...partnerOf(order)],
      target: orderPage(order),
      text: (words) => words.orders.documentTrouble(order, traveller.name),
    });
  }
}

async function addDocument(
  { db, transactOnce }: Services,
  viewer: Viewer,
  sent: Parsed<'addDocument'>,
): Promise<DocumentRow> {
  const { id } = await transactOnce(async (tx) => {
    const passportNo = sent.type === 'passport' && sent.passportNo;
    if (passportNo) await lockUser(tx, viewer.id);
    const traveller = await lockTraveller(tx, sent.travellerId ?? viewer.id);
    permit(traveller.userId === viewer.id);
    if (passportNo) await refuseSharedPassport(tx, traveller, passportNo);
    const replaced = await versionToReplace(tx, traveller, sent);
    // With the same file it is a correction, and the true date is taken even if it fails an order.
    if (replaced?.type === 'passport' && replaced.fileKey !== sent.fileKey) {
      const needing = await activeOrdersOf(tx, traveller, 'passport');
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

function deleteDocument(
  { transactOnce }: Services,
  viewer: Viewer,
  { id }: Parsed<'deleteDocument'>,
): Promise<unknown> {
  return transactOnce(async (tx) => {
    const locked = await lockDocument(tx, id);
    if (!locked) throw new Refusal('not_found');
    const { document, traveller } = locked;
    permit(document.userId === viewer.id);
    const [needing] = document.state === 'verified' ? await activeOrdersOf(tx, traveller, document.type) : [];
    if (needing) throw neededBy(needing);
    await removeDocument(tx, document);
    await revisitOrders(tx, traveller, document.type);
  });
}

const decidingRoutes = { verified: 'verifyDocument', rejected: 'rejectDocument', uploaded: 'reopenDocument' } as const;

function reviewDocument({ transact }: Services, admin: Viewer, decision: Decision): Promise<DocumentRow> {
  return transact(async (tx) => {
    const { document, traveller, changed } = await decideDocument(tx, decision);
    if (!changed) return document;
    await revisitOrders(tx, traveller, document.type);
    await recordAct(tx, admin, decidingRoutes[decision.state], {
      subjectId: document.id,
      aboutId: document.userId,
      holderName: traveller.name,
      documentType: document.type,
      expiryDate: decision.expiryDate,
      note: decision.rejectReason ?? '',
    });
    return document;
  });
}

export const documentChanges = {
  addDocument,
  deleteDocument,
  verifyDocument: (services, admin, request) =>
    reviewDocument(services, admin, { ...request, state: 'verified', rejectReason: null }),
  rejectDocument: (services, admin, request) => reviewDocument(services, admin, { ...request, state: 'rejected' }),
  reopenDocument: (services, admin, request) =>
    reviewDocument(services, admin, { ...request, state: 'uploaded', rejectReason: null }),
} satisfies Partial<Handlers>;
