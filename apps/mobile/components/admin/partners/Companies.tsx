import type { PartnerState } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ChoiceChips, SearchField, useWide } from '@/components/ui';
import { useAdminList } from '@/hooks/use-admin';
import { dotted } from '@/lib/figures';
import { AdminSplit, ItemCard } from '../AdminSplit';
import { CompanyPane, PartnerStateTag } from './CompanyPane';

const states = ['pending', 'approved', 'suspended'] as const;

interface CompanyListProps {
  title: string;
  filters: ReactNode;
  state: PartnerState | undefined;
  q?: string;
}

export function CompanyList({ title, filters, state, q }: CompanyListProps): ReactElement {
  const { t } = useTranslation(['moderation', 'catalog']);
  return (
    <AdminSplit
      title={title}
      detailTitle={t('partners.one')}
      icon="briefcase"
      query={useAdminList('listPartners', { state, q })}
      filters={filters}
      searching={Boolean(q)}
      empty={t('partners.empty', { returnObjects: true })}
      placeholder={t('partners.choose', { returnObjects: true })}
      renderItem={(partner, choice) => (
        <ItemCard
          {...choice}
          title={partner.companyName}
          caption={dotted(t(`catalog:categories.${partner.category}`), partner.licenseNo)}
          trailing={<PartnerStateTag state={partner.state} />}
        />
      )}
      renderDetail={(id) => <CompanyPane id={id} />}
    />
  );
}

export function Companies({ title, tabs }: { title: string; tabs: ReactNode }): ReactElement {
  const { t } = useTranslation(['moderation', 'admin']);
  const [state, setState] = useLinkedChoice('show', states);
  const [q, search] = useSearch();
  const filters = (
    <>
      {tabs}
      <SearchField label={t('partners.search')} {...search} />
      <ChoiceChips
        scroll={!useWide()}
        label={t('admin:show')}
        options={[
          { value: undefined, label: t('admin:all') },
          ...states.map((value) => ({ value, label: t(`partners.states.${value}`) })),
        ]}
        value={state}
        onChange={setState}
      />
    </>
  );
  return <CompanyList title={title} filters={filters} state={state} q={q} />;
}
