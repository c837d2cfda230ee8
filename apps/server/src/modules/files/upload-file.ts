import { randomUUID } from 'node:crypto';
import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { and, eq, isNull, or, sum } from 'drizzle-orm';
import pLimit from 'p-limit';
import { pictureSizes, Refusal, type Parsed } from '@sesafar/contract';
import { files, onlyRow } from '@sesafar/database';
import { PDF, SECOND_MS } from '@sesafar/rules';
import type { Answer, Viewer } from '../../http/handler';
import { tooSoon } from '../../rate-limit';
import { inScratchFolder } from '../../scratch-folder';
import type { Services } from '../../services';
import type { Transaction } from '../../transaction';
import { lockUser } from '../people/users';
import { cleanUpload } from './clean-upload';
import { claimFileSecret } from './file-secret';
import { placeholderOf, resizePicture } from './pictures';
import { writeBytes } from './stored-bytes';

// The others wait on disk, so memory does not grow with the number of uploads.
const inTurn = pLimit(2);
const MAX_WAITING = 200;
const RETRY_MS = 30 * SECOND_MS;
const MAX_LOOSE_BYTES = 1024 ** 3;

/** Every other kind of file is limited by the records that can hold it. The team's attachments go to everyone. */
async function refuseIfHoarding(tx: Transaction, owner: Viewer, addedBytes: number): Promise<void> {
  await lockUser(tx, owner.id);
  const isLoose = or(isNull(files.purpose), owner.role === 'admin' ? undefined : eq(files.purpose, 'chat'));
  const { bytes } = onlyRow(
    await tx
      .select({ bytes: sum(files.sizeBytes) })
      .from(files)
      .where(and(eq(files.ownerId, owner.id), isLoose)),
  );
  if (Number(bytes) + addedBytes > MAX_LOOSE_BYTES)
    throw new Refusal(
      'limit_reached',
      { limit: MAX_LOOSE_BYTES, of: 'bytes' },
      'Chat attachments and unused files have reached 1 GB',
    );
}

/** Works from file to file in `folder`, because the allocator is slow to give back the large buffers of sharp's threads. */
async function store(services: Services, owner: Viewer, path: string, folder: string): Promise<string> {
  const cleaned = join(folder, 'cleaned');
  const mediaType = await cleanUpload(services, path, cleaned);
  // Only partners and admins publish pictures, so a pilgrim's passport is never stored in a public size.
  const publishable = mediaType !== PDF && (owner.role === 'partner' || owner.role === 'admin');
  const key = randomUUID();
  const sizeBytes = (await stat(cleaned)).size;
  const placeholder = publishable ? await placeholderOf(cleaned) : null;
  await claimFileSecret(services);
  // The row comes first: after a crash it is swept away as unattached, with whatever bytes were written.
  await services.transact(async (tx) => {
    await refuseIfHoarding(tx, owner, sizeBytes);
    await tx.insert(files).values({ key, ownerId: owner.id, mediaType, sizeBytes, placeholder, createdAt: tx.now });
  });
  await writeBytes(services, { key }, cleaned);
  for (const size of publishable ? pictureSizes : []) {
    await resizePicture(cleaned, size, join(folder, size));
    await writeBytes(services, { key, size }, join(folder, size));
  }
  return key;
}

export async function uploadFile(
  services: Services,
  viewer: Viewer,
  { file }: Parsed<'uploadFile'>,
): Promise<Answer<'uploadFile'>> {
  if (inTurn.pendingCount >= MAX_WAITING) throw tooSoon(RETRY_MS);
  const id = await inTurn(() => inScratchFolder((folder) => store(services, viewer, file.path, folder)));
  // A repeated request gets the first key, and its own copy is swept away as unattached.
  return { fileKey: (await services.transactOnce(() => Promise.resolve({ id }))).id };
}
