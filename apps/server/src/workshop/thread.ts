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

/** A task is an export of one of these files, which a thread loads only when it is first needed. */
export type Bundle = 'papers' | 'sheets' | 'pdf-uploads' | 'roster-uploads';

type Run = <Result>(bundle: Bundle, task: string, input: unknown, signal?: AbortSignal) => Promise<Result>;

export interface Thread {
  /** Gives `job` the thread to itself, or refuses if too many wait for it. */
  inTurn: <Result>(job: (run: Run) => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** It starts with its first job. */
export function openThread(maxWaiting: number): Thread {
  const pool = new Piscina({ minThreads: 0, maxThreads: 1, idleTimeout: IDLE_MS, recordTiming: false });
  const run: Run = (bundle, task, input, signal) =>
    pool.run(input, { filename: path.join(BUNDLES, `${bundle}.js`), name: task, signal });
  const turns = pLimit(1);
  return {
    inTurn: (job) => (turns.pendingCount < maxWaiting ? turns(job, run) : Promise.reject(tooSoon(RETRY_MS))),
    close: () => pool.destroy(),
  };
}
