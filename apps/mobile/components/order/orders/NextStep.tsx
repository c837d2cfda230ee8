import type { Order } from '@sesafar/contract';
import { space, widths } from '@sesafar/design-tokens';
import { formatRupiah, isCommitted, MINUTE_MS } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, IconText, Row, useEnlargement } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { useUser } from '@/hooks/use-session';
import { formatDay, formatMoment } from '@/lib/dates';
import { holdsVoucher } from '@/lib/order/kept-vouchers';
import { openRequestOn } from '@/lib/order/leaving';
import { owesBalance, isOverdue } from '@/lib/order/order-money';
import { HoldCountdown } from './HoldCountdown';
import { PayButton } from './PayButton';
import { ReviewButton } from './ReviewButton';

const offersVoucher = (order: Order): boolean =>
  isCommitted(order.status) && holdsVoucher(order) && !order.allowedActions.includes('pay');

function useHint(order: Order): ReactElement | undefined {
  const { t } = useTranslation('orders', { keyPrefix: 'next' });
  const userId = useUser()?.id;
  const nowMs = useServerNow(MINUTE_MS);
  if (order.status === 'awaiting_payment') return <HoldCountdown order={order} />;

  const needsAccount = order.refunds.some(({ state, payerId }) => state === 'needs_account' && payerId === userId);
  const request = openRequestOn(order);
  const hints = [
    [needsAccount, 'bankAccount', 'alert-circle', 'wrong'],
    [owesBalance(order) && isOverdue(order.balanceDueDate, nowMs), 'overdue', 'alert-circle', 'wrong'],
    [order.documentProblems.length > 0, 'documents', 'alert-circle', 'wrong'],
    [request !== null, request?.travellerIds ? 'withdrawalRequest' : 'cancelRequest', 'hourglass-outline', 'waiting'],
    [order.refundInProgress, 'refund', 'arrow-undo', 'waiting'],
    [owesBalance(order), 'balance', 'wallet-outline', 'waiting'],
    [order.documentTasks.length > 0, 'documentsDue', 'document-text-outline', 'waiting'],
    [order.status === 'paid' && order.answerBy !== null, 'answer', 'time-outline', 'muted'],
    [order.allowedActions.includes('review'), 'review', 'star-outline', 'muted'],
    [offersVoucher(order), 'voucher', 'ticket-outline', 'muted'],
  ] as const;
  const [, key, icon, tone] = hints.find(([applies]) => applies) ?? [];
  if (!key || !icon) return undefined;
  return (
    <IconText icon={icon} tone={tone} variant={tone === 'muted' ? 'caption' : 'label'}>
      {t(key, {
        when: order.answerBy ? formatMoment(order.answerBy) : '',
        amount: formatRupiah(order.balanceIdr),
        day: formatDay((key === 'documentsDue' ? order.docsDueDate : order.balanceDueDate) ?? order.startDate),
      })}
    </IconText>
  );
}

/** The foot of an order's card: the most pressing thing about it, and the button that deals with it. */
export function NextStep({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation('orders');
  const hint = useHint(order);
  const flexBasis = widths.tile * useEnlargement();
  if (!hint) return null;
  return (
    <Row wrap justify="between" paddingX="md" style={styles.foot}>
      <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{hint}</Column>
      {order.allowedActions.includes('pay') && <PayButton small order={order} />}
      {order.allowedActions.includes('review') && <ReviewButton key={order.id} small order={order} />}
      {offersVoucher(order) && (
        <Button
          small
          variant="outline"
          icon="qr-code-outline"
          label={t('voucher')}
          accessibilityLabel={t('voucherOf', { code: order.code })}
          onPress={() => router.push(`/orders/${order.id}/voucher`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ foot: { paddingBottom: space.md } });
