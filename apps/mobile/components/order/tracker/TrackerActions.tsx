import type { Order } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookAgainButton } from '@/components/order/orders/BookAgainButton';
import { OrderActions } from '@/components/order/orders/OrderActions';
import { OrderChatButton } from './OrderChatButton';

export function TrackerActions({ order }: { order: Order }): ReactElement {
  return (
    <View style={styles.actions}>
      <OrderActions order={order}>
        <OrderChatButton order={order} />
        <BookAgainButton grow variant="outline" order={order} />
      </OrderActions>
    </View>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%', maxWidth: widths.form, alignSelf: 'flex-end' } });
