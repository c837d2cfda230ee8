import { durationsMs, sizes } from '@sesafar/design-tokens';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { GestureArea } from '@/components/ui';
import { useServices } from '@/contexts/services';
import { useOnScreen } from '@/hooks/use-on-screen';

const SLOP = 16;
const keySteps: Record<string, -1 | 1 | undefined> = { arrowleft: 1, arrowright: -1 };

/** Turns as a mushaf does: the next page lies at the left, and is pulled in by a swipe to the right. */
export function PageTurner({
  onTurn,
  children,
}: {
  onTurn: (step: -1 | 1) => void;
  children: ReactNode;
}): ReactElement {
  const { watchKeys } = useServices();
  const onScreen = useOnScreen();
  const pulled = useSharedValue(0);
  const followsFinger = useAnimatedStyle(() => ({ transform: [{ translateX: pulled.value }] }));
  const pressKey = useEffectEvent((key: string) => keySteps[key] && onTurn(keySteps[key]));
  useEffect(() => (onScreen ? watchKeys?.((key) => pressKey(key)) : undefined), [watchKeys, onScreen]);

  const swipe = (pan: PanGesture): PanGesture =>
    pan
      .runOnJS(true)
      .activeOffsetX([-SLOP, SLOP])
      .failOffsetY([-SLOP, SLOP])
      .onUpdate(({ translationX }) => pulled.set(translationX))
      .onEnd(({ translationX }, finished) => {
        const step = translationX > 0 ? 1 : -1;
        const turns = finished && Math.abs(translationX) > sizes.target;
        const settle = withTiming(0, { duration: durationsMs.enter });
        pulled.set(turns ? withSequence(withTiming(-step * sizes.target, { duration: 0 }), settle) : settle);
        if (turns) onTurn(step);
      });

  return (
    <GestureArea gesture={(Gesture) => swipe(Gesture.Pan())} touchAction="pan-y">
      <View collapsable={false} style={[styles.fill, styles.clipped]}>
        <Animated.View style={[styles.fill, followsFinger]}>{children}</Animated.View>
      </View>
    </GestureArea>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, clipped: { overflow: 'hidden' } });
