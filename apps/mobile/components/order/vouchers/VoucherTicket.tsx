import type { Order } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { seesOrderFiles } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceProgress } from '@/components/order/balance/BalanceProgress';
import { StatusTag } from '@/components/order/orders/StatusTag';
import { MeetingCard } from '@/components/order/tracker/MeetingCard';
import { Button, Card, CardList, Column, Divider, FactRow, Text } from '@/components/ui';
import { useSaveFile } from '@/hooks/account/use-private-files';
import { useVoucherPdf } from '@/hooks/order/use-voucher';
import { formatDateRange } from '@/lib/dates';
import { dotted } from '@/lib/figures';
import { holdsVoucher } from '@/lib/order/kept-vouchers';
import { owesBalance } from '@/lib/order/order-money';
import { describeChoice, describeQuantity } from '@/lib/order/order-words';
import { KeptNote } from './KeptNote';
import { OrderFiles } from './OrderFiles';
import { VoucherQr } from './VoucherQr';

/** What the pilgrim holds up at a counter. */
export function VoucherTicket({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['voucher', 'checkout']);
  const pdf = useVoucherPdf(order);
  const saving = useSaveFile();
  return (
    <>
      <Card variant="outlined" padding="none" gap="none">
        <Column ground="cream" padding="lg" gap="xs" align="center">
          <Text variant="heading" level={2} align="center">
            {order.title}
          </Text>
          <Text variant="small" align="center">
            {dotted(formatDateRange(order.startDate, order.endDate), describeQuantity(order), describeChoice(order))}
          </Text>
          <StatusTag order={order} />
        </Column>
        <Divider strong />
        <Column padding="lg">
          <Column gap="xs" align="center">
            <VoucherQr order={order} size={sizes.map} />
            <Text variant="total" align="center" maxScale={1.2} selectable>
              {order.code}
            </Text>
            <Text variant="small" tone="muted" align="center">
              {t('showIt', { partner: order.partnerName })}
            </Text>
          </Column>
          {order.travellers.length > 0 && (
            <CardList variant="pale">
              <FactRow
                label={t('checkout:travellers')}
                value={
                  <Text variant="label" align="right">
                    {order.travellers.map(({ name }) => name).join('\n')}
                  </Text>
                }
              />
            </CardList>
          )}
          <MeetingCard order={order} />
          {owesBalance(order) && <BalanceProgress order={order} />}
          {holdsVoucher(order) && <KeptNote centred order={order} />}
        </Column>
      </Card>
      <Button
        variant="outline"
        icon="download-outline"
        label={t('download')}
        busy={saving.isPending}
        onPress={() => saving.mutate(pdf)}
      />
      {seesOrderFiles(order) && <OrderFiles order={order} />}
    </>
  );
}
