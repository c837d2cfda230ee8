import type { GroupMember } from '@sesafar/contract';
import { formatPhone } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui';
import { call } from '@/lib/call';

export function CallMember({
  member: { name, phone },
}: {
  member: Pick<GroupMember, 'name' | 'phone'>;
}): ReactElement | null {
  const { t } = useTranslation('emergency');
  if (!phone) return null;
  return (
    <IconButton
      variant="cream"
      icon="call"
      size="md"
      label={t('call', { name, number: formatPhone(phone) })}
      onPress={() => call(phone)}
    />
  );
}
