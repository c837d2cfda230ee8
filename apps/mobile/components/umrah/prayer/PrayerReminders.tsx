import { dayAt } from '@sesafar/companion';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { usePlace } from '@/hooks/umrah/use-place';
import { usePrayerSettings, useReminderSwitches } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { prayerReminderKind, prayerReminders } from '@/lib/umrah/prayer-reminders';
import { useLocalPrefs } from '@/stores/local-prefs';

/** Keeps the phone's waiting reminders in step with the place, the settings, the language and the day. */
export function PrayerReminders(): null {
  const { t, i18n } = useTranslation('prayer');
  const { reminders } = useServices();
  const place = usePlace();
  const now = useNow();
  const schedule = JSON.stringify([
    // To about a kilometre, so that a wandering fix changes nothing.
    place && [place.lat.toFixed(2), place.lng.toFixed(2), dayAt(place, now)],
    usePrayerSettings(),
    useReminderSwitches()?.on,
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
  return null;
}
