import { desc } from 'drizzle-orm';
import { files, fileSecretCheck, onlyRow } from '@sesafar/database';
import { checkFile } from './check-files';
import { fingerprintOf } from './encryption';
import type { Storage } from './stored-bytes';

const WRONG_SECRET = 'FILE_SECRET is not the one that encrypted the stored files.';
const FILES_TRIED = 10;

/** The first upload binds the database to a secret, so that two copies of the server can never write with two. */
export async function claimFileSecret({ db, settings }: Storage): Promise<void> {
  const fingerprint = fingerprintOf(settings.fileSecret);
  await db.insert(fileSecretCheck).values({ fingerprint }).onConflictDoNothing();
  if (onlyRow(await db.select().from(fileSecretCheck)).fingerprint !== fingerprint) throw new Error(WRONG_SECRET);
}

/** Where there are files and no fingerprint yet, the files themselves are asked. */
export async function checkFileSecret(storage: Storage): Promise<void> {
  const { db } = storage;
  if (await db.$count(fileSecretCheck)) return claimFileSecret(storage);
  const newest = await db.select().from(files).orderBy(desc(files.createdAt)).limit(FILES_TRIED);
  const states = await Promise.all(newest.map((file) => checkFile(storage, file)));
  if (states.includes('whole')) return claimFileSecret(storage);
  if (states.includes('spoilt')) throw new Error(WRONG_SECRET);
}
