import type { CountedRite, Step } from '@sesafar/companion';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui';
import { useLaps } from '@/hooks/umrah/use-manasik';
import { dotted } from '@/lib/figures';

const icons = { tawaf: 'kaaba', sai: 'walk' } as const;

export function CounterTile({ rite, ...open }: { rite: CountedRite; step: Step; umrah: Step[] }): ReactElement {
  const { t } = useTranslation('manasik');
  const { laps, isVoluntary } = useLaps(open);
  return (
    <IconTile
      icon={icons[rite]}
      title={t(`counter.${rite}.title`)}
      subtitle={dotted(isVoluntary && t('counter.voluntary'), t('counter.counted', { done: laps.length }))}
      onPress={() => router.push(`/manasik/${rite}?view=counter`)}
    />
  );
}
