import { runCommand, untilStopped } from './commands/run-command';
import { readSettings } from './settings';
import { startServer } from './start-server';

await runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  const { log, settings } = server.services;
  log.info({ host: settings.host, port: server.port }, 'Listening');
  await untilStopped();
  log.info('Finishing the work under way');
  await server.close();
});
