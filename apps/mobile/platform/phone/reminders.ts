import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderKind, Reminders } from '../types/reminders';

// Without this, a reminder that falls due while the app is open would not show.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function openChannel({ id, name }: ReminderKind): Promise<void> {
  await Notifications.setNotificationChannelAsync(id, { name, importance: Notifications.AndroidImportance.HIGH });
}

async function replace(kind: ReminderKind, coming: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (identifier.startsWith(`${kind.id}:`)) await Notifications.cancelScheduledNotificationAsync(identifier);
  if (coming.length > 0) await openChannel(kind);
  for (const [index, { at, title, body }] of coming.entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind.id}:${index}`,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: kind.id },
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

export const reminders: Reminders = {
  async askPermission(kind) {
    // Android asks only once the app has a channel.
    await openChannel(kind);
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  isPermitted: async () => (await Notifications.getPermissionsAsync()).granted,
  // One at a time, or an older list could be scheduled after a newer one had been cleared.
  replace(kind, coming) {
    const change = Promise.allSettled([lastChange]).then(() => replace(kind, coming));
    lastChange = change;
    return change;
  },
};
