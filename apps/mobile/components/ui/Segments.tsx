import { colors, radii, sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLargeText } from './use-text-scale';

/** Two to four views of one screen. Each segment is a tab. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  const largeText = useLargeText();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !largeText && styles.equal]}
          >
            <View style={[styles.face, selected && styles.chosen]}>
              <Text variant="label" align="center" tone={selected ? 'inverse' : 'plain'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.control, backgroundColor: colors.cream },
  target: { flexGrow: 1, minHeight: sizes.target, padding: space.xs, borderRadius: radii.control },
  equal: { flexBasis: 0 },
  face: { flexGrow: 1, justifyContent: 'center', padding: space.xs, borderRadius: radii.tag },
  chosen: { backgroundColor: colors.olive },
});
