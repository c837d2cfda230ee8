import type { BankAccount, Refund } from '@sesafar/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, toast } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { whenOnline } from '@/lib/when-online';
import { BankAccountSheet } from './BankAccountSheet';

/** Names the account for a refund that the gateway could not make, or corrects it before the transfer. */
export function RefundAccountButton({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation('tracker', { keyPrefix: 'bank' });
  const [open, setOpen] = useState(false);
  const setAccount = useApiMutation('setRefundAccount');
  const save = (account: BankAccount): Promise<void> =>
    setAccount.mutateAsync({ id: refund.id, ...account }).then(() => toast(t('saved')));
  return (
    <>
      <Button
        small
        variant={refund.bankAccount ? 'link' : 'primary'}
        label={t(refund.bankAccount ? 'change' : 'add')}
        onPress={whenOnline(() => setOpen(true))}
      />
      {open && (
        <BankAccountSheet
          amountIdr={refund.amountIdr}
          account={refund.bankAccount}
          onSave={save}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
