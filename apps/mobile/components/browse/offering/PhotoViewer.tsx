import type { Offering } from '@sesafar/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { Column, GestureArea, IconButton, Layer, Row, Text, useWide } from '@/components/ui';
import { PhotoPager } from './PhotoPager';

function Pinchable({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(1);
  const zoom = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <GestureArea
      touchAction="pan-x"
      style={StyleSheet.absoluteFill}
      gesture={(Gesture) =>
        Gesture.Pinch()
          .onUpdate((event) => scale.set(Math.max(1, event.scale)))
          .onFinalize(() => scale.set(withTiming(1)))
      }
    >
      <Animated.View style={[StyleSheet.absoluteFill, zoom]}>{children}</Animated.View>
    </GestureArea>
  );
}

interface PhotoViewerProps {
  offering: Offering;
  startAt: number;
  onClose: () => void;
}

export function PhotoViewer({
  offering: { id, title, category, photos },
  startAt,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['offering', 'kit']);
  const insets = useSafeAreaInsets();
  const wide = useWide();
  return (
    <Layer label={title} onClose={onClose}>
      <Column grow gap="none" ground="black" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <Row padding="sm">
          <IconButton icon="close" tone="inverse" label={t('kit:close')} onPress={onClose} />
          <Text variant="label" tone="inverse" numberOfLines={2}>
            {title}
          </Text>
        </Row>
        <Column grow>
          <PhotoPager
            count={photos.length}
            startAt={startAt}
            arrows={wide}
            renderPhoto={(index) => (
              <Pinchable>
                <OfferingPicture
                  offeringId={id}
                  category={category}
                  photo={photos[index]}
                  quality="full"
                  contentFit="contain"
                  radius="none"
                  alt={t('gallery.photo', { title, number: index + 1 })}
                />
              </Pinchable>
            )}
          />
        </Column>
      </Column>
    </Layer>
  );
}
