import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { runCommand } from '../apps/server/src/commands/run-command';
import { exportApp, filesUnder } from './export-app';
import { writeServiceWorker } from './service-worker';

/** Compressed once here and as hard as possible, so that the server only has to send them. */
async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await runCommand(async () => {
  const folder = await exportApp('web', ['web']);
  await writeServiceWorker(folder);
  await Promise.all((await filesUnder(folder, /\.(js|css|json|svg|ttf)$/)).map(compress));
});
