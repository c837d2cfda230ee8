import { durationsMs, sizes } from '@sesafar/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { GestureArea } from './GestureArea';

const SLOP = 16;

interface SwipeableProps {
  /** 1 for a swipe to the right. */
  onSwipe: (step: -1 | 1) => void;
  children: ReactNode;
}

/** Follows a finger sideways. After a swipe, the new content slides in from the other side. */
export function Swipeable({ onSwipe, children }: SwipeableProps): ReactElement {
  const pulled = useSharedValue(0);
  const followsFinger = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.value }] }));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-SLOP, SLOP])
    .onUpdate(({ translationX }) => pulled.set(translationX))
    .onEnd(({ translationX }, finished) => {
      const step = translationX > 0 ? 1 : -1;
      const swiped = finished && Math.abs(translationX) > sizes.target;
      const settle = withTiming(0, { duration: durationsMs.enter });
      pulled.set(swiped ? withSequence(withTiming(-step * sizes.target, { duration: 0 }), settle) : settle);
      if (swiped) onSwipe(step);
    });
  return (
    <GestureArea gesture={swipe} touchAction="pan-y" moved={followsFinger}>
      {children}
    </GestureArea>
  );
}
