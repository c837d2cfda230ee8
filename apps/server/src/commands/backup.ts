import { openDatabase } from '@sesafar/database';
import { openFileStore } from '../adapters';
import { backUp } from '../backup';
import { readStorageSettings } from '../settings';
import { runCommand } from './run-command';

await runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Name the folder for the backup: npm run backup -- /var/backups/sesafar');
  const settings = readStorageSettings(process.env);
  // The dump holds passport numbers and bank accounts.
  process.umask(0o077);

  const db = openDatabase(settings.databaseUrl, 2, { settings: { idle_in_transaction_session_timeout: 0 } });
  const source = { ...settings, db, fileStore: await openFileStore(settings) };
  const lost = await backUp(source, folder).finally(() => db.$client.end());
  if (lost.length > 0)
    throw new Error(`The backup is incomplete. These files could not be read:\n  ${lost.join('\n  ')}`);
  process.stdout.write(`The backup in ${folder} is up to date.\n`);
});
