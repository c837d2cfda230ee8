import { isCommitted, nextTrip } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, useWide } from '@/components/ui';
import { LostButton } from '@/components/umrah/emergency/LostButton';
import { useGroups } from '@/hooks/umrah/use-groups';
import { useOrders } from '@/hooks/use-order-list';
import { useIsBooker } from '@/hooks/use-session';
import { useToday } from '@/hooks/use-trips';
import { awaitsAnswer } from '@/lib/umrah/group-words';
import { useSession } from '@/stores/session';

/** The lost card and the group, one tap from Home while a trip is under way or the leader calls the roll. */
export function TripHelp(): ReactElement | null {
  const { t } = useTranslation('groups');
  const { user, expiredUserId } = useSession();
  const today = useToday();
  const wide = useWide();
  const orders = useOrders('active', useIsBooker()).data?.items ?? [];
  const groups = useGroups().data?.items ?? [];
  if (!user) return expiredUserId ? <LostButton /> : null;

  const own = orders.filter(
    ({ status, userId, travellerIds }) => isCommitted(status) && [userId, ...travellerIds].includes(user.id),
  );
  const startDate = nextTrip(own, today)?.dates?.startDate;
  const calling = groups.find((group) => awaitsAnswer(group, user.id));
  const group = calling ?? groups[0];
  if (!calling && !(startDate && startDate <= today)) return null;
  return (
    <Row wrap gap="md">
      <LostButton grow={!wide} />
      {group && (
        <Button
          grow={!wide}
          icon="people"
          variant={calling ? 'primary' : 'outline'}
          label={t(calling ? 'rollCall.title' : 'short')}
          onPress={() => router.push(`/groups/${group.id}`)}
        />
      )}
    </Row>
  );
}
