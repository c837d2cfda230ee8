import { buffer } from 'node:stream/consumers';
import { eq } from 'drizzle-orm';
import type { Parsed, PictureSize } from '@sesafar/contract';
import { documents, files, travellers } from '@sesafar/database';
import type { Download, Viewer } from '../../http/handler';
import { found, permit } from '../../http/records';
import type { Services } from '../../services';
import { recordRead } from '../audit/record-act';
import type { FileRow } from './attach-file';
import { readBytes } from './stored-bytes';

export async function findFile({ db }: Services, key: string): Promise<FileRow> {
  return found(await db.select().from(files).where(eq(files.key, key)));
}

/** Checks no rights: the record that the file is attached to does. */
export async function downloadFile(services: Services, key: string, fileName?: string): Promise<Download> {
  const { mediaType } = await findFile(services, key);
  return { mediaType, fileName, body: await readBytes(services, { key }) };
}

/** A picture that anyone may see and any cache may keep. It must have gone through `attachPicture`. */
export async function downloadPicture(services: Services, key: string, size: PictureSize): Promise<Download> {
  return { mediaType: 'image/webp', immutable: true, body: await buffer(await readBytes(services, { key, size })) };
}

export async function getFile(services: Services, viewer: Viewer, { key }: Parsed<'getFile'>): Promise<Download> {
  const { ownerId } = await findFile(services, key);
  if (ownerId !== viewer.id) {
    permit(viewer.role === 'admin');
    const [details] = await services.db
      .select({ documentType: documents.type, holderName: travellers.name })
      .from(documents)
      .innerJoin(travellers, eq(travellers.id, documents.travellerId))
      .where(eq(documents.fileKey, key));
    await recordRead(services, viewer, 'getFile', { subjectId: key, aboutId: ownerId, ...details });
  }
  return downloadFile(services, key);
}
