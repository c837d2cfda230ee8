import type { SightedLandmark } from '@sesafar/companion';
import { compassPoint } from '@sesafar/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Column, Icon, IconDisc, type IconName, Row, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/use-language';
import { formatDistance } from '@/lib/figures';
import { openInMaps } from '@/lib/open-in-maps';

/** Nearer than this, the error in a position outweighs the direction. */
const AT_THE_PLACE_METRES = 50;

const icons: Record<SightedLandmark['kind'], IconName> = {
  holy: 'mosque',
  ziarah: 'footsteps',
  miqat: 'flag',
  museum: 'library',
  hospital: 'medkit',
  transport: 'airplane',
};

export function PlaceCard({ place }: { place: SightedLandmark }): ReactElement {
  const { t } = useTranslation(['explore', 'offering']);
  const language = useLanguage();
  const { kind, metres, bearingDegrees } = place;
  const name = place.name[language];
  const direction = t(`offering:location.directions.${compassPoint(bearingDegrees)}`);
  return (
    <Card fill>
      <Row gap="md">
        <IconDisc icon={icons[kind]} tone={kind === 'hospital' ? 'wrong' : 'olive'} />
        <Column grow gap="none">
          <Text strong level={3}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`kinds.${kind}`)}
          </Text>
        </Column>
      </Row>
      <Text variant="small" style={styles.about}>
        {place.about[language]}
      </Text>
      <Row wrap justify="between">
        <Row gap="xs" shrink>
          {metres > AT_THE_PLACE_METRES && (
            <>
              <View style={{ transform: [{ rotate: `${bearingDegrees}deg` }] }}>
                <Icon name="arrow-up-circle" />
              </View>
              <Text variant="label">{t('away', { distance: formatDistance(metres), direction })}</Text>
            </>
          )}
        </Row>
        <Button
          small
          variant="outline"
          icon="location"
          label={t('offering:location.open')}
          accessibilityLabel={t('open', { name })}
          onPress={() => openInMaps(place.position, name)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ about: { flexGrow: 1 } });
