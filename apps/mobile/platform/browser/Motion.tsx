import { type ReactElement, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MotionProps } from '../types/motion';

/** The browser's own animations need no script for each frame, and keep Reanimated out of the first load. */
export function Motion({ from, to, repeats, durationMs, style, ...view }: MotionProps): ReactElement {
  const element = useRef<View & HTMLElement>(null);
  const appear = useEffectEvent(() => {
    if (!from || durationMs === 0) return undefined;
    const timing = { duration: durationMs, easing: 'ease', iterations: repeats ? Infinity : 1 };
    const animation = element.current?.animate([from, to], { ...timing, direction: 'alternate' });
    return () => animation?.cancel();
  });
  useLayoutEffect(() => appear(), [durationMs]);
  const easing: object = {
    transitionProperty: 'opacity, margin-top, transform',
    transitionDuration: `${durationMs}ms`,
  };
  return <View {...view} ref={element} style={[style, to, easing]} />;
}
