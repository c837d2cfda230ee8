import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ConsoleHeading, ConsolePage } from '@/components/console/ConsolePage';
import { PagedList, useWide } from '@/components/ui';
import { useAdminSections } from './use-admin-sections';

interface ListPageProps<Item> {
  title: string;
  query: UseInfiniteQueryResult<Paged<Item>>;
  filters: ReactNode;
  empty: ReactNode;
  renderItem: (item: Item) => ReactNode;
}

/** A section of the Admin Console whose rows say all there is, and so need no detail. */
export function ListPage<Item extends { id: string }>({ title, filters, ...list }: ListPageProps<Item>): ReactElement {
  const header = (
    <>
      {useWide() && <ConsoleHeading title={title} />}
      {filters}
    </>
  );
  return (
    <ConsolePage sections={useAdminSections()} title={title} query={list.query} scroll={false} width="reading">
      <PagedList {...list} gap="sm" header={header} />
    </ConsolePage>
  );
}
