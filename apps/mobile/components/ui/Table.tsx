import { colors, radii, sizes, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DataTable } from 'react-native-paper';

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
  marked: { backgroundColor: colors.pale },
  cells: { flexDirection: 'row' },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  padded: { paddingHorizontal: space.sm },
  numeric: { justifyContent: 'flex-end' },
});
