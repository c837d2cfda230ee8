import type { Order } from '@sesafar/contract';
import { formatRupiah, isActive, orderSteps } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, IconText, ProgressSteps, Row, Text, Touchable } from '@/components/ui';
import { formatDateRange, formatDayRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeQuantity } from '@/lib/order/order-words';
import { NextStep } from './NextStep';
import { OrderPicture } from './OrderPicture';
import { StatusTag } from './StatusTag';

interface OrderCardProps {
  order: Order;
  /** In place of the dates and quantity. */
  caption?: string;
  /** In place of the total. */
  trailing?: ReactNode;
  /** In place of opening the tracker. */
  onPress?: () => void;
  /** In place of the next step. */
  footer?: ReactNode;
  fill?: boolean;
  /** It is the one that is open beside the list. */
  chosen?: boolean;
}

export function OrderCard({ order, caption, trailing, onPress, footer, fill, chosen }: OrderCardProps): ReactElement {
  const { t } = useTranslation('orders');
  const { status, relation, pilgrimName: name } = order;
  const dates = (isActive(status) ? formatDayRange : formatDateRange)(order.startDate, order.endDate);
  return (
    <Card variant={chosen ? 'chosen' : 'outlined'} padding="none" gap="none" fill={fill}>
      <Touchable
        aria-current={chosen}
        style={styles.fill}
        onPress={onPress ?? (() => router.push(`/orders/${order.id}`))}
      >
        <Column padding="md" gap="sm" justify="between" style={styles.fill}>
          <Row gap="md">
            <OrderPicture order={order} />
            <Column grow gap="xxs">
              <Text variant="label">{order.title}</Text>
              <Text variant="caption" tone="muted">
                {caption ?? dotted(dates, describeQuantity(order))}
              </Text>
              {relation === 'family' && <IconText icon="eye-outline">{t('theirs', { name })}</IconText>}
              {relation !== 'family' && relation !== 'pilgrim' && (
                <IconText icon="person-outline">{t('bookedFor', { name })}</IconText>
              )}
              <Row wrap justify="between">
                <StatusTag order={order} />
                {trailing ?? <Text variant="label">{formatRupiah(order.totalIdr)}</Text>}
              </Row>
            </Column>
          </Row>
          {isActive(status) && (
            <ProgressSteps label={t('progress')} done={orderSteps.indexOf(status) + 1} total={orderSteps.length} />
          )}
        </Column>
      </Touchable>
      {footer ?? <NextStep order={order} />}
    </Card>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
