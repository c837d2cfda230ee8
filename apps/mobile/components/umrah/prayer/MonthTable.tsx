import { type DayTime, dayTimes, fivePrayers, type Place, prayerDay } from '@sesafar/companion';
import { colors, sizes, space, strokes } from '@sesafar/design-tokens';
import type { CalendarDate } from '@sesafar/rules';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Column, Row, Text, Touchable, useLargeText, useWide } from '@/components/ui';
import { useHijriCorrection, usePrayerSettings } from '@/hooks/umrah/use-prayer-times';
import { formatDayAndMonth, formatShortWeekday, formatWeekday } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriDay } from '@/lib/hijri-dates';
import { formatPrayerName, formatTimeAt, isFriday } from '@/lib/umrah/prayer-words';

interface MonthTableProps {
  place: Place;
  dates: CalendarDate[];
  today: CalendarDate;
  onOpen: (date: CalendarDate) => void;
}

/** A phone has room for Imsak and the five prayers, and a desk for all eight times. With large text, each day wraps. */
export function MonthTable({ place, dates, today, onOpen }: MonthTableProps): ReactElement {
  const { t } = useTranslation('prayer');
  const wide = useWide();
  const wraps = useLargeText();
  const settings = usePrayerSettings();
  const corrected = useHijriCorrection();
  const scroller = useRef<ScrollView>(null);
  const names: readonly DayTime[] = wide ? dayTimes : ['imsak', ...fivePrayers];
  const roomy = wide || wraps;
  const days = useMemo(
    () => dates.map((date) => ({ date, day: prayerDay(place, date, settings) })),
    [dates, place, settings],
  );
  const dateCell = wraps ? styles.wholeLine : wide ? styles.wideDate : styles.date;

  return (
    <Card padding="none" gap="none" style={styles.table}>
      {!wraps && (
        <Row gap="none" paddingY="sm" ground="cream" aria-hidden style={styles.indented}>
          <Text variant="caption" strong style={dateCell}>
            {t(wide ? 'date' : 'shortDate')}
          </Text>
          {names.map((name) => (
            <Text
              key={name}
              grow
              variant="caption"
              strong
              align="center"
              maxScale={1}
              style={name === 'maghrib' && styles.longName}
            >
              {t(`names.${name}`)}
            </Text>
          ))}
        </Row>
      )}
      <ScrollView ref={scroller}>
        {days.map(({ date, day }) => {
          const isToday = date === today;
          const tone = isToday ? 'inverse' : 'plain';
          const named = (name: DayTime): string => `${formatPrayerName(name, date)} ${formatTimeAt(place, day[name])}`;
          return (
            <Touchable
              key={date}
              aria-label={[formatWeekday(date), formatDayAndMonth(date), ...names.map(named)].join(', ')}
              onPress={() => onOpen(date)}
              onLayout={({ nativeEvent: { layout } }) =>
                isToday && scroller.current?.scrollTo({ y: Math.max(0, layout.y - 2 * layout.height), animated: false })
              }
              style={[
                styles.row,
                wraps ? styles.wrapped : styles.indented,
                isFriday(date) && styles.friday,
                isToday && styles.today,
              ]}
            >
              <Column gap="none" style={dateCell}>
                <Text variant="label" tone={tone}>
                  {roomy ? formatDayAndMonth(date) : Number(date.slice(-2))}
                </Text>
                <Text variant="caption" tone={isToday ? tone : 'muted'}>
                  {dotted(
                    (roomy || isFriday(date) ? formatWeekday : formatShortWeekday)(date),
                    roomy && formatHijriDay(corrected(date)),
                  )}
                </Text>
              </Column>
              {names.map((name) => (
                <Text
                  key={name}
                  grow={!wraps}
                  variant="small"
                  tone={tone}
                  align="center"
                  style={[styles.time, !wraps && name === 'maghrib' && styles.longName]}
                >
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
    paddingVertical: space.xs,
    borderTopWidth: strokes.hairline,
    borderColor: colors.rule,
  },
  wrapped: { flexWrap: 'wrap', columnGap: space.lg, padding: space.md },
  indented: { paddingLeft: space.sm },
  friday: { backgroundColor: colors.pale },
  today: { backgroundColor: colors.olive },
  longName: { flex: 1.15 },
  date: { flex: 0.85 },
  wideDate: { flex: 2 },
  wholeLine: { width: '100%' },
  time: { fontVariant: ['tabular-nums'] },
});
