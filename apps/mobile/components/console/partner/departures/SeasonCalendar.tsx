import type { Departure, Offering, Slot } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { type CalendarDate, dayOfSeason, formatRupiah, seatsLeft } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDay } from '@/components/browse/calendar/calendar-props';
import { MonthCalendar } from '@/components/browse/calendar/MonthCalendar';
import { Button, Loaded, Section, Skeleton } from '@/components/ui';
import { useSaleDay } from '@/hooks/browse/use-sale-day';
import { useSeasons } from '@/hooks/console/partner/use-partner-console';
import { extendRange, type Stay } from '@/lib/browse/stay';
import { formatDayRange } from '@/lib/dates';
import { inMillions, inThousands } from '@/lib/figures';
import { whenOnline } from '@/lib/when-online';
import { SeasonDaysSheet } from './SeasonDaysSheet';

const MILLIONS_FROM_IDR = 1_000_000;

function Days({ offering, season, from }: { offering: Offering; season: Slot; from: CalendarDate }): ReactElement {
  const { t } = useTranslation(['departures', 'stay']);
  const [chosen, setChosen] = useState<Stay>({});
  const [changing, setChanging] = useState(false);
  const usualIdr = offering.priceIdr + season.extraIdr;
  const scale = usualIdr < MILLIONS_FROM_IDR ? 'thousands' : 'millions';
  const range = chosen.startDate && { startDate: chosen.startDate, endDate: chosen.endDate ?? chosen.startDate };

  function describeDay(date: CalendarDate): CalendarDay {
    const day = dayOfSeason(season, date);
    const priceIdr = usualIdr + day.extraIdr;
    return {
      note: `${scale === 'millions' ? inMillions(priceIdr, 1) : inThousands(priceIdr)}\n${day.booked}/${day.quota}`,
      noteTone: day.extraIdr > 0 || day.quota < season.quota ? 'waiting' : undefined,
      spoken: t('days.spoken', { price: formatRupiah(priceIdr), booked: day.booked, quota: day.quota }),
      full: seatsLeft(day) === 0,
    };
  }

  return (
    <>
      <MonthCalendar
        min={from}
        max={season.endDate}
        value={chosen}
        legend={t('days.legend', { scale: t(`stay:legend.${scale}`) })}
        describeDay={describeDay}
        onPick={(date) => setChosen(extendRange(chosen, date))}
      />
      <Button
        icon="create-outline"
        label={
          range ? t('days.change', { dates: formatDayRange(range.startDate, range.endDate) }) : t('days.chooseFirst')
        }
        disabled={!range}
        onPress={whenOnline(() => setChanging(true))}
      />
      {changing && range ? (
        <SeasonDaysSheet
          season={season}
          range={range}
          usualIdr={usualIdr}
          onSaved={() => setChosen({})}
          onClose={() => setChanging(false)}
        />
      ) : null}
    </>
  );
}

/** Each day that is left of a season, with its price and how full it is. */
export function SeasonCalendar({
  departure: { id, offeringId, startDate, endDate },
}: {
  departure: Departure;
}): ReactElement | null {
  const { t } = useTranslation('departures', { keyPrefix: 'days' });
  const query = useSeasons(offeringId);
  const today = useSaleDay();
  if (endDate < today) return null;
  return (
    <Section title={t('title')} hint={t('hint')}>
      <Loaded query={query} skeleton={<Skeleton height={sizes.dial} />}>
        {(offering) => {
          const season = offering.slots.find((slot) => slot.id === id);
          return season && <Days offering={offering} season={season} from={startDate < today ? today : startDate} />;
        }}
      </Loaded>
    </Section>
  );
}
