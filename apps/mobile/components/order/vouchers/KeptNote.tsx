import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui';
import { useKeptVoucher } from '@/hooks/order/use-voucher';

const icons = {
  saved: 'checkmark-circle',
  saving: 'cloud-download-outline',
  notSaved: 'cloud-offline-outline',
} as const;

export function KeptNote({ order, centred }: { order: Order; centred?: boolean }): ReactElement {
  const { t } = useTranslation('voucher');
  const keeping = useKeptVoucher(order);
  return (
    <IconText
      icon={icons[keeping]}
      iconTone={keeping === 'saved' ? 'good' : 'muted'}
      align={centred ? 'center' : undefined}
    >
      {t(keeping)}
    </IconText>
  );
}
