import { SECOND_MS } from '@sesafar/rules';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import type { Reminder, ReminderKind, Reminders } from '../types/reminders';
import { askToBePunctual, isPunctual } from './exact-alarms';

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

const isOfKind = (identifier: string, { id }: ReminderKind): boolean => identifier.startsWith(`${id}:`);

async function replace(kind: ReminderKind, coming: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync())
    if (isOfKind(identifier, kind)) await Notifications.cancelScheduledNotificationAsync(identifier);
  if (coming.length > 0) await openChannel(kind);
  // On Android the sound belongs to the channel, and is fixed once that exists.
  const file = adhanFile();
  const adhanKind = { id: `${kind.id}-${file}`, name: kind.adhanName ?? kind.name };
  if (file && coming.some(({ adhan }) => adhan)) await openChannel(adhanKind, file);
  for (const [index, { at, title, body, adhan }] of coming.entries()) {
    // iOS throws for a time that has passed meanwhile, which would leave all the later ones unset.
    if (at.getTime() - Date.now() < SECOND_MS) continue;
    const sound = adhan ? file : undefined;
    await Notifications.scheduleNotificationAsync({
      identifier: `${kind.id}:${index}`,
      content: { title, body, sound: sound ?? true, interruptionLevel: 'timeSensitive' },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: (sound ? adhanKind : kind).id,
      },
    });
  }
}

function watchTaps(kind: ReminderKind, onTap: () => void): () => void {
  function answer(response: Notifications.NotificationResponse | null): void {
    if (!response || !isOfKind(response.notification.request.identifier, kind)) return;
    Notifications.clearLastNotificationResponse();
    onTap();
  }
  const listening = Notifications.addNotificationResponseReceivedListener(answer);
  answer(Notifications.getLastNotificationResponse());
  return () => listening.remove();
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
  isPunctual,
  askToBePunctual,
  watchTaps,
  // One at a time, or an older list could be scheduled after a newer one had been cleared.
  replace(kind, coming) {
    const change = Promise.allSettled([lastChange]).then(() => replace(kind, coming));
    lastChange = change;
    return change;
  },
};
