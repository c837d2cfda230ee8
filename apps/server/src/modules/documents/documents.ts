import { and, eq, ne } from 'drizzle-orm';
import { Refusal, type Parsed } from '@sesafar/contract';
import { documents, onlyRow, travellers } from '@sesafar/database';
import { MAX_OTHER_DOCUMENTS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { markStale, markStaleForAdmins } from '../../realtime/rooms';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { attachFile, discardFiles } from '../files/attach-file';
import { lockTraveller, type TravellerRow } from '../people/travellers';

export type DocumentRow = typeof documents.$inferSelect;

export interface LockedDocument {
  document: DocumentRow;
  traveller: TravellerRow;
}

export function listDocuments(
  { db }: Services,
  viewer: Viewer,
  { travellerId, ...page }: Parsed<'listDocuments'>,
): Promise<Answer<'listDocuments'>> {
  const where = and(eq(documents.userId, viewer.id), travellerId ? eq(documents.travellerId, travellerId) : undefined);
  return selectPage(db.select().from(documents), { by: [documents.id], where }, page);
}

export const documentsPage = (traveller: { id: string }): string => `/documents?traveller=${traveller.id}`;

export function markDocumentsStale(tx: Transaction, userId: string): void {
  markStale(tx, [userId], 'documents');
  markStaleForAdmins(tx, 'documents');
}

/** They were checked against who the traveller was then. */
export async function unverifyDocuments(tx: Transaction, { id, userId }: TravellerRow): Promise<void> {
  const verified = and(eq(documents.travellerId, id), eq(documents.state, 'verified'));
  await tx.update(documents).set({ state: 'uploaded' }).where(verified);
  markDocumentsStale(tx, userId);
}

/** Locks the document's traveller. Gives nothing if that version is gone, also when it went while waiting for the lock. */
export async function lockDocument(tx: Transaction, id: string): Promise<LockedDocument | undefined> {
  const read = (): Promise<DocumentRow | undefined> => tx.query.documents.findFirst({ where: eq(documents.id, id) });
  const seen = await read();
  if (!seen) return undefined;
  const traveller = await lockTraveller(tx, seen.travellerId);
  const document = await read();
  return document && { document, traveller };
}

/** The version that a new document replaces. An `other` replaces only the one that it names, or whose file it is. */
export async function versionToReplace(
  tx: Transaction,
  traveller: TravellerRow,
  { type, replaces, fileKey }: Parsed<'addDocument'>,
): Promise<DocumentRow | undefined> {
  const held = await tx
    .select()
    .from(documents)
    .where(and(eq(documents.travellerId, traveller.id), eq(documents.type, type)));
  if (type === 'other') {
    const named = held.find((each) => each.id === replaces || each.fileKey === fileKey);
    if (!named && held.length >= MAX_OTHER_DOCUMENTS)
      throw new Refusal('limit_reached', { limit: MAX_OTHER_DOCUMENTS });
    return named;
  }
  const [current] = held;
  // A file can wait in a device's queue for days, while another device files a newer one.
  if (current && replaces !== undefined && replaces !== current.id && current.state !== 'rejected')
    throw new Refusal('edited_meanwhile', { fields: [type] });
  return current;
}

/** The caller holds the account's lock. */
export async function refuseSharedPassport(
  tx: Transaction,
  { id, userId }: TravellerRow,
  passportNo: string,
): Promise<void> {
  const [holder] = await tx
    .select({ travellerName: travellers.name })
    .from(documents)
    .innerJoin(travellers, eq(travellers.id, documents.travellerId))
    .where(
      and(
        eq(documents.userId, userId),
        eq(documents.type, 'passport'),
        eq(documents.passportNo, passportNo),
        ne(documents.travellerId, id),
      ),
    );
  if (holder) throw new Refusal('passport_taken', holder);
}

export async function removeDocument(tx: Transaction, document: DocumentRow): Promise<void> {
  await tx.delete(documents).where(eq(documents.id, document.id));
  await discardFiles(tx, [document.fileKey]);
  markDocumentsStale(tx, document.userId);
}

export async function fileDocument(
  tx: Transaction,
  traveller: TravellerRow,
  sent: Parsed<'addDocument'>,
  replaced?: DocumentRow,
): Promise<DocumentRow> {
  const { userId } = traveller;
  // Sending the same file again is how a mistyped number or expiry is corrected.
  const keepsFile = replaced?.fileKey === sent.fileKey;
  const { mediaType } = keepsFile
    ? replaced
    : await attachFile(tx, { key: sent.fileKey, ownerId: userId, purpose: 'document' });
  if (keepsFile) await tx.delete(documents).where(eq(documents.id, replaced.id));
  else if (replaced) await removeDocument(tx, replaced);
  markDocumentsStale(tx, userId);
  const row = {
    ...sent,
    passportNo: sent.passportNo || null,
    label: sent.type === 'other' ? (sent.label ?? replaced?.label) : null,
    userId,
    travellerId: traveller.id,
    mediaType,
    createdAt: tx.now,
  };
  return onlyRow(await tx.insert(documents).values(row).returning());
}
