import { z } from 'zod';
import type { RouteTable } from '../route';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Readiness check. `not_ready` gives the cause in `details.reason`',
    access: 'public',
    reads: [],
    output: z.object({ status: z.literal('ready') }),
  },
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Liveness check. Succeeds even when the database is unreachable',
    access: 'public',
    reads: [],
    output: z.object({ status: z.literal('alive') }),
  },
} as const satisfies RouteTable;
