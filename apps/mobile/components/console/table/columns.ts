import { type ReactNode, useMemo, useState } from 'react';

export interface TableColumn<Item> {
  key: string;
  title: string;
  /** The least that it gets, in points. Spare room is shared out in proportion. */
  width: number;
  /** A string or a number is set as text. */
  cell: (item: Item) => ReactNode;
  numeric?: boolean;
  /** What `useSorted` orders by, or `true` where the server sorts. */
  sortBy?: true | ((item: Item) => string | number | null | undefined);
}

export interface Sort {
  key: string;
  descending: boolean;
}

export interface Sorting {
  sort: Sort | undefined;
  onSort: (sort: Sort) => void;
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** Blanks come last in either direction. */
function sortItems<Item>(
  items: readonly Item[],
  sortBy: TableColumn<Item>['sortBy'],
  descending: boolean,
): readonly Item[] {
  if (typeof sortBy !== 'function') return items;
  return items
    .map((item) => ({ item, value: sortBy(item) ?? '' }))
    .sort(({ value: one }, { value: other }) => {
      if (one === '' || other === '') return Number(one === '') - Number(other === '');
      const bothNumbers = typeof one === 'number' && typeof other === 'number';
      return (bothNumbers ? one - other : collator.compare(String(one), String(other))) * (descending ? -1 : 1);
    })
    .map(({ item }) => item);
}

/** Sorts a list that is all here. Spread the result on a `DeskTable`. */
export function useSorted<Item>(
  unsorted: readonly Item[],
  columns: readonly TableColumn<Item>[],
  first?: Sort,
): Sorting & { items: readonly Item[] } {
  const [sort, onSort] = useState(first);
  const sortBy = columns.find(({ key }) => key === sort?.key)?.sortBy;
  const descending = sort?.descending ?? false;
  return {
    sort,
    onSort,
    items: useMemo(() => sortItems(unsorted, sortBy, descending), [unsorted, sortBy, descending]),
  };
}
