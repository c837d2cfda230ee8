import { execFile } from 'node:child_process';
import { mkdir, readdir, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'drizzle-orm';
import { files, inTransaction, onlyRow, type PooledDatabase } from '@sesafar/database';
import { createDiskFileStore } from './adapters/disk-file-store';
import { BACKUP_LOCK, formsOf, nameOf } from './modules/files/stored-bytes';
import type { FileStore } from './outside';

const DUMP = 'sesafar.dump';
const FILES = 'sesafar-files';

interface Source {
  /** Needs two connections. */
  db: PooledDatabase;
  databaseUrl: string;
  fileStore: FileStore;
}

interface NamedInDump {
  name: string;
  attached: boolean;
}

/** Dumps the database, and lists its files as of the very same moment. */
function dump({ db, databaseUrl }: Source, toFile: string): Promise<NamedInDump[]> {
  const url = new URL(databaseUrl);
  // Anyone on the machine can read a command's arguments.
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  return inTransaction(db, async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read`);
    const { id } = onlyRow((await tx.execute<{ id: string }>(sql`select pg_export_snapshot() as id`)).rows);
    await promisify(execFile)('pg_dump', ['--format=custom', `--snapshot=${id}`, `--file=${toFile}`, url.href], {
      env,
    });
    const rows = await tx.select().from(files);
    return rows.flatMap((row) => formsOf(row).map((form) => ({ name: nameOf(form), attached: row.purpose !== null })));
  });
}

/**
 * Brings the backup in `folder` up to date while the servers run, and gives the attached files that the store has lost.
 * The backup that was there stays whole until the new one is.
 */
export function backUp(source: Source, folder: string): Promise<string[]> {
  const [newDump, copy] = [join(folder, `${DUMP}.partial`), createDiskFileStore(join(folder, FILES))];
  return inTransaction(source.db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(${BACKUP_LOCK})`);
    await mkdir(join(folder, FILES), { recursive: true, mode: 0o700 });
    const unneeded = new Set(await readdir(join(folder, FILES)));
    const lost = [];
    for (const { name, attached } of await dump(source, newDump)) {
      // The bytes under a name never change.
      if (unneeded.delete(name)) continue;
      const bytes = await source.fileStore.get(name).catch(() => undefined);
      if (bytes) await copy.put(name, await buffer(bytes));
      else if (attached) lost.push(name);
    }
    await rename(newDump, join(folder, DUMP));
    for (const name of unneeded) await copy.remove(name);
    return lost;
  });
}
