import { hasAccess, type Order } from '@sesafar/contract';
import { hasVoucher, isBuyer } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconText } from '@/components/ui';
import { useOrders } from '@/hooks/use-orders';
import { useUser } from '@/hooks/use-session';
import { useKeptVoucher } from '@/hooks/use-voucher';

const icons = {
  saved: 'checkmark-circle',
  saving: 'cloud-download-outline',
  notSaved: 'cloud-offline-outline',
} as const;

function Keep({ order }: { order: Order }): null {
  useKeptVoucher(order);
  return null;
}

/** Saves the voucher of every active order unasked, whichever screen is open. It draws nothing. */
export function KeptVouchers(): ReactNode {
  const user = useUser();
  const orders = useOrders('active', user !== null && hasAccess('booker', user)).data?.items;
  return orders
    ?.filter((order) => hasVoucher(order) && isBuyer(order.relation))
    .map((order) => <Keep key={order.id} order={order} />);
}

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
