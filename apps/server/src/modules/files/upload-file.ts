import { randomUUID } from 'node:crypto';
import { copyFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, isNull, sum } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { pictureSizes, Refusal, type Parsed } from '@sesafar/contract';
import { files, onlyRow } from '@sesafar/database';
import { PDF, SECOND_MS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { tooSoon } from '../../rate-limit';
import type { Services } from '../../services';
import { placeholderOf, redrawPicture, resizePicture } from './pictures';
import { inScratchFolder } from './scratch-folder';
import { writeBytes } from './stored-bytes';

// The others wait on disk, so memory does not grow with the number of uploads.
const inTurn = pLimit(2);
const MAX_WAITING = 200;
const RETRY_MS = 30 * SECOND_MS;
const MAX_UNATTACHED_BYTES = 1024 ** 3;

/** Each writes the version of an upload that is kept. */
const cleaners: Record<string, (path: string, toPath: string) => Promise<void>> = {
  'image/jpeg': (path, toPath) => redrawPicture(path, 'jpeg', toPath),
  'image/png': (path, toPath) => redrawPicture(path, 'png', toPath),
  [PDF]: copyFile,
};

/** Gives the media type that the bytes show. */
async function clean(path: string, toPath: string): Promise<string> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (!type) throw new Refusal('file_type');
  const cleaner = cleaners[type.mime];
  if (!cleaner) {
    const found = type.ext.toUpperCase();
    throw new Refusal('file_type', { found }, `The file is ${found}, and must be JPEG, PNG or PDF`);
  }
  await cleaner(path, toPath);
  return type.mime;
}

/** Works from file to file in `folder`, because the allocator is slow to give back the large buffers of sharp's threads. */
async function store(services: Services, owner: Viewer, path: string, folder: string): Promise<string> {
  const cleaned = join(folder, 'cleaned');
  const mediaType = await clean(path, cleaned);
  // Only partners and admins publish pictures, so a pilgrim's passport is never stored in a public size.
  const publishable = mediaType !== PDF && (owner.role === 'partner' || owner.role === 'admin');
  const key = randomUUID();
  // The row comes first: after a crash it is swept away as unattached, with whatever bytes were written.
  await services.db.insert(files).values({
    key,
    ownerId: owner.id,
    mediaType,
    sizeBytes: (await stat(cleaned)).size,
    placeholder: publishable ? await placeholderOf(cleaned) : null,
    createdAt: services.clock.now(),
  });
  await writeBytes(services, { key }, cleaned);
  for (const size of publishable ? pictureSizes : []) {
    await resizePicture(cleaned, size, join(folder, size));
    await writeBytes(services, { key, size }, join(folder, size));
  }
  return key;
}

async function refuseIfHoarding({ db }: Services, owner: Viewer): Promise<void> {
  const { bytes } = onlyRow(
    await db
      .select({ bytes: sum(files.sizeBytes) })
      .from(files)
      .where(and(eq(files.ownerId, owner.id), isNull(files.purpose))),
  );
  if (Number(bytes) >= MAX_UNATTACHED_BYTES) {
    throw new Refusal('limit_reached', undefined, 'Too many uploaded files are still unused. Try again tomorrow');
  }
}

export async function uploadFile(
  services: Services,
  viewer: Viewer,
  { file }: Parsed<'uploadFile'>,
): Promise<Answer<'uploadFile'>> {
  await refuseIfHoarding(services, viewer);
  if (inTurn.pendingCount >= MAX_WAITING) throw tooSoon(RETRY_MS);
  const fileKey = await inTurn(() => inScratchFolder((folder) => store(services, viewer, file.path, folder)));
  // A repeated request gets the first key, and its own copy is swept away as unattached.
  return services.transactOnce(() => Promise.resolve({ fileKey }));
}
