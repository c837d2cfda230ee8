import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import { type ScheduleDay, type ScheduleItem } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Column, IconText, Row, Tag, Text } from '@/components/ui';
import { formatClock, formatDate, formatDayOfMonth, formatMonthName, formatWeekday } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDate } from '@/lib/hijri-dates';
import type { ShownTrip } from '@/lib/shown-trip';
import { dayNumber, iconOf, kindOf, type TripPart } from '@/lib/trip/trip-words';
function Item({ item, trip }: { item: ScheduleItem<TripPart>; trip: ShownTrip }): ReactElement {
  const { t } = useTranslation('schedule');
  const { source, kind, date, title, description, time } = item;
  const order = 'kind' in source ? undefined : source;

  function moment(): string | undefined {
    const what = kindOf(source);
    if (kind === 'day') return t('dayOf', { day: dayNumber(trip.dates ?? source, date) });
    if (kind === 'single') return undefined;
    const named = (what === 'package' || what === 'hotel' || what === 'flight') && kind !== 'due';
    return named
      ? t(`${what}.${kind}`)
      : t(order?.status === 'completed' && kind === 'due' ? 'kinds.delivered' : `kinds.${kind}`);
  }

  return (
    <Card
      variant={kind === 'day' ? 'hairline' : 'pale'}
      gap="xs"
      onPress={order && (() => router.push(`/orders/${order.id}`))}
    >
      <Text variant="label">{dotted(time && formatClock(time), title)}</Text>
      {description ? (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      ) : null}
      <IconText icon={iconOf(source)}>
        {dotted(moment(), 'kind' in source ? t(`entry.own.${source.kind}`) : source.partnerName)}
      </IconText>
    </Card>
  );
}

/** Days down a line, each with what happens on it. */
export function ScheduleDays({
  trip,
  days,
}: {
  trip: ShownTrip;
  days: readonly ScheduleDay<TripPart>[];
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { today } = trip;
  return (
    <Column gap="none">
      {days.map(({ date, items }, index) => {
        const tone = date === today ? 'inverse' : 'plain';
        const last = index === days.length - 1;
        return (
          <Row key={date} gap="md" align="stretch">
            <Column aria-hidden gap="none" align="center">
              <View style={[styles.leaf, date === today && styles.today, date < today && styles.past]}>
                <Text variant="heading" tone={tone} maxScale={1}>
                  {formatDayOfMonth(date)}
                </Text>
                <Text variant="caption" tone={tone} maxScale={1}>
                  {formatMonthName(date)}
                </Text>
              </View>
              {!last && <View style={styles.line} />}
            </Column>
            <Column grow gap="sm" style={!last && styles.day}>
              <Row wrap justify="between" gap="xs">
                <Row wrap shrink>
                  <Text strong level={3} aria-label={`${formatWeekday(date)}, ${formatDate(date)}`}>
                    {formatWeekday(date)}
                  </Text>
                  {date === today && <Tag label={t('today')} tone="solid" />}
                </Row>
                <Text variant="caption" tone="muted">
                  {formatHijriDate(date)}
                </Text>
              </Row>
              {items.map((item) => (
                <Item key={item.source.id} item={item} trip={trip} />
              ))}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  leaf: {
    width: sizes.target,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.control,
    borderWidth: strokes.outline,
    borderColor: colors.olive,
    backgroundColor: colors.cream,
  },
  today: { borderColor: colors.gold, backgroundColor: colors.olive },
  past: { borderColor: colors.disabled, backgroundColor: colors.white },
  line: { flex: 1, width: strokes.outline, backgroundColor: colors.disabled },
  day: { paddingBottom: space.lg },
});
