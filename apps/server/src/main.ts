import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@sesafar/rules';
import { runCommand, untilStopped } from './commands/run-command';
import { readSettings } from './settings';
import { startServer } from './start-server';

// Most supervisors allow 30 seconds before they kill.
const SHUTDOWN_GRACE_MS = 20 * SECOND_MS;

await runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  const { log, settings } = server.services;
  // The job queue does not await the query that ends a job, so a lost connection would otherwise end the process.
  process.on('unhandledRejection', (error) => log.error({ error }, 'Background work failed'));
  const stopped = untilStopped();
  log.info({ host: settings.host, port: server.port, metricsPort: server.metricsPort }, 'Listening');

  await stopped;
  log.info('Shutting down after running requests and jobs finish');
  const late = await Promise.race([server.close(), sleep(settings.shutdownDelayMs + SHUTDOWN_GRACE_MS, true)]);
  if (late) log.warn('Shutdown timed out with requests or jobs still running');
  else log.info('Stopped');
  process.exit();
});
