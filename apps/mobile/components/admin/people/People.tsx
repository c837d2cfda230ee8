import { accountViews } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ChoiceChips, SearchField, useWide } from '@/components/ui';
import { useAdminList } from '@/hooks/use-admin';
import { describeContact, nameAccount } from '@/lib/admin-words';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { PersonPane, StandingTag } from './PersonPane';

export function People(): ReactElement {
  const { t } = useTranslation(['accounts', 'admin', 'inbox']);
  const [view, setView] = useLinkedChoice('show', accountViews);
  const [q, search] = useSearch();
  const filters = (
    <>
      <SearchField label={t('search')} {...search} />
      <ChoiceChips
        scroll={!useWide()}
        label={t('admin:show')}
        options={[
          { value: undefined, label: t('admin:all') },
          ...accountViews.map((value) => ({
            value,
            label: value === 'suspended' ? t('statuses.suspended') : t(`inbox:roles.${value}`),
          })),
        ]}
        value={view}
        onChange={setView}
      />
    </>
  );
  return (
    <AdminSplit
      title={t('admin:sections.people')}
      detailTitle={t('one')}
      icon="people"
      query={useAdminList('listAccounts', { view, q })}
      filters={filters}
      searching={Boolean(q)}
      empty={t('empty', { returnObjects: true })}
      placeholder={t('choose', { returnObjects: true })}
      renderItem={(account, choice) => (
        <ItemCard
          {...choice}
          title={nameAccount(account)}
          caption={describeContact(account)}
          trailing={<StandingTag account={account} />}
        />
      )}
      renderDetail={(id) => <PersonPane id={id} />}
    />
  );
}
