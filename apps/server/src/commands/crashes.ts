import { parseArgs } from 'node:util';
import { openDatabase } from '@sesafar/database';
import { describeCrashes } from '../modules/crashes/describe-crashes';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { DATABASE_URL } = process.env;
  if (!DATABASE_URL) throw new Error('Set DATABASE_URL to the database that holds the crash reports.');
  const { maps, limit } = parseArgs({
    options: {
      maps: { type: 'string', default: 'apps/mobile/dist/source-maps' },
      limit: { type: 'string', default: '20' },
    },
  }).values;
  if (!/^[1-9]\d{0,5}$/.test(limit)) throw new Error('--limit must be a number of crashes, such as 50.');

  const db = openDatabase(DATABASE_URL, 1);
  const described = await describeCrashes(db, maps, Number(limit));
  await db.$client.end();
  process.stdout.write(`${described.join('\n\n') || 'No crash has been reported.'}\n`);
});
