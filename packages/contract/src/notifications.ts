import { z } from 'zod';
import { instant } from './fields';

export const MAX_UNREAD_COUNTED = 1000;

export const notification = z.object({
  id: z.string(),
  userId: z.string(),
  title: z.string(),
  body: z.string(),
  /** A path in the app, such as `/orders/<id>`. */
  target: z.string(),
  read: z.boolean(),
  createdAt: instant,
});
export type AppNotification = z.output<typeof notification>;
