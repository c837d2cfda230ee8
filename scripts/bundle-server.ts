import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import server from '../apps/server/package.json' with { type: 'json' };

const SERVER_FOLDER = fileURLToPath(new URL('../apps/server', import.meta.url));

/** Another copy may be starting from the file, or the disk may be read-only since the build. */
async function replaceIfChanged(file: string, code: string): Promise<void> {
  if (code === (await readFile(file, 'utf8').catch(() => ''))) return;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(`${file}.${process.pid}`, code);
  await rename(`${file}.${process.pid}`, file);
}

/**
 * Joins the server and the workspace's packages into one file, which runs in 60 MB less than their source, and does the
 * same for each of its threads. Gives the server's path.
 */
export async function bundleServer(): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: SERVER_FOLDER,
    entryPoints: [
      'src/main.ts',
      'src/workshop/papers.ts',
      'src/workshop/sheets.ts',
      'src/workshop/pdf-uploads.ts',
      'src/workshop/roster-uploads.ts',
    ],
    entryNames: '[name]',
    outdir: 'dist',
    external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@sesafar/')),
    bundle: true,
    platform: 'node',
    format: 'esm',
    write: false,
  });
  for (const file of outputFiles) await replaceIfChanged(file.path, file.text);
  return path.join(SERVER_FOLDER, 'dist/main.js');
}
