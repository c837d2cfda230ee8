import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Column, Loaded, Text } from '@/components/ui';
import { DeskTable } from './table/DeskTable';

export type TableProps<Item extends { id: string }> = Omit<ComponentProps<typeof DeskTable<Item>>, 'items' | 'more'>;

type TableListProps<Item extends { id: string }> = TableProps<Item> & {
  query: UseInfiniteQueryResult<Paged<Item>>;
  header: ReactNode;
  empty: ReactNode;
};

/** What a `PagedList` is on a phone: filters, and under them the rows or why there are none. */
export function TableList<Item extends { id: string }>({
  query,
  header,
  empty,
  ...table
}: TableListProps<Item>): ReactElement {
  return (
    <Column grow padding="lg">
      {header}
      <Loaded query={query}>
        {({ items }) => (items.length > 0 ? <DeskTable {...table} items={items} more={query} /> : empty)}
      </Loaded>
    </Column>
  );
}

/** A cell with a quieter second line. */
export function TwoLines({
  title,
  caption,
  strong,
}: {
  title: string;
  caption?: string;
  strong?: boolean;
}): ReactElement {
  return (
    <Column shrink gap="none" paddingY="xxs">
      <Text variant={strong ? 'label' : 'small'}>{title}</Text>
      {caption ? (
        <Text variant="caption" tone="muted">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
