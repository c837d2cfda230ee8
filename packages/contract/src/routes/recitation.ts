import { z } from 'zod';
import type { RouteTable } from '../route';

export const recitationRoutes = {
  getRecitation: {
    method: 'GET',
    path: '/recitation',
    summary: "The folder that holds the operator's recitation, one SSSAAA.mp3 for each ayah, or null",
    access: 'public',
    // A setting, which changes only when the server restarts.
    reads: [],
    output: z.object({ url: z.string().nullable(), reciter: z.string().nullable() }),
  },
} as const satisfies RouteTable;
