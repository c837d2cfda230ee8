import { and, asc, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import {
  copyOpenings,
  documents,
  orders,
  orderTravellers,
  partners,
  sharedDocuments,
  type Database,
} from '@sesafar/database';
import { tabStatuses } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { markStale } from '../../realtime/rooms';
import type { Transaction } from '../../transaction';
import { notify, type Notice } from '../notifications/notify';

export type Copy = Answer<'listSharedDocuments'>['items'][number] & { ownerId: string; fileKey: string | null };
export type LiveCopy = Copy & Record<'documentId' | 'fileKey' | 'mediaType', string>;

/** Worked out at each read, so that nothing has to run when an order ends or a traveller withdraws. */
export const isLive = sql<boolean>`(${sharedDocuments.documentId} is not null
  and ${orders.status} in ${tabStatuses.active} and ${orderTravellers.state} = 'going')`;

export function selectCopies(db: Database) {
  const { id, orderId, ownerId, documentId, travellerId, type, sharedAt } = sharedDocuments;
  return db
    .select({
      ...{ id, orderId, ownerId, documentId, travellerId, type, sharedAt },
      partnerName: partners.companyName,
      travellerName: orderTravellers.name,
      label: documents.label,
      fileKey: documents.fileKey,
      mediaType: documents.mediaType,
      live: isLive,
      openCount: db.$count(copyOpenings, eq(copyOpenings.copyId, id)),
    })
    .from(sharedDocuments)
    .innerJoin(orders, eq(orders.id, orderId))
    .innerJoin(partners, eq(partners.id, orders.partnerId))
    .innerJoin(orderTravellers, and(eq(orderTravellers.orderId, orderId), eq(orderTravellers.travellerId, travellerId)))
    .leftJoin(documents, eq(documents.id, documentId));
}

export function readCopies(db: Database, ...where: (SQL | undefined)[]): Promise<Copy[]> {
  return selectCopies(db)
    .where(and(...where))
    .orderBy(asc(orders.id), asc(orderTravellers.position), asc(sharedDocuments.id));
}

/** What partners can open. `where` may name the orders' columns. */
export function readLiveCopies(db: Database, where: SQL | undefined): Promise<LiveCopy[]> {
  return readCopies(db, where, isLive, isNotNull(orders.paidAt)) as Promise<LiveCopy[]>;
}

/** An owner is notified of a copy's first opening only, and once for all that were opened together. */
function firstOpeningNotices(copies: Copy[]): Notice[] {
  const unopened = new Map(copies.filter(({ openCount }) => openCount === 0).map((copy) => [copy.ownerId, copy]));
  return [...unopened.values()].map(({ ownerId, partnerName }) => ({
    userIds: [ownerId],
    target: '/documents',
    text: (words) => words.copies.opened(partnerName),
  }));
}

/** Call it before handing out the files. The caller has made sure that these orders are the reader's to see. */
export async function openCopies(tx: Transaction, reader: Viewer, where: SQL | undefined): Promise<LiveCopy[]> {
  const copies = await readLiveCopies(tx, where);
  if (copies.length === 0) return [];
  await tx.insert(copyOpenings).values(copies.map(({ id }) => ({ copyId: id, readerId: reader.id, at: tx.now })));
  if (reader.role !== 'admin') notify(tx, ...firstOpeningNotices(copies));
  markStale(
    tx,
    copies.map(({ ownerId }) => ownerId),
    'sharedDocuments',
  );
  return copies;
}
