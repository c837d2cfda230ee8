import type { RosterPerson } from '@sesafar/contract';
import { useState } from 'react';
import { type Sorting, type TableColumn, useSorted } from '@/components/console/table/columns';
import { type Selection, useSelection } from '@/components/console/table/use-selection';
import { filterRoster, type RosterFilter, searchRoster } from '@/lib/console/partner/roster-filters';
import type { OpenRoster } from './open-roster';
import { useRosterColumns } from './use-roster-columns';

export interface RosterView extends Sorting {
  items: readonly RosterPerson[];
  columns: TableColumn<RosterPerson>[];
  selection: Selection<RosterPerson>;
  filter: RosterFilter;
  setFilter: (filter: RosterFilter) => void;
  search: string;
  setSearch: (typed: string) => void;
}

/** Who is on show, in what order, and who of them is ticked. A phone's list and a desk's table share it. */
export function useRosterView(roster: OpenRoster): RosterView {
  const [filter, setFilter] = useState<RosterFilter>('all');
  const [search, setSearch] = useState('');
  const columns = useRosterColumns(roster);
  const sorted = useSorted(searchRoster(filterRoster(roster, filter), search), columns, {
    key: 'name',
    descending: false,
  });
  return { ...sorted, columns, selection: useSelection(sorted.items), filter, setFilter, search, setSearch };
}
