import { colors, radii, shadows, type Space, space, strokes } from '@sesafar/design-tokens';
import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Layout';
import { Touchable, type TouchableProps } from './Touchable';

export interface CardProps extends TouchableProps {
  variant?: 'hairline' | 'outlined' | 'cream' | 'chosen' | 'pale' | 'dashed' | 'featured' | 'raised';
  padding?: Space;
  gap?: Space;
  /** Fills its cell, so that the cards in a grid's row are equally tall. */
  fill?: boolean;
}

/** A panel, and with `onPress` one button. A pressable card holds no other control. */
export function Card({
  variant = 'hairline',
  padding = 'md',
  gap = 'sm',
  fill,
  style,
  ...rest
}: CardProps): ReactElement {
  const Frame = rest.onPress ? Touchable : View;
  return (
    <Frame
      {...rest}
      style={[
        styles.card,
        styles[variant],
        { gap: space[gap] },
        padding !== 'none' && { padding: space[padding] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

/** One card of rows, with a hairline between each two. */
export function CardList({ children, ...rest }: CardProps): ReactElement {
  return (
    <Card padding="none" gap="none" style={styles.list} {...rest}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const outline = { borderWidth: strokes.outline, borderColor: colors.olive };
const hairline = { borderWidth: strokes.hairline, borderColor: colors.rule };

const styles = StyleSheet.create({
  card: { borderRadius: radii.control, backgroundColor: colors.white, overflow: 'hidden' },
  hairline,
  outlined: outline,
  cream: { ...outline, backgroundColor: colors.cream, borderRadius: radii.banner },
  chosen: { ...outline, backgroundColor: colors.pale },
  pale: { ...hairline, backgroundColor: colors.pale },
  dashed: { ...outline, backgroundColor: colors.pale, borderStyle: 'dashed' },
  featured: { ...outline, backgroundColor: colors.olive, borderColor: colors.gold },
  raised: { borderRadius: radii.banner, boxShadow: shadows.card },
  fill: { flexGrow: 1 },
  list: { paddingHorizontal: space.md },
});
