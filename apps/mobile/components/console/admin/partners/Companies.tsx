import type { PartnerRecord } from '@sesafar/contract';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TableTools } from '@/components/console/admin/TableTools';
import { useAdminTable } from '@/components/console/admin/use-admin-table';
import { ConsoleList } from '@/components/console/ConsoleList';
import { ItemCard } from '@/components/console/ItemCard';
import type { TableColumn } from '@/components/console/table/columns';
import { TwoLines } from '@/components/console/TableList';
import { useLinkedChoice, useSearch } from '@/components/console/use-filters';
import { ViewChips } from '@/components/console/ViewChips';
import { Row, Tag, Text } from '@/components/ui';
import { useAdminList, useQueues } from '@/hooks/console/admin/use-admin';
import { formatBookDay, nameAccount, withCount } from '@/lib/console/admin/admin-words';
import { dotted } from '@/lib/figures';
import { CompanyPane, PartnerStateTag } from './CompanyPane';

const views = ['pending', 'changing', 'approved', 'suspended'] as const;

interface PartProps {
  title: string;
  tabs: ReactNode;
}

function Cautions({
  partner: { sameLicence, change },
  children,
}: {
  partner: PartnerRecord;
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation('moderation');
  return (
    <Row wrap shrink gap="xs">
      {children}
      {sameLicence.length > 0 && <Tag tone="wrong" label={t('sameLicence.tag')} />}
      {change && <Tag tone="waiting" label={t('change.tag')} />}
    </Row>
  );
}

function CompanyList(
  list: Pick<ComponentProps<typeof ConsoleList<PartnerRecord>>, 'title' | 'query' | 'filters' | 'searched' | 'table'>,
): ReactElement {
  const { t } = useTranslation(['moderation', 'catalog']);
  return (
    <ConsoleList
      {...list}
      detailTitle={t('partners.one')}
      icon="briefcase"
      empty={t('partners.empty', { returnObjects: true })}
      renderItem={(partner, choice) => (
        <ItemCard
          {...choice}
          title={partner.companyName}
          caption={dotted(t(`catalog:categories.${partner.category}`), partner.licenseNo)}
          trailing={<PartnerStateTag state={partner.state} />}
        >
          <Cautions partner={partner} />
        </ItemCard>
      )}
      renderDetail={(id) => <CompanyPane id={id} />}
    />
  );
}

export function Applications({ title, tabs }: PartProps): ReactElement {
  return <CompanyList title={title} filters={tabs} query={useAdminList('listPartners', { state: 'pending' })} />;
}

export function Companies({ title, tabs }: PartProps): ReactElement {
  const { t } = useTranslation(['moderation', 'catalog']);
  const changes = useQueues().data?.company_changes;
  const [view, setView] = useLinkedChoice('show', views);
  const [q, search] = useSearch();
  const [query, arrangement] = useAdminTable(
    'listPartners',
    view === 'changing' ? { changing: true, q } : { state: view, q },
  );
  const columns: TableColumn<PartnerRecord>[] = [
    {
      key: 'companyName',
      title: t('partners.company'),
      width: 205,
      sortBy: true,
      cell: ({ companyName, owner }) => <TwoLines strong title={companyName} caption={nameAccount(owner)} />,
    },
    {
      key: 'category',
      title: t('partners.category'),
      width: 110,
      sortBy: true,
      cell: ({ category }) => t(`catalog:categories.${category}`),
    },
    {
      key: 'licence',
      title: t('partners.licence'),
      width: 220,
      cell: (partner) => (
        <Cautions partner={partner}>
          <Text variant="small">{partner.licenseNo}</Text>
        </Cautions>
      ),
    },
    {
      key: 'date',
      title: t('partners.applied'),
      width: 110,
      sortBy: true,
      cell: ({ appliedAt }) => formatBookDay(appliedAt),
    },
    {
      key: 'state',
      title: t('partners.state'),
      width: 120,
      sortBy: true,
      cell: ({ state }) => <PartnerStateTag state={state} />,
    },
  ];
  const table = { ...arrangement, columns, kept: 'state' };
  const filters = (
    <>
      {tabs}
      <ViewChips
        withAll
        views={views}
        labelOf={(name) => (name === 'changing' ? withCount(t('change.tag'), changes) : t(`partners.states.${name}`))}
        value={view}
        onChange={setView}
      />
      <TableTools table={table} search={{ label: t('partners.search'), ...search }} />
    </>
  );
  return <CompanyList title={title} query={query} table={table} filters={filters} searched={q} />;
}
