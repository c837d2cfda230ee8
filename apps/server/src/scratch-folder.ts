import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HOUR_MS } from '@sesafar/rules';

const PREFIX = 'sesafar-scratch-';
/** Far longer than any request lasts. */
const ABANDONED_AFTER_MS = HOUR_MS;

/** The only place for a file that is not encrypted. Nobody but the server's own user can enter it. */
export async function inScratchFolder<Result>(work: (folder: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), `${PREFIX}${process.pid}-`));
  return work(folder).finally(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
}

function isRunning(pid: number): boolean {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/** Removes what a killed server left behind, and nothing that another copy on this machine is working on. */
export async function sweepScratchFolders(): Promise<void> {
  for (const name of (await readdir(tmpdir())).filter((each) => each.startsWith(PREFIX))) {
    const folder = join(tmpdir(), name);
    const facts = await stat(folder).catch(() => undefined);
    if (!facts || facts.uid !== process.getuid?.()) continue;
    const pid = parseInt(name.slice(PREFIX.length), 10);
    // In a container, a server gets the same process id at every start.
    const inUse = pid === process.pid ? facts.mtimeMs > performance.timeOrigin : isRunning(pid);
    if (!inUse || Date.now() - facts.mtimeMs > ABANDONED_AFTER_MS) await rm(folder, { recursive: true, force: true });
  }
}
