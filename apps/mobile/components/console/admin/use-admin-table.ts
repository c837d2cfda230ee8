import { type DayRange, dayRange, daysInOrder, type Input, routes } from '@sesafar/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { Sort } from '@/components/console/table/columns';
import { type ApiList, useApiList } from '@/hooks/use-api';
import { useOnline } from '@/hooks/use-online';

type TableName = 'findOrders' | 'listAccounts' | 'listPartners' | 'listOwedRefunds' | 'listAuditEntries';

const ROWS_AT_ONCE = 50;

export const orderedDays = dayRange.check(daysInOrder);

export interface Arrangement {
  sort: Sort | undefined;
  /** Without a sort, the list has its own order. */
  onSort: (sort: Sort | undefined) => void;
  days: DayRange;
  filterKey: string;
}

/** A list that the server sorts and narrows to some days. Both are kept in the link. */
export function useAdminTable<Name extends TableName>(
  name: Name,
  filters: Input<Name> & object,
): [ApiList<Name>, Arrangement] {
  const params = useLocalSearchParams();
  const days = orderedDays.safeParse(params).data ?? {};
  const key = routes[name].input.shape.sort.safeParse(params.sort).data;
  const sort = key && { key, descending: params.descending === 'true' };
  const input = { ...filters, ...days, sort: key, descending: sort?.descending, limit: ROWS_AT_ONCE } as Input<Name>;
  // The headings stay while their rows are fetched, so that the one that was pressed keeps the focus.
  const query = useApiList(name, input, { staleTime: 0, keepPrevious: useOnline() });
  const onSort = (chosen: Sort | undefined): void =>
    router.setParams({ sort: chosen?.key, descending: chosen?.descending ? 'true' : undefined });
  return [query, { sort, onSort, days, filterKey: JSON.stringify(input) }];
}
