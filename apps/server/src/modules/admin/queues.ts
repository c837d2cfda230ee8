import { sql, type SQL } from 'drizzle-orm';
import { MAX_COUNTED_WAITING, type QueueName } from '@sesafar/contract';
import { onlyRow } from '@sesafar/database';
import type { Answer } from '../../http/handler';
import type { Services } from '../../services';
import { partnerBalances } from '../ledger/sums';
import { isBalanceOverdue } from '../orders/owing';
import { readSupportQueues } from '../support/queues';
import { isStranded } from './accounts';
import { awaitsChecking } from './document-queue';
import { isFlagged } from './moderate-offerings';
import { flagsActiveOrder, inView, isOpenRequest, isOverdue } from './order-views';
import { isStray, isStuck } from './owed-refunds';

type OwnQueue = Exclude<QueueName, 'chats' | 'tickets'>;

/** When each thing in a queue began to wait. */
const waitingSince = (now: Date): Record<OwnQueue, SQL> => ({
  documents: sql`select created_at from documents where ${awaitsChecking} order by 1`,
  reports: sql`select created_at from reports where state = 'open' order by id`,
  applications: sql`select applied_at from partners where state = 'pending' order by 1`,
  company_changes: sql`select asked_at from company_changes order by 1`,
  payouts: sql`select null::timestamptz from (${partnerBalances()}) as balances where payable_idr > 0`,
  balance_overdue: sql`
    select (balance_due_date + 1)::timestamp at time zone 'Asia/Riyadh' from orders where ${isBalanceOverdue(now)}
    order by balance_due_date`,
  cancel_requests: sql`select created_at from cancel_requests where ${isOpenRequest} order by id`,
  // The offset has PostgreSQL look up only as many orders as it counts.
  document_trouble: sql`
    select since from (select order_id, min(since) as since from document_flags group by 1 order by 2 offset 0) flagged
    where ${flagsActiveOrder}`,
  overdue: sql`select (end_date + 1)::timestamp at time zone 'Asia/Riyadh' from orders where ${isOverdue(now)} order by end_date`,
  suspended_partner: sql`select null::timestamptz from orders where ${inView(now).suspended_partner} order by partner_id`,
  to_transfer: sql`select created_at from refunds where state = 'to_transfer' order by id`,
  stuck: sql`select created_at from refunds where ${isStuck(now)} order by 1`,
  needs_account: sql`select created_at from refunds where state = 'needs_account' order by id`,
  stray: sql`select created_at from refunds where ${isStray} and state <> 'sent' order by 1`,
  flagged: sql`select null::timestamptz from offerings where ${isFlagged}`,
  stranded: sql`select wallet_disabled_at from users where ${isStranded} order by 1`,
});

export async function getQueues({ db, clock }: Services): Promise<Answer<'getQueues'>> {
  const figures = Object.entries(waitingSince(clock.now())).map(
    ([name, waiting]) => sql`(
      select json_build_object('count', count(*), 'oldestAt', min(since))
      from (${waiting} limit ${MAX_COUNTED_WAITING}) as waiting(since)) as ${sql.identifier(name)}`,
  );
  const { rows } = await db.execute<Pick<Answer<'getQueues'>, OwnQueue>>(sql`select ${sql.join(figures, sql`, `)}`);
  return { ...onlyRow(rows), ...(await readSupportQueues(db)) };
}
