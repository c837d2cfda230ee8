import type { Handlers } from '../../http/handler';
import { countUnreadNotifications, listNotifications, markNotificationsRead } from './inbox';

export const notificationsHandlers = {
  listNotifications,
  countUnreadNotifications,
  markNotificationsRead,
} satisfies Partial<Handlers>;
