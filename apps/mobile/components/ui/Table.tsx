import { colors, radii, sizes, space, strokes, typeScale } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DataTable } from 'react-native-paper';
import { Icon } from './Icon';
import { Text } from './Text';

// Left out of the kit's index, so that Paper's table loads with the consoles and not with a pilgrim's first page.

export function Table({ label, ...rest }: ViewProps & { label: string; children: ReactNode }): ReactElement {
  return <DataTable role="table" aria-label={label} {...rest} style={[styles.table, rest.style]} />;
}

export function TableHead({ children }: { children: ReactNode }): ReactElement {
  return (
    <DataTable.Header role="row" style={styles.head}>
      {children}
    </DataTable.Header>
  );
}

interface TableRowProps {
  /** For a mouse. A keyboard needs a button in one of the cells. */
  onPress?: () => void;
  marked?: boolean;
  children: ReactNode;
}

export function TableRow({ onPress, marked, children }: TableRowProps): ReactElement {
  const style = [styles.row, marked && styles.marked];
  // Paper calls a row that cannot be pressed disabled, and screen readers then say so of all that it holds.
  return onPress ? (
    <DataTable.Row
      role="row"
      accessible={false}
      tabIndex={-1}
      rippleColor={colors.pale}
      onPress={onPress}
      style={style}
    >
      {children}
    </DataTable.Row>
  ) : (
    <View role="row" style={[style, styles.cells]}>
      {children}
    </View>
  );
}

interface TableCellProps extends ViewProps {
  /** The least that it gets. Unless it is `fixed`, spare room is shared out in proportion. */
  width: number;
  fixed?: boolean;
  numeric?: boolean;
}

export function TableCell({ width, fixed, numeric, ...rest }: TableCellProps): ReactElement {
  const share = { width, flexGrow: fixed ? 0 : width };
  return (
    <View role="cell" {...rest} style={[styles.cell, !fixed && styles.padded, numeric && styles.numeric, share]} />
  );
}

interface TableTitleProps extends Pick<TableCellProps, 'width' | 'numeric'> {
  title: string;
  /** Set on the column that the rows are sorted by. */
  descending?: boolean;
  onSort?: () => void;
}

export function TableTitle({ title, descending, onSort, ...cell }: TableTitleProps): ReactElement {
  const sorted = descending !== undefined && { 'aria-sort': descending ? 'descending' : 'ascending' };
  const words = <Text variant="label">{title}</Text>;
  return (
    <TableCell role="columnheader" {...cell} {...sorted}>
      {onSort ? (
        <DataTable.Title role="button" numberOfLines={0} onPress={onSort} style={styles.title} textStyle={styles.words}>
          {words}
        </DataTable.Title>
      ) : (
        words
      )}
      {/* Paper's own arrow comes from Material's icon font. */}
      {sorted && <Icon name={descending ? 'arrow-up' : 'arrow-down'} size="sm" />}
    </TableCell>
  );
}

const styles = StyleSheet.create({
  table: {
    flexShrink: 1,
    borderWidth: strokes.hairline,
    borderColor: colors.rule,
    borderRadius: radii.control,
    backgroundColor: colors.white,
    overflow: 'hidden',
  },
  head: { minHeight: sizes.target, paddingHorizontal: space.xs, borderBottomWidth: 0, backgroundColor: colors.cream },
  row: {
    minHeight: sizes.target,
    paddingHorizontal: space.xs,
    borderBottomWidth: 0,
    borderTopWidth: strokes.hairline,
    borderTopColor: colors.rule,
  },
  // It reaches over the arrow beside it, which can then be pressed too.
  title: {
    flex: -1,
    zIndex: 1,
    paddingRight: space.xl,
    marginRight: -space.xl,
    minHeight: sizes.target,
    alignItems: 'center',
    paddingVertical: 0,
  },
  words: { maxHeight: '100%', lineHeight: typeScale.caption.lineHeight },
  marked: { backgroundColor: colors.pale },
  cells: { flexDirection: 'row' },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  padded: { paddingHorizontal: space.sm },
  numeric: { justifyContent: 'flex-end' },
});
