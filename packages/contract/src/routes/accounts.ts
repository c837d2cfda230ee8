import { z } from 'zod';
import { byId, optionalText } from '../fields';
import { user } from '../people';
import type { RouteTable } from '../route';

export const accountsRoutes = {
  updateUser: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: "Suspends or restores an account, a partner's included, or switches its wallet",
    access: 'admin',
    input: byId.extend({
      walletEnabled: z.boolean().optional(),
      status: z.enum(['active', 'suspended']).optional(),
      note: optionalText(1000).default(''),
    }),
    output: user,
  },
} as const satisfies RouteTable;
