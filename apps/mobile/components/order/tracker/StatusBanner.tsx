import type { Order } from '@sesafar/contract';
import { isActive, orderSteps, SECOND_MS, type OrderStatus } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stars } from '@/components/browse/catalog/Rating';
import { BalanceProgress } from '@/components/order/balance/BalanceProgress';
import { HoldCountdown } from '@/components/order/orders/HoldCountdown';
import { Banner, Card, type IconName, IconText, Row, Text } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatDay } from '@/lib/dates';
import { owesBalance } from '@/lib/order/order-money';
import { describeProgress, progressTitle } from '@/lib/order/order-words';

const icons: Record<OrderStatus, IconName> = {
  draft: 'create-outline',
  awaiting_payment: 'card-outline',
  paid: 'checkmark',
  confirmed: 'checkmark-done',
  in_progress: 'footsteps-outline',
  completed: 'ribbon-outline',
  cancelled: 'close',
  rejected: 'close',
  refunded: 'arrow-undo-outline',
};

export function StatusBanner({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('tracker');
  const nowMs = useServerNow(5 * SECOND_MS);
  const { status, relation, pilgrimName: name } = order;
  const partnerWaits = relation === 'partner' && order.allowedActions.length === 0;
  return (
    <Banner
      icon={icons[order.refundInProgress && !orderSteps.includes(status) ? 'refunded' : status]}
      title={progressTitle(order)}
      body={describeProgress(order, nowMs)}
    >
      {status === 'awaiting_payment' && <HoldCountdown order={order} />}
      {owesBalance(order) && <BalanceProgress order={order} />}
      {order.depositIdr !== null && order.balanceIdr === 0 && isActive(status) && (
        <IconText icon="checkmark-circle" variant="label" tone="good">
          {t('paidInFull')}
        </IconText>
      )}
      {relation === 'family' && (
        <IconText icon="eye-outline">{t(order.travels ? 'travelling' : 'following', { name })}</IconText>
      )}
      {relation === 'booker' && <IconText icon="person-outline">{t('youBooked', { name })}</IconText>}
      {partnerWaits && status === 'confirmed' && (
        <IconText icon="time-outline">
          {t(owesBalance(order) ? 'waitForBalance' : 'waitToStart', { day: formatDay(order.startDate) })}
        </IconText>
      )}
      {partnerWaits && status === 'in_progress' && (
        <IconText icon="time-outline">
          {order.cancelRequest?.state === 'open'
            ? t('waitForDecision')
            : t('waitToComplete', { day: formatDay(order.endDate) })}
        </IconText>
      )}
      {order.review && (
        <Card gap="xs">
          <Row justify="between">
            <Text variant="label">{t('review.given')}</Text>
            <Stars rating={order.review.stars} />
          </Row>
          {order.review.text ? <Text variant="small">{order.review.text}</Text> : null}
        </Card>
      )}
    </Banner>
  );
}
