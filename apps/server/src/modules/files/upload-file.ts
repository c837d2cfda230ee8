import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { and, eq, isNull, sum } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import pLimit from 'p-limit';
import { pictureSizes, Refusal, type Parsed } from '@sesafar/contract';
import { files, onlyRow } from '@sesafar/database';
import { SECOND_MS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { tooSoon } from '../../rate-limit';
import type { Services } from '../../services';
import { placeholderOf, redrawPicture, resizePicture } from './pictures';
import { writeBytes } from './stored-bytes';

// The others wait on disk, so memory does not grow with the number of uploads.
const inTurn = pLimit(2);
const MAX_WAITING = 200;
const RETRY_MS = 30 * SECOND_MS;
const MAX_UNATTACHED_BYTES = 1024 ** 3;

const PDF = 'application/pdf';

const readers: Record<string, (path: string) => Promise<Buffer>> = {
  'image/jpeg': (path) => redrawPicture(path, 'jpeg'),
  'image/png': (path) => redrawPicture(path, 'png'),
  [PDF]: (path) => readFile(path),
};

async function readUpload(path: string): Promise<{ mediaType: string; bytes: Buffer }> {
  const type = await fileTypeFromFile(path).catch(() => undefined);
  if (!type) throw new Refusal('file_type');
  const read = readers[type.mime];
  if (!read)
    throw new Refusal(
      'file_type',
      { found: type.ext },
      `The file is ${type.ext.toUpperCase()}, and must be JPEG, PNG or PDF`,
    );
  return { mediaType: type.mime, bytes: await read(path) };
}

async function store(services: Services, owner: Viewer, path: string): Promise<string> {
  const { mediaType, bytes } = await readUpload(path);
  const key = randomUUID();
  // Only partners and admins publish pictures, so a pilgrim's passport is never stored in a public size.
  const publishable = mediaType !== PDF && (owner.role === 'partner' || owner.role === 'admin');
  const placeholder = publishable ? await placeholderOf(bytes) : null;
  // The row comes first: after a crash it is swept away as unattached, with whatever bytes were written.
  await services.db
    .insert(files)
    .values({
      key,
      ownerId: owner.id,
      mediaType,
      sizeBytes: bytes.length,
      placeholder,
      createdAt: services.clock.now(),
    });
  await writeBytes(services, { key }, bytes);
  for (const size of publishable ? pictureSizes : [])
    await writeBytes(services, { key, size }, await resizePicture(bytes, size));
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
  const fileKey = await inTurn(() => store(services, viewer, file.path));
  // A repeated request gets the first key, and its own copy is swept away as unattached.
  return services.transactOnce(() => Promise.resolve({ fileKey }));
}
