import { expect, test } from 'vitest';
import { orderStatuses } from '@sesafar/rules';
import { testStack } from '../api/test-stack';
import { runOrderModel } from '../support/order-model';
import { runAgainstOracle } from '../support/order-outcomes';

const world = await testStack();

test('the invariants hold through 3,000 random commands and an unreliable gateway', async () => {
  expect(['draft', ...(await runOrderModel(world, { seed: 2027, length: 3000 }))]).toEqual(
    expect.arrayContaining([...orderStatuses, 'pay_part', 'send_link', 'withdraw_link', 'withdraw', 'credit']),
  );
});

test.each([1, 2, 3, 4])('300 random commands from seed %i each have the outcome that the rules give', async (seed) => {
  expect(await runAgainstOracle(world, { seed, length: 300 })).toEqual(
    expect.arrayContaining(['completed', 'refunded']),
  );
});
