import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useWide } from '@/components/ui';
import { LostButton } from '@/components/umrah/emergency/LostButton';
import { useGroups } from '@/hooks/umrah/use-groups';
import { awaitsAnswer } from '@/lib/umrah/group-words';
import { useSession } from '@/stores/session';

/** A roll call that waits for an answer, and the lost card where no day's view holds it. */
export function TripHelp({ withLostCard }: { withLostCard?: boolean }): ReactElement | null {
  const { t } = useTranslation('home');
  const { user, expiredUserId } = useSession();
  const grow = !useWide() || !withLostCard;
  const calling = useGroups().data?.items.find((group) => awaitsAnswer(group, user?.id));
  if (!user) return expiredUserId ? <LostButton /> : null;
  if (!calling) return null;
  return (
    <Row wrap gap="md">
      {withLostCard && <LostButton grow={grow} />}
      <Button grow={grow} icon="people" label={t('rollCall')} onPress={() => router.push(`/groups/${calling.id}`)} />
    </Row>
  );
}
