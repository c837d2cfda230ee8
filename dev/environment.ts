import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { databaseName } from './database';

/** The same on every run, so that sessions and encrypted files outlive a restart. Anyone can work them out. */
const devSecret = (name: string): string => createHash('sha256').update(`sesafar-dev:${name}`).digest('base64');

export const devSecrets = {
  TOKEN_SECRET: devSecret('token'),
  FILE_SECRET: devSecret('file'),
  GATEWAY_KEY: devSecret('gateway'),
  GATEWAY_WEBHOOK_SECRET: devSecret('webhook'),
};

export const LOOPBACK = '127.0.0.1';

/** A path under the repository's root. */
export function inProject(path: string): string {
  return fileURLToPath(new URL(`../${path}`, import.meta.url));
}

/** Where `npm run build` puts the browser app. */
export const WEB_BUILD = inProject('apps/mobile/dist/web');

export function filesFolder(databaseUrl: string): string {
  return inProject(`.data/${databaseName(databaseUrl).replace(/\W/g, '-')}-files`);
}
