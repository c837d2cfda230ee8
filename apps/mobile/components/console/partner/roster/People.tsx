import type { RosterPerson } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeskTable } from '@/components/console/table/DeskTable';
import { EmptyState, useWide } from '@/components/ui';
import type { RosterProps } from './open-roster';
import { PeopleList } from './PeopleList';
import type { RosterView } from './use-roster-view';

export function People({
  roster,
  view,
  onOpen,
}: RosterProps & { view: RosterView; onOpen: (person: RosterPerson) => void }): ReactElement {
  const { t } = useTranslation(['roster', 'consoles']);
  const wide = useWide();
  if (roster.people.length === 0) return <EmptyState icon="people" {...t('empty', { returnObjects: true })} />;
  if (view.items.length === 0)
    return <EmptyState icon="search" {...t(view.search ? 'consoles:noMatch' : 'noneLeft', { returnObjects: true })} />;
  if (!wide) return <PeopleList roster={roster} view={view} onOpen={onOpen} />;
  return (
    <DeskTable
      {...view}
      label={t('tabs.people')}
      nameOf={({ name }) => name}
      filterKey={view.filter + view.search}
      onOpen={onOpen}
    />
  );
}
