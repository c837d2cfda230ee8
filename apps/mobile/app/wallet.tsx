import { walletTxTypes } from '@sesafar/rules';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountPage } from '@/components/account/AccountPage';
import { RequireBooker } from '@/components/account/auth/RequireBooker';
import { BalanceCard } from '@/components/order/wallet/BalanceCard';
import { TopUpResult } from '@/components/order/wallet/TopUpResult';
import { TransactionRow } from '@/components/order/wallet/TransactionRow';
import { UnfinishedTopUps } from '@/components/order/wallet/UnfinishedTopUps';
import { ChoiceChips, EmptyState, PagedList } from '@/components/ui';
import { useWallet, useWalletHistory } from '@/hooks/order/use-wallet';
import { useUser } from '@/hooks/use-session';

const filters = ['all', ...walletTxTypes] as const;

function Wallet(): ReactElement {
  const { t } = useTranslation('wallet');
  const [filter, setFilter] = useState<(typeof filters)[number]>('all');
  const wallet = useWallet();
  const history = useWalletHistory(filter === 'all' ? undefined : filter);
  const entries = history.data?.items ?? [];
  const empty = filter === 'all' ? 'all' : 'filtered';

  return (
    <AccountPage title={t('title')} scroll={false} query={wallet}>
      <PagedList
        gap="none"
        query={{ ...history, refetch: () => Promise.all([wallet.refetch(), history.refetch()]) }}
        header={
          <>
            <TopUpResult />
            <BalanceCard balanceIdr={wallet.data?.balanceIdr} />
            <UnfinishedTopUps />
            <ChoiceChips
              scroll
              label={t('show')}
              options={filters.map((value) => ({ value, label: t(`filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        empty={<EmptyState icon="swap-vertical" title={t(`empty.${empty}.title`)} body={t(`empty.${empty}.body`)} />}
        renderItem={(entry, index) => (
          <TransactionRow entry={entry} newer={entries[index - 1]} older={entries[index + 1]} />
        )}
      />
    </AccountPage>
  );
}

function NoWallet(): ReactElement {
  const { t } = useTranslation('wallet');
  return (
    <AccountPage title={t('title')}>
      <EmptyState
        icon="wallet-outline"
        title={t('disabled.title')}
        body={t('disabled.body')}
        action={{ label: t('disabled.action'), onPress: () => router.dismissTo('/dashboard') }}
      />
    </AccountPage>
  );
}

export default function WalletScreen(): ReactElement {
  return <RequireBooker>{useUser()?.walletEnabled ? <Wallet /> : <NoWallet />}</RequireBooker>;
}
