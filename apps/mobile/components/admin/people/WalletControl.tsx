import { walletViews } from '@sesafar/contract';
import { formatRupiah } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ChoiceChips, Column, Row, SearchField, Tag, Text, useWide } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/use-admin';
import { describeContact, nameAccount, withCount } from '@/lib/admin-words';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { WalletPane } from './WalletPane';

export function WalletControl(): ReactElement {
  const { t } = useTranslation(['accounts', 'admin', 'wallet']);
  const stranded = useQueues().data?.stranded;
  const [view, setView] = useLinkedChoice('show', walletViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      <SearchField label={t('search')} {...search} />
      <ChoiceChips
        scroll={!useWide()}
        label={t('admin:show')}
        options={[
          { value: undefined, label: t('admin:all') },
          ...walletViews.map((value) => ({
            value,
            label: withCount(t(`wallets.views.${value}`), value === 'stranded' && stranded),
          })),
        ]}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <AdminSplit
      title={t('admin:sections.wallets')}
      detailTitle={t('wallet:title')}
      icon="wallet"
      query={useAdminList('listAccounts', { view: view ?? 'bookers', q })}
      filters={filters}
      searching={Boolean(q)}
      empty={t('empty', { returnObjects: true })}
      placeholder={t('wallets.choose', { returnObjects: true })}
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
