import { walletViews } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { Column, Row, SearchField, Tag, Text } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/console/admin/use-admin';
import { describeContact, nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { WalletPane } from './WalletPane';

export function WalletControl(): ReactElement {
  const { t } = useTranslation(['accounts', 'admin', 'wallet']);
  const stranded = useQueues().data?.stranded;
  const [view, setView] = useLinkedChoice('show', walletViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      <SearchField label={t('search')} {...search} />
      <ViewChips
        withAll
        views={walletViews}
        labelOf={(name) => withCount(t(`wallets.views.${name}`), name === 'stranded' && stranded)}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <ConsoleList
      title={t('admin:sections.wallets')}
      detailTitle={t('wallet:title')}
      icon="wallet"
      query={useAdminList('listAccounts', { view: view ?? 'bookers', q })}
      filters={filters}
      searched={q}
      empty={t(view ? 'empty' : 'wallets.nobody', { returnObjects: true })}
      renderItem={({ walletEnabled, balanceIdr, ...account }, choice) => (
        <ItemCard
          {...choice}
          title={nameAccount(account)}
          caption={describeContact(account)}
          trailing={
            <Column gap="xxs" align="end">
              <Row>
                <Tag
                  tone={walletEnabled ? 'good' : balanceIdr > 0 ? 'waiting' : 'neutral'}
                  label={t(walletEnabled ? 'wallets.on' : 'wallets.off')}
                />
              </Row>
              {balanceIdr > 0 && <Text variant="caption">{formatRupiah(balanceIdr)}</Text>}
            </Column>
          }
        />
      )}
      renderDetail={(id) => <WalletPane id={id} />}
    />
  );
}
