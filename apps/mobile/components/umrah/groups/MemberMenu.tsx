import type { CompanionGroup, GroupMember } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, IconButton, type MenuItem, MenuSheet } from '@/components/ui';
import { useGroupChange } from '@/hooks/umrah/use-groups';
import { toastError } from '@/lib/toast-error';

/** What a leader can do about one member. On a departure, its partner decides who leads and who is on the roster. */
export function MemberMenu({
  group: { id, departure, roll },
  member,
}: {
  group: CompanionGroup;
  member: GroupMember;
}): ReactElement | null {
  const { t } = useTranslation('groups');
  const [menuOpen, setMenuOpen] = useState(false);
  const [asking, setAsking] = useState<'handOver' | 'remove'>();
  const changes = { handOver: useGroupChange('handOverGroup'), remove: useGroupChange('removeGroupMember') };
  const { id: memberId, name } = member;
  if (departure && roll.some((person) => person.id === memberId)) return null;
  const stopAsking = (): void => setAsking(undefined);

  const items: MenuItem[] = [
    { icon: 'person-remove', label: t('remove.action'), danger: true, onPress: () => setAsking('remove') },
  ];
  if (!departure) items.unshift({ icon: 'star', label: t('handOver.action'), onPress: () => setAsking('handOver') });

  return (
    <>
      <IconButton icon="ellipsis-vertical" label={t('manage', { name })} onPress={() => setMenuOpen(true)} />
      <MenuSheet visible={menuOpen} title={name} items={items} onClose={() => setMenuOpen(false)} />
      {asking && (
        <ConfirmDialog
          visible
          danger={asking === 'remove'}
          title={t(`${asking}.title`, { name })}
          body={t(`${asking}.body`)}
          confirmLabel={t(`${asking}.action`)}
          busy={changes[asking].isPending}
          onConfirm={() => void changes[asking].mutateAsync({ id, memberId }).then(stopAsking, toastError)}
          onClose={stopAsking}
        />
      )}
    </>
  );
}
