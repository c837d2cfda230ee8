import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { GestureArea } from './GestureArea';

const MAX_ZOOM = 6;

export interface ZoomControls {
  zoomBy: (factor: number) => void;
  turnBy: (degrees: number) => void;
}

/** Stays as it was pinched and dragged, within its frame. */
export function Zoomable({ controls, children }: { controls: Ref<ZoomControls>; children: ReactNode }): ReactElement {
  const view = useSharedValue({ zoom: 1, x: 0, y: 0, degrees: 0 });
  const frame = useSharedValue({ width: 0, height: 0 });

  function adjust(factor: number, dx = 0, dy = 0, turnDegrees = 0): void {
    'worklet';
    const { zoom: before, x, y, degrees } = view.get();
    const zoom = clamp(before * factor, 1, MAX_ZOOM);
    const within = (offset: number, side: number): number =>
      clamp((offset * zoom) / before, (side * (1 - zoom)) / 2, (side * (zoom - 1)) / 2);
    view.set({
      zoom,
      x: within(x + dx, frame.get().width),
      y: within(y + dy, frame.get().height),
      degrees: degrees + turnDegrees,
    });
  }

  useImperativeHandle(controls, () => ({ zoomBy: adjust, turnBy: (degrees) => adjust(1, 0, 0, degrees) }));
  const placed = useAnimatedStyle(() => {
    const { zoom, x, y, degrees } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }, { rotate: `${degrees}deg` }] };
  });
  const pinchAndDrag = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
    Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
  );

  return (
    <GestureArea
      gesture={pinchAndDrag}
      moved={placed}
      onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
    >
      {children}
    </GestureArea>
  );
}
