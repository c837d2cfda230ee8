import type { Conversation } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { formatPhone } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Button, ChoiceSheet, Column, Divider, Row, Text } from '@/components/ui';
import { useTeamNames } from '@/hooks/use-support';

export function nameOf({ name, email, phone }: Conversation['user']): string {
  return name || (email ?? phone ?? '');
}

interface UserBarProps {
  conversation: Conversation;
  onAssign: (assigneeId: string | null) => void;
  onClose: () => void;
  closing: boolean;
}

/** Whom the team is talking to, and what it can do with the conversation. */
export function UserBar({
  conversation: { user, assigneeId, state },
  onAssign,
  onClose,
  closing,
}: UserBarProps): ReactElement {
  const { t } = useTranslation('inbox');
  const [assigning, setAssigning] = useState(false);
  const team = useTeamNames();
  const assignee = team.get(assigneeId ?? '');
  const facts = [t(`roles.${user.role}`), user.phone && formatPhone(user.phone), user.email];
  return (
    <Column gap="none" ground="white">
      <Row wrap gap="md" paddingX="lg" paddingY="md">
        <Row grow gap="md" style={styles.user}>
          <Avatar name={user.name} />
          <Column grow gap="none">
            <Text strong>{nameOf(user)}</Text>
            <Text selectable variant="caption" tone="muted">
              {facts.filter(Boolean).join(' · ')}
            </Text>
          </Column>
        </Row>
        <Row wrap shrink>
          <Button
            small
            variant="outline"
            icon="person-outline"
            label={assignee ?? t('assign')}
            accessibilityLabel={assignee && t('assignedTo', { assignee })}
            onPress={() => setAssigning(true)}
          />
          {state !== 'closed' && <Button small icon="checkmark" label={t('close')} busy={closing} onPress={onClose} />}
        </Row>
      </Row>
      <Divider />
      <ChoiceSheet<string | null>
        visible={assigning}
        label={t('assignTo')}
        options={[{ value: null, label: t('nobody') }, ...[...team].map(([value, label]) => ({ value, label }))]}
        value={assigneeId}
        onChange={onAssign}
        onClose={() => setAssigning(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ user: { minWidth: widths.card } });
