import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { pictureSizes, type PictureSize } from '@sesafar/contract';
import { onlyRow, type Database } from '@sesafar/database';
import { later, MINUTE_MS } from '@sesafar/rules';
import { delivery, type Delivery } from '../../jobs/job';
import type { FileStore } from '../../outside';
import { decrypt, encryptFile } from './encryption';

/** A file, or one of a public picture's sizes. */
interface Stored {
  key: string;
  size?: PictureSize;
}

/** As much of the services as the stored files need, which a command has too. */
export interface Storage {
  db: Database;
  fileStore: FileStore;
  settings: { fileSecret: string };
}

/** A backup holds this advisory lock. */
export const BACKUP_LOCK = sql`hashtext('sesafar backup')`;

export function nameOf({ key, size }: Stored): string {
  return size ? `${key}-${size}` : key;
}

/** Only a picture with a placeholder has public sizes. */
export function formsOf({ key, placeholder }: { key: string; placeholder: string | null }): Stored[] {
  return [{ key }, ...(placeholder ? pictureSizes : []).map((size) => ({ key, size }))];
}

export async function writeBytes({ fileStore, settings }: Storage, stored: Stored, fromPath: string): Promise<void> {
  const name = nameOf(stored);
  return fileStore.put(name, await encryptFile(settings.fileSecret, name, fromPath));
}

export async function readBytes({ fileStore, settings }: Storage, stored: Stored): Promise<Readable> {
  const name = nameOf(stored);
  const source = await fileStore.get(name);
  // A reader who leaves before the first byte never starts the loop that would close the source.
  return Readable.from(decrypt(settings.fileSecret, name, source), { objectMode: false }).once('close', () =>
    source.destroy(),
  );
}

export const removeBytes: Delivery<{ keys: string[] }> = delivery(
  'remove_bytes',
  async ({ db, fileStore }, { keys }) => {
    // The dump of a backup that is under way may still name these files.
    const { rows } = await db.execute(sql`select pg_try_advisory_xact_lock_shared(${BACKUP_LOCK}) as free`);
    if (!onlyRow(rows).free) return removeBytes.enqueue(db, { keys }, later(new Date(), MINUTE_MS));
    for (const key of keys) {
      await Promise.all([undefined, ...pictureSizes].map((size) => fileStore.remove(nameOf({ key, size }))));
    }
  },
);
