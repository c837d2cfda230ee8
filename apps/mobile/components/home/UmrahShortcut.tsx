import { nextPrayer } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Shortcut } from '@/components/ui';
import { useNow } from '@/hooks/use-now';
import { usePlace } from '@/hooks/use-place';
import { usePrayerSettings } from '@/hooks/use-prayer-times';
import { dotted } from '@/lib/figures';
import { formatPrayer, formatWait } from '@/lib/prayer-words';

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
