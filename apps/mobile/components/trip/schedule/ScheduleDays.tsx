import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import { daysBetween, isCommitted, type ScheduleDay, type ScheduleEntry } from '@sesafar/rules';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { Card, Column, IconText, Row, Tag, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-trips';
import { formatDate, formatMonthName, formatWeekday } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDate } from '@/lib/hijri-dates';
import type { PlannedOrder } from '@/lib/planned-order';

const icons = {
  package: 'kaaba',
  visa: 'document-text',
  hotel: 'bed',
  transport: 'bus',
  guide: 'flag',
  extra: 'bag-handle',
} as const;

function Entry({ entry }: { entry: ScheduleEntry<PlannedOrder> }): ReactElement {
  const { t } = useTranslation('schedule');
  const { order, kind, date, title, description } = entry;
  const { category } = order;

  function caption(): string {
    if (kind === 'day') return dotted(t('dayOf', { day: daysBetween(order.startDate, date) + 1 }), order.partnerName);
    const named = (category === 'package' || category === 'hotel') && (kind === 'start' || kind === 'end');
    return dotted(named ? t(`${category}.${kind}`) : t(`kinds.${kind}`), order.partnerName);
  }

  return (
    <Card variant={kind === 'day' ? 'hairline' : 'pale'} gap="xs" onPress={() => router.push(`/orders/${order.id}`)}>
      <Text variant="label">{title}</Text>
      {description ? (
        <Text variant="small" tone="muted">
          {description}
        </Text>
      ) : null}
      <IconText icon={icons[category]}>{caption()}</IconText>
      {!isCommitted(order.status) && (kind !== 'day' || date === order.startDate) && <StatusTag order={order} />}
    </Card>
  );
}

/** Days down a line, each with what happens on it. */
export function ScheduleDays({
  days,
  level = 2,
}: {
  days: readonly ScheduleDay<PlannedOrder>[];
  level?: 2 | 3;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const today = useToday();
  return (
    <Column gap="none">
      {days.map(({ date, entries }, index) => {
        const tone = date === today ? 'inverse' : 'plain';
        const last = index === days.length - 1;
        return (
          <Row key={date} gap="md" align="stretch">
            <Column aria-hidden gap="none" align="center">
              <View style={[styles.leaf, date === today && styles.today, date < today && styles.past]}>
                <Text variant="heading" tone={tone} maxScale={1}>
                  {dayjs(date).date()}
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
                  <Text strong level={level} aria-label={`${formatWeekday(date)}, ${formatDate(date)}`}>
                    {formatWeekday(date)}
                  </Text>
                  {date === today && <Tag label={t('today')} tone="solid" />}
                </Row>
                <Text variant="caption" tone="muted">
                  {formatHijriDate(date)}
                </Text>
              </Row>
              {entries.map((entry) => (
                <Entry key={entry.order.id} entry={entry} />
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
