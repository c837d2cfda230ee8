import { accountViews } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { SearchField } from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { describeContact, nameAccount } from '@/lib/console/admin/admin-words';
import { PersonPane, AccountTag } from './PersonPane';

export function People(): ReactElement {
  const { t } = useTranslation(['accounts', 'admin', 'inbox']);
  const [view, setView] = useLinkedChoice('show', accountViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      <SearchField label={t('search')} {...search} />
      <ViewChips
        withAll
        views={accountViews}
        labelOf={(name) => (name === 'suspended' ? t('statuses.suspended') : t(`inbox:roles.${name}`))}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <ConsoleList
      title={t('admin:sections.people')}
      detailTitle={t('one')}
      icon="people"
      query={useAdminList('listAccounts', { view, q })}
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
