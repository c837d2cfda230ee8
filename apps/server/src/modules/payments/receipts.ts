import { and, eq, ne, sql } from 'drizzle-orm';
import type { PageQuery } from '@sesafar/contract';
import { orders, payments } from '@sesafar/database';
import type { Answer, Viewer } from '../../http/handler';
import { selectPage } from '../../http/paging';
import type { Services } from '../../services';

export function listReceipts({ db }: Services, viewer: Viewer, page: PageQuery): Promise<Answer<'listReceipts'>> {
  const paid = db
    .select({
      id: payments.id,
      amountIdr: payments.receivedIdr,
      orderId: orders.id,
      code: sql<string>`case when ${payments.linkId} is null then ${orders.code} else '' end`,
      title: orders.title,
    })
    .from(payments)
    .innerJoin(orders, eq(orders.id, payments.orderId));
  const where = and(eq(payments.payerId, viewer.id), eq(payments.applied, true), ne(orders.userId, viewer.id));
  return selectPage(paid, { by: [payments.id], where }, page);
}
