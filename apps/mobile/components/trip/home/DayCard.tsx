import { isInSaudiArabia, type Place } from '@sesafar/companion';
import { type City, cityOn, KAABA, type Position, PROPHETS_MOSQUE, type SlotDates } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconText, ProgressBar, ProgressSteps, Row, Tag, Text } from '@/components/ui';
import { useDeviceLocation } from '@/hooks/umrah/use-place';
import { useNextPrayer } from '@/hooks/umrah/use-prayer-times';
import { useTripNow } from '@/hooks/use-trips';
import { dotted } from '@/lib/figures';
import type { ShownTrip } from '@/lib/shown-trip';
import { dayNumber, describeToday, whoseTrip } from '@/lib/trip/trip-words';
import { formatPrayer, formatTimeAt, formatWait } from '@/lib/umrah/prayer-words';

/** More days than this are too thin to tell apart. */
const MOST_STEPS = 20;

const inSaudiArabia = (position: Position): Place => ({ ...position, timeZone: 'Asia/Riyadh' });
const places: Record<City, Place> = {
  makkah: inSaudiArabia(KAABA),
  madinah: inSaudiArabia(PROPHETS_MOSQUE),
  jeddah: inSaudiArabia({ lat: 21.5433, lng: 39.1728 }),
};

/** Which day it is and where, with the next prayer there. */
export function DayCard({ trip, dates }: { trip: ShownTrip; dates: SlotDates }): ReactElement {
  const { t } = useTranslation(['home', 'catalog']);
  const now = useTripNow();
  const city = cityOn(trip, trip.today, trip.focus.id);
  const [day, total] = [dayNumber(dates, trip.today), dayNumber(dates, dates.endDate)];
  // On a day of travel, the next prayer may come before the city does.
  const { here } = useDeviceLocation();
  const found = trip.travels && here && (isInSaudiArabia(here) || day === 1 || day === total) ? here : undefined;
  const place = found ?? places[city ?? 'makkah'];
  const prayer = useNextPrayer(place, now);
  const cityName = t(`catalog:cities.${city ?? 'makkah'}`);
  const elsewhere = found ? found.name !== cityName && found.name : !city && cityName;

  return (
    <Card variant="cream" padding="lg">
      <Column gap="none">
        {!trip.travels && (
          <Text variant="small">{dotted(whoseTrip(trip), t('saudiTime', { time: formatTimeAt(place, now) }))}</Text>
        )}
        <Row wrap justify="between" gap="xs">
          <Text variant="title" level={2}>
            {describeToday(trip, dates)}
          </Text>
          <Text variant="label">{t('ofDays', { total })}</Text>
        </Row>
      </Column>
      {total > MOST_STEPS ? (
        <ProgressBar label={t('daysGone')} fraction={day / total} />
      ) : (
        <ProgressSteps label={t('daysGone')} done={day} total={total} />
      )}
      <Row wrap justify="between">
        <IconText icon="time" variant="label" tone="plain">
          {dotted(formatPrayer(place, prayer), elsewhere)}
        </IconText>
        <Tag tone="solid" label={formatWait(now, prayer.at)} />
      </Row>
    </Card>
  );
}
