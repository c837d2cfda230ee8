import { formatPhone } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { Avatar, Column, ContentWidth, Divider, Row, Text } from '@/components/ui';
import { useUser } from '@/hooks/use-session';

export function ProfileSummary(): ReactElement | null {
  const user = useUser();
  if (!user) return null;
  return (
    <Column ground="white" gap="none">
      <ContentWidth padding="lg">
        <Row gap="md">
          <Avatar large name={user.name} />
          <Column grow gap="none">
            <Text variant="title" level={2}>
              {user.name}
            </Text>
            <Text variant="small" tone="muted">
              {user.phone ? formatPhone(user.phone) : user.email}
            </Text>
          </Column>
        </Row>
      </ContentWidth>
      <Divider strong />
    </Column>
  );
}
