import { sizes, space } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';
import { Motion } from '@/components/ui';

/** More than the list moves by when the band itself folds, so that folding can never undo itself. */
const TURNING_DISTANCE = 3 * sizes.target;

/** Folded after a scroll down, and open again after a scroll up or for another list. */
export function useFoldOnScroll(listKey: string): {
  folded: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
} {
  const [folded, setFolded] = useState(false);
  const [scrolledKey, setScrolledKey] = useState(listKey);
  const turnedAt = useRef(0);
  if (listKey !== scrolledKey) {
    setScrolledKey(listKey);
    setFolded(false);
  }
  return {
    folded,
    onScroll: ({
      nativeEvent: {
        contentOffset: { y },
      },
    }) => {
      turnedAt.current = folded ? Math.max(turnedAt.current, y) : Math.min(turnedAt.current, y);
      if (y <= 0) setFolded(false);
      else if (Math.abs(y - turnedAt.current) > TURNING_DISTANCE) setFolded(!folded);
    },
  };
}

export function Folding({ folded, children }: { folded: boolean; children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.window}>
      <Motion
        style={styles.content}
        to={folded ? { marginTop: space.sm - height, opacity: 0 } : { marginTop: 0, opacity: 1 }}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height || height)}
      >
        {children}
      </Motion>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', marginHorizontal: -space.lg, marginBottom: -space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
