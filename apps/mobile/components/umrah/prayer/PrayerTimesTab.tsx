import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroll, TwoPanes } from '@/components/ui';
import { LocationNeeded } from '@/components/umrah/LocationNeeded';
import { useLinkedDate } from '@/hooks/umrah/use-linked-date';
import { usePlace } from '@/hooks/umrah/use-place';
import { AfterPrayerTiles } from './AfterPrayerTiles';
import { PrayerHero } from './PrayerHero';
import { PrayerTimes } from './PrayerTimes';

export function PrayerTimesTab(): ReactElement {
  const { t } = useTranslation('prayer');
  const place = usePlace();
  const date = useLinkedDate();
  return (
    <Scroll>
      {place ? (
        <PrayerTimes place={place} chosenDate={date} />
      ) : (
        <TwoPanes lead={<PrayerHero />}>
          <LocationNeeded title={t('where.title')} body={t('where.body')} />
          <AfterPrayerTiles />
        </TwoPanes>
      )}
    </Scroll>
  );
}
