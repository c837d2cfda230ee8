import { colors } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Text, type Tone } from '@/components/ui';

interface OptionCardProps {
  title: string;
  lines: readonly ({ text: string; tone?: Tone; strong?: boolean } | false)[];
  chosen: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A date or a room, as one radio button in a `Grid` of them. */
export function OptionCard({ title, lines, chosen, disabled, onPress }: OptionCardProps): ReactElement {
  const lit = chosen && !disabled;
  const resting = disabled ? 'muted' : 'plain';
  return (
    <Card
      variant="outlined"
      padding="sm"
      gap="none"
      fill
      role="radio"
      aria-checked={lit}
      disabled={disabled}
      onPress={onPress}
      style={[styles.option, lit && styles.chosen, disabled && styles.disabled]}
    >
      <Text variant="label" align="center" tone={lit ? 'inverse' : resting}>
        {title}
      </Text>
      {lines.map(
        (line, index) =>
          line && (
            <Text
              key={index}
              variant="caption"
              align="center"
              strong={line.strong}
              tone={lit ? 'cream' : (line.tone ?? 'muted')}
            >
              {line.text}
            </Text>
          ),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center' },
  chosen: { backgroundColor: colors.olive },
  disabled: { borderColor: colors.rule, backgroundColor: colors.paper },
});
