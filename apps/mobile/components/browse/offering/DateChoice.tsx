import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TripClashes } from '@/components/account/trips/TripClashes';
import { StayPicker } from '@/components/browse/calendar/StayPicker';
import { Column, IconText, Notice, Section } from '@/components/ui';
import type { Choosing } from '@/hooks/browse/use-choice';
import { describeAvailability, isBookable } from '@/lib/browse/availability';
import type { Choice } from '@/lib/browse/choice';
import { describeNightPrice } from '@/lib/browse/price-words';
import { formatDateRange, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { OffSale, SlotPicker } from './SlotPicker';

interface DateChoiceProps extends Choosing {
  choice: Choice;
  /** Book was pressed before there was a date. */
  prompted?: boolean;
}

function DateNotice({ offering, wish, choice: { lost, quote, stay }, prompted }: DateChoiceProps): ReactElement | null {
  const { t } = useTranslation('offering', { keyPrefix: 'dates' });
  if (!offering.slots.some(isBookable) || !(lost ?? (prompted && !quote))) return null;
  const { startDate = wish.seen, endDate = startDate } = offering.daily ? wish : {};
  const dates = startDate && endDate ? formatDayRange(startDate, endDate) : t('thatDate');
  return (
    <Column role="alert">
      {lost ? (
        <Notice tone="waiting" icon="alert-circle" title={t(`lost.${lost}`, { dates })} body={t('chooseAnother')} />
      ) : (
        <Notice icon="calendar" title={t(stay.startDate ? 'checkOutFirst' : 'dateFirst')} />
      )}
    </Column>
  );
}

/** An offering's dates, or its calendar if it is sold by the day. */
export function DateChoice(props: DateChoiceProps): ReactElement {
  const { t } = useTranslation(['offering', 'stay']);
  const { offering, choice, onWish } = props;
  const { slot, quote } = choice;
  if (!offering.slots.some(({ onSale }) => onSale)) return <OffSale />;
  if (!offering.daily) {
    return (
      <Column>
        <SlotPicker
          offering={offering}
          slot={slot}
          room={choice.room}
          onChooseSlot={(id) => onWish({ slot: id, seen: undefined })}
        >
          <DateNotice {...props} />
        </SlotPicker>
        {slot?.revision && <Notice title={t('dates.revised.title')} body={t('dates.revised.body')} />}
      </Column>
    );
  }
  const byNight = offering.category === 'hotel';
  return (
    <Section
      title={t(byNight ? 'stay:chooseNights' : 'stay:chooseDay')}
      hint={byNight ? undefined : t('stay:hourLater')}
    >
      <DateNotice {...props} />
      <StayPicker
        offering={offering}
        value={choice.stay}
        onChange={({ startDate, endDate }) => onWish({ startDate, endDate })}
      />
      {quote && (
        <IconText icon="calendar-outline" variant="small">
          {dotted(
            formatDateRange(quote.startDate, quote.endDate),
            describeNightPrice({ ...offering, priceIdr: quote.priceIdr }, quote),
            describeAvailability(offering, { quota: quote.seatsLeft, booked: 0 }).label,
          )}
        </IconText>
      )}
      {quote && byNight && <TripClashes offering={offering} dates={quote} />}
    </Section>
  );
}
