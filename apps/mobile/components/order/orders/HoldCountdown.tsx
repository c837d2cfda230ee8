import type { Order } from '@sesafar/contract';
import { HOLD_REMINDER_MINUTES, MINUTE_MS } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconText } from '@/components/ui';
import { useServerNow } from '@/hooks/use-server-now';
import { formatCountdown } from '@/lib/dates';

export function HoldCountdown({
  order,
  centred,
}: {
  order: Pick<Order, 'expiresAt'>;
  centred?: boolean;
}): ReactElement {
  const { t } = useTranslation('orders');
  const leftMs = Date.parse(order.expiresAt) - useServerNow();
  return (
    <IconText
      role="timer"
      icon="time-outline"
      variant="label"
      align={centred ? 'center' : undefined}
      tone={leftMs > HOLD_REMINDER_MINUTES * MINUTE_MS ? 'waiting' : 'wrong'}
      style={styles.digits}
    >
      {leftMs > 0 ? t('leftToPay', { time: formatCountdown(leftMs) }) : t('holdOver')}
    </IconText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
