import { useIsFocused } from '@react-navigation/native';
import { type Space, space } from '@sesafar/design-tokens';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { startTransition, useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useOnline } from '@/hooks/use-online';
import { useContentWidth } from './ContentWidth';
import { Column } from './Layout';
import { NotLoaded } from './Loaded';
import { Notice } from './Notice';
import type { QueryState } from './query-state';
import { usePullToRefresh } from './Scroll';
import { Spinner } from './Spinner';
import { stylesOf } from './styles-of';
import { useColumns } from './use-columns';

interface PagedQuery<Item> extends QueryState<{ items: readonly Item[] }> {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/** The list reports its end once, perhaps during a refresh, so the wish for more is kept until it can be met. */
function useNextPage({
  data,
  hasNextPage,
  fetchStatus,
  isFetchNextPageError,
  fetchNextPage,
}: PagedQuery<unknown>): () => void {
  const [endedAt, setEndedAt] = useState<number>();
  const due = hasNextPage && endedAt === data?.items.length && fetchStatus === 'idle' && !isFetchNextPageError;
  useEffect(() => {
    if (due) void fetchNextPage?.();
  }, [due, fetchNextPage]);
  return () => setEndedAt(data?.items.length);
}

/** Rows are drawn well ahead, so the list need not hear of each frame. After 100 ms of silence it takes a scroll as over. */
const SCROLL_REPORT_MS = 60;

/** A browser scrolls and draws on one thread. As a transition, a new row is drawn in slices between the frames. */
function YieldingScroll({ onScroll, ...props }: ScrollViewProps): ReactElement {
  const report: typeof onScroll = (event) => {
    // The end of a scroll is reported late. A list that is covered by then has no size, and reads as being at its top.
    if (event.nativeEvent.layoutMeasurement.height > 0) startTransition(() => onScroll?.(event));
  };
  return <ScrollView {...props} scrollEventThrottle={SCROLL_REPORT_MS} onScroll={report} />;
}

const keyOf = (item: { id: string | number }): string => String(item.id);

interface PagedListProps<Item> extends Pick<ScrollViewProps, 'onScroll'> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** An `EmptyState`. */
  empty: ReactNode;
  skeleton?: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Makes it a grid with as many columns as fit. */
  minItemWidth?: number;
  gap?: Space;
}

/** An endless list with the states of `Loaded`. It scrolls by itself, so its page takes `scroll={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  footer,
  minItemWidth = Infinity,
  gap = 'md',
  onScroll,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation('kit');
  const { columns, onLayout } = useColumns(minItemWidth, space[gap], 2 * space.lg);
  const half = space[gap] / 2;
  const cell = cells[gap];
  const renderCell = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={[styles.cell, cell]}>{renderItem(item, index)}</View>,
    [cell, renderItem],
  );
  const onEndReached = useNextPage(query);
  const online = useOnline();
  // A browser gives a covered screen no size. Left running, the list would measure its rows as empty and lose its place.
  const covered = !useIsFocused() && Platform.OS === 'web';

  return (
    <View style={[styles.fill, useContentWidth()]} onLayout={onLayout}>
      <Freeze freeze={covered}>
        <FlashList
          data={query.data?.items}
          numColumns={columns}
          keyExtractor={keyOf}
          renderItem={renderCell}
          renderScrollComponent={Platform.OS === 'web' ? YieldingScroll : undefined}
          ListHeaderComponent={
            header ? <Column style={[cell, { paddingBottom: space.md - half }]}>{header}</Column> : null
          }
          ListEmptyComponent={
            <View style={cell}>{query.data ? empty : <NotLoaded query={query} skeleton={skeleton} />}</View>
          }
          ListFooterComponent={
            <Column style={cell}>
              {query.isFetchingNextPage && <Spinner size="lg" />}
              {query.hasNextPage && !online && (
                <Notice
                  icon="cloud-offline-outline"
                  body={t('moreWhenOnline', { count: query.data?.items.length ?? 0 })}
                />
              )}
              {online && query.isFetchNextPageError && !query.isFetchingNextPage && (
                <Notice
                  tone="waiting"
                  body={t('moreFailed')}
                  action={{ label: t('retry'), onPress: () => void query.fetchNextPage?.() }}
                />
              )}
              {footer}
            </Column>
          }
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          onScroll={onScroll}
          refreshControl={usePullToRefresh(query.refetch)}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          // A new first row must come into view, not be added above it.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: space.lg - half }}
        />
      </Freeze>
    </View>
  );
}

const cells = stylesOf(space, (gap) => ({ padding: gap / 2 }));
const styles = StyleSheet.create({ fill: { flex: 1 }, cell: { flexGrow: 1 } });
