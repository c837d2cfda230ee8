import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PageQuery, Parsed } from '@sesafar/contract';
import { copyOpenings, orders, sharedDocuments, users } from '@sesafar/database';
import type { Answer, Download, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import { findById, found, permit } from '../../http/records';
import type { Services } from '../../services';
import { recordAct } from '../audit/record-act';
import { downloadFile } from '../files/download-file';
import { requireReader } from '../orders/audience';
import { isLive, openCopies, readCopies, readLiveCopies, selectCopies } from './copies';

export const isCopyOf = ({ id, documentId }: Parsed<'getSharedDocument'>): SQL | undefined =>
  and(eq(sharedDocuments.orderId, id), eq(sharedDocuments.documentId, documentId));

const sentBy = ({ id }: Viewer): SQL => eq(sharedDocuments.ownerId, id);

async function mayOpen({ db }: Services, viewer: Viewer, orderId: string): Promise<boolean> {
  const relation = await requireReader(db, viewer, await findById(db, orders, orderId));
  return relation === 'partner' || relation === 'admin';
}

export async function listSharedDocuments(
  services: Services,
  viewer: Viewer,
  { id }: Parsed<'listSharedDocuments'>,
): Promise<Answer<'listSharedDocuments'>> {
  const onOrder = eq(sharedDocuments.orderId, id);
  const items = (await mayOpen(services, viewer, id))
    ? await readLiveCopies(services.db, onOrder)
    : (await readCopies(services.db, onOrder, sentBy(viewer))).filter(({ live, openCount }) => live || openCount > 0);
  return { items, nextCursor: null };
}

export function listSentCopies({ db }: Services, owner: Viewer, page: PageQuery): Promise<Answer<'listSentCopies'>> {
  return selectPage(selectCopies(db), { by: [sharedDocuments.id], where: and(sentBy(owner), isLive) }, page);
}

export async function getSharedDocument(
  services: Services,
  viewer: Viewer,
  which: Parsed<'getSharedDocument'>,
): Promise<Download> {
  const [own] = await readCopies(services.db, isCopyOf(which), sentBy(viewer), isLive);
  if (own?.fileKey) return downloadFile(services, own.fileKey);
  permit(await mayOpen(services, viewer, which.id));
  const { fileKey } = await services.transact(async (tx) => {
    const copy = found(await openCopies(tx, viewer, isCopyOf(which)));
    const { fileKey: subjectId, ownerId: aboutId, type: documentType, travellerName: holderName } = copy;
    await recordAct(tx, viewer, 'getFile', { subjectId, aboutId, documentType, holderName });
    return copy;
  });
  return downloadFile(services, fileKey);
}

export async function listCopyOpenings(
  { db }: Services,
  owner: Viewer,
  { id, ...page }: Parsed<'listCopyOpenings'>,
): Promise<Answer<'listCopyOpenings'>> {
  permit((await findById(db, sharedDocuments, id)).ownerId === owner.id);
  const byTeam = sql<boolean>`${users.role} = 'admin'`;
  const byName = sql<string>`case when ${byTeam} then '' else ${users.name} end`;
  const openings = db
    .select({ id: copyOpenings.id, at: copyOpenings.at, byTeam, byName })
    .from(copyOpenings)
    .innerJoin(users, eq(users.id, copyOpenings.readerId));
  return selectPage(openings, { by: [copyOpenings.id], where: eq(copyOpenings.copyId, id) }, page);
}
