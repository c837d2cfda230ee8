import { z } from 'zod';
import { pageOf } from '../fields';
import type { RouteTable } from '../route';

export const supportRoutes = {
  countUnreadSupport: {
    method: 'GET',
    path: '/support/unread',
    summary: 'How many replies, from the team or a partner, the user has not read',
    access: 'user',
    reads: ['threads', 'tickets'],
    output: z.object({ chats: z.number(), tickets: z.number() }),
  },
  listTeam: {
    method: 'GET',
    path: '/admin/team',
    summary: 'The admins who can be given a chat or a ticket',
    access: 'admin',
    reads: ['account'],
    output: pageOf(z.object({ id: z.string(), name: z.string() })),
  },
} as const satisfies RouteTable;
