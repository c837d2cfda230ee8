import { type Space, space, widths } from '@sesafar/design-tokens';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { useColumns } from './use-columns';
import { useEnlargement } from './use-text-scale';

interface GridProps extends Pick<ViewProps, 'children' | 'role' | 'aria-label'> {
  minItemWidth?: number;
  maxColumns?: number;
  gap?: Space;
}

function cells(children: ReactNode, style: ViewProps['style']): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child) => (
      <View key={child.key} style={style}>
        {child}
      </View>
    ));
}

/** Equal columns, as many as fit. */
export function Grid({
  children,
  minItemWidth = widths.tile,
  maxColumns = Infinity,
  gap = 'md',
  ...rest
}: GridProps): ReactElement {
  const { columns, onLayout } = useColumns(minItemWidth, space[gap]);
  const half = space[gap] / 2;
  // Rounded down, so that a row never adds up to more than its width.
  const percent = Math.floor(10_000 / Math.min(columns, maxColumns)) / 100;
  return (
    <View onLayout={onLayout} {...rest}>
      <View style={[styles.grid, { margin: -half }]}>{cells(children, { width: `${percent}%`, padding: half })}</View>
    </View>
  );
}

/** A row that scrolls sideways, out to the page's edges. */
export function Rail({ children, itemWidth = widths.card }: { children: ReactNode; itemWidth?: number }): ReactElement {
  // Never the whole width: the next item peeks in, to show that there is one.
  const width = Math.min(itemWidth * useEnlargement(), useWindowDimensions().width - space.xl - space.xxl);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.rail}
      contentContainerStyle={styles.railContent}
    >
      {cells(children, { width })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  rail: { flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs },
  railContent: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});
