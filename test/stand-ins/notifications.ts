interface Request {
  identifier: string;
  content: { title: string; body: string; sound: string | boolean };
  trigger: { date: Date; channelId: string };
}

/** The phone's notification centre. `allows` is what the user replies when asked. */
export const notificationCentre = { allows: true, granted: false, waiting: new Map<string, Request>() };

export function resetNotifications(): void {
  Object.assign(notificationCentre, { allows: true, granted: false, waiting: new Map() });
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
    void notificationCentre.waiting.set(request.identifier, request),
};
