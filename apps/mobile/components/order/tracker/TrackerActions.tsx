import type { Order } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { isActive, isBuyer } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderActions } from '@/components/order/orders/OrderActions';
import { Button } from '@/components/ui';
import { OrderChatButton } from './OrderChatButton';

export function TrackerActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('moves');
  const partnerIsGone = order.timeline.some(({ reason }) => reason === 'partner_suspended');
  const canBookAgain = isBuyer(order.relation) && !isActive(order.status) && !partnerIsGone;
  return (
    <View style={styles.actions}>
      <OrderActions order={order}>
        <OrderChatButton order={order} />
        {canBookAgain && (
          <Button
            grow
            variant="outline"
            label={t('bookAgain')}
            onPress={() => router.push(`/offerings/${order.offeringId}`)}
          />
        )}
      </OrderActions>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%', maxWidth: widths.form, alignSelf: 'flex-end' } });
