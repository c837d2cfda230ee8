import { colors, strokes, widths } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWide } from './use-wide';

interface SplitViewProps {
  list: ReactNode;
  /** The chosen item, usually in a `Scroll`. On a phone it takes the list's place. */
  detail: ReactNode;
  /** Beside the list while nothing is chosen. */
  placeholder?: ReactNode;
  /** The list has the whole width until something is chosen. */
  listFills?: boolean;
}

/** For a page that does not scroll: each side scrolls by itself. */
export function SplitView({ list, detail, placeholder, listFills }: SplitViewProps): ReactElement {
  const chosen = Boolean(detail);
  const wide = useWide() && (chosen || !listFills);
  return (
    <View style={styles.split}>
      {/* A covered list stays mounted at its own size, to keep its place. */}
      <View aria-hidden={chosen && !wide} style={wide ? styles.listPane : [styles.pane, chosen && styles.covered]}>
        {list}
      </View>
      {chosen && <View style={styles.pane}>{detail}</View>}
      {!chosen && wide && <View style={[styles.pane, styles.centred]}>{placeholder}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  listPane: { width: widths.listPane, maxWidth: '45%', borderRightWidth: strokes.hairline, borderColor: colors.rule },
  covered: { position: 'absolute', inset: 0, opacity: 0, pointerEvents: 'none', visibility: 'hidden' },
  centred: { justifyContent: 'center' },
});
