import type { ReactElement, ReactNode } from 'react';
import { Card, Column, Row, Text, useLargeText } from '@/components/ui';

export interface Choosable {
  chosen: boolean;
  onPress: () => void;
}

interface ItemCardProps extends Choosable {
  title: string;
  caption: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A row of a console's list. */
export function ItemCard({
  title,
  caption,
  leading,
  trailing,
  chosen,
  onPress,
  children,
}: ItemCardProps): ReactElement {
  const stacked = useLargeText();
  return (
    <Card variant={chosen ? 'chosen' : 'hairline'} aria-current={chosen} onPress={onPress}>
      <Row gap="md">
        {!stacked && leading}
        <Column grow gap="xxs">
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
          {children}
          {stacked && trailing ? <Row>{trailing}</Row> : null}
        </Column>
        {!stacked && trailing}
      </Row>
    </Card>
  );
}
