import { expect, test } from 'vitest';
import { createLog } from '../../apps/server/src/log';
import { runFuzz } from '../fuzz/run-fuzz';
import { testStack } from './test-stack';

const errors: string[] = [];
const { stack, db, given } = await testStack({
  handIn: { log: createLog('error', { write: (line) => errors.push(line) }) },
});

test('no bad input to a route or a socket event is a server error', { timeout: 600_000 }, async () => {
  const { failures, taken, refused } = await runFuzz({ ...stack, db, given }, { seed: 1448, tries: 4, spoiled: 1 });
  await stack.server.runDeadlines();

  expect([...failures, ...errors]).toEqual([]);
  expect(Math.min(taken, refused)).toBeGreaterThan(250);
});
