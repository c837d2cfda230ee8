import { target as emailOrPhone } from '@sesafar/contract';
import { openDatabase } from '@sesafar/database';
import { makeAdmin } from '../modules/accounts/make-admin';
import { nobodyListens } from '../realtime/rooms';
import { createTransact } from '../transaction';
import { runCommand } from './run-command';

await runCommand(async () => {
  // A phone typed with spaces comes as several arguments.
  const { data: target } = emailOrPhone.safeParse(process.argv.slice(2).join(' '));
  if (!target) throw new Error('Give an e-mail address or a phone number: npm run admin:create -- nama@example.com');
  const url = process.env.DATABASE_URL;
  if (!url) throw new Error('Set DATABASE_URL to the database that should get the admin.');

  const db = openDatabase(url, 1);
  const transact = createTransact(db, { now: () => new Date() }, nobodyListens);
  await transact((tx) => makeAdmin(tx, target)).finally(() => db.$client.end());
  process.stdout.write(`${target} is an admin. Sign in with it in the app.\n`);
});
