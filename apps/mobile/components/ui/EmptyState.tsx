import { widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Column } from './Layout';
import { Niche } from './Niche';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  body?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, action, children }: EmptyStateProps): ReactElement {
  return (
    <Column align="center" gap="lg" paddingX="lg" paddingY="xxl" style={styles.frame}>
      <Niche icon={icon} />
      <Column gap="sm" style={styles.frame}>
        <Text variant="heading" maxScale={1.6} level={2} align="center">
          {title}
        </Text>
        {body ? (
          <Text variant="small" tone="muted" align="center">
            {body}
          </Text>
        ) : null}
      </Column>
      {action && <Button {...action} />}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%', maxWidth: widths.form, alignSelf: 'center' } });
