import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text, Tick, Touchable, useEnlargement } from '@/components/ui';
import { Table, TableCell, TableHead, TableRow, TableTitle } from '@/components/ui/Table';
import type { Sorting, TableColumn } from './columns';
import { type MoreRows, Pager, usePaging } from './Pager';
import type { Selection } from './use-selection';

interface DeskTableProps<Item> extends Partial<Sorting> {
  label: string;
  items: readonly Item[];
  /** With `onOpen`, the first is the row's button, and holds no control of its own. */
  columns: readonly TableColumn<Item>[];
  /** Names a row's checkbox and its button for screen readers. */
  nameOf?: (item: Item) => string;
  selection?: Selection<Item>;
  onOpen?: (item: Item) => void;
  openId?: string;
  /** The query, where the server gives the rows a page at a time. */
  more?: MoreRows;
  /** Stands for the filters. When it changes, the table goes back to its first page. */
  filterKey?: string;
}

function asText(content: ReactNode, first: boolean): ReactNode {
  const isText = typeof content === 'string' || typeof content === 'number';
  return isText ? <Text variant={first ? 'label' : 'small'}>{content}</Text> : content;
}

/** A console's long list on a desk. It draws one page at a time, and scrolls under its headings where height is short. */
export function DeskTable<Item extends { id: string }>(props: DeskTableProps<Item>): ReactElement {
  const { label, items, nameOf, selection, onOpen, openId, more, filterKey, sort, onSort } = props;
  const { t } = useTranslation('table');
  const enlargement = useEnlargement();
  const columns = props.columns.map((column) => ({ ...column, width: column.width * enlargement }));
  const minWidth = columns.reduce((sum, { width }) => sum + width, space.md + (selection ? sizes.target : 0));
  const listKey = JSON.stringify([filterKey, sort]);
  const paging = usePaging(items.length, listKey, more);

  function drawTitle({ key, title, width, numeric, sortBy }: TableColumn<Item>): ReactElement {
    const descending = sort?.key === key ? sort.descending : undefined;
    const turn = sortBy && onSort && (() => onSort({ key, descending: descending === false }));
    return <TableTitle key={key} {...{ title, width, numeric, descending }} onSort={turn} />;
  }

  const drawRow = (item: Item): ReactElement => (
    <TableRow key={item.id} marked={item.id === openId} onPress={onOpen && (() => onOpen(item))}>
      {selection && (
        <TableCell fixed width={sizes.target}>
          <Tick
            label={t('choose', { name: nameOf?.(item) ?? '' })}
            value={selection.has(item)}
            onPress={() => selection.toggle(item)}
          />
        </TableCell>
      )}
      {columns.map(({ key, width, numeric, cell }, index) => (
        <TableCell key={key} width={width} numeric={numeric}>
          {onOpen && index === 0 ? (
            <Touchable
              aria-label={nameOf?.(item)}
              aria-current={item.id === openId}
              onPress={() => onOpen(item)}
              style={styles.opener}
            >
              {asText(cell(item), true)}
            </Touchable>
          ) : (
            asText(cell(item), index === 0)
          )}
        </TableCell>
      ))}
    </TableRow>
  );

  return (
    <View style={styles.shrinks}>
      <ScrollView horizontal style={styles.shrinks} contentContainerStyle={[styles.sideways, { minWidth }]}>
        <Table label={label}>
          <TableHead>
            {selection && (
              <TableCell fixed role="columnheader" width={sizes.target}>
                <Tick label={t('chooseAll')} value={selection.all} onPress={selection.toggleAll} />
              </TableCell>
            )}
            {columns.map(drawTitle)}
          </TableHead>
          <ScrollView
            key={`${listKey}${paging.from}`}
            role="rowgroup"
            tabIndex={0}
            nestedScrollEnabled
            style={styles.shrinks}
          >
            {items.slice(paging.from, paging.to).map(drawRow)}
          </ScrollView>
        </Table>
      </ScrollView>
      <Pager {...paging} />
    </View>
  );
}

const styles = StyleSheet.create({
  shrinks: { flexGrow: 0, flexShrink: 1 },
  sideways: { flex: 1, flexDirection: 'column' },
  opener: { flexShrink: 1, minHeight: sizes.target, justifyContent: 'center', paddingVertical: space.xs },
});
