import type { ReactElement, ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Column>
      <Column gap="xxs">
        <Row justify="between" wrap>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {action && <Button variant="plain" {...action} />}
        </Row>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}
