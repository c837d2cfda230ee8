import { z } from 'zod';
import { MAX_PAGE_SIZE } from '@sesafar/rules';
import { count, pageOf, pageQuery } from '../fields';
import { MAX_UNREAD_COUNTED, notification } from '../notifications';
import type { RouteTable } from '../route';

export const notificationsRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'Notifications, newest first',
    access: 'user',
    reads: ['notifications'],
    input: pageQuery,
    output: pageOf(notification),
  },
  countUnreadNotifications: {
    method: 'GET',
    path: '/notifications/unread',
    summary: `The number of unread notifications, up to ${MAX_UNREAD_COUNTED}`,
    access: 'user',
    reads: ['notifications'],
    output: z.object({ unread: z.number() }),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Marks these notifications as read, or all of them',
    access: 'user',
    changes: ['notifications'],
    input: z.object({ ids: z.array(count(1, Number.MAX_SAFE_INTEGER)).max(MAX_PAGE_SIZE).optional() }),
  },
} as const satisfies RouteTable;
