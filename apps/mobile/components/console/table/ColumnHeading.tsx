import { sizes, space } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { TableCell } from '@/components/ui/Table';
import type { Sorting, TableColumn } from './columns';

export function ColumnHeading<Item>({
  column: { key, title, width, numeric, sortBy },
  sort,
  onSort,
}: Partial<Sorting> & { column: TableColumn<Item> }): ReactElement {
  const descending = sort?.key === key ? sort.descending : undefined;
  const direction = descending !== undefined && { 'aria-sort': descending ? 'descending' : 'ascending' };
  const words = <Text variant="label">{title}</Text>;
  return (
    <TableCell role="columnheader" width={width} numeric={numeric} {...direction}>
      {sortBy && onSort ? (
        <Touchable onPress={() => onSort({ key, descending: descending === false })} style={styles.button}>
          {words}
          {direction && <Icon name={descending ? 'arrow-up' : 'arrow-down'} size="sm" />}
        </Touchable>
      ) : (
        words
      )}
    </TableCell>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
