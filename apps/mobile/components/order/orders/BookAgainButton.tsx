import type { Order } from '@sesafar/contract';
import { isActive, isBuyer } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { withQuery } from '@/lib/with-query';

type BookAgainProps = { order: Order } & Pick<ComponentProps<typeof Button>, 'grow' | 'variant'>;

export const holdExpired = ({ timeline }: Order): boolean => timeline.some(({ reason }) => reason === 'hold_expired');

/** Someone whose hold ran out still wants its dates and room, so those are chosen for them. */
export function BookAgainButton({ order, ...look }: BookAgainProps): ReactElement | null {
  const { t } = useTranslation('moves');
  const { offeringId, slotId: slot, room, startDate, endDate } = order;
  const partnerIsGone = order.timeline.some(({ reason }) => reason === 'partner_suspended');
  if (!isBuyer(order.relation) || isActive(order.status) || partnerIsGone) return null;
  const wish = holdExpired(order) ? { slot, room: room ?? undefined, startDate, endDate } : {};
  return (
    <Button {...look} label={t('bookAgain')} onPress={() => router.push(withQuery(`/offerings/${offeringId}`, wish))} />
  );
}
