import { type ColorName, colors, type Space, space, strokes } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';
import { stylesOf } from './styles-of';

const alignments = stylesOf(
  { start: 'flex-start', center: 'center', end: 'flex-end', stretch: 'stretch', baseline: 'baseline' } as const,
  (alignItems) => ({ alignItems }),
);
const justifications = stylesOf(
  { start: 'flex-start', center: 'center', end: 'flex-end', between: 'space-between' } as const,
  (justifyContent) => ({ justifyContent }),
);
const gaps = stylesOf(space, (gap) => ({ gap }));
const paddingsX = stylesOf(space, (paddingHorizontal) => ({ paddingHorizontal }));
const paddingsY = stylesOf(space, (paddingVertical) => ({ paddingVertical }));
const grounds = stylesOf(colors, (backgroundColor) => ({ backgroundColor }));

export interface BoxProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof justifications;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
  /** Gives way in a row that is too narrow. */
  shrink?: boolean;
  ground?: ColorName;
}

export function Column({
  gap = 'md',
  padding,
  paddingX = padding,
  paddingY = padding,
  align = 'stretch',
  justify = 'start',
  grow,
  shrink,
  ground,
  style,
  ...rest
}: BoxProps): ReactElement {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        alignments[align],
        justifications[justify],
        paddingX && paddingsX[paddingX],
        paddingY && paddingsY[paddingY],
        ground && grounds[ground],
        grow && styles.grow,
        shrink && styles.shrink,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, children, ...rest }: BoxProps & { wrap?: boolean }): ReactElement {
  return (
    <Column gap="sm" align="center" {...rest} style={[styles.row, wrap && styles.wrap, style]}>
      {children}
      {/* Yoga gives a row's only flexible child a basis of 0, so that the row never wraps. With this it has two. */}
      {wrap && Platform.OS !== 'web' && <View style={styles.unseen} />}
    </Column>
  );
}

export function Divider({ strong }: { strong?: boolean }): ReactElement {
  return <PaperDivider style={strong ? styles.outline : styles.hairline} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  unseen: { display: 'none', flexShrink: 1 },
  hairline: { height: strokes.hairline, backgroundColor: colors.rule },
  outline: { height: strokes.outline, backgroundColor: colors.olive },
});
