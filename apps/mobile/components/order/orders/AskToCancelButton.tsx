import type { Order } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonDialog } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';
import { Quote } from './Quote';

export function AskToCancelButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation(['moves', 'checkout']);
  const request = useOrderChange('requestCancellation');
  return (
    <ActionButton variant="outline" label={t('ask.action')} done={t('ask.done')}>
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          title={t('ask.title')}
          body={t('ask.body', { partner: order.partnerName, total: formatRupiah(order.totalIdr) })}
          label={t('reason')}
          suggestions={t('cancelReasons', { returnObjects: true })}
          confirmLabel={t('ask.confirm')}
          cancelLabel={t('cancel.keep')}
          onConfirm={(reason) => follow(request.mutateAsync({ id: order.id, reason }))}
        >
          <Quote from={t('ask.policy')} text={order.policyNote || t('checkout:noPolicy')} />
        </ReasonDialog>
      )}
    </ActionButton>
  );
}
