import type { OwedRefund } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BankAccountSheet } from '@/components/order/refunds/BankAccountSheet';
import { ActionButton, Button, ConfirmDialog } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { whenOnline } from '@/lib/when-online';

/** Takes a refund out of the hands of a gateway that does not send it. */
export function TakeOverButton({ refund: { id } }: { refund: OwedRefund }): ReactElement {
  const { t } = useTranslation('allOrders', { keyPrefix: 'refunds.takeOver' });
  const takeOver = useApiMutation('takeOverRefund');
  return (
    <ActionButton label={t('action')} done={t('done')}>
      {({ dialog, follow }) => (
        <ConfirmDialog
          {...dialog}
          title={t('title')}
          body={t('body')}
          confirmLabel={t('confirm')}
          onConfirm={() => follow(takeOver.mutateAsync({ id }))}
        />
      )}
    </ActionButton>
  );
}

/** For a payer who cannot name an account in the app. */
export function EnterAccountButton({ refund: { id, amountIdr, payer } }: { refund: OwedRefund }): ReactElement {
  const { t } = useTranslation('allOrders', { keyPrefix: 'refunds' });
  const [entering, setEntering] = useState(false);
  const takeOver = useApiMutation('takeOverRefund');
  return (
    <>
      <Button grow label={t('enterAccount')} onPress={whenOnline(() => setEntering(true))} />
      {entering && (
        <BankAccountSheet
          amountIdr={amountIdr}
          account={{ bankName: '', accountNo: '', accountName: payer.name }}
          caution={t('enterCaution')}
          onSave={(bankAccount) => takeOver.mutateAsync({ id, bankAccount })}
          onClose={() => setEntering(false)}
        />
      )}
    </>
  );
}
