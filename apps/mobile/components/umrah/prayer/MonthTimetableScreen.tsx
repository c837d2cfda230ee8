import { dayAt, methodAt, type NamedPlace } from '@sesafar/companion';
import { addDays, addMonths, daysBetween } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentWidth, IconText, Page } from '@/components/ui';
import { LocationNeeded } from '@/components/umrah/LocationNeeded';
import { useLinkedDate } from '@/hooks/umrah/use-linked-date';
import { usePlace } from '@/hooks/umrah/use-place';
import { useHijriCorrection, usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { formatMonthInFull } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriRange } from '@/lib/hijri-dates';
import { formatPlace, formatZone } from '@/lib/umrah/prayer-words';
import { DatePager } from './DatePager';
import { MonthTable } from './MonthTable';

function Month({ place }: { place: NamedPlace }): ReactElement {
  const { t } = useTranslation('prayer');
  const today = dayAt(place, useNow());
  const first = (useLinkedDate() ?? today).replace(/\d\d$/, '01');
  const length = daysBetween(first, addMonths(first, 1));
  const dates = useMemo(() => Array.from({ length }, (_, day) => addDays(first, day)), [first, length]);
  const method = methodAt(place, usePrayerSettings().calcMethod);
  const corrected = useHijriCorrection();
  return (
    <ContentWidth grow gap="sm" padding="md">
      <DatePager
        title={formatMonthInFull(first)}
        hijri={formatHijriRange(corrected(first), corrected(addDays(first, length - 1)))}
        labels={t('monthPager', { returnObjects: true })}
        onStep={(by) => router.setParams({ date: addMonths(first, by) })}
      />
      <MonthTable
        key={first}
        place={place}
        dates={dates}
        today={today}
        onOpen={(date) => router.dismissTo({ pathname: '/umrah', params: date === today ? {} : { date } })}
      />
      <IconText icon="location" align="center">
        {dotted(formatPlace(place), t(`methods.${method}.name`), formatZone(place, new Date(first)))}
      </IconText>
    </ContentWidth>
  );
}

export function MonthTimetableScreen(): ReactElement {
  const { t } = useTranslation('prayer');
  const place = usePlace();
  return (
    <Page worksOffline width="wide" scroll={!place} title={t('timetable')} back="/umrah">
      {place ? <Month place={place} /> : <LocationNeeded title={t('where.title')} body={t('where.body')} />}
    </Page>
  );
}
