import type { Order } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ReasonDialog } from '@/components/ui';
import { useOrderChange } from '@/hooks/order/use-orders';

export function DeclineRequestButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('moves', { keyPrefix: 'admin' });
  const decline = useOrderChange('declineCancellation');
  return (
    <ActionButton small variant="outline" label={t('decline')} done={t('declined')}>
      {({ dialog, follow }) => (
        <ReasonDialog
          {...dialog}
          title={t('declineTitle')}
          body={t('declineBody')}
          label={t('note')}
          confirmLabel={t('decline')}
          onConfirm={(note) => follow(decline.mutateAsync({ id: order.id, note }))}
        />
      )}
    </ActionButton>
  );
}
