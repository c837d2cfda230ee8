import { openDatabase } from '@sesafar/database';
import { nobodyListens } from '../../apps/server/src/realtime/rooms';
import { readSettings } from '../../apps/server/src/settings';
import { createTransact } from '../../apps/server/src/transaction';
import { LOOPBACK } from '../../dev/environment';
import { createScratchDatabase } from '../../dev/stack';
import { startDevTools } from '../../dev/tools';
import { createGiven } from '../support/given';
import { startServerProcess } from '../support/server-process';
import { openLink } from './link';

async function linkTo(address: string) {
  const url = new URL(address);
  const port = Number(url.port);
  const link = await openLink(() => port);
  url.port = String(link.port);
  return { ...link, url: url.href };
}

/** A production server that keeps its address when it is started again. */
async function startCopy(env: Record<string, string>, log: string[]) {
  const start = () => startServerProcess(env, (line) => void log.push(line));
  let running = await start();
  const link = await openLink(() => running.port);
  return {
    url: `http://${LOOPBACK}:${link.port}`,
    port: link.port,
    process: () => running,
    startAgain: async () => void (running = await start()),
    close: () => running.stop().finally(link.close),
  };
}

export type Copy = Awaited<ReturnType<typeof startCopy>>;

/** Copies of the server in processes of their own, on a new database, with a mail server and a gateway to take away. */
export async function startCluster(size: number, settings: Record<string, string> = {}) {
  const database = await createScratchDatabase('faults');
  // Under another name, the test's own connections are not cut with the servers'.
  const ownUrl = new URL(database.url);
  ownUrl.searchParams.set('application_name', 'sesafar-faults');
  const db = openDatabase(ownUrl.href, 4);

  let callbacks = 0;
  const tools = await startDevTools({ databaseUrl: ownUrl.href, server: () => copies[callbacks++ % size] });
  const [mail, gateway] = [await linkTo(tools.env.SMTP_URL!), await linkTo(tools.env.GATEWAY_URL!)];
  const env: Record<string, string> = {
    ...tools.env,
    DATABASE_URL: database.url,
    SMTP_URL: mail.url,
    GATEWAY_URL: gateway.url,
    PORT: '0',
    PUBLIC_URL: 'http://localhost',
    ...settings,
  };
  const log: string[] = [];
  const copies: Copy[] = await Promise.all(Array.from({ length: size }, () => startCopy(env, log)));

  const apiUrl = copies[0]!.url;
  const transact = createTransact(db, tools.clock, nobodyListens);
  const server = { services: { transact, settings: readSettings(env) } };
  return {
    apiUrl,
    server,
    copies,
    env,
    log,
    db,
    mail,
    gateway,
    inbox: tools.inbox,
    charges: tools.charges,
    given: createGiven({ apiUrl, clock: tools.clock, server }),
    /** Ends the servers' connections to this cluster's database, and gives their number. */
    async cutConnections() {
      const { rows } = await db.$client.query(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = 'sesafar'`);
      return rows.length;
    },
    async close() {
      await Promise.all(copies.map((copy) => copy.close()));
      await Promise.all([mail.close(), gateway.close(), tools.close(), db.$client.end()]);
      await database.remove();
    },
  };
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>;
