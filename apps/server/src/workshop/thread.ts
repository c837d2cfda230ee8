import { createRequire } from 'node:module';
import path from 'node:path';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import { SECOND_MS } from '@sesafar/rules';
import { tooSoon } from '../rate-limit';

// A thread always runs from the bundle, even where the server runs from its source.
const BUNDLES = path.join(createRequire(import.meta.url).resolve('@sesafar/server/package.json'), '../dist');
/** After this long without work a thread ends, and gives its memory back. */
const IDLE_MS = 30 * SECOND_MS;
const RETRY_MS = 30 * SECOND_MS;

type ThreadName = 'papers' | 'sheets' | 'pdf-uploads' | 'roster-uploads';
type Run = <Result>(task: string, input: unknown, signal?: AbortSignal) => Promise<Result>;

export interface Thread {
  /** Gives `job` the thread to itself, or refuses if too many wait for it. */
  inTurn: <Result>(job: (run: Run) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** A thread whose tasks are the exports of the file of this name. It starts with its first job. */
export function openThread(name: ThreadName, maxWaiting: number, idleMs = IDLE_MS): Thread {
  const filename = path.join(BUNDLES, `${name}.js`);
  const pool = new Piscina({ filename, minThreads: 0, maxThreads: 1, idleTimeout: idleMs, recordTiming: false });
  const run: Run = (task, input, signal) => pool.run(input, { name: task, signal });
  const turns = pLimit(1);
  return {
    inTurn: (job) => (turns.pendingCount < maxWaiting ? turns(job, run) : Promise.reject(tooSoon(RETRY_MS))),
    close: () => pool.destroy(),
  };
}
