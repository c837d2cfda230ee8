import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scroll, TwoPanes } from '@/components/ui';
import { LocationNeeded } from '@/components/umrah/LocationNeeded';
import { PrayerHero } from '@/components/umrah/prayer/PrayerHero';
import { PrayerTimes } from '@/components/umrah/prayer/PrayerTimes';
import { useLinkedDate } from '@/hooks/umrah/use-linked-date';
import { usePlace } from '@/hooks/umrah/use-place';

export default function PrayerTimesTab(): ReactElement {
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
        </TwoPanes>
      )}
    </Scroll>
  );
}
