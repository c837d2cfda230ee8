import { z } from 'zod';
import { reportStates } from '@sesafar/rules';
import { byId, pageOf, pageQuery } from '../fields';
import { newReport, report } from '../reports';
import type { RouteTable } from '../route';

const state = z.enum(reportStates);

export const reportsRoutes = {
  sendReport: {
    method: 'POST',
    path: '/reports',
    summary: "Reports a review, offering or partner's message, replacing the user's open report of it. Not for admins",
    access: 'user',
    changes: ['reports'],
    input: newReport,
  },
  listReports: {
    method: 'GET',
    path: '/admin/reports',
    summary: 'Reports in one state. Open ones come oldest first',
    access: 'admin',
    reads: ['reports'],
    input: pageQuery.extend({ state: state.default('open') }),
    output: pageOf(report),
  },
  getReport: {
    method: 'GET',
    path: '/admin/reports/:id',
    summary: 'A report, with what it is about',
    access: 'admin',
    reads: ['reports', 'reviews', 'offerings'],
    input: byId,
    output: report,
  },
  decideReport: {
    method: 'POST',
    path: '/admin/reports/:id/decide',
    summary:
      'Closes all open reports of an item and notifies the reporters. To uphold one, first hide or remove the item',
    access: 'admin',
    changes: ['reports'],
    input: byId.extend({ state: state.exclude(['open']) }),
    output: report,
  },
} as const satisfies RouteTable;
