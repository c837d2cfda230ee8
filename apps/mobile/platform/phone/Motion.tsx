import type { ReactElement } from 'react';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import type { MotionProps } from '../types/motion';

export function Motion({ from, to, repeats, durationMs, style, ...view }: MotionProps): ReactElement {
  const moving: CSSStyle = from
    ? {
        animationName: { from, to },
        animationDuration: durationMs,
        animationIterationCount: repeats ? 'infinite' : 1,
        animationDirection: 'alternate',
      }
    : {
        transitionProperty: ['opacity', 'marginTop', 'transform'],
        transitionDuration: `${durationMs}ms`,
        transitionTimingFunction: 'ease-out',
      };
  return <Animated.View {...view} style={[style, to, durationMs > 0 && moving]} />;
}
