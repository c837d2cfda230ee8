import type { Offering, Slot } from '@sesafar/contract';
import { colors, widths } from '@sesafar/design-tokens';
import { daysBetween } from '@sesafar/rules';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Grid, IconText, Notice, Section, Text } from '@/components/ui';
import { describeAvailability, isBookable } from '@/lib/browse/availability';
import { formatDateRange, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDay, formatHijriRange } from '@/lib/hijri-dates';

const DATES_SHOWN_AT_FIRST = 6;

export interface SlotChoice {
  offering: Offering;
  slot: Slot | undefined;
  onChooseSlot: (id: string) => void;
}

function SlotCard({
  offering,
  slot,
  chosen,
  onPress,
}: {
  offering: Offering;
  slot: Slot;
  chosen: boolean;
  onPress: () => void;
}): ReactElement {
  const open = isBookable(slot);
  const lit = chosen && open;
  const { label, tone } = describeAvailability(offering, slot);
  const inks = lit
    ? ({ date: 'inverse', hijri: 'inverse', seats: 'cream' } as const)
    : ({ date: open ? 'plain' : 'muted', hijri: 'muted', seats: tone === 'solid' ? 'muted' : tone } as const);
  return (
    <Card
      variant="outlined"
      padding="sm"
      gap="none"
      fill
      role="radio"
      aria-checked={lit}
      disabled={!open}
      onPress={onPress}
      style={[styles.slot, lit && styles.chosen, !open && styles.full]}
    >
      <Text variant="label" align="center" tone={inks.date}>
        {formatDayRange(slot.startDate, slot.endDate)}
      </Text>
      <Text variant="caption" align="center" tone={inks.hijri}>
        {formatHijriDay(slot.startDate)}
      </Text>
      <Text variant="caption" align="center" strong tone={inks.seats}>
        {label}
      </Text>
    </Card>
  );
}

export function SlotPicker({ offering, slot: chosen, onChooseSlot }: SlotChoice): ReactElement {
  const { t } = useTranslation('offering', { keyPrefix: 'dates' });
  const { t: facts } = useTranslation('facts');
  const slots = offering.slots.filter((slot) => slot.onSale);
  const [expanded, setExpanded] = useState(chosen !== undefined && slots.indexOf(chosen) >= DATES_SHOWN_AT_FIRST);
  if (slots.length === 0) return <Notice tone="waiting" title={t('offSale.title')} body={t('offSale.body')} />;
  const shown = expanded ? slots : slots.slice(0, DATES_SHOWN_AT_FIRST);
  const nights = chosen && offering.category === 'hotel' ? daysBetween(chosen.startDate, chosen.endDate) : 0;
  // A range that names two months needs a wider card.
  const roomy = shown.some(({ startDate, endDate }) => !dayjs(startDate).isSame(endDate, 'month'));
  return (
    <Section title={t('title')}>
      <Grid
        role="radiogroup"
        aria-label={t('title')}
        minItemWidth={widths.smallTile}
        maxColumns={roomy ? 2 : 3}
        gap="sm"
      >
        {shown.map((slot) => (
          <SlotCard
            key={slot.id}
            offering={offering}
            slot={slot}
            chosen={slot === chosen}
            onPress={() => onChooseSlot(slot.id)}
          />
        ))}
      </Grid>
      {shown.length < slots.length && (
        <Button variant="link" label={t('showAll', { count: slots.length })} onPress={() => setExpanded(true)} />
      )}
      {chosen && (
        <IconText icon="calendar-outline" variant="small">
          {slots.some(isBookable)
            ? dotted(
                formatDateRange(chosen.startDate, chosen.endDate),
                nights > 0 && facts('nights', { count: nights }),
                formatHijriRange(chosen.startDate, chosen.endDate),
              )
            : t('allFull')}
        </IconText>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  slot: { justifyContent: 'center' },
  chosen: { backgroundColor: colors.olive },
  full: { borderColor: colors.rule, backgroundColor: colors.paper },
});
