import { dayInJakarta, type Language } from '@sesafar/rules';
import { words } from '../locales';
import type { ExportedOrder } from '../modules/admin/export-orders';
import { unpack, type Batch } from './batches';
import { spreadsheet, table } from './spreadsheet';

export function ordersSheet({
  batches,
  language,
}: {
  batches: Batch<ExportedOrder>[];
  language: Language;
}): Promise<Buffer> {
  const {
    admin: { orderSheet: say },
    papers,
    orders: { headline },
  } = words[language];
  return spreadsheet(
    table(say.title, unpack(batches), [
      { heading: papers.code, width: 16, cell: (row) => row.code },
      { heading: say.placedOn, width: 16, cell: (row) => ({ date: dayInJakarta(row.createdAt) }) },
      { heading: say.status, width: 24, cell: ({ status }) => (status === 'draft' ? null : headline[status]) },
      { heading: papers.pilgrim, width: 28, cell: (row) => row.pilgrim.name },
      { heading: say.phone, width: 18, cell: (row) => row.pilgrim.phone },
      { heading: say.email, width: 30, cell: (row) => row.pilgrim.email },
      { heading: papers.partner, width: 28, cell: (row) => row.partnerName },
      { heading: say.offering, width: 46, cell: (row) => row.title },
      { heading: say.startDate, width: 14, cell: (row) => ({ date: row.startDate }) },
      { heading: say.endDate, width: 14, cell: (row) => ({ date: row.endDate }) },
      { heading: papers.quantity, width: 10, cell: (row) => row.quantity },
      {
        heading: papers.method,
        width: 20,
        cell: ({ money, paymentMethod }) =>
          (money.methods ?? [paymentMethod]).map((method) => papers.methods[method]).join(', '),
      },
      { heading: say.total, width: 18, cell: (row) => ({ idr: row.totalIdr }) },
      { heading: say.paid, width: 18, cell: (row) => ({ idr: row.money.paidIdr }) },
      { heading: say.refunded, width: 18, cell: (row) => ({ idr: row.money.refundedIdr }) },
      { heading: say.payments, width: 12, cell: (row) => row.money.payments },
      { heading: say.fees, width: 22, cell: (row) => ({ idr: row.feesIdr }) },
      { heading: say.credits, width: 18, cell: (row) => ({ idr: row.creditsIdr }) },
      { heading: say.balance, width: 18, cell: (row) => ({ idr: row.balanceIdr }) },
      { heading: say.balanceDue, width: 16, cell: (row) => ({ date: row.balanceIdr > 0 ? row.balanceDueDate : null }) },
      { heading: say.commission, width: 22, cell: (row) => ({ idr: row.money.commissionIdr }) },
    ]),
  );
}
