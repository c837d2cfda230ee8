import type { Paged } from '@sesafar/contract';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsoleSplit, type ConsoleSplitProps } from '@/components/console/ConsoleSplit';
import { useChosen } from '@/components/console/use-chosen';
import { Card, Column, EmptyState, type IconName, PagedList, Row, Text, useLargeText } from '@/components/ui';
import { useAdminSections } from './use-admin-sections';

interface Words {
  title: string;
  body: string;
}

export interface Choosable {
  chosen: boolean;
  onPress: () => void;
}

interface AdminSplitProps<Item> extends Pick<ConsoleSplitProps, 'title' | 'action' | 'detailTitle'> {
  icon: IconName;
  query: UseInfiniteQueryResult<Paged<Item>>;
  filters: ReactNode;
  searching?: boolean;
  empty: Words;
  /** Beside the list while nothing is chosen. */
  placeholder: Words;
  renderItem: (item: Item, choice: Choosable) => ReactNode;
  renderDetail: (id: string) => ReactNode;
}

/** A section of the Admin Console: a filtered list, and the record that is chosen from it. */
export function AdminSplit<Item extends { id: string }>({
  icon,
  query,
  filters,
  searching,
  empty,
  placeholder,
  renderItem,
  renderDetail,
  ...page
}: AdminSplitProps<Item>): ReactElement {
  const { t } = useTranslation('admin');
  const [id, choose] = useChosen();
  return (
    <ConsoleSplit
      {...page}
      sections={useAdminSections()}
      query={query}
      list={
        <PagedList
          query={query}
          gap="sm"
          header={filters}
          empty={
            searching ? (
              <EmptyState icon="search" {...t('noMatch', { returnObjects: true })} />
            ) : (
              <EmptyState icon={icon} {...empty} />
            )
          }
          renderItem={(item) => renderItem(item, { chosen: item.id === id, onPress: () => choose(item.id) })}
        />
      }
      detail={id && <Fragment key={id}>{renderDetail(id)}</Fragment>}
      placeholder={Boolean(query.data?.items.length) && <EmptyState icon={icon} {...placeholder} />}
    />
  );
}

interface ItemCardProps extends Choosable {
  title: string;
  caption: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ItemCard({
  title,
  caption,
  leading,
  trailing,
  chosen,
  onPress,
  children,
}: ItemCardProps): ReactElement {
  const stacked = useLargeText();
  return (
    <Card variant={chosen ? 'chosen' : 'hairline'} aria-current={chosen} onPress={onPress}>
      <Row gap="md">
        {!stacked && leading}
        <Column grow gap="xxs">
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
          {children}
          {stacked && <Row>{trailing}</Row>}
        </Column>
        {!stacked && trailing}
      </Row>
    </Card>
  );
}
