import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { spawnExpo } from '../scripts/expo';
import { inProject } from './environment';
import { Advice } from './explain-failure';
import type { DevOptions } from './options';

const POLL_MS = 500;

export interface ExpoApp {
  /** Resolves when the first bundle for the browser is built. */
  built: Promise<void>;
  /** Rejects if Expo ends by itself. */
  ended: Promise<never>;
  stop: () => Promise<unknown>;
}

async function readPage(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url, { headers: { Accept: 'text/html' } }).catch(() => undefined);
    if (response?.ok) return response.text();
    await sleep(POLL_MS);
  }
}

/** Metro builds only when asked, so this asks as a browser would. Metro itself prints any error in the code. */
async function buildFirstBundle(port: number): Promise<void> {
  const pageUrl = `http://localhost:${port}/?platform=web`;
  for (const [, source = ''] of (await readPage(pageUrl)).matchAll(/<script src="([^"]+)"/g)) {
    await (await fetch(new URL(source, pageUrl))).arrayBuffer();
  }
}

/** Serves dev/app. Expo's progress is left out until the first bundle is built, and its errors never are. */
export function startExpoApp({ ports, lanAddress }: DevOptions, port: number): ExpoApp {
  const host = lanAddress ?? 'localhost';
  const expo = spawnExpo(['start', '--go', lanAddress ? '--lan' : '--localhost', '--port', String(port)], {
    cwd: inProject('dev/app'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_PUBLIC_API_URL: `http://${host}:${ports.api}`,
      EXPO_PUBLIC_DEV_TOOLS_URL: `http://${host}:${ports.tools}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
  process.on('exit', () => expo.kill());
  expo.stdout?.resume();
  const exited = once(expo, 'exit');

  return {
    built: buildFirstBundle(port).then(() => void expo.stdout?.pipe(process.stdout)),
    ended: exited.then(() =>
      Promise.reject(new Advice('Expo has stopped: put right what it printed above, then run this again.')),
    ),
    stop() {
      expo.kill();
      return exited;
    },
  };
}
