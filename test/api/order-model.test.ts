import { expect, test } from 'vitest';
import { runOrderModel } from '../support/order-model';
import { runAgainstOracle } from '../support/order-outcomes';
import { testStack } from './test-stack';

const world = await testStack();

test('the invariants hold through 200 random commands and an unreliable gateway', async () => {
  expect(await runOrderModel(world, { seed: 1448, length: 200 })).toEqual(
    expect.arrayContaining(['paid', 'confirmed', 'cancelled', 'refunded']),
  );
});

test('300 random commands each have the outcome, the status, the money and the seats that the rules give', async () => {
  const met = await runAgainstOracle(world, { seed: 1449, length: 300 });
  expect(met).toEqual(
    expect.arrayContaining(['completed', 'rejected', 'refunded', '403 forbidden', '400 invalid_request']),
  );
  expect(met).toEqual(expect.arrayContaining(['409 quota_full', '409 balance_due', '422 insufficient_balance']));
});
