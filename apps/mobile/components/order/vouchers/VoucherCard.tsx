import type { Order } from '@sesafar/contract';
import { sizes } from '@sesafar/design-tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, ListRow } from '@/components/ui';
import { holdsVoucher } from '@/lib/order/kept-vouchers';
import { KeptNote } from './KeptNote';
import { VoucherQr } from './VoucherQr';

export function VoucherCard({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('voucher');
  return (
    <CardList variant="dashed">
      <ListRow
        leading={<VoucherQr order={order} size={sizes.thumbnail} />}
        title={t('title')}
        subtitle={holdsVoucher(order) ? <KeptNote order={order} /> : order.code}
        onPress={() => router.push(`/orders/${order.id}/voucher`)}
      />
    </CardList>
  );
}
