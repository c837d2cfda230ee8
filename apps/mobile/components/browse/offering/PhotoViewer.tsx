import type { Offering } from '@sesafar/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfferingPicture } from '@/components/browse/catalog/OfferingPicture';
import { Column, IconButton, Layer, Pinchable, Row, Text, useWide } from '@/components/ui';
import { PhotoPager } from './PhotoPager';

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
