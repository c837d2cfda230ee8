import { comingTimes, fivePrayers, type NamedPlace } from '@sesafar/companion';
import { later, MINUTE_MS } from '@sesafar/rules';
import { dotted } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import type { Reminder, ReminderKind } from '@/platform/types/reminders';
import type { LocalPrefs } from '@/stores/local-prefs';
import { formatPlace, formatPrayer, formatWait, formatZone } from './prayer-words';

/** iOS keeps 64 of an app's notifications, and drops the rest. */
const MOST_REMINDERS = 50;

export function prayerReminderKind(): ReminderKind {
  return {
    id: 'prayer',
    name: i18n.t('reminders.title', { ns: 'prayer' }),
    adhanName: i18n.t('adhan.name', { ns: 'prayer' }),
  };
}

/** As far ahead as a phone allows. The last one asks for the app to be opened, which schedules more. */
export function prayerReminders(place: NamedPlace, now: Date, prefs: LocalPrefs): Reminder[] {
  const leadMs = prefs.reminderLeadMinutes * MINUTE_MS;
  const times = comingTimes(place, later(now, leadMs), { ...prefs, names: prefs.reminders, count: MOST_REMINDERS });
  return times.map((time, index) => {
    const at = later(time.at, -leadMs);
    const isLast = index === times.length - 1;
    return {
      at,
      // Heard early, or at sunrise, the adhan would announce a prayer whose time it is not.
      adhan: prefs.soundsAdhan && leadMs === 0 && fivePrayers.includes(time.name),
      title: dotted(formatPrayer(place, time), leadMs > 0 && formatWait(at, time.at)),
      body: dotted(
        formatPlace(place),
        formatZone(place, time.at),
        isLast && i18n.t('reminders.last', { ns: 'prayer' }),
      ),
    };
  });
}
