import { z } from 'zod';
import type { RouteTable } from '../route';

export const healthRoutes = {
  getHealth: { method: 'GET', path: '/health', summary: 'Answers once the server can reach its database', access: 'public', output: z.object({ status: z.literal('ready') }) },
} as const satisfies RouteTable;
