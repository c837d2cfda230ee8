import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import type { CalendarDate } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import type { Stay } from '@/lib/browse/stay';
import { formatDate, formatWeekday } from '@/lib/dates';
import type { CalendarDay } from './calendar-props';

/** Seven days must stand side by side on the narrowest phone. */
export const LARGEST_CALENDAR_SCALE = 1.2;

interface DayCellProps extends CalendarDay {
  date: CalendarDate;
  number: number;
  picked: Stay;
  /** Keeps a line for the note, so that a week's numbers stand level. */
  noted: boolean;
  onPress: () => void;
}

export function DayCell(props: DayCellProps): ReactElement {
  const { t } = useTranslation('stay');
  const { date, number, note, noteTone = 'muted', spoken = note, full, disabled, onPress } = props;
  const { startDate = '', endDate = startDate } = props.picked;
  const within = startDate <= date && date <= endDate;
  const atEnd = date === startDate || date === endDate;
  const resting = disabled ? 'muted' : 'plain';
  const name = [`${formatWeekday(date)} ${formatDate(date)}`, spoken, within && t('chosen')];
  return (
    <View
      style={[
        styles.cell,
        within && styles.within,
        date === startDate && styles.first,
        date === endDate && styles.last,
      ]}
    >
      <Touchable
        aria-label={name.filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={onPress}
        style={[styles.day, atEnd && styles.end]}
      >
        <Text
          variant={disabled ? 'small' : 'label'}
          tone={atEnd ? 'inverse' : disabled && !note ? 'disabled' : resting}
          maxScale={LARGEST_CALENDAR_SCALE}
          style={full && !atEnd && styles.struck}
        >
          {number}
        </Text>
        {props.noted && (
          <Text variant="caption" align="center" tone={atEnd ? 'cream' : noteTone} maxScale={LARGEST_CALENDAR_SCALE}>
            {note ?? '\u00a0'}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  within: { backgroundColor: colors.cream },
  first: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  last: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  day: {
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radii.control,
  },
  end: { backgroundColor: colors.olive },
  struck: { textDecorationLine: 'line-through' },
});
