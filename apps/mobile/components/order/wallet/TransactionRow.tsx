import type { WalletTx } from '@sesafar/contract';
import { colors, radii, space, strokes } from '@sesafar/design-tokens';
import { formatRupiah } from '@sesafar/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Divider, ListRow, Text, useLargeText } from '@/components/ui';
import { formatDay, formatMonthInFull } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { describeMethod } from '@/lib/order/order-money';

const icons = { topup: 'arrow-down', payment: 'arrow-up', refund: 'arrow-undo' } as const;

interface TransactionRowProps {
  entry: WalletTx;
  /** Its neighbours, by which it knows whether it opens or closes a month's card. */
  newer: WalletTx | undefined;
  older: WalletTx | undefined;
}

export function TransactionRow({ entry, newer, older }: TransactionRowProps): ReactElement {
  const { t } = useTranslation('wallet');
  const stacked = useLargeText();
  const { type, orderId, label, createdAt } = entry;
  const month = formatMonthInFull(createdAt);
  const [opens, closes] = [newer, older].map((other) => !other || formatMonthInFull(other.createdAt) !== month);

  const title = t(`types.${type === 'payment' && !orderId ? 'payout' : type}`);
  const subtitle = dotted(
    formatDay(createdAt),
    type === 'topup' ? describeMethod({ method: 'gateway', channel: label }) : label,
  );
  const amount = `${type === 'payment' ? '−' : '+'} ${formatRupiah(entry.amountIdr)}`;
  const balance = formatRupiah(entry.balanceAfter);

  return (
    <>
      {opens && (
        <Text variant="heading" level={2} style={[styles.month, newer && styles.laterMonth]}>
          {month}
        </Text>
      )}
      <View style={[styles.slice, opens && styles.top, closes && styles.bottom]}>
        {!opens && <Divider />}
        <ListRow
          icon={icons[type]}
          title={title}
          subtitle={subtitle}
          chevron={false}
          {...(orderId && {
            'aria-label': [title, subtitle, amount, t('balanceAfter', { amount: balance })].join(', '),
            onPress: () => router.push(`/orders/${orderId}`),
          })}
          trailing={
            <Column gap="xxs" align={stacked ? 'start' : 'end'}>
              <Text variant="label" tone={type === 'payment' ? 'plain' : 'good'}>
                {amount}
              </Text>
              <Text variant="caption" tone="muted">
                {balance}
              </Text>
            </Column>
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  month: { paddingTop: space.xs, paddingBottom: space.md },
  laterMonth: { paddingTop: space.lg },
  slice: {
    paddingHorizontal: space.md,
    borderColor: colors.rule,
    borderLeftWidth: strokes.hairline,
    borderRightWidth: strokes.hairline,
    backgroundColor: colors.white,
  },
  top: { borderTopWidth: strokes.hairline, borderTopLeftRadius: radii.control, borderTopRightRadius: radii.control },
  bottom: {
    borderBottomWidth: strokes.hairline,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
});
