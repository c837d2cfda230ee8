import { radii, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Signal, signals } from './tones';

const LARGEST_COUNT_SHOWN = 99;

export function shortCount(count: number): string {
  return count > LARGEST_COUNT_SHOWN ? `${LARGEST_COUNT_SHOWN}+` : String(count);
}

interface TagProps {
  label: string;
  tone?: Signal;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const { ink, ground } = signals[tone];
  return (
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: ground }]}>
        {icon && <Icon inline name={icon} size="xs" tone={ink} />}
        <Text variant="caption" strong tone={ink}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the tag as wide as its words in a column, and centred in a row.
  holder: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.tag,
  },
});
