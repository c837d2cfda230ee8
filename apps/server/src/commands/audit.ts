import { openDatabase } from '@sesafar/database';
import { findBreaches } from '../modules/audit/invariants';
import { runCommand } from './run-command';

await runCommand(async () => {
  const url = process.env.DATABASE_URL;
  if (!url) throw new Error('Set DATABASE_URL to the database that should be audited.');
  const db = openDatabase(url, 1);
  const breaches = await findBreaches(db).finally(() => db.$client.end());
  if (breaches.length > 0)
    throw new Error(breaches.map(({ invariant, ids }) => `Broken: ${invariant}\n  ${ids.join('\n  ')}`).join('\n'));
  process.stdout.write('Seats, wallets, payments, refunds and timelines all agree.\n');
});
