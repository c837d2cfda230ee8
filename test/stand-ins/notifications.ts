interface Request {
  identifier: string;
  content: { title: string; body: string; sound: string | boolean; interruptionLevel?: string };
  trigger: { date: Date; channelId: string };
  /** Whether Android allowed exact alarms when it was set. */
  exact?: boolean;
}

type Tap = { notification: { request: { identifier: string } } };
const tapListeners = new Set<(tap: Tap) => void>();
let lastTap: Tap | null = null;

export function tapNotification(identifier: string): void {
  const tap = (lastTap = { notification: { request: { identifier } } });
  tapListeners.forEach((listener) => listener(tap));
}

/** The phone's notification centre. `allows` is what the user replies when asked. */
export const notificationCentre = { allows: true, granted: false, exact: true, waiting: new Map<string, Request>() };

export function resetNotifications(): void {
  Object.assign(notificationCentre, { allows: true, granted: false, exact: true, waiting: new Map() });
  lastTap = null;
}

/** @public Stands in for expo-notifications. */
export const notifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: notificationCentre.granted }),
  requestPermissionsAsync: async () => ({ granted: (notificationCentre.granted = notificationCentre.allows) }),
  getAllScheduledNotificationsAsync: async () => [...notificationCentre.waiting.values()],
  cancelScheduledNotificationAsync: async (identifier: string) => void notificationCentre.waiting.delete(identifier),
  scheduleNotificationAsync: async (request: Request) =>
    void notificationCentre.waiting.set(request.identifier, { ...request, exact: notificationCentre.exact }),
  getLastNotificationResponse: () => lastTap,
  clearLastNotificationResponse: () => void (lastTap = null),
  addNotificationResponseReceivedListener(listener: (tap: Tap) => void) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};

/** Stands in for the app's own Kotlin module. */
export const exactAlarms = { areAllowed: () => notificationCentre.exact };
