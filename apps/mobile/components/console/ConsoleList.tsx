import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ComponentProps, Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName, PagedList, useWide } from '@/components/ui';
import type { ConsoleHeadingProps } from './ConsolePage';
import { ConsoleSplit } from './ConsoleSplit';
import type { Choosable } from './ItemCard';
import { TableList, type TableProps } from './TableList';
import { type OpenItem, useOpenItem } from './use-open-item';

type Words = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

interface ConsoleListProps<Item extends { id: string }> extends ConsoleHeadingProps {
  /** A phone's title while an item is open. */
  detailTitle: string;
  icon: IconName;
  query: UseInfiniteQueryResult<Paged<Item>>;
  filters: ReactNode;
  searched?: string;
  empty: Words;
  /** For items that must not open unasked: what a desk shows until one is chosen. */
  placeholder?: Words;
  /** Makes it a table on a desk. Beside an open item, only the first column and the `kept` one stay. */
  table?: Omit<TableProps<Item>, 'label'> & { kept: string };
  renderItem: (item: Item, choice: Choosable) => ReactNode;
  renderDetail: (id: string, choose: OpenItem['choose']) => ReactNode;
}

/** A section that is a filtered list, and the item that is open from it. */
export function ConsoleList<Item extends { id: string }>({
  detailTitle,
  icon,
  query,
  filters,
  searched,
  empty,
  placeholder,
  table,
  renderItem,
  renderDetail,
  ...heading
}: ConsoleListProps<Item>): ReactElement {
  const { t } = useTranslation('consoles');
  const { id, choose } = useOpenItem(query, { searched, waits: Boolean(placeholder ?? table) });
  const wide = useWide();
  const desk = wide ? table : undefined;
  const nothing = (
    <EmptyState icon={searched ? 'search' : icon} {...(searched ? t('noMatch', { returnObjects: true }) : empty)} />
  );
  const saysSoBeside = wide && !id && query.data?.items.length === 0;
  return (
    <ConsoleSplit
      {...heading}
      {...(desk && id && { action: { label: t('wholeTable'), icon: 'expand', onPress: () => choose(undefined) } })}
      query={query}
      listFills={Boolean(table)}
      list={
        desk ? (
          <TableList
            {...desk}
            columns={desk.columns.filter(({ key }, index) => !id || index === 0 || key === desk.kept)}
            label={heading.title}
            query={query}
            header={filters}
            empty={nothing}
            openId={id}
            onOpen={(item) => choose(item.id)}
          />
        ) : (
          <PagedList
            query={query}
            gap="sm"
            header={filters}
            empty={!saysSoBeside && nothing}
            renderItem={(item) => renderItem(item, { chosen: item.id === id, onPress: () => choose(item.id) })}
          />
        )
      }
      detail={id && <Fragment key={id}>{renderDetail(id, choose)}</Fragment>}
      detailHeader={{ title: detailTitle }}
      placeholder={saysSoBeside ? nothing : placeholder && <EmptyState icon={icon} {...placeholder} />}
    />
  );
}
