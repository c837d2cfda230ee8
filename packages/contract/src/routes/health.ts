import { z } from 'zod';
import type { RouteTable } from '../route';

export const healthRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Whether to send this server requests. `not_ready` gives the cause as `details.reason`',
    access: 'public',
    reads: [],
    output: z.object({ status: z.literal('ready') }),
  },
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Answers as long as the process does, with or without its database',
    access: 'public',
    reads: [],
    output: z.object({ status: z.literal('alive') }),
  },
} as const satisfies RouteTable;
