import type { TripEntry, TripOrder } from '@sesafar/contract';
import { colors, iconSizes, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import { daysBetween, formatRupiah, scheduleDays, type ScheduleItem } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, Icon, Row, Text, Touchable, useLargeText } from '@/components/ui';
import { formatClock, formatDay, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import type { ShownTrip } from '@/lib/shown-trip';
import { iconOf, kindOf, partsOf, type TripPart } from '@/lib/trip/trip-words';

interface StopProps {
  item: ScheduleItem<TripPart>;
  last: boolean;
  onEdit?: (entry: TripEntry) => void;
}

const isSettled = ({ status, balanceIdr }: TripOrder): boolean =>
  balanceIdr === 0 && status !== 'awaiting_payment' && status !== 'paid';

function Stop({ item: { source: part, date, kind, time }, last, onEdit }: StopProps): ReactElement {
  const { t } = useTranslation(['schedule', 'orders', 'catalog']);
  const largeText = useLargeText();
  const { title, city, startDate, endDate } = part;
  const onPress = 'kind' in part ? onEdit && (() => onEdit(part)) : () => router.push(`/orders/${part.id}`);
  const Frame = onPress ? Touchable : View;
  const settled = 'kind' in part || isSettled(part);
  const nights = kindOf(part) === 'hotel' && t('nights', { count: daysBetween(startDate, endDate) });
  const heading = nights && city ? `${t(`catalog:cities.${city}`)}, ${nights}` : title;
  const days = kind === 'due' || (time && !nights) ? formatDay(date) : formatDayRange(startDate, endDate);

  function standing(): string {
    if ('kind' in part) return t(`entry.own.${part.kind}`);
    const { status, balanceIdr } = part;
    if (balanceIdr > 0 && status !== 'awaiting_payment') return t('partPaid', { amount: formatRupiah(balanceIdr) });
    return status === 'paid' ? t('awaitsPartner') : t(`orders:status.${status}`);
  }

  return (
    <View role="listitem">
      <Frame {...(onPress && { onPress })} style={styles.stop}>
        <Column gap="none" align="center" style={styles.rail}>
          <View style={[styles.mark, !settled && styles.open]}>
            <Icon name={settled ? 'checkmark' : iconOf(part)} size="xs" tone="inverse" />
          </View>
          {!last && <View style={[styles.line, settled && styles.travelled]} />}
        </Column>
        <Column grow gap="none" style={[styles.words, !last && styles.spaced]}>
          <Row wrap={largeText} justify="between" align="start">
            <Text grow={!largeText} variant="label">
              {heading}
            </Text>
            <Text variant="caption" tone="muted">
              {time && !nights ? `${days}, ${formatClock(time)}` : days}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {dotted(standing(), heading !== title && title, 'meeting' in part && part.meeting?.place)}
          </Text>
        </Column>
      </Frame>
    </View>
  );
}

/** Each order and entry once, down a line. A gold ring marks what is not yet both paid and confirmed. */
export function TripLine({ trip, onEdit }: { trip: ShownTrip } & Pick<StopProps, 'onEdit'>): ReactElement {
  const { t } = useTranslation('schedule');
  const items = scheduleDays(partsOf(trip)).flatMap((day) => day.items);
  const firsts = items.filter((item) => items.find(({ source }) => source === item.source) === item);
  return (
    <Card gap="none" role="list" aria-label={t('parts')}>
      {firsts.map((item, index) => (
        <Stop key={item.source.id} item={item} last={index === firsts.length - 1} onEdit={onEdit} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', gap: space.md, minHeight: sizes.target },
  mark: {
    width: iconSizes.lg,
    height: iconSizes.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.olive,
  },
  open: { outlineColor: colors.gold, outlineStyle: 'solid', outlineWidth: strokes.outline + strokes.hairline },
  // On a phone the line would otherwise sink behind the page's own ground.
  rail: { isolation: 'isolate' },
  line: { flex: 1, width: strokes.outline, backgroundColor: colors.rule, zIndex: -1 },
  travelled: { backgroundColor: colors.olive },
  words: { paddingTop: space.xxs },
  spaced: { paddingBottom: space.md },
});
