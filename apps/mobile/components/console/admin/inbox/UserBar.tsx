import type { Conversation } from '@sesafar/contract';
import { sizes, space, widths } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openAccount } from '@/components/console/admin/AccountLinks';
import { ContextBar } from '@/components/support/conversation/ContextBar';
import { Avatar, Button, ChoiceSheet, Column, Row, Text, Touchable } from '@/components/ui';
import { useTeamNames } from '@/hooks/support/use-support';
import { describeContact, nameAccount } from '@/lib/console/admin/admin-words';
import { dotted } from '@/lib/figures';
import { LatestOrder } from './LatestOrder';

interface UserBarProps {
  conversation: Conversation;
  onAssign: (assigneeId: string | null) => void;
  onClose: () => void;
  closing: boolean;
  readOnly?: boolean;
}

/** Whom the team is talking to, and what it can do with the conversation. */
export function UserBar({
  conversation: { userId, user, orderId, assigneeId, state },
  onAssign,
  onClose,
  closing,
  readOnly,
}: UserBarProps): ReactElement {
  const { t } = useTranslation('inbox');
  const [assigning, setAssigning] = useState(false);
  const team = useTeamNames();
  const assignee = team.get(assigneeId ?? '');
  return (
    <>
      <ContextBar>
        <Row wrap gap="md" paddingY="md">
          <Touchable style={styles.user} onPress={() => openAccount(userId)}>
            <Avatar name={user.name} />
            <Column grow gap="none">
              <Text strong underline>
                {nameAccount(user)}
              </Text>
              <Text variant="caption" tone="muted">
                {dotted(t(`roles.${user.role}`), describeContact(user))}
              </Text>
            </Column>
          </Touchable>
          {!readOnly && (
            <Row wrap shrink>
              <Button
                small
                variant="outline"
                icon="person-outline"
                label={assignee ?? t('assign')}
                accessibilityLabel={assignee && t('assignedTo', { assignee })}
                onPress={() => setAssigning(true)}
              />
              {state !== 'closed' && (
                <Button small icon="checkmark" label={t('close')} busy={closing} onPress={onClose} />
              )}
            </Row>
          )}
        </Row>
      </ContextBar>
      {!orderId && <LatestOrder userId={userId} />}
      <ChoiceSheet<string | null>
        visible={assigning}
        label={t('assignTo')}
        options={[{ value: null, label: t('nobody') }, ...[...team].map(([value, label]) => ({ value, label }))]}
        value={assigneeId}
        onChange={onAssign}
        onClose={() => setAssigning(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  user: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minWidth: widths.card,
    minHeight: sizes.target,
  },
});
