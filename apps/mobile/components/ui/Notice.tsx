import { radii, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { signals, toneColors } from './tones';
import { useEnlargement } from './use-text-scale';

const icons = {
  good: 'checkmark-circle',
  waiting: 'time',
  wrong: 'alert-circle',
  neutral: 'information-circle',
} as const satisfies Record<string, IconName>;

interface NoticeProps {
  tone?: keyof typeof icons;
  title?: string;
  body?: string;
  icon?: IconName;
  action?: ButtonProps;
  /** Without outline and icon, for use inside a card. */
  flat?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  title,
  body,
  icon = icons[tone],
  action,
  flat,
  children,
}: NoticeProps): ReactElement {
  const { ink, ground } = signals[tone];
  const flexBasis = widths.tile * useEnlargement();
  return (
    <Row
      wrap
      gap="md"
      padding="md"
      justify="end"
      role={tone === 'wrong' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: ground, borderColor: toneColors[ink] }, !flat && styles.outlined]}
    >
      <Row style={[styles.words, { flexBasis }]}>
        {!flat && <Icon name={icon} tone={ink} />}
        <Column grow gap="xxs">
          {title ? (
            <Text variant="label" tone={ink}>
              {title}
            </Text>
          ) : null}
          {body ? (
            <Text variant="small" tone={ink}>
              {body}
            </Text>
          ) : null}
          {children}
        </Column>
      </Row>
      {action && <Button small {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control },
  outlined: { borderWidth: strokes.outline },
  words: { flexGrow: 1, flexShrink: 1 },
});
