import type { Offering, Slot } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { daysBetween, type RoomSharing, roomsOf } from '@sesafar/rules';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Grid, IconText, Notice, Section } from '@/components/ui';
import { describeAvailability, isBookable } from '@/lib/browse/availability';
import { describeNightPrice } from '@/lib/browse/price-words';
import { formatDateRange, formatDayRange } from '@/lib/dates';
import { dotted, formatShortRupiah } from '@/lib/figures';
import { formatHijriDay, formatHijriRange } from '@/lib/hijri-dates';
import { OptionCard } from './OptionCard';

const DATES_SHOWN_AT_FIRST = 6;
/** A range that names two months, or a year, needs a wider card. */
const LONGEST_NARROW_RANGE = '15–23 Mar'.length;

export function OffSale(): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'dates.offSale' });
  return <Notice tone="waiting" title={t('title')} body={t('body')} />;
}

interface SlotPickerProps {
  offering: Offering;
  slot: Slot | undefined;
  /** The dates' prices are for this room. */
  room?: RoomSharing | null;
  onChooseSlot: (id: string) => void;
  /** Stands between the heading and the dates. */
  children?: ReactNode;
}

export function SlotPicker({ offering, slot: chosen, room, onChooseSlot, children }: SlotPickerProps): ReactElement {
  const { t } = useTranslation(['offering', 'facts']);
  const slots = offering.slots.filter((slot) => slot.onSale);
  const [expanded, setExpanded] = useState(false);
  const [lastShown] = useState(Math.max(DATES_SHOWN_AT_FIRST, chosen ? slots.indexOf(chosen) + 1 : 0));
  if (slots.length === 0) return <OffSale />;

  const shown = expanded ? slots : slots.slice(0, lastShown).slice(-DATES_SHOWN_AT_FIRST);
  const nights = chosen && offering.category === 'hotel' ? daysBetween(chosen.startDate, chosen.endDate) : 0;
  const roomy = shown.some(
    ({ startDate, endDate }) => formatDayRange(startDate, endDate).length > LONGEST_NARROW_RANGE,
  );
  const pricesDiffer = new Set(slots.map(({ extraIdr }) => extraIdr)).size > 1;
  const baseIdr = offering.priceIdr + (roomsOf(offering).find((upgrade) => upgrade.room === room)?.extraIdr ?? 0);
  return (
    <Section title={t('dates.title')}>
      {children}
      <Grid
        role="radiogroup"
        aria-label={t('dates.title')}
        minItemWidth={widths.smallTile}
        maxColumns={roomy ? 2 : 3}
        gap="sm"
      >
        {shown.map((slot) => {
          const { label, tone } = describeAvailability(offering, slot);
          return (
            <OptionCard
              key={slot.id}
              title={formatDayRange(slot.startDate, slot.endDate)}
              lines={[
                { text: formatHijriDay(slot.startDate) },
                pricesDiffer && { text: formatShortRupiah(baseIdr + slot.extraIdr), tone: 'plain', strong: true },
                tone === 'solid' ? { text: label } : { text: label, tone, strong: true },
              ]}
              chosen={slot === chosen}
              disabled={!isBookable(slot)}
              onPress={() => onChooseSlot(slot.id)}
            />
          );
        })}
      </Grid>
      {shown.length < slots.length && (
        <Button variant="link" label={t('dates.showAll', { count: slots.length })} onPress={() => setExpanded(true)} />
      )}
      {(chosen ?? !slots.some(isBookable)) && (
        <IconText icon="calendar-outline" variant="small">
          {chosen && slots.some(isBookable)
            ? dotted(
                formatDateRange(chosen.startDate, chosen.endDate),
                nights > 0 && t('facts:nights', { count: nights }),
                describeNightPrice({ ...offering, priceIdr: baseIdr + chosen.extraIdr }, chosen),
                formatHijriRange(chosen.startDate, chosen.endDate),
              )
            : t('dates.allFull')}
        </IconText>
      )}
    </Section>
  );
}
