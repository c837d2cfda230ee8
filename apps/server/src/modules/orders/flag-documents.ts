import { sql } from 'drizzle-orm';
import { sqlStatement } from '@sesafar/database';
import {
  dayInRiyadh,
  documentProblems,
  documentsDueOn,
  stillGoing,
  type OrderRecord,
  type TravellerProblem,
} from '@sesafar/rules';
import type { Transaction } from '../../transaction';

/** What is wrong with the documents that an order needs by now. */
export function documentTrouble(order: OrderRecord, now: Date): TravellerProblem[] {
  const needs = { ...order, ...documentsDueOn(order, dayInRiyadh(now)) };
  return stillGoing(order).flatMap(({ name, person }) => documentProblems({ ...person, name }, needs, true));
}

const replaceFlags = sqlStatement<{ orderId: string; flagsJson: string; now: Date }>(
  ({ orderId, flagsJson, now }) => sql`
    with wanted as (select * from json_to_recordset(${flagsJson}::json) as flag("travellerId" uuid, type text)),
    lifted as (delete from document_flags where order_id = ${orderId} and (traveller_id, type) not in (select * from wanted))
    insert into document_flags (order_id, traveller_id, type, since) select ${orderId}, *, ${now} from wanted on conflict do nothing`,
);

/** Makes an order's flags say what is wrong now. One that stays keeps its age. */
export function flagDocuments(tx: Transaction, order: OrderRecord): TravellerProblem[] {
  const trouble = documentTrouble(order, tx.now);
  tx.withCommit(replaceFlags(tx, { orderId: order.id, flagsJson: JSON.stringify(trouble), now: tx.now }));
  return trouble;
}
