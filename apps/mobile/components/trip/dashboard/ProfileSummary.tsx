import type { User } from '@sesafar/contract';
import type { ReactElement, ReactNode } from 'react';
import { Avatar, Column, Row, Text, useLargeText } from '@/components/ui';

export function ProfileSummary({
  user,
  caption,
  action,
}: {
  user: User;
  caption: string;
  action?: ReactNode;
}): ReactElement {
  const largeText = useLargeText();
  return (
    <Row gap="md">
      {!largeText && <Avatar large name={user.name} />}
      <Column grow gap="none">
        <Text variant="title" level={2}>
          {user.name}
        </Text>
        <Text variant="small" tone="muted">
          {caption}
        </Text>
        {largeText && <Row paddingY="sm">{action}</Row>}
      </Column>
      {!largeText && action}
    </Row>
  );
}
