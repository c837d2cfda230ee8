import { afterAll, expect, test } from 'vitest';
import { openDatabase, shortRead } from '@sesafar/database';
import { testStack } from './test-stack';

const { services } = await testStack();
const db = openDatabase(services.db.$client.options.connectionString!, 2);
afterAll(() => db.$client.end());

const ask = (what: string) =>
  shortRead(db, async (on) => (await on.$client.query(`select ${what} as value`)).rows[0].value);
const lent = () => db.$client.totalCount - db.$client.idleCount;

test('reads that share a connection each get their own answer, and one that fails spoils no other', async () => {
  const divisors = Array.from({ length: 50 }, (_, turn) => turn % 7);
  const answers = await Promise.all(divisors.map((divisor) => ask(`60 / ${divisor}`).catch(() => Infinity)));
  expect(answers).toEqual(divisors.map((divisor) => 60 / divisor));
  expect(lent()).toBe(0);
});

test('a connection that is cut fails the reads on it, and the next get another', async () => {
  const cut = await Promise.allSettled([ask('pg_terminate_backend(pg_backend_pid())'), ask('1')]);
  expect(cut).toMatchObject([{ status: 'rejected' }, { status: 'rejected' }]);
  expect(await Promise.all([ask('2'), ask('3')])).toEqual([2, 3]);
  expect(lent()).toBe(0);
});
