import { untilStopped } from '../apps/server/src/commands/run-command';
import { printReady, startBackend } from './backend';
import { exitExplaining } from './explain-failure';
import { readOptions } from './options';

async function serve(): Promise<void> {
  const stack = await startBackend(await readOptions());
  printReady(stack);
  await untilStopped();
  await stack.close();
}

await serve().catch(exitExplaining);
