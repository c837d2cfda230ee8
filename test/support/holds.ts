import type { PooledDatabase } from '@sesafar/database';

/** Makes an order a day older, so that it no longer counts among the holds that its booker left unpaid today. */
export const backdate = (db: PooledDatabase, orderId: string) =>
  db.$client.query("update orders set created_at = created_at - interval '1 day' where id = $1", [orderId]);
