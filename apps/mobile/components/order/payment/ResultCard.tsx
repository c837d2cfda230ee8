import type { Order } from '@sesafar/contract';
import { colors, sizes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { art, categoryArt } from '@/assets/art';
import { Card, Column, IconDisc, type IconName, Picture, Text, type Tone } from '@/components/ui';
import type { PaymentOutcome } from '@/lib/order/order-money';

const marks: Record<PaymentOutcome, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'checkmark', tone: 'good' },
  unpaid: { icon: 'card-outline', tone: 'olive' },
  waiting: { icon: 'hourglass-outline', tone: 'waiting' },
  failed: { icon: 'close', tone: 'wrong' },
  wrongAmount: { icon: 'alert', tone: 'wrong' },
  timedOut: { icon: 'timer-outline', tone: 'waiting' },
  ended: { icon: 'close', tone: 'muted' },
};

/** The framed card of the payment screen. Only good news gets a picture. */
export function ResultCard({
  order,
  outcome,
  children,
}: {
  order: Order;
  outcome: PaymentOutcome;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('payment');
  const picture = order.category === 'package' ? art.flightDusk : categoryArt[order.category];
  return (
    <Card variant="outlined" padding="none" gap="none">
      {outcome === 'paid' ? (
        <Picture source={picture} aspectRatio={16 / 9} radius="none" />
      ) : (
        <View style={styles.band} />
      )}
      <View style={styles.mark}>
        <IconDisc large {...marks[outcome]} />
      </View>
      <Column padding="lg">
        <Column gap="xs" aria-live="polite">
          <Text variant="title" level={2} align="center">
            {t(`outcomes.${outcome}`)}
          </Text>
          <Text variant="total" align="center" maxScale={1.2}>
            {formatRupiah(order.totalIdr)}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {order.title}
          </Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { height: sizes.target, backgroundColor: colors.cream },
  mark: { alignItems: 'center', marginTop: -sizes.discLarge / 2 },
});
