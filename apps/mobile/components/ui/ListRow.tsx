import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconDisc } from './Disc';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';
import { useLargeText } from './use-text-scale';

export interface ListRowProps extends Omit<TouchableProps, 'style'> {
  title: string;
  subtitle?: ReactNode;
  /** Drawn on a cream disc. */
  icon?: IconName;
  /** In place of the disc: a picture, an avatar, a bare icon. */
  leading?: ReactNode;
  /** Something to read at the right: a tag, an amount. */
  trailing?: ReactNode;
  /** A control of its own at the right, kept outside the row's press. */
  action?: ReactNode;
  tone?: Tone;
  /** Shown on a pressable row unless turned off. */
  chevron?: boolean;
}

/** A row of a `CardList`. Its children go underneath, at full width. */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  tone,
  chevron = true,
  children,
  ...rest
}: ListRowProps): ReactElement {
  const stacked = useLargeText();
  const Frame = rest.onPress ? Touchable : View;
  const below =
    stacked && action ? (
      <>
        <Row>{action}</Row>
        {children}
      </>
    ) : (
      children
    );
  return (
    <View>
      <Row>
        <Frame {...rest} style={styles.row}>
          {leading ?? (icon && <IconDisc icon={icon} tone={tone} />)}
          <Column grow gap="xxs">
            <Text variant="label" tone={tone}>
              {title}
            </Text>
            {typeof subtitle === 'string' ? (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            ) : (
              subtitle
            )}
            {stacked && trailing}
          </Column>
          {!stacked && trailing}
          {rest.onPress && chevron && <Icon name="chevron-forward" size="sm" />}
        </Frame>
        {!stacked && action}
      </Row>
      {below ? (
        <Column gap="sm" style={styles.below}>
          {below}
        </Column>
      ) : null}
    </View>
  );
}

interface FactRowProps {
  label: string;
  value: ReactNode;
  tone?: Tone;
}

/** A name at the left and its value at the right, as a row of a `CardList`. */
export function FactRow({ label, value, tone }: FactRowProps): ReactElement {
  return (
    <Row justify="between" paddingY="md" wrap style={styles.fact}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="label" tone={tone} selectable>
          {value}
        </Text>
      )}
    </Row>
  );
}

/** A value over its name, for a `Grid` of figures. */
export function Fact({ label, value, tone, large }: FactRowProps & { large?: boolean }): ReactElement {
  return (
    <Column gap="xxs">
      <Text variant={large ? 'amount' : 'label'} tone={tone} selectable>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingVertical: space.md,
  },
  below: { paddingBottom: space.md },
  fact: { minHeight: sizes.disc },
});
