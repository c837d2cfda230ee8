import { z } from 'zod';
import type { RouteTable } from '../route';

export const recitationRoutes = {
  getRecitation: {
    method: 'GET',
    path: '/recitation',
    summary: "The URL of the operator's recitation folder, with one SSSAAA.mp3 per ayah, or null",
    access: 'public',
    // A setting, which changes only when the server restarts.
    reads: [],
    output: z.object({ url: z.string().nullable(), reciter: z.string().nullable() }),
  },
} as const satisfies RouteTable;
