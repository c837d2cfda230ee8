import type { Handlers } from '../../http/handler';
import { decideReport, listReports, readReport } from './report-queue';
import { sendReport } from './send-report';

export const reportsHandlers = {
  sendReport,
  listReports,
  getReport: ({ db }, _admin, { id }) => readReport(db, id),
  decideReport,
} satisfies Partial<Handlers>;
