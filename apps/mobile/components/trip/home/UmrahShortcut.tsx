import { nextPrayer } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Shortcut } from '@/components/ui';
import { usePlace } from '@/hooks/umrah/use-place';
import { usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { dotted } from '@/lib/figures';
import { formatPrayer, formatWait } from '@/lib/umrah/prayer-words';

export function UmrahShortcut(): ReactElement {
  const { t } = useTranslation('umrah');
  const place = usePlace();
  const now = useNow();
  const settings = usePrayerSettings();
  const next = place && nextPrayer(place, now, settings);
  return (
    <Shortcut
      icon="kaaba"
      title={t('title')}
      subtitle={next ? dotted(formatPrayer(place, next), formatWait(now, next.at), place.name) : t('summary')}
      onPress={() => router.navigate('/umrah')}
    />
  );
}
