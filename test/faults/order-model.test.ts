import { expect, test } from 'vitest';
import { orderStatuses } from '@sesafar/rules';
import { testStack } from '../api/test-stack';
import { runOrderModel } from '../support/order-model';

const world = await testStack();

test('the invariants hold through 5,000 random commands and an unreliable gateway', async () => {
  expect(['draft', ...(await runOrderModel(world, { seed: 2027, length: 5000 }))].sort()).toEqual(
    orderStatuses.toSorted(),
  );
});
