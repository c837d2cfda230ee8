import { type DayTime, dayTimes, fivePrayers, type Place, prayerDay } from '@sesafar/companion';
import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import type { CalendarDate } from '@sesafar/rules';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Card, IconButton, Notice, Row, Text, useWide } from '@/components/ui';
import { usePrayerSettings, useReminderSwitches } from '@/hooks/umrah/use-prayer-times';
import { formatPrayerName, formatTimeAt } from '@/lib/umrah/prayer-words';

/** One day's eight times, with a bell for each on a phone. */
export function DayTimes({ place, date, next }: { place: Place; date: CalendarDate; next?: DayTime }): ReactElement {
  const { t } = useTranslation(['prayer', 'place']);
  const wide = useWide();
  const settings = usePrayerSettings();
  const day = useMemo(() => prayerDay(place, date, settings), [place, date, settings]);
  const reminders = useReminderSwitches();
  return (
    <>
      {reminders?.refused && (
        <Notice
          tone="waiting"
          icon="notifications-off-outline"
          body={t('reminders.refused')}
          action={{ label: t('place:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {reminders?.mayBeLate && (
        <Notice
          tone="waiting"
          title={t('reminders.late.title')}
          body={t('reminders.late.body')}
          action={{ label: t('reminders.late.allow'), onPress: reminders.allowOnTime }}
        />
      )}
      <Card role="list" padding="xs" gap="none">
        {dayTimes.map((name) => {
          const isPrayer = fivePrayers.includes(name);
          const tone = name === next ? 'inverse' : isPrayer ? 'plain' : 'muted';
          // Women and travellers may pray Dhuhr on a Friday too.
          const names = new Set([formatPrayerName(name, date), t(`names.${name}`)]);
          const rings = reminders?.on.includes(name);
          return (
            <Row
              key={name}
              role="listitem"
              gap="none"
              style={[styles.row, isPrayer && styles.prayer, wide && styles.onDesk, name === next && styles.next]}
            >
              <Row grow paddingX="md" paddingY="xs" accessible>
                <Text grow strong={isPrayer} tone={tone}>
                  {[...names].join(' / ')}
                </Text>
                <Text strong={isPrayer} tone={tone} style={styles.time}>
                  {formatTimeAt(place, day[name])}
                </Text>
              </Row>
              {reminders && (
                <IconButton
                  icon={rings ? 'notifications' : 'notifications-off-outline'}
                  size="md"
                  tone={tone}
                  label={t(rings ? 'reminders.turnOff' : 'reminders.turnOn', { name: t(`names.${name}`) })}
                  onPress={() => reminders.toggle(name)}
                />
              )}
            </Row>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: radii.tag, minHeight: sizes.pill - space.xs },
  prayer: { minHeight: sizes.disc },
  onDesk: { minHeight: sizes.target },
  next: { backgroundColor: colors.olive },
  time: { fontVariant: ['tabular-nums'] },
});
