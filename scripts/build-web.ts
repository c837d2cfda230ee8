import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { APP_VERSION } from '@sesafar/rules';
import { runCommand } from '../apps/server/src/commands/run-command';
import { exportApp, filesUnder } from './export-app';
import { writeServiceWorker } from './service-worker';

/** Compressed once here and as hard as possible, so that the server only has to send them. */
async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

/** Out of the folder that is served, to where `npm run crashes` reads them. */
async function putAwaySourceMaps(folder: string): Promise<void> {
  const kept = path.join(folder, '..', 'source-maps', APP_VERSION);
  await mkdir(kept, { recursive: true });
  for (const map of await filesUnder(folder, /\.map$/)) await rename(map, path.join(kept, path.basename(map)));
}

await runCommand(async () => {
  const folder = await exportApp('web', ['web']);
  await putAwaySourceMaps(folder);
  await writeServiceWorker(folder);
  await Promise.all((await filesUnder(folder, /\.(js|css|json|svg|ttf)$/)).map(compress));
});
