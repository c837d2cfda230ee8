import type { PartnerState } from '@sesafar/rules';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { SearchField } from '@/components/ui';
import { useAdminList } from '@/hooks/console/admin/use-admin';
import { dotted } from '@/lib/figures';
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
    <ConsoleList
      title={title}
      detailTitle={t('partners.one')}
      icon="briefcase"
      query={useAdminList('listPartners', { state, q })}
      filters={filters}
      searched={q}
      empty={t('partners.empty', { returnObjects: true })}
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
  const { t } = useTranslation('moderation');
  const [state, setState] = useLinkedChoice('show', states);
  const [q, search] = useSearch();
  const filters = (
    <>
      {tabs}
      <SearchField label={t('partners.search')} {...search} />
      <ViewChips
        withAll
        views={states}
        labelOf={(name) => t(`partners.states.${name}`)}
        value={state}
        onChange={setState}
      />
    </>
  );
  return <CompanyList title={title} filters={filters} state={state} q={q} />;
}
