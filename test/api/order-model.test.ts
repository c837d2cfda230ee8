import { expect, test } from 'vitest';
import { runOrderModel } from '../support/order-model';
import { testStack } from './test-stack';

const world = await testStack();

test('the invariants hold through 200 random commands and an unreliable gateway', async () => {
  expect(await runOrderModel(world, { seed: 1448, length: 200 })).toEqual(
    expect.arrayContaining(['paid', 'confirmed', 'cancelled', 'refunded']),
  );
});
