import type { Order, Payment } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, CardList, FactRow, ReasonDialog } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { useUser } from '@/hooks/use-session';
import { appliedPayment, describeMethod } from '@/lib/order/order-money';

/** Cancelling before the partner has confirmed, which always refunds in full. */
export function CancelButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('moves');
  const userId = useUser()?.id;
  const cancel = useOrderChange('cancelOrder');
  const paid = order.status !== 'awaiting_payment';

  function destination(payment: Payment | undefined): string {
    if (!payment || payment.payerId !== userId) return t('cancel.payer');
    if (payment.method === 'wallet') return t('cancel.yourWallet');
    return payment.channel === 'bank_transfer' ? t('cancel.yourAccount') : describeMethod(payment);
  }

  return (
    <ActionButton variant="outline" label={t('cancel.action')} done={t('cancel.done')}>
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          danger
          optional
          title={t('cancel.title')}
          body={t(paid ? 'cancel.paid' : 'cancel.unpaid')}
          label={t('cancel.reason')}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          onConfirm={(note) => follow(cancel.mutateAsync({ id: order.id, note }))}
        >
          {paid && (
            <CardList variant="pale">
              <FactRow label={t('cancel.comesBack')} value={formatRupiah(order.totalIdr)} tone="good" />
              <FactRow label={t('cancel.goesTo')} value={destination(appliedPayment(order))} />
            </CardList>
          )}
        </ReasonDialog>
      )}
    </ActionButton>
  );
}
