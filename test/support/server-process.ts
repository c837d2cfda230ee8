import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { bundleServer } from '../../scripts/bundle-server';

const MEMORY_OF_NPM_START = { MALLOC_ARENA_MAX: '1', NODE_OPTIONS: '--max-old-space-size=1024' };
const bundle = await bundleServer();

export interface Usage {
  /** Since the process started. */
  cpuMs: number;
  /** Since it was last asked. */
  peakMb: number;
}

interface Ports {
  port: number;
  metricsPort?: number;
}

export interface ServerProcess extends Ports {
  usage: () => Promise<Usage>;
  /** Resolves once the process has ended, with its exit code. */
  signal: (name: NodeJS.Signals) => Promise<number | null>;
  stop: () => Promise<unknown>;
}

function printTrouble(line: string): void {
  if (!line.includes('"msg":"Request"')) console.error(line);
}

/** Runs the production entry, as `npm start` does, in a process of its own that ends with this one. */
export async function startServerProcess(env: Record<string, string>, onLog = printTrouble): Promise<ServerProcess> {
  const child = fork(bundle, {
    env: { ...process.env, ...MEMORY_OF_NPM_START, ...env, LOG_LEVEL: 'info' },
    execArgv: ['--import', new URL('report-usage.js', import.meta.url).href],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const unlessExited = <Result>(work: Promise<Result>): Promise<Result> =>
    Promise.race([work, exited.then(() => Promise.reject(new Error('The server stopped')))]);

  const listening = new Promise<Ports>((resolve) => {
    createInterface(child.stdout as Readable).on('line', (line) => {
      if (line.includes('"msg":"Listening"')) resolve(JSON.parse(line) as Ports);
      else onLog(line);
    });
  });
  const { port, metricsPort } = await unlessExited(listening);

  return {
    port,
    metricsPort,
    async usage() {
      child.send('usage');
      return (await unlessExited(once(child, 'message')))[0] as Usage;
    },
    async signal(name) {
      child.kill(name);
      await exited;
      return child.exitCode;
    },
    stop() {
      if (child.connected) child.disconnect();
      return exited;
    },
  };
}
