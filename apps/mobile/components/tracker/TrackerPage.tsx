import type { Order } from '@sesafar/contract';
import { widths } from '@sesafar/design-tokens';
import { isActive, isBuyer } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OrderChatButton } from '@/components/chat/OrderChatButton';
import { OrderActions } from '@/components/orders/OrderActions';
import { Button, IconButton, Page } from '@/components/ui';
import { useShare } from '@/hooks/use-share';
import { formatDateRange } from '@/lib/dates';
import { standingTitle } from '@/lib/order-words';
import { Tracker } from './Tracker';

export function TrackerPage({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['tracker', 'moves']);
  const share = useShare();
  const { id, code, title } = order;
  const summary = t('shareText', {
    title,
    code,
    dates: formatDateRange(order.startDate, order.endDate),
    status: standingTitle(order),
  });
  const canBookAgain = isBuyer(order.relation) && !isActive(order.status);
  const footer = (
    <View style={styles.actions}>
      <OrderActions order={order}>
        <OrderChatButton order={order} />
        {canBookAgain && (
          <Button
            grow
            variant="outline"
            label={t('moves:bookAgain')}
            onPress={() => router.push(`/offerings/${order.offeringId}`)}
          />
        )}
      </OrderActions>
    </View>
  );
  return (
    <Page
      title={code}
      back="/orders"
      width="wide"
      footer={footer}
      actions={
        <IconButton icon="share-social-outline" label={t('share')} onPress={() => share(summary, `/orders/${id}`)} />
      }
    >
      <Tracker order={order} />
    </Page>
  );
}

const styles = StyleSheet.create({ actions: { width: '100%', maxWidth: widths.form, alignSelf: 'flex-end' } });
