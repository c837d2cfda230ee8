import { once } from 'node:events';
import net from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { databaseName, localDatabaseUrl } from './database';
import { LOOPBACK } from './environment';
import { Advice } from './explain-failure';

export const DEFAULT_PORTS = { PORT: 4000, DEV_TOOLS_PORT: 4010, APP_PORT: 8081 };
const MAX_PORT = 65_535;

type PortSetting = keyof typeof DEFAULT_PORTS;

export interface DevOptions {
  databaseUrl: string;
  ports: { api: number; tools: number };
  lanAddress?: string;
  appUrl: string;
  reset: boolean;
}

function readPort(setting: PortSetting): number {
  const port = Number(process.env[setting] || DEFAULT_PORTS[setting]);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT)
    throw new Advice(`Set ${setting} to a port from 1 to ${MAX_PORT}.`);
  return port;
}

/** The port that a setting names, tried before any slow work so that a taken one is reported at once. */
export async function freePort(setting: PortSetting): Promise<number> {
  const port = readPort(setting);
  // `localhost` is either of these, so a program on the other would get some of our requests.
  for (const host of [LOOPBACK, '::1']) {
    const probe = net.createServer().listen(port, host);
    await once(probe, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
      if (code === 'EADDRINUSE')
        throw new Advice(`Port ${port} is taken: stop the program that uses it, or set ${setting} to a free port.`);
    });
    await once(probe.close(), 'close');
  }
  return port;
}

function readDatabaseUrl(): string {
  const given = process.env.DATABASE_URL;
  if (!given) return localDatabaseUrl('sesafar_dev');
  if (URL.canParse(given) && /^postgres(ql)?:\/\/[^/]*\/[^?]/.test(given)) return localDatabaseUrl(databaseName(given));
  throw new Advice('Write DATABASE_URL like postgres://USER:PASSWORD@HOST:5432/DATABASE.');
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address =
    process.env.LAN_ADDRESS || addresses.find((each) => each?.family === 'IPv4' && !each.internal)?.address;
  if (!address) throw new Advice("This machine is on no network: join the phone's Wi-Fi, or leave out --lan.");
  return address;
}

export async function readOptions(): Promise<DevOptions> {
  const { lan, reset, ...others } = parseArgs({ strict: false }).values;
  const [unknown] = Object.keys(others);
  if (unknown)
    throw new Advice(
      `There is no --${unknown}: use --lan to let a phone connect, or --reset to start again from the sample data.`,
    );
  const lanAddress = lan ? findLanAddress() : undefined;
  return {
    databaseUrl: readDatabaseUrl(),
    ports: { api: await freePort('PORT'), tools: await freePort('DEV_TOOLS_PORT') },
    lanAddress,
    appUrl: `http://${lanAddress ?? 'localhost'}:${readPort('APP_PORT')}`,
    reset: Boolean(reset),
  };
}
