import { type DayTime, dayTimes, fivePrayers, type Place, prayerDay } from '@sesafar/companion';
import { colors, sizes, space, strokes } from '@sesafar/design-tokens';
import type { CalendarDate } from '@sesafar/rules';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Column, Row, Text, Touchable, useLargeText, useWide } from '@/components/ui';
import { useHijriCorrection, usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { formatDay, formatWeekday } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDay } from '@/lib/hijri-dates';
import { formatTimeAt } from '@/lib/umrah/prayer-words';

interface MonthTableProps {
  place: Place;
  dates: CalendarDate[];
  today: CalendarDate;
  onOpen: (date: CalendarDate) => void;
}

/** A phone has room for the five prayers and a desk for all eight times. With large text, each day wraps. */
export function MonthTable({ place, dates, today, onOpen }: MonthTableProps): ReactElement {
  const { t } = useTranslation('prayer');
  const wide = useWide();
  const wraps = useLargeText();
  const settings = usePrayerSettings();
  const corrected = useHijriCorrection();
  const scroller = useRef<ScrollView>(null);
  const names: readonly DayTime[] = wide ? dayTimes : fivePrayers;
  const days = useMemo(
    () => dates.map((date) => ({ date, day: prayerDay(place, date, settings) })),
    [dates, place, settings],
  );
  const dateCell = wraps ? styles.wholeLine : wide ? styles.wideDate : styles.date;

  return (
    <Card padding="none" gap="none" style={styles.table}>
      {!wraps && (
        <Row gap="none" padding="sm" ground="cream" aria-hidden>
          <Text variant="caption" strong style={dateCell}>
            {t('date')}
          </Text>
          {names.map((name) => (
            <Text key={name} grow variant="caption" strong align="center" maxScale={1}>
              {t(`names.${name}`)}
            </Text>
          ))}
        </Row>
      )}
      <ScrollView ref={scroller}>
        {days.map(({ date, day }) => {
          const isToday = date === today;
          const tone = isToday ? 'inverse' : 'plain';
          const named = (name: DayTime): string => `${t(`names.${name}`)} ${formatTimeAt(place, day[name])}`;
          return (
            <Touchable
              key={date}
              aria-label={[formatWeekday(date), formatDay(date), ...names.map(named)].join(', ')}
              onPress={() => onOpen(date)}
              onLayout={({ nativeEvent: { layout } }) =>
                isToday && scroller.current?.scrollTo({ y: Math.max(0, layout.y - 2 * layout.height), animated: false })
              }
              style={[styles.row, wraps && styles.wrapped, isToday && styles.today]}
            >
              <Column gap="none" style={dateCell}>
                <Text variant="label" tone={tone}>
                  {formatDay(date)}
                </Text>
                <Text variant="caption" tone={isToday ? tone : 'muted'}>
                  {dotted(formatWeekday(date), (wide || wraps) && formatHijriDay(corrected(date)))}
                </Text>
              </Column>
              {names.map((name) => (
                <Text key={name} grow={!wraps} variant="small" tone={tone} align="center" style={styles.time}>
                  {wraps ? named(name) : formatTimeAt(place, day[name])}
                </Text>
              ))}
            </Touchable>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderTopWidth: strokes.hairline,
    borderColor: colors.rule,
  },
  wrapped: { flexWrap: 'wrap', columnGap: space.lg, padding: space.md },
  today: { backgroundColor: colors.olive },
  date: { flex: 1.5 },
  wideDate: { flex: 2 },
  wholeLine: { width: '100%' },
  time: { fontVariant: ['tabular-nums'] },
});
