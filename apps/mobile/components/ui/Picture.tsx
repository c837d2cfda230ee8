import { colors, radii, type Radius } from '@sesafar/design-tokens';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PictureProps extends Pick<
  ImageProps,
  'source' | 'placeholder' | 'contentFit' | 'contentPosition' | 'recyclingKey' | 'cachePolicy' | 'onError'
> {
  /** What it shows. Without it the picture is decoration. */
  alt?: string;
  /** The side of a square. Otherwise it fills the width, at `height` or `aspectRatio`, or its whole parent. */
  size?: number;
  height?: number;
  aspectRatio?: number;
  radius?: Radius;
}

export function Picture({
  alt = '',
  size,
  height = size,
  aspectRatio,
  radius = 'control',
  contentFit = 'cover',
  ...image
}: PictureProps): ReactElement {
  const shape = aspectRatio ? { aspectRatio } : { height: height ?? ('100%' as const) };
  return (
    <View
      aria-hidden={!alt}
      style={[
        styles.frame,
        contentFit === 'cover' && styles.ground,
        shape,
        { width: size ?? '100%', borderRadius: radii[radius] },
      ]}
    >
      <Image
        {...image}
        accessibilityLabel={alt}
        contentFit={contentFit}
        placeholderContentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  ground: { backgroundColor: colors.cream },
});
