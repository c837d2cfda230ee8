import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { colors, sizes, space } from '@sesafar/design-tokens';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Icon, Sheet, Text, Touchable } from '@/components/ui';
import { formatDate } from '@/lib/dates';
import { dayOnDevice, hourOnDevice } from '@/lib/device-zone';
import type { DatePickerProps } from '../types/date-picker';

/** Given only a last day, Android's picker turns every date before 1970 into 1 January 1970. */
const EARLIEST = '1900-01-01';

// Noon, because JavaScript and the native picker can disagree by an hour about a zone's offset in past decades.
const toDate = (date: string): Date => hourOnDevice(date, 12);
const toCalendarDate = (date: Date): string => dayOnDevice(date.getTime());

export function DatePicker({ label, value, onChange, min, max }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation('shell');
  const [wheelsAt, setWheelsAt] = useState<Date>();
  const limits = { minimumDate: toDate(min || EARLIEST), maximumDate: max ? toDate(max) : undefined };
  const text = value ? formatDate(value) : t('chooseDate');

  function open(): void {
    const today = toCalendarDate(new Date());
    const notBefore = min && min > today ? min : today;
    const start = toDate(value || (max && max < notBefore ? max : notBefore));
    if (Platform.OS === 'ios') return setWheelsAt(start);
    DateTimePickerAndroid.open({
      ...limits,
      value: start,
      // A date in the past, such as a birth, is many months of paging away.
      startOnYearSelection: !value && !min && Boolean(max),
      onChange: ({ type }, date) => type === 'set' && date && onChange(toCalendarDate(date)),
    });
  }

  function confirm(date: Date): void {
    setWheelsAt(undefined);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <Touchable aria-label={`${label}: ${text}`} onPress={open} style={styles.control}>
        <Text grow tone={value ? 'plain' : 'muted'}>
          {text}
        </Text>
        <Icon name="calendar-outline" />
      </Touchable>
      {wheelsAt && (
        <Sheet
          visible
          title={label}
          onClose={() => setWheelsAt(undefined)}
          footer={<Button label={t('done')} onPress={() => confirm(wheelsAt)} />}
        >
          <DateTimePicker
            {...limits}
            display="spinner"
            locale={i18n.language}
            textColor={colors.text}
            value={wheelsAt}
            onChange={(_, date) => setWheelsAt(date ?? wheelsAt)}
            style={styles.wheels}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  control: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: sizes.target },
  wheels: { alignSelf: 'center' },
});
