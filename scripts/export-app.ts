import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { spawnExpo } from './expo';

const APP_FOLDER = fileURLToPath(new URL('../apps/mobile', import.meta.url));
// A source map names each file from the repository's root.
const APP_ENTRY = /^\/?apps\/mobile\/index\b/;
const TOOLING = /^\/?(dev|test|bench|scripts)\//;

export async function filesUnder(folder: string, name: RegExp): Promise<string[]> {
  return (await readdir(folder, { recursive: true }))
    .filter((file) => name.test(file))
    .map((file) => path.join(folder, file));
}

async function refuseTooling(maps: string[], platforms: string[]): Promise<void> {
  const sources: string[] = [];
  for (const map of maps) sources.push(...(JSON.parse(await readFile(map, 'utf8')) as { sources: string[] }).sources);
  if (sources.filter((source) => APP_ENTRY.test(source)).length !== platforms.length) {
    throw new Error("The source maps do not name the app's entry, so what the bundles hold cannot be checked.");
  }
  const strays = new Set(sources.filter((source) => TOOLING.test(source)));
  if (strays.size > 0) throw new Error(['A production bundle holds tooling:', ...strays].join('\n  '));
  console.log(`None of the ${sources.length} bundled modules is from dev/ or test/.`);
}

/** Exports the production entries into apps/mobile/dist/<name>, and fails if a bundle holds any of the tooling. */
export async function exportApp(name: string, platforms: string[], flags: string[] = []): Promise<string> {
  const folder = path.join(APP_FOLDER, 'dist', name);
  const targets = platforms.flatMap((platform) => ['--platform', platform]);
  const expo = spawnExpo(
    ['export', '--source-maps', '--output-dir', folder, ...targets, ...flags, ...process.argv.slice(2)],
    { cwd: APP_FOLDER },
  );
  await once(expo, 'exit');
  if (expo.exitCode !== 0) throw new Error('Expo could not export the app.');

  await refuseTooling(await filesUnder(folder, /\.map$/), platforms);
  return folder;
}
