import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, IconButton, Picture, Row, Zoomable, type ZoomControls } from '@/components/ui';

const ZOOM_STEP = 1.5;
const QUARTER_TURN_DEGREES = 90;

/** Fills its parent. Small print can be enlarged by pinching or with buttons, and dragged into view. */
export function ZoomablePicture({ uri, title }: { uri: string; title: string }): ReactElement {
  const { t } = useTranslation('files');
  const zoom = useRef<ZoomControls>(null);
  return (
    <Column grow gap="none">
      <Column grow ground="rule">
        <Zoomable controls={zoom}>
          <View style={styles.picture}>
            <Picture source={{ uri }} alt={title} contentFit="contain" radius="none" cachePolicy="none" />
          </View>
        </Zoomable>
      </Column>
      <Row justify="center" gap="lg" paddingY="xs" ground="white">
        <IconButton
          variant="cream"
          icon="remove"
          label={t('zoomOut')}
          onPress={() => zoom.current?.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton variant="cream" icon="add" label={t('zoomIn')} onPress={() => zoom.current?.zoomBy(ZOOM_STEP)} />
        <IconButton
          variant="cream"
          icon="reload"
          label={t('rotate')}
          onPress={() => zoom.current?.turnBy(QUARTER_TURN_DEGREES)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Or a mouse would drag the browser's own copy of the picture.
  picture: { flex: 1, pointerEvents: 'none' },
});
