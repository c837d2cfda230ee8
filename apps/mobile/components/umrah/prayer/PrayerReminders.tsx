import { dayAt } from '@sesafar/companion';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { usePlace } from '@/hooks/umrah/use-place';
import { usePrayerSettings, useReminderSwitches } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { useDeviceZone } from '@/lib/device-zone';
import { prayerReminderKind, prayerReminders } from '@/lib/umrah/prayer-reminders';
import { useLocalPrefs } from '@/stores/local-prefs';

/** Keeps the phone's reminders in step with the place, settings, language and day, and opens the times from one. */
export function PrayerReminders(): null {
  const { t, i18n } = useTranslation('prayer');
  const { reminders } = useServices();
  const place = usePlace();
  const now = useNow();
  const switches = useReminderSwitches();
  const schedule = JSON.stringify([
    // To about a kilometre, so that a wandering fix changes nothing.
    place && [place.lat.toFixed(2), place.lng.toFixed(2), dayAt(place, now)],
    usePrayerSettings(),
    useDeviceZone(),
    switches?.on,
    // An alarm that was set before exact ones were allowed stays inexact.
    switches?.mayBeLate,
    useLocalPrefs((prefs) => prefs.reminderLeadMinutes),
    useLocalPrefs((prefs) => prefs.soundsAdhan),
    i18n.language,
  ]);

  const reschedule = useEffectEvent(() => {
    reminders
      ?.replace(prayerReminderKind(), place ? prayerReminders(place, new Date(), useLocalPrefs.getState()) : [])
      .catch(() => toast(t('reminders.failed'), { tone: 'wrong' }));
  });
  useEffect(() => reschedule(), [schedule]);
  useEffect(() => reminders?.watchTaps(prayerReminderKind(), () => router.navigate('/umrah')), [reminders]);
  return null;
}
