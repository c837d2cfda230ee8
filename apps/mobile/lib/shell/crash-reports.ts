import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CrashReport } from '@sesafar/contract';
import { APP_VERSION, DAY_MS, withoutPersonalData } from '@sesafar/rules';
import { Platform } from 'react-native';
import { ConnectionError } from '@/lib/connection-error';
import { isUndecided } from '@/lib/idempotency';
import type { ServerLink } from '@/platform/types/server-link';

// Not a saved store, because a crash can come before the stores have been read.
const KEY = 'crashes';
const MOST_A_DAY = 5;

interface Crash {
  report: CrashReport;
  sentAtMs?: number;
}

const isSame = (one: CrashReport, other: CrashReport): boolean => JSON.stringify(one) === JSON.stringify(other);

/** Runs tasks in turn. A failure is dropped, or it would be reported as a crash itself. */
function createQueue(): (task: () => Promise<void>) => Promise<void> {
  let last = Promise.resolve();
  return (task) => (last = last.then(task).catch(() => undefined));
}
const [writing, sending] = [createQueue(), createQueue()];

/** Those that wait, and those that were sent within a day. */
function readCrashes(): Promise<Crash[]> {
  return AsyncStorage.getItem(KEY)
    .then((saved) => JSON.parse(saved ?? '[]') as Crash[])
    .then((crashes) => crashes.filter(({ sentAtMs }) => !sentAtMs || Math.abs(Date.now() - sentAtMs) < DAY_MS))
    .catch(() => []);
}

function changeCrashes(change: (crashes: Crash[]) => Crash[]): Promise<void> {
  return writing(async () => AsyncStorage.setItem(KEY, JSON.stringify(change(await readCrashes()))));
}

/** With no token and no device key, so that a report cannot be tied to anyone. */
export function sendCrashes(serverLink: ServerLink): Promise<void> {
  return sending(async () => {
    for (const { report } of (await readCrashes()).filter(({ sentAtMs }) => !sentAtMs)) {
      await serverLink.request('reportCrash', report, {}).catch((error: unknown) => {
        if (isUndecided(error)) throw error;
      });
      const sent = { report, sentAtMs: Date.now() };
      await changeCrashes((crashes) => crashes.map((crash) => (isSame(crash.report, report) ? sent : crash)));
    }
  });
}

/** Saves the crash before sending it. An app that crashes in a loop reports each crash once a day, and five at most. */
export async function reportCrash(serverLink: ServerLink, kind: CrashReport['kind'], thrown: unknown): Promise<void> {
  if (thrown instanceof ConnectionError) return;
  const { name, message, stack } = Object(thrown) as Partial<Error>;
  const report: CrashReport = {
    kind,
    platform: Platform.OS as CrashReport['platform'],
    appVersion: APP_VERSION,
    ...withoutPersonalData({ name: String(name), message: String(message), stack: String(stack) }),
  };
  await changeCrashes((crashes) =>
    crashes.length >= MOST_A_DAY || crashes.some((crash) => isSame(crash.report, report))
      ? crashes
      : [...crashes, { report }],
  );
  await sendCrashes(serverLink);
}
