import { nextPrayer } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, scheduleDays } from '@sesafar/rules';
import { Shortcut } from '@/components/ui';
import { usePlace } from '@/hooks/umrah/use-place';
import { usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/lib/figures';
import type { ShownTrip } from '@/lib/shown-trip';
import { partsOf } from '@/lib/trip/trip-words';
import { formatPrayer, formatWait } from '@/lib/umrah/prayer-words';

/** On a `trip` the next prayer stands above it already, so it looks ahead to tomorrow. */
export function UmrahShortcut({ trip }: { trip?: ShownTrip }): ReactElement {
  const { t } = useTranslation(['umrah', 'home']);
  const place = usePlace();
  const now = useNow();
  const settings = usePrayerSettings();
  function subtitle(): string {
    const tomorrow = trip && scheduleDays(partsOf(trip)).find(({ date }) => date === addDays(trip.today, 1))?.items[0];
    if (tomorrow) return t('home:tomorrowIs', { title: tomorrow.title });
    if (!place || trip) return t('summary');
    const next = nextPrayer(place, now, settings);
    return dotted(formatPrayer(place, next), formatWait(now, next.at), place.name);
  }
  return <Shortcut icon="kaaba" title={t('title')} subtitle={subtitle()} onPress={() => router.navigate('/umrah')} />;
}
