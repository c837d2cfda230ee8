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
  /** False while the phone may hold a reminder back to save power. */
  isPunctual: () => boolean;
  /** Opens the system's switch for that, and resolves when the user is back. */
  askToBePunctual: () => Promise<void>;
  /** Reports each tap on a reminder of that kind, and the one that started the app. Returns how to stop. */
  watchTaps: (kind: ReminderKind, onTap: () => void) => () => void;
  /** Puts these in place of all that are waiting of their kind. */
  replace: (kind: ReminderKind, reminders: Reminder[]) => Promise<void>;
}
