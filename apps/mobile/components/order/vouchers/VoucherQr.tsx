import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { Skeleton } from '@/components/ui';
import { useVoucher } from '@/hooks/order/use-voucher';

export function VoucherQr({ order, size }: { order: Order; size: number }): ReactElement {
  const { t } = useTranslation('voucher');
  const voucher = useVoucher(order).data;
  if (!voucher) return <Skeleton width={size} height={size} />;
  return (
    <View accessible role="img" aria-label={t('qr', { code: order.code })}>
      <SvgXml xml={voucher.qrSvg} width={size} height={size} />
    </View>
  );
}
