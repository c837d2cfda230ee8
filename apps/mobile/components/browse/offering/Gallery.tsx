import type { Offering } from '@sesafar/contract';
import { colors, radii } from '@sesafar/design-tokens';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { Touchable } from '@/components/ui';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

export const GALLERY_RATIO = 16 / 9;

export function Gallery({ offering, wide }: { offering: Offering; wide: boolean }): ReactElement {
  const { t } = useTranslation('offering');
  const [enlarged, setEnlarged] = useState<number>();
  const { id, category, photos, placeholders } = offering;

  function renderPhoto(index: number): ReactElement {
    const picture = (
      <OfferingPicture
        offeringId={id}
        category={category}
        photo={photos[index]}
        placeholder={placeholders[index]}
        quality="full"
        radius="none"
      />
    );
    if (photos.length === 0) return picture;
    return (
      <Touchable
        aria-label={t('gallery.open', { number: index + 1, total: photos.length })}
        onPress={() => setEnlarged(index)}
        style={styles.photo}
      >
        {picture}
      </Touchable>
    );
  }

  return (
    <View style={[styles.frame, wide && styles.rounded]}>
      <PhotoPager count={Math.max(1, photos.length)} arrows={wide} renderPhoto={renderPhoto} />
      {enlarged !== undefined && (
        <PhotoViewer offering={offering} startAt={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: GALLERY_RATIO, overflow: 'hidden', backgroundColor: colors.cream },
  rounded: { borderRadius: radii.banner },
  photo: { flex: 1 },
});
