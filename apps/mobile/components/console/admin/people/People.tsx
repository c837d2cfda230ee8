import { accountViews, type AccountRecord } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRupiah } from '@sesafar/rules';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { TwoLines } from '@/components/console/TableList';
import { TableTools } from '@/components/console/admin/TableTools';
import { useAdminTable } from '@/components/console/admin/use-admin-table';
import type { TableColumn } from '@/components/console/table/columns';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { describeContact, formatBookDay, nameAccount } from '@/lib/console/admin/admin-words';
import { formatDate } from '@/lib/dates';
import { PersonPane, AccountTag } from './PersonPane';

export function People(): ReactElement {
  const { t } = useTranslation(['accounts', 'admin', 'inbox']);
  const [view, setView] = useLinkedChoice('show', accountViews);
  const [q, search] = useSearch();
  const [query, arrangement] = useAdminTable('listAccounts', { view, q });
  const columns: TableColumn<AccountRecord>[] = [
    {
      key: 'name',
      title: t('columns.name'),
      width: 205,
      sortBy: true,
      cell: (account) => <TwoLines strong title={nameAccount(account)} caption={describeContact(account)} />,
    },
    {
      key: 'role',
      title: t('columns.role'),
      width: 125,
      sortBy: true,
      cell: (account) => <AccountTag account={account} />,
    },
    {
      key: 'born',
      title: t('columns.born'),
      width: 90,
      cell: ({ birthDate }) => (birthDate ? formatDate(birthDate) : '–'),
    },
    { key: 'date', title: t('joined'), width: 90, sortBy: true, cell: ({ createdAt }) => formatBookDay(createdAt) },
    {
      key: 'wallet',
      title: t('columns.wallet'),
      width: 100,
      numeric: true,
      cell: ({ walletEnabled, balanceIdr }) => (walletEnabled || balanceIdr > 0 ? formatRupiah(balanceIdr) : '–'),
    },
  ];
  const table = { ...arrangement, columns, kept: 'role' };
  const filters = (
    <>
      <ViewChips
        withAll
        views={accountViews}
        labelOf={(name) => (name === 'suspended' ? t('statuses.suspended') : t(`inbox:roles.${name}`))}
        value={view}
        onChange={setView}
      />
      <TableTools table={table} search={{ label: t('search'), ...search }} />
    </>
  );
  return (
    <ConsoleList
      title={t('admin:sections.people')}
      detailTitle={t('one')}
      icon="people"
      query={query}
      table={table}
      filters={filters}
      searched={q}
      empty={t('empty', { returnObjects: true })}
      renderItem={(account, choice) => (
        <ItemCard
          {...choice}
          title={nameAccount(account)}
          caption={describeContact(account)}
          trailing={<AccountTag account={account} />}
        />
      )}
      renderDetail={(id) => <PersonPane id={id} />}
    />
  );
}
