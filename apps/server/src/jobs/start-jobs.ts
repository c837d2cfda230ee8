import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import pLimit from 'p-limit';
import { SECOND_MS } from '@sesafar/rules';
import type { Services } from '../services';
import { hastenDeliveries } from './hasten-deliveries';
import { deadline as recurring, type Deadline, type Delivery, type Job } from './job';

const DELIVERIES_AT_ONCE = 4;
// A job that waits here longer than `ttl` goes back, so that `hastenDeliveries` never takes it for abandoned.
const localQueue = { size: 50, ttl: 10 * SECOND_MS, refetchDelay: { durationMs: 100, threshold: 25 } };
const queueUpkeep = recurring(hastenDeliveries, 10 * SECOND_MS);

export interface RunningJobs {
  runDeadlines: () => Promise<void>;
  stop: () => Promise<void>;
}

function taskOf(services: Services, { name, run: deliver }: Delivery<never>): (payload: never) => Promise<unknown> {
  function fail(error: unknown): never {
    services.log.warn({ error, job: name }, 'A queued job failed and will be retried');
    // The queue stores the message of what is thrown, and the original may hold personal data.
    throw new Error('See the log');
  }
  return async (payload) => {
    const parts = await deliver(services, payload).catch(fail);
    return Array.isArray(parts) ? parts.map((part: Promise<unknown>) => part.catch(fail)) : undefined;
  };
}

function startQueue(services: Services, deliveries: Delivery<never>[]): Promise<Runner> {
  const tasks = deliveries.map((each) => [each.name, taskOf(services, each)]);
  return run({
    pgPool: services.db.$client,
    taskList: Object.fromEntries(tasks),
    parsedCronItems: [],
    concurrency: DELIVERIES_AT_ONCE,
    // Jobs are not also completed in batches, since the runner stops for good when such a batch fails.
    preset: { worker: { localQueue } },
    noHandleSignals: true,
    logger: new WorkerLogger(() => (_level, message) => services.log.debug(message)),
  });
}

function watch(services: Services, deadline: Deadline): { runNow: () => Promise<unknown>; stop: () => Promise<void> } {
  const inTurn = pLimit(1);
  const runNow = (): Promise<unknown> =>
    inTurn(deadline.run, services).catch((error: unknown) =>
      services.log.error({ error, job: deadline.run.name }, 'A recurring job failed'),
    );
  const timer = setInterval(() => inTurn.activeCount === 0 && void runNow(), deadline.everyMs);
  return {
    runNow,
    stop() {
      clearInterval(timer);
      return inTurn(() => undefined);
    },
  };
}

export async function startJobs(services: Services, jobs: Job[]): Promise<RunningJobs> {
  const queue = await startQueue(
    services,
    jobs.filter((job) => job.kind === 'delivery'),
  );
  // Each has a timer of its own, so that a slow gateway cannot make a hold end late.
  const watches = [...jobs, queueUpkeep]
    .filter((job) => job.kind === 'deadline')
    .map((deadline) => watch(services, deadline));
  return {
    async runDeadlines() {
      for (const { runNow } of watches) await runNow();
    },
    async stop() {
      await Promise.all([queue.stop(), ...watches.map(({ stop }) => stop())]);
    },
  };
}
