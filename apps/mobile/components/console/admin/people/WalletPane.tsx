import type { AccountRecord } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactRow } from '@/components/console/admin/AccountLinks';
import { TransactionRow } from '@/components/order/wallet/TransactionRow';
import { Banner, Button, CardList, EmptyState, Loaded, PagedList, SwitchRow, toast } from '@/components/ui';
import { useAdminList, useAdminRecord } from '@/hooks/console/admin/use-admin';
import { useApiMutation } from '@/hooks/use-api';
import { nameAccount } from '@/lib/console/admin/admin-words';
import { toastError } from '@/lib/toast-error';
import { whenOnline } from '@/lib/when-online';
import { PayoutSheet } from './PayoutSheet';

function Controls({ account }: { account: AccountRecord }): ReactElement {
  const { t } = useTranslation(['accounts', 'wallet']);
  const update = useApiMutation('updateUser');
  const [payingOut, setPayingOut] = useState(false);
  const { id, balanceIdr } = account;

  function switchTo(walletEnabled: boolean): void {
    const done = t(walletEnabled ? 'wallets.enabled' : 'wallets.disabled', { name: nameAccount(account) });
    update.mutate({ id, walletEnabled }, { onSuccess: () => toast(done), onError: toastError });
  }

  return (
    <>
      <Banner
        icon="wallet"
        eyebrow={t('wallet:balance')}
        title={formatRupiah(balanceIdr)}
        trailing={
          balanceIdr > 0 ? (
            <Button small label={t('wallets.payOut')} onPress={whenOnline(() => setPayingOut(true))} />
          ) : undefined
        }
      />
      <CardList>
        <ContactRow contact={account} />
        <SwitchRow
          label={t('wallets.switch')}
          hint={t('wallets.switchHint')}
          value={account.walletEnabled}
          disabled={update.isPending}
          onChange={switchTo}
        />
      </CardList>
      {payingOut && <PayoutSheet account={account} onClose={() => setPayingOut(false)} />}
    </>
  );
}

export function WalletPane({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('accounts');
  const history = useAdminList('listAccountWalletTx', { id });
  const entries = history.data?.items ?? [];
  return (
    <PagedList
      query={history}
      gap="none"
      header={<Loaded query={useAdminRecord('getAccount', id)}>{(account) => <Controls account={account} />}</Loaded>}
      empty={<EmptyState icon="swap-vertical" {...t('wallets.noHistory', { returnObjects: true })} />}
      renderItem={(entry, index) => (
        <TransactionRow entry={entry} newer={entries[index - 1]} older={entries[index + 1]} />
      )}
    />
  );
}
