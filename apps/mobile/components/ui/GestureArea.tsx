import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useBundled } from '@/hooks/use-bundled';

type Detecting = ComponentProps<typeof GestureDetector>;

interface GestureAreaProps extends Pick<Detecting, 'touchAction'>, Pick<ViewProps, 'style'> {
  /** Name its parameter `Gesture`: by that name Babel finds the callbacks that run on the UI thread. */
  gesture: (builder: typeof Gesture) => Detecting['gesture'];
  children: ReactElement;
}

/** Follows a gesture on its child. The library loads on first use, and each area is its own root, as a modal's must be. */
export function GestureArea({ gesture, touchAction, style = styles.fill, children }: GestureAreaProps): ReactElement {
  const library = useBundled(['gestures'], () => import('react-native-gesture-handler')).data;
  if (!library) return <View style={style}>{children}</View>;
  return (
    <library.GestureHandlerRootView style={style}>
      <library.GestureDetector gesture={gesture(library.Gesture)} touchAction={touchAction}>
        {children}
      </library.GestureDetector>
    </library.GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
