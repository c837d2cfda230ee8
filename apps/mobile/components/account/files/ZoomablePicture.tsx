import { colors } from '@sesafar/design-tokens';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Column, GestureArea, IconButton, Picture, Row } from '@/components/ui';

const MAX_ZOOM = 6;
const ZOOM_STEP = 1.5;
const QUARTER_TURN_DEGREES = 90;

/** Fills its parent. Small print can be enlarged by pinching or with buttons, and dragged into view. */
export function ZoomablePicture({ uri, title }: { uri: string; title: string }): ReactElement {
  const { t } = useTranslation('files');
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

  const placed = useAnimatedStyle(() => {
    const { zoom, x, y, degrees } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }, { rotate: `${degrees}deg` }] };
  });

  return (
    <Column grow gap="none">
      <GestureArea
        gesture={(Gesture) =>
          Gesture.Simultaneous(
            Gesture.Pinch().onChange(({ scaleChange }) => adjust(scaleChange)),
            Gesture.Pan().onChange(({ changeX, changeY }) => adjust(1, changeX, changeY)),
          )
        }
      >
        <View
          collapsable={false}
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) => frame.set({ width: layout.width, height: layout.height })}
        >
          <Animated.View style={[styles.picture, placed]}>
            <Picture source={{ uri }} alt={title} contentFit="contain" radius="none" cachePolicy="none" />
          </Animated.View>
        </View>
      </GestureArea>
      <Row justify="center" gap="lg" paddingY="xs" ground="white">
        <IconButton variant="cream" icon="remove" label={t('zoomOut')} onPress={() => adjust(1 / ZOOM_STEP)} />
        <IconButton variant="cream" icon="add" label={t('zoomIn')} onPress={() => adjust(ZOOM_STEP)} />
        <IconButton
          variant="cream"
          icon="reload"
          label={t('rotate')}
          onPress={() => adjust(1, 0, 0, QUARTER_TURN_DEGREES)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.rule },
  // Or a mouse would drag the browser's own copy of the picture.
  picture: { flex: 1, pointerEvents: 'none' },
});
