import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PrayerHero } from '@/components/prayer/PrayerHero';
import { PrayerTimes } from '@/components/prayer/PrayerTimes';
import { Scroll, TwoPanes } from '@/components/ui';
import { LocationNeeded } from '@/components/umrah/LocationNeeded';
import { useLinkedDate } from '@/hooks/use-linked-date';
import { usePlace } from '@/hooks/use-place';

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
