import { colors, space } from '@sesafar/design-tokens';
import { addDays, addMonths, monthOf } from '@sesafar/rules';
import { createContext, type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData, LocaleConfig } from 'react-native-calendars';
import { Column, IconButton, Row, Text } from '@/components/ui';
import { formatMonthInFull, formatShortWeekday, monthNames } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { formatHijriMonth } from '@/lib/hijri-dates';
import type { MonthCalendarProps } from './calendar-props';
import { DayCell, LARGEST_CALENDAR_SCALE } from './DayCell';

const A_MONDAY = '2024-01-01';
const weekdays = Array.from({ length: 7 }, (_, day) => addDays(A_MONDAY, day));

// The library reads each new month aloud on a phone.
LocaleConfig.locales.app = {
  ...LocaleConfig.locales[''],
  get monthNames() {
    return monthNames();
  },
};
LocaleConfig.defaultLocale = 'app';

/** The library hands its parts only its own props, and draws a day again only when those change. */
const Shown = createContext<MonthCalendarProps | null>(null);

interface HeaderProps {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

function Header({ month, addMonth }: HeaderProps): ReactElement | null {
  const { t } = useTranslation('stay');
  const shown = useContext(Shown);
  if (!shown) return null;
  const first = month.toString('yyyy-MM-01');
  const last = addDays(addMonths(first, 1), -1);
  const hijriMonths = new Set([first, addDays(first, 14), last].map(formatHijriMonth));
  return (
    <Column gap="xs" paddingY="xs">
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          size="md"
          label={t('previousMonth')}
          disabled={monthOf(first) <= monthOf(shown.min)}
          onPress={() => addMonth(-1)}
        />
        <Column grow gap="none" aria-live="polite">
          <Text variant="label" align="center">
            {formatMonthInFull(first)}
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {dotted([...hijriMonths].join(' – '), shown.legend)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-forward"
          size="md"
          label={t('nextMonth')}
          disabled={last >= shown.max}
          onPress={() => addMonth(1)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weekdays.map((date) => (
          <Text key={date} grow variant="caption" tone="muted" align="center" maxScale={LARGEST_CALENDAR_SCALE}>
            {formatShortWeekday(date)}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function Day({ date }: { date?: DateData }): ReactElement | null {
  const shown = useContext(Shown);
  if (!shown || !date) return null;
  const { dateString, day } = date;
  const offered = shown.min <= dateString && dateString <= shown.max;
  return (
    <DayCell
      {...(offered ? shown.describeDay?.(dateString) : { disabled: true })}
      noted={Boolean(shown.describeDay)}
      date={dateString}
      number={day}
      picked={shown.value}
      onPress={() => shown.onPick(dateString)}
    />
  );
}

export function CalendarGrid(props: MonthCalendarProps): ReactElement {
  const { min, max, value } = props;
  const { startDate = '' } = value;
  const opensAt = min <= startDate && startDate <= max ? startDate : undefined;
  return (
    <Shown value={props}>
      <Calendar
        current={opensAt ?? min}
        initialDate={opensAt}
        firstDay={1}
        hideExtraDays
        customHeader={Header}
        dayComponent={Day}
        theme={{ calendarBackground: colors.white, weekVerticalMargin: space.xxs }}
        style={styles.calendar}
      />
    </Shown>
  );
}

const styles = StyleSheet.create({ calendar: { paddingLeft: 0, paddingRight: 0 } });
