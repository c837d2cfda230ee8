import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pictureSizes } from '@sesafar/contract';
import { files } from '@sesafar/database';
import { inScratchFolder } from '../../scratch-folder';
import type { Services } from '../../services';
import { findFile } from './download-file';
import { readBytes, writeBytes } from './stored-bytes';

/** A file belongs to one record, so a second record gets a copy, as if `ownerId` had just uploaded it. */
export async function copyPicture(services: Services, original: string, ownerId?: string): Promise<string> {
  const { db, clock } = services;
  const file = await findFile(services, original);
  const key = randomUUID();
  await db
    .insert(files)
    .values({ ...file, key, ownerId: ownerId ?? file.ownerId, purpose: null, createdAt: clock.now() });
  await inScratchFolder(async (folder) => {
    const path = join(folder, key);
    for (const size of [undefined, ...pictureSizes]) {
      await writeFile(path, await readBytes(services, { key: original, size }));
      await writeBytes(services, { key, size }, path);
    }
  });
  return key;
}
