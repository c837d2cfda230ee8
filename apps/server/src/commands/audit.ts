import { parseArgs } from 'node:util';
import { openDatabase, type Database } from '@sesafar/database';
import { openFileStore } from '../adapters';
import { findBreaches, IDS_SHOWN, type Breach } from '../modules/invariants/find-breaches';
import { findLostFiles } from '../modules/files/check-files';
import { readStorageSettings } from '../settings';
import { runCommand } from './run-command';

async function checkFiles(db: Database, extent: 'sample' | 'all'): Promise<Breach[]> {
  const settings = readStorageSettings(process.env);
  const lost = await findLostFiles({ db, settings, fileStore: await openFileStore(settings) }, extent);
  const invariant = 'Every attached file exists in the store and decrypts with FILE_SECRET';
  return lost.length > 0 ? [{ invariant, ids: lost.slice(0, IDS_SHOWN) }] : [];
}

await runCommand(async () => {
  const { DATABASE_URL, FILES_DIR, S3_URL } = process.env;
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the database that should be checked.');
  const allFiles = parseArgs({ options: { 'all-files': { type: 'boolean' } } }).values['all-files'];
  const withFiles = allFiles || FILES_DIR || S3_URL;

  const db = openDatabase(DATABASE_URL, 1);
  const breaches = await findBreaches(db);
  if (withFiles) breaches.push(...(await checkFiles(db, allFiles ? 'all' : 'sample')));
  await db.$client.end();

  if (breaches.length > 0)
    throw new Error(
      breaches.map(({ invariant, ids }) => `Failed check: ${invariant}\n  ${ids.join('\n  ')}`).join('\n'),
    );
  const ofFiles = withFiles
    ? 'Every checked file is readable.'
    : 'Files were not checked: neither FILES_DIR nor S3_URL is set.';
  process.stdout.write(`Seats, the ledger, wallets, payments, refunds and timelines all agree. ${ofFiles}\n`);
});
