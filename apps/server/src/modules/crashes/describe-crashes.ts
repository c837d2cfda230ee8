import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { SourceMap } from 'node:module';
import path from 'node:path';
import { desc } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { crashes, type Database } from '@sesafar/database';

type Crash = typeof crashes.$inferSelect;

const sourceMaps = new LRUCache<string, SourceMap>({
  max: 8,
  memoMethod: (file) => new SourceMap(JSON.parse(readFileSync(file, 'utf8'))),
});

/** A frame whose bundle has no map in the folder stays as it is. */
function inSource(frame: string, { platform, appVersion }: Crash, mapsFolder: string): string {
  const [bundle, line, column] = frame.split(':');
  const folder = path.join(mapsFolder, appVersion);
  const map = existsSync(folder) && readdirSync(folder).find((name) => name.endsWith(`${bundle}.map`));
  if (!map) return frame;
  // A browser counts columns from 1. Hermes gives an offset into its bytecode, from 0.
  const offset = Number(column) - (platform === 'web' ? 1 : 0);
  const entry = sourceMaps.memo(path.join(folder, map)).findEntry(Number(line) - 1, offset);
  if (!('originalSource' in entry) || !entry.originalSource) return frame;
  return `${entry.originalSource.replace(/^\//, '')}:${entry.originalLine + 1}:${entry.originalColumn + 1}`;
}

function describeCrash(crash: Crash, mapsFolder: string): string {
  const { kind, platform, appVersion, name, message, stack, count, firstAt, lastAt } = crash;
  return [
    `${message ? `${name}: ${message}` : name} (${kind}, ${platform} ${appVersion})`,
    `  reports: ${count}, first: ${firstAt.toISOString()}, last: ${lastAt.toISOString()}`,
    ...(stack.match(/.+/g) ?? []).map((frame) => `    at ${inSource(frame, crash, mapsFolder)}`),
  ].join('\n');
}

/** The most recent first. `mapsFolder` holds a folder of source maps for each version of the app. */
export async function describeCrashes(db: Database, mapsFolder: string, limit: number): Promise<string[]> {
  const latest = await db.select().from(crashes).orderBy(desc(crashes.lastAt)).limit(limit);
  return latest.map((crash) => describeCrash(crash, mapsFolder));
}
