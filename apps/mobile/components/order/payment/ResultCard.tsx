import { colors, sizes } from '@sesafar/design-tokens';
import { formatRupiah, type Category } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { art, categoryArt } from '@/assets/art';
import {
  Card,
  Column,
  IconDisc,
  Picture,
  Skeleton,
  SkeletonText,
  Text,
  type IconName,
  type Tone,
} from '@/components/ui';
import type { PaymentOutcome } from '@/lib/order/payment-outcome';

const marks: Record<PaymentOutcome, { icon: IconName; tone: Tone }> = {
  paid: { icon: 'checkmark', tone: 'good' },
  unpaid: { icon: 'card-outline', tone: 'olive' },
  waiting: { icon: 'hourglass-outline', tone: 'waiting' },
  stillWaiting: { icon: 'hourglass-outline', tone: 'waiting' },
  failed: { icon: 'close', tone: 'wrong' },
  wrongAmount: { icon: 'alert', tone: 'wrong' },
  timedOut: { icon: 'timer-outline', tone: 'waiting' },
  ended: { icon: 'close', tone: 'muted' },
};

interface ResultCardProps {
  outcome: PaymentOutcome;
  /** In place of the outcome's own. */
  heading?: string;
  amountIdr: number;
  /** What it pays for. */
  subject: string;
  category?: Category;
  children: ReactNode;
}

/** The framed card of the payment screens. Only good news gets a picture. */
export function ResultCard({
  outcome,
  heading,
  amountIdr,
  subject,
  category = 'package',
  children,
}: ResultCardProps): ReactElement {
  const { t } = useTranslation('payment');
  const picture = category === 'package' ? art.flightDusk : categoryArt[category];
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
            {heading ?? t(`outcomes.${outcome}`)}
          </Text>
          <Text variant="total" align="center" maxScale={1.2}>
            {formatRupiah(amountIdr)}
          </Text>
          <Text variant="small" tone="muted" align="center">
            {subject}
          </Text>
        </Column>
        {children}
      </Column>
    </Card>
  );
}

export function ResultSkeleton(): ReactElement {
  return (
    <Card padding="lg" gap="lg">
      <Skeleton height={sizes.hero} />
      <SkeletonText lines={6} />
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { height: sizes.target, backgroundColor: colors.cream },
  mark: { alignItems: 'center', marginTop: -sizes.discLarge / 2 },
});
