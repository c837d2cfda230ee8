import Constants from 'expo-constants';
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

/** The name of the recording that the operator built in. */
const adhanFile = (): string | undefined => Constants.expoConfig?.extra?.adhanFile as string | undefined;

async function openChannel({ id, name }: ReminderKind, sound?: string): Promise<void> {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(id, { name, importance, ...(sound && { sound }) });
}

async function replace(kind: ReminderKind, coming: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (identifier.startsWith(`${kind.id}:`)) await Notifications.cancelScheduledNotificationAsync(identifier);
  if (coming.length > 0) await openChannel(kind);
  // On Android the sound belongs to the channel, and is fixed once that exists.
  const file = adhanFile();
  const adhanKind = { id: `${kind.id}-${file}`, name: kind.adhanName ?? kind.name };
  if (file && coming.some(({ adhan }) => adhan)) await openChannel(adhanKind, file);
  for (const [index, { at, title, body, adhan }] of coming.entries()) {
    const sound = adhan ? file : undefined;
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind.id}:${index}`,
      content: { title, body, sound: sound ?? true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: (sound ? adhanKind : kind).id,
      },
    });
  }
}

let lastChange: Promise<unknown> = Promise.resolve();

export const reminders: Reminders = {
  hasAdhan: () => adhanFile() !== undefined,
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
