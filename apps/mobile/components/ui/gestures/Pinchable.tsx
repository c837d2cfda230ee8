import type { ReactElement, ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { GestureArea } from './GestureArea';

/** Enlarged while it is pinched. */
export function Pinchable({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const zoom = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const pinch = Gesture.Pinch()
    .onUpdate((event) => scale.set(Math.max(1, event.scale)))
    .onFinalize(() => scale.set(withTiming(1)));
  return (
    <GestureArea gesture={pinch} touchAction="pan-x" moved={zoom}>
      {children}
    </GestureArea>
  );
}
