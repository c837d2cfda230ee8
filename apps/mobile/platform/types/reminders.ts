export interface Reminder {
  at: Date;
  title: string;
  body: string;
  /** Sounds the adhan, where the build has one. */
  adhan?: boolean;
}

/** Reminders of one kind. Android lists `name` in its settings, where the user can choose the sound. */
export interface ReminderKind {
  id: string;
  name: string;
  /** The same for those of them that sound the adhan. */
  adhanName?: string;
}

/** Notifications that the phone itself raises, with no network and with the app closed. */
export interface Reminders {
  hasAdhan: () => boolean;
  /** Answers false when the user withholds permission. */
  askPermission: (kind: ReminderKind) => Promise<boolean>;
  isPermitted: () => Promise<boolean>;
  /** Puts these in place of all that are waiting of their kind. */
  replace: (kind: ReminderKind, reminders: Reminder[]) => Promise<void>;
}
