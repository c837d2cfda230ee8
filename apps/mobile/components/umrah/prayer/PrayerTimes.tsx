import { comingTimes, dayAt, type NamedPlace } from '@sesafar/companion';
import { addDays, type CalendarDate } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Row, TwoPanes, useWide } from '@/components/ui';
import { useHijriCorrection, useNextPrayer } from '@/hooks/umrah/use-prayer-times';
import { useNow } from '@/hooks/use-now';
import { formatDate, formatDayInFull, formatWeekday } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDate } from '@/lib/hijri-dates';
import { AfterPrayerTiles } from './AfterPrayerTiles';
import { DatePager } from './DatePager';
import { DayTimes } from './DayTimes';
import { NextPrayerCard } from './NextPrayerCard';
import { PlaceNotice } from './PlaceNotice';
import { PrayerHero } from './PrayerHero';

export function PrayerTimes({ place, chosenDate }: { place: NamedPlace; chosenDate?: CalendarDate }): ReactElement {
  const { t } = useTranslation('prayer');
  const wide = useWide();
  const now = useNow();
  const next = useNextPrayer(place, now);
  const corrected = useHijriCorrection();
  const today = dayAt(place, now);
  const date = chosenDate ?? today;
  const show = (day: CalendarDate): void => router.setParams({ date: day === today ? undefined : day });
  const formatDay = date.startsWith(today.slice(0, 4)) ? formatDayInFull : formatDate;
  const [turn] = comingTimes(place, now, { names: ['sunrise', 'asr', 'maghrib'], count: 1 });

  return (
    <TwoPanes
      lead={
        <>
          {wide && <PrayerHero before={turn?.name} />}
          <NextPrayerCard place={place} next={next} now={now} />
          <PlaceNotice place={place} />
        </>
      }
    >
      <Column gap="sm">
        <DatePager
          title={`${formatWeekday(date)}, ${formatDay(date)}`}
          hijri={dotted(date === today && t('today'), formatHijriDate(corrected(date)))}
          labels={t('dayPager', { returnObjects: true })}
          onStep={(by) => show(addDays(date, by))}
        />
        <DayTimes place={place} date={date} next={next.date === date ? next.name : undefined} />
      </Column>
      <AfterPrayerTiles />
      <Row wrap>
        {date !== today && <Button grow label={t('today')} onPress={() => show(today)} />}
        <Button
          grow
          variant="outline"
          icon="calendar-outline"
          label={t('timetable')}
          onPress={() => router.push({ pathname: '/prayer/month', params: { date } })}
        />
      </Row>
    </TwoPanes>
  );
}
