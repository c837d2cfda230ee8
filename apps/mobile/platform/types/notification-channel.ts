import type { AppNotification } from '@sesafar/contract';

/** Brings notifications to the open app as they happen. Without one, they wait in the in-app list. */
export interface NotificationChannel {
  /** Answers false when the user withholds permission. */
  register: () => Promise<boolean>;
  /** Returns how to stop listening. */
  onMessage: (listener: (notification: AppNotification) => void) => () => void;
}
