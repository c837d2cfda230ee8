import { execFile } from 'node:child_process';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { createScratchDatabase } from '../../dev/stack';
import { startDevTools } from '../../dev/tools';
import type { Channel } from '../../dev/tools/gateway/charges';
import { payInSandbox } from '../../dev/tools/gateway/pay';
import { unusedPort } from '../support/local-servers';

const [database, port] = [await createScratchDatabase('test'), await unusedPort()];
const tools = await startDevTools({ databaseUrl: database.url, server: () => ({ port }) });
afterAll(() => tools.close().finally(database.remove));

function checkPayingBy(channel: Channel) {
  const command = ['--import', 'tsx', 'apps/server/src/commands/check-gateway.ts', '--callback-port', String(port)];
  const running = promisify(execFile)(process.execPath, command, { env: { ...process.env, ...tools.env } });
  createInterface(running.child.stdout!).on('line', (line) => {
    if (line.startsWith('Pay this')) void payInSandbox(line.split(' ').at(-1), 'success', channel);
  });
  return running;
}

test("the sandbox passes every case of the operator's gateway check", async () => {
  const { stdout } = await checkPayingBy('card');
  expect(stdout.match(/^ok /gm)).toHaveLength(14);
  expect(stdout).toContain('The gateway passed every case.\n');
});

test('a gateway that refunds no part fails it, and the case is named', async () => {
  await expect(checkPayingBy('bank_transfer')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('FAILED A part of it is refunded: got "refused", expected "sent"'),
  });
});
