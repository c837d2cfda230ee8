import { expect, onTestFinished, test } from 'vitest';
import { migrateDatabase } from '@sesafar/database';
import { createScratchDatabase, startStack } from '../../dev/stack';
import { nextEvent } from '../api/test-stack';
import { createGiven } from '../support/given';
import { openSocket } from '../support/sockets';
import { setting } from './peer-settings';

test('two servers run through PgBouncer in session mode, with their time-outs, events and mail', async () => {
  const database = await createScratchDatabase('test');
  onTestFinished(database.remove);
  const databaseUrl = new URL(new URL(database.url).pathname, setting('PGBOUNCER_URL')).href;
  await migrateDatabase(databaseUrl);
  const [first, second] = [await startStack({ databaseUrl }), await startStack({ databaseUrl })];
  for (const each of [first, second]) onTestFinished(each.close);

  const { rows } = await first.server.services.db.$client.query(`
    select current_setting('statement_timeout') as statement, current_setting('timezone') as zone,
      current_setting('idle_in_transaction_session_timeout') as idle, current_setting('jit') as jit`);
  expect(rows).toEqual([{ statement: '30s', idle: '30s', zone: 'UTC', jit: 'off' }]);

  const { pilgrim, partner, order } = await createGiven(first).paidOrder();
  const socket = await openSocket(second.apiUrl, pilgrim.session.accessToken);
  onTestFinished(() => void socket.close());
  const heard = nextEvent(socket, 'order:status');
  await partner.acceptOrder({ id: order.id });
  expect(await heard).toEqual({ orderId: order.id, status: 'confirmed' });
  await expect.poll(() => [first, second].flatMap(({ inbox }) => inbox.list(pilgrim.email))).not.toEqual([]);
});
