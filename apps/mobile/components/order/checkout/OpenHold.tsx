import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Row } from '@/components/ui';
import type { CheckoutState } from '@/hooks/order/use-checkout';
import { formatTime } from '@/lib/dates';
import { whenOnline } from '@/lib/when-online';
import { leaveCheckoutFor } from './leave-checkout';

/** Offers the unpaid order that already holds this date, before a second one is made. */
export function OpenHold({ hold, checkout }: { hold: Order; checkout: CheckoutState }): ReactElement {
  const { t } = useTranslation('checkout', { keyPrefix: 'held' });
  return (
    <Notice
      tone="waiting"
      title={t('title')}
      body={t('body', { code: hold.code, total: formatRupiah(hold.totalIdr), time: formatTime(hold.expiresAt) })}
    >
      <Row wrap gap="md" paddingY="xs">
        <Button
          small
          label={t('pay')}
          onPress={whenOnline(() => leaveCheckoutFor(hold, !checkout.payment.walletEnabled))}
        />
        <Button small variant="link" label={t('another')} onPress={checkout.bookAnother} />
      </Row>
    </Notice>
  );
}
