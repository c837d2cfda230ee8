import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { type ComponentProps, Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, type IconName, PagedList, useWide } from '@/components/ui';
import type { ConsoleHeadingProps } from './ConsolePage';
import { ConsoleSplit } from './ConsoleSplit';
import type { Choosable } from './ItemCard';
import { type OpenItem, useOpenItem } from './use-open-item';

type Words = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

interface ConsoleListProps<Item> extends ConsoleHeadingProps {
  /** A phone's title while an item is open. */
  detailTitle: string;
  icon: IconName;
  query: UseInfiniteQueryResult<Paged<Item>>;
  filters: ReactNode;
  searched?: string;
  empty: Words;
  /** For items that must not open unasked: what a desk shows until one is chosen. */
  placeholder?: Words;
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
  renderItem,
  renderDetail,
  ...heading
}: ConsoleListProps<Item>): ReactElement {
  const { t } = useTranslation('consoles');
  const { id, choose } = useOpenItem(query, { searched, waits: Boolean(placeholder) });
  const nothing = (
    <EmptyState icon={searched ? 'search' : icon} {...(searched ? t('noMatch', { returnObjects: true }) : empty)} />
  );
  const saysSoBeside = useWide() && !id && query.data?.items.length === 0;
  return (
    <ConsoleSplit
      {...heading}
      query={query}
      list={
        <PagedList
          query={query}
          gap="sm"
          header={filters}
          empty={!saysSoBeside && nothing}
          renderItem={(item) => renderItem(item, { chosen: item.id === id, onPress: () => choose(item.id) })}
        />
      }
      detail={id && <Fragment key={id}>{renderDetail(id, choose)}</Fragment>}
      detailHeader={{ title: detailTitle }}
      placeholder={saysSoBeside ? nothing : placeholder && <EmptyState icon={icon} {...placeholder} />}
    />
  );
}
