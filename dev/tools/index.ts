import http from 'node:http';
import cors from 'cors';
import express from 'express';
import { openDatabase } from '@sesafar/database';
import { listen } from '../../apps/server/src/http/listen';
import { withClient } from '../database';
import { devSecrets, filesFolder, LOOPBACK } from '../environment';
import { startClock, type DevClock } from './clock';
import { openCharges, type Charges } from './gateway/charges';
import { gatewaySandbox } from './gateway/sandbox';
import { createInbox, type Inbox, type InboxMessage } from './inbox';
import { sampleLegalPages } from './legal';
import { samplePlayer } from './player';
import { sampleRecitation } from './recitation';
import { answerBadInput, thisMachineOnly, toolRoutes } from './routes';
import { devToolsSchema } from './schema';
import { smsGateway } from './sms';
import { startSmtp } from './smtp';

const POOL_SIZE = 2;

export interface DevToolsOptions {
  databaseUrl: string;
  /** A free one if left out. */
  port?: number;
  /** This machine's address on the local network. Without it, only this machine can connect. */
  lanAddress?: string;
  appUrl?: string;
  onMessage?: (message: InboxMessage) => void;
  /** For a benchmark, whose own reading of the mail would take CPU from the server. */
  discardsMail?: boolean;
  /** Asked at each use, because the server starts after the tools that it is pointed at. */
  server: () => { port: number; runDeadlines?: () => Promise<void> } | undefined;
}

export interface DevTools {
  url: string;
  clock: DevClock;
  inbox: Inbox;
  charges: Charges;
  /** The settings that point a server at these tools and their database. */
  env: Record<string, string>;
  close: () => Promise<void>;
}

/** Stands in for everything outside the server: mail, SMS, the payment gateway, video, recitation and time. */
export async function startDevTools(options: DevToolsOptions): Promise<DevTools> {
  const { databaseUrl, lanAddress, appUrl, server } = options;
  const host = lanAddress ? '0.0.0.0' : LOOPBACK;
  await withClient(databaseUrl, (client) => client.query(devToolsSchema));

  const app = express();
  // Without a limit on idle connections, none is ever closed just as a caller reuses it.
  const listener = http.createServer({ keepAliveTimeout: 0 }, app);
  const port = await listen(listener, { host, port: options.port ?? 0 });
  const url = `http://${lanAddress ?? 'localhost'}:${port}`;

  const db = openDatabase(databaseUrl, POOL_SIZE);
  const clock = await startClock(db.$client);
  const charges = openCharges(db, clock);
  const inbox = createInbox(options.onMessage);
  const smtp = await startSmtp(options.discardsMail ? undefined : inbox);

  app.use(
    cors({ origin: [/^http:\/\/(localhost|127\.0\.0\.1):\d+$/, appUrl ?? url] }),
    express.json(),
    express.urlencoded(),
  );
  app.use(thisMachineOnly);
  app.use(smsGateway(inbox));
  app.use(toolRoutes({ inbox, clock, appUrl, runDeadlines: async () => server()?.runDeadlines?.() }));
  app.use(gatewaySandbox(charges, { own: url, api: () => `http://${LOOPBACK}:${server()?.port}` }));
  app.use(sampleLegalPages, samplePlayer, sampleRecitation);
  app.use(answerBadInput);

  return {
    url: `http://localhost:${port}`,
    clock,
    inbox,
    charges,
    env: {
      ...devSecrets,
      HOST: host,
      DATABASE_URL: databaseUrl,
      FILES_DIR: filesFolder(databaseUrl),
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Sesafar <salam@sesafar.test>',
      SUPPORT_PHONE: '+6281200000000',
      TERMS_URL: `${url}/legal/terms`,
      PRIVACY_URL: `${url}/legal/privacy`,
      SMS_URL: `http://${LOOPBACK}:${port}/cgi-bin/sendsms`,
      VIDEO_PLAYER_URL: `${url}/player/{sourceId}`,
      RECITATION_URL: `${url}/recitation`,
      RECITER_NAME: 'Sample chimes',
      GATEWAY_URL: `http://${LOOPBACK}:${port}/gateway`,
    },
    async close() {
      listener.close().closeAllConnections();
      await Promise.all([clock.stop(), smtp.close()]);
      await db.$client.end();
    },
  };
}
