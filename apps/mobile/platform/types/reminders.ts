export interface Reminder {
  at: Date;
  title: string;
  body: string;
}

/** Reminders of one kind. Android lists `name` in its settings, where the user can choose the sound. */
export interface ReminderKind {
  id: string;
  name: string;
}

/** Notifications that the phone itself raises, with no network and with the app closed. */
export interface Reminders {
  /** Answers false when the user withholds permission. */
  askPermission: (kind: ReminderKind) => Promise<boolean>;
  isPermitted: () => Promise<boolean>;
  /** Puts these in place of all that are waiting of their kind. */
  replace: (kind: ReminderKind, reminders: Reminder[]) => Promise<void>;
}
