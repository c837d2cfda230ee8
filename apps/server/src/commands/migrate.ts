import { migrateDatabase } from '@sesafar/database';
import { runCommand } from './run-command';

await runCommand(async () => {
  const url = process.env.DATABASE_URL;
  if (!url) throw new Error('Set DATABASE_URL to the database that should be migrated.');
  await migrateDatabase(url, (step) => process.stdout.write(`${Math.round(process.uptime())} s: ${step}\n`));
  process.stdout.write('The database is up to date.\n');
});
