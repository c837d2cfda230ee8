import { Readable } from 'node:stream';
import { pictureSizes, type PictureSize } from '@sesafar/contract';
import { delivery } from '../../jobs/job';
import type { Services } from '../../services';
import { decrypt, encryptFile } from './encryption';

/** A file, or one of a public picture's sizes. */
interface Stored {
  key: string;
  size?: PictureSize;
}

function nameOf({ key, size }: Stored): string {
  return size ? `${key}-${size}` : key;
}

export async function writeBytes({ fileStore, settings }: Services, stored: Stored, fromPath: string): Promise<void> {
  const name = nameOf(stored);
  return fileStore.put(name, await encryptFile(settings.fileSecret, name, fromPath));
}

export async function readBytes({ fileStore, settings }: Services, stored: Stored): Promise<Readable> {
  const name = nameOf(stored);
  const source = await fileStore.get(name);
  // A reader who leaves before the first byte never starts the loop that would close the source.
  return Readable.from(decrypt(settings.fileSecret, name, source), { objectMode: false }).once('close', () =>
    source.destroy(),
  );
}

export const removeBytes = delivery<{ keys: string[] }>('remove_bytes', async ({ fileStore }, { keys }) => {
  for (const key of keys) {
    await Promise.all([undefined, ...pictureSizes].map((size) => fileStore.remove(nameOf({ key, size }))));
  }
});
