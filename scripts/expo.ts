import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Keeps Expo from calling its own services, opening windows or rewriting tsconfig.json. */
const SELF_CONTAINED = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

export function spawnExpo(args: string[], { env, ...options }: SpawnOptions): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, ...SELF_CONTAINED, ...env },
    ...options,
  });
}
