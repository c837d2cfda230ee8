import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

interface GestureAreaProps
  extends Pick<ComponentProps<typeof GestureDetector>, 'gesture' | 'touchAction'>, Pick<ViewProps, 'onLayout'> {
  /** How the gesture moves the content. */
  moved: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

/** Fills its parent, and follows a gesture there. Each area is its own root, as one in a modal must be. */
export function GestureArea({ moved, onLayout, children, ...detecting }: GestureAreaProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <GestureDetector {...detecting}>
        <View collapsable={false} style={styles.frame} onLayout={onLayout}>
          <Animated.View style={[styles.content, moved]}>{children}</Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
